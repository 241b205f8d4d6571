import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { excerpt } from '@porchlight/core/text';
import EmptyState from '../../components/EmptyState';
import FeedList from '../../components/FeedList';
import FrostedCard from '../../components/FrostedCard';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import { Down } from '../../components/Layout';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useIsAdmin, useOpenHouseholds } from '../../hooks/useAdmin';
import { nameOf, useMe, useMembersById } from '../../hooks/useFamily';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { t } from '../../i18n';
import { createHousehold } from '../../store/admin';
import HouseholdRequests from './HouseholdRequests';
import NameSheet from './NameSheet';

function HouseholdCard({ household }) {
  const navigation = useNavigation();
  const membersById = useMembersById();
  const isOwn = useMe().householdId === household.id;
  const memberNames = household.memberIds.map((id) => nameOf(membersById[id])).join(', ');
  return (
    <FrostedCard style={styles.card}>
      <Row
        leading={<IconTile icon="home" color={isOwn ? 'positive' : 'violet'} size={48} />}
        title={household.name}
        detail={excerpt(memberNames) || t('households.nobody')}
        value={isOwn && t('households.yours')}
        onPress={() => navigation.navigate('Household', { householdId: household.id })}
      />
    </FrostedCard>
  );
}

const renderHousehold = ({ item }) => <HouseholdCard household={item} />;

export default function Households() {
  useMarkAlertsRead('/households');
  const dispatch = useDispatch();
  const [isCreating, setIsCreating] = useState(false);
  const isAdmin = useIsAdmin();
  const feed = useOpenHouseholds();
  const openForm = () => setIsCreating(true);

  const header = (
    <Down style={styles.header}>
      <Txt color="supporting">{t('households.intro')}</Txt>
      <HouseholdRequests />
    </Down>
  );
  const emptyState = (
    <EmptyState
      icon="home"
      title={t('households.empty')}
      text={isAdmin ? t('households.emptyText') : t('households.emptyMemberText')}
      action={isAdmin && { title: t('households.addFirst'), onPress: openForm }}
    />
  );

  return (
    <Screen
      title={t('households.title')}
      scroll={false}
      actions={
        isAdmin && (
          <IconButton icon="add" fill="fill" color="onFill" label={t('households.new')} onPress={openForm} />
        )
      }
    >
      <FeedList feed={feed} renderItem={renderHousehold} ListHeaderComponent={header} empty={emptyState} />
      {isCreating && (
        <NameSheet
          title={t('households.new')}
          label={t('households.name')}
          submitTitle={t('households.create')}
          onSubmit={(name) => dispatch(createHousehold(name))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16 },
  card: { padding: 0, marginHorizontal: 16, marginBottom: 12 },
});
