import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PERMISSIONS, can, isAdmin } from '@porchlight/core/permissions';
import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import MemberAvatar from '../../components/MemberAvatar';
import Pill from '../../components/Pill';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useHousehold, useIsAdmin } from '../../hooks/useAdmin';
import { useMe } from '../../hooks/useFamily';
import { t } from '../../i18n';
import RolePill from './RolePill';

function MemberListRow({ member }) {
  const navigation = useNavigation();
  const isSelf = useMe().id === member.id;
  const name = isSelf ? t('members.you', { name: member.displayName }) : member.displayName;
  const householdName = useHousehold(member.householdId)?.name ?? t('members.noHousehold');
  const isRestricted = useIsAdmin() && PERMISSIONS.some((permission) => !can(member, permission));
  const labelParts = [
    name,
    householdName,
    isAdmin(member) && t('memberRole.admin'),
    isRestricted && t('members.restricted'),
  ];

  return (
    <Tap
      testID="member-row"
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
      style={styles.row}
    >
      <MemberAvatar memberId={member.id} size={48} />
      <Down grow gap={2}>
        <Txt kind="row" weight="700">
          {name}
        </Txt>
        <Across wrap gap={6}>
          <Txt kind="caption" style={styles.household}>
            {householdName}
          </Txt>
          {isAdmin(member) && <RolePill role={member.role} />}
          {isRestricted && <Pill icon="lock-closed" color="supporting" text={t('members.restricted')} />}
        </Across>
      </Down>
      <Icon name="chevron-forward" size={18} color="faint" />
    </Tap>
  );
}

export default memo(MemberListRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 10 },
  household: { flexShrink: 1 },
});
