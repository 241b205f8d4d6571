import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import ChipGroup from '../../components/ChipGroup';
import ConfirmSheet from '../../components/ConfirmSheet';
import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { setMemberRole } from '../../store/admin';

export default function RolePicker({ member }) {
  const dispatch = useDispatch();
  const [pendingRole, setPendingRole] = useState(null);
  const textValues = { name: member.displayName, context: pendingRole };
  const options = [
    { value: 'member', icon: 'person', text: t('memberRole.member') },
    { value: 'admin', icon: 'shield-checkmark', text: t('memberRole.admin') },
  ];

  return (
    <Down gap={4}>
      <Txt kind="label" style={styles.label}>
        {t('memberRole.title')}
      </Txt>
      <ChipGroup
        label={t('memberRole.title')}
        options={options}
        value={member.role}
        onChange={(role) => setPendingRole(role === member.role ? null : role)}
      />
      {pendingRole && (
        <ConfirmSheet
          look="main"
          title={t('memberRole.confirmTitle', textValues)}
          text={t('memberRole.confirmText', textValues)}
          confirm={t('memberRole.confirm', textValues)}
          onConfirm={() => dispatch(setMemberRole(member.id, pendingRole))}
          onClose={() => setPendingRole(null)}
        />
      )}
    </Down>
  );
}

const styles = StyleSheet.create({
  label: { marginLeft: 4 },
});
