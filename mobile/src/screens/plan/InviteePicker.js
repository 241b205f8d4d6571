import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { Across, Down } from '../../components/Layout';
import MemberChoices from '../../components/MemberChoices';
import Txt from '../../components/Txt';
import { useHouseholds, useMe } from '../../hooks/useFamily';
import useSelectableMembers from '../../hooks/useSelectableMembers';
import { t } from '../../i18n';

function GroupChip({ name, icon, members, value, onChange }) {
  if (members.length === 0) return null;
  const groupIds = members.map((member) => member.id);
  const otherIds = value.filter((id) => !groupIds.includes(id));
  const isSelected = groupIds.every((id) => value.includes(id));
  return (
    <Chip
      role="checkbox"
      text={name}
      icon={icon}
      checked={isSelected}
      onPress={() => onChange(isSelected ? otherIds : [...otherIds, ...groupIds])}
    />
  );
}

/** Selects invitees individually, by household or all at once. `value` excludes the signed-in member's id. */
export default function InviteePicker({ value, onChange }) {
  const me = useMe();
  const households = useHouseholds();
  const candidates = useSelectableMembers().filter((member) => member.id !== me.id);
  return (
    <Down gap={6}>
      <Txt kind="label">{t('event.invitees')}</Txt>
      <Across wrap style={styles.groups}>
        <GroupChip
          name={t('event.inviteEveryone')}
          icon="people"
          members={candidates}
          value={value}
          onChange={onChange}
        />
        {households.map((household) => (
          <GroupChip
            key={household.id}
            name={household.name}
            icon="home"
            members={candidates.filter((member) => member.householdId === household.id)}
            value={value}
            onChange={onChange}
          />
        ))}
      </Across>
      <Txt kind="caption">{t('event.visibility', { count: value.length })}</Txt>
      <MemberChoices members={candidates} value={value} onChange={onChange} />
    </Down>
  );
}

const styles = StyleSheet.create({
  groups: { rowGap: 0 },
});
