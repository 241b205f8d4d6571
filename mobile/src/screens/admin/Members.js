import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fold } from '@porchlight/core/text';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import Field from '../../components/Field';
import { Down } from '../../components/Layout';
import Screen from '../../components/Screen';
import { useIsAdmin, useMembersFeed } from '../../hooks/useAdmin';
import { useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import FamilyCard from './FamilyCard';
import MemberListRow from './MemberListRow';
import RenameFamilyButton from './RenameFamilyButton';

const MIN_MEMBERS_FOR_SEARCH = 10;

const renderMember = ({ item }) => <MemberListRow member={item} />;

export default function Members({ navigation }) {
  const [searchText, setSearchText] = useState('');
  const isAdmin = useIsAdmin();
  const feed = useMembersFeed();
  const members = useMembers();
  const matches = useMemo(
    () => members.filter((member) => fold(member.displayName).includes(fold(searchText))),
    [members, searchText],
  );

  const header = (
    <Down gap={16} style={styles.header}>
      <FamilyCard>
        {isAdmin && (
          <Down gap={8}>
            <Button
              icon="person-add"
              title={t('members.invite')}
              onPress={() => navigation.navigate('Invites')}
            />
            <RenameFamilyButton />
          </Down>
        )}
      </FamilyCard>
      {(members.length >= MIN_MEMBERS_FOR_SEARCH || searchText !== '') && (
        <Field
          icon="search"
          label={t('member.search')}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </Down>
  );

  return (
    <Screen title={t('members.title')} scroll={false}>
      <FeedList
        feed={{ ...feed, docs: matches }}
        renderItem={renderMember}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        empty={<EmptyState icon="search" title={t('members.noMatch')} text={t('members.noMatchText')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 8 },
});
