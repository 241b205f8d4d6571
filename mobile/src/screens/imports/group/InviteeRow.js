import { StyleSheet } from 'react-native';
import Avatar from '../../../components/Avatar';
import ChoiceRow from '../../../components/ChoiceRow';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import { Across } from '../../../components/Layout';
import { explain, t } from '../../../i18n';
import { formatLifespan } from '../../../utils/persons';

function listDetails({ name, address, isMember, person, problem }) {
  if (!name) return [t('groupImport.needsName')];
  if (problem) return [address, explain(problem)];
  if (isMember) return [address, t('groupImport.alreadyMember')];
  const addressText = address || t('groupImport.noAddress');
  return person ? [addressText, t('groupImport.alreadyInTree'), formatLifespan(person)] : [addressText];
}

/** A selectable row for one result of `reviewInvitees`. */
export default function InviteeRow({ invitee, onToggle, onEdit }) {
  const { name, address, isSelected, problem } = invitee;
  const title = name || address;
  return (
    <Across gap={0} style={styles.container}>
      <ChoiceRow
        role="checkbox"
        checked={isSelected}
        leading={problem ? <IconTile round icon="alert" color="amber" size={40} /> : <Avatar name={name} />}
        title={title}
        detail={listDetails(invitee).filter(Boolean).join(' · ')}
        style={styles.row}
        onPress={onToggle}
      />
      <IconButton icon="pencil" size={34} label={t('groupImport.edit', { name: title })} onPress={onEdit} />
    </Across>
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: 10 },
  row: { flex: 1, paddingVertical: 10, paddingRight: 8 },
});
