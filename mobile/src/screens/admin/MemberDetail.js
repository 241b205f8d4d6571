import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isActive } from '@porchlight/core/permissions';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import { Across, Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useHousehold, useIsAdmin, useMembersFeed } from '../../hooks/useAdmin';
import { useMe, useMember } from '../../hooks/useFamily';
import usePersonByMember from '../../hooks/usePersonByMember';
import { t } from '../../i18n';
import { formatDate } from '../../utils/format';
import MemberSafetyRows from '../help/MemberSafetyRows';
import ContactActions from './ContactActions';
import HouseholdPickerSheet from './HouseholdPickerSheet';
import HouseholdRequests from './HouseholdRequests';
import PermissionMatrix from './PermissionMatrix';
import RemoveMemberRow from './RemoveMemberRow';
import RolePicker from './RolePicker';
import RolePill from './RolePill';

function MemberSummary({ member }) {
  return (
    <Down center gap={6}>
      <MemberAvatar ring memberId={member.id} size={90} />
      <Txt kind="title" role="heading" aria-level={2} center style={styles.name}>
        {member.displayName}
      </Txt>
      <Across wrap style={styles.centered}>
        <RolePill role={member.role} />
        {Boolean(member.joinedAt) && (
          <Txt kind="caption">{t('memberDetail.joined', { date: formatDate(member.joinedAt) })}</Txt>
        )}
      </Across>
    </Down>
  );
}

function MemberLinks({ member, isSelf }) {
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isAdmin = useIsAdmin();
  const household = useHousehold(member.householdId);
  const person = usePersonByMember(member.id);

  function openHouseholds() {
    setIsPickerOpen(false);
    navigation.navigate('Households');
  }

  return (
    <>
      <RowGroup>
        {isSelf && (
          <Row
            icon="person"
            title={t('memberDetail.editProfile')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
        <Row
          icon="home"
          color="positive"
          title={t('memberDetail.household')}
          detail={household?.name ?? t('members.noHousehold')}
          onPress={isAdmin ? () => setIsPickerOpen(true) : undefined}
        />
        {person && (
          <Row
            icon="git-network"
            color="amber"
            title={t('memberDetail.treeProfile')}
            onPress={() => navigation.navigate('Person', { personId: person.id })}
          />
        )}
      </RowGroup>
      {isPickerOpen && (
        <HouseholdPickerSheet
          member={member}
          onManage={openHouseholds}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export default function MemberDetail({ route }) {
  const { memberId } = route.params;
  const feed = useMembersFeed();
  const member = useMember(memberId);
  const isSelf = useMe().id === memberId;
  const isAdmin = useIsAdmin();

  if (!isActive(member)) {
    return (
      <Screen title={t('memberDetail.title')}>
        <FeedState feed={feed}>
          <EmptyState
            icon="person"
            title={t('memberDetail.inactive')}
            text={t('memberDetail.inactiveText')}
          />
        </FeedState>
      </Screen>
    );
  }
  return (
    <Screen key={memberId} title={t('memberDetail.title')}>
      <MemberSummary member={member} />
      {!isSelf && <ContactActions memberId={memberId} />}
      <MemberLinks member={member} isSelf={isSelf} />
      <HouseholdRequests filter={(request) => request.memberId === memberId} />
      {isAdmin && <RolePicker member={member} />}
      {(isAdmin || isSelf) && <PermissionMatrix member={member} />}
      {!isSelf && <MemberSafetyRows memberId={memberId} />}
      {isAdmin && !isSelf && <RemoveMemberRow member={member} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  centered: { justifyContent: 'center' },
});
