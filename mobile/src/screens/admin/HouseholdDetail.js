import { useState } from 'react';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import { useGoBack } from '../../components/Header';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useHousehold, useIsAdmin, useOpenHouseholds } from '../../hooks/useAdmin';
import { useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { deleteHousehold, renameHousehold } from '../../store/admin';
import AddToHouseholdSheet from './AddToHouseholdSheet';
import HouseholdRequests from './HouseholdRequests';
import MemberListRow from './MemberListRow';
import NameSheet from './NameSheet';

function HouseholdMembers({ householdId }) {
  const members = useMembers().filter((member) => member.householdId === householdId);
  if (members.length === 0) return <Notice tone="info" text={t('households.nobody')} />;
  return (
    <RowGroup label={t('households.members')}>
      {members.map((member) => (
        <MemberListRow key={member.id} member={member} />
      ))}
    </RowGroup>
  );
}

function HouseholdActions({ household }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const [activeSheet, setActiveSheet] = useState(null);
  const closeSheet = () => setActiveSheet(null);

  async function deleteAndGoBack() {
    await dispatch(deleteHousehold(household.id));
    goBack();
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="person-add"
          color="positive"
          title={t('households.add')}
          onPress={() => setActiveSheet('add')}
        />
        <Row
          icon="pencil"
          color="link"
          title={t('households.rename')}
          onPress={() => setActiveSheet('rename')}
        />
        <Row danger icon="trash" title={t('households.delete')} onPress={() => setActiveSheet('delete')} />
      </RowGroup>
      {activeSheet === 'add' && <AddToHouseholdSheet household={household} onClose={closeSheet} />}
      {activeSheet === 'rename' && (
        <NameSheet
          title={t('households.rename')}
          label={t('households.name')}
          initialName={household.name}
          onSubmit={(name) => dispatch(renameHousehold(household.id, name))}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'delete' && (
        <ConfirmSheet
          title={t('households.deleteTitle', { name: household.name })}
          text={t('households.deleteText')}
          confirm={t('common.delete')}
          onConfirm={deleteAndGoBack}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export default function HouseholdDetail({ route }) {
  const { householdId } = route.params;
  const feed = useOpenHouseholds();
  const household = useHousehold(householdId);
  const isAdmin = useIsAdmin();

  if (!household) {
    return (
      <Screen title={t('memberDetail.household')}>
        <FeedState feed={feed}>
          <EmptyState icon="home" title={t('households.missing')} text={t('households.missingText')} />
        </FeedState>
      </Screen>
    );
  }
  return (
    <Screen title={household.name}>
      <HouseholdRequests filter={(request) => request.householdId === householdId} />
      <HouseholdMembers householdId={householdId} />
      {isAdmin && <HouseholdActions household={household} />}
    </Screen>
  );
}
