import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { fold } from '@porchlight/core/text';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListCell from '../../components/ListCell';
import Row from '../../components/Row';
import Screen, { useBottomClearance } from '../../components/Screen';
import Withheld from '../../components/Withheld';
import useContacts from '../../hooks/useContacts';
import { t } from '../../i18n';
import ContactRow from './ContactRow';
import NameSearch from './NameSearch';

const renderContact = ({ item }) => <ContactRow key={item.id} member={item} />;

export default function NewChat({ navigation }) {
  const contacts = useContacts();
  const paddingBottom = useBottomClearance();
  const [searchText, setSearchText] = useState('');

  const newGroupRow = (
    <Row
      leading={<IconTile icon="people" size={54} />}
      title={t('chat.newGroup')}
      detail={t('chat.newGroupDetail')}
      onPress={() => navigation.navigate('NewGroup')}
    />
  );

  return (
    <Screen title={t('chat.new')} scroll={false}>
      {contacts.length === 0 ? (
        <EmptyState icon="people" title={t('chat.nobodyElse')} text={t('chat.nobodyElseText')} />
      ) : (
        <Withheld permission="chat" style={styles.notice}>
          <NameSearch value={searchText} onChange={setSearchText} />
          <FlashList
            CellRendererComponent={ListCell}
            data={contacts.filter(({ displayName }) => fold(displayName).includes(fold(searchText)))}
            keyExtractor={({ id }) => id}
            renderItem={renderContact}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            ListHeaderComponent={newGroupRow}
            ListEmptyComponent={
              <EmptyState icon="search" title={t('chat.noMatches')} text={t('chat.noMatchesText')} />
            }
          />
        </Withheld>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: 16 },
});
