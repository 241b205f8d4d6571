import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ConfirmSheet from '../../../components/ConfirmSheet';
import IconButton from '../../../components/IconButton';
import { Across, Down } from '../../../components/Layout';
import Notice from '../../../components/Notice';
import Txt from '../../../components/Txt';
import useGroupReview from '../../../hooks/useGroupReview';
import useTask from '../../../hooks/useTask';
import { t } from '../../../i18n';
import { importGroup } from '../../../store/imports';
import ListScreen from '../ListScreen';
import InviteeRow from './InviteeRow';
import InviteeSheet from './InviteeSheet';

const NEW_INVITEE = { name: '', address: '' };

const getInviteeId = ({ id }) => id;

export default function GroupReview({ groupDraft, tree }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { invitees, selectedInvitees, personsByName, addRow, updateRow, selectAll } = useGroupReview(
    groupDraft,
    tree,
  );
  const [editedInvitee, setEditedInvitee] = useState(null);
  const [isRestartOpen, setIsRestartOpen] = useState(false);
  const { importId, groupName } = groupDraft.draft;
  const hasSelection = selectedInvitees.length > 0;
  const invalidInvitees = selectedInvitees.filter(({ problem }) => problem);

  const submit = useTask(
    async () => {
      await dispatch(importGroup(importId, selectedInvitees));
      if (navigation.isFocused()) navigation.replace('GroupInvites', { importId });
      await groupDraft.clear();
    },
    { inline: true },
  );

  const intro = (
    <Down gap={6}>
      <Txt kind="heading">
        {t('groupImport.found', {
          count: invitees.length,
          groupName: groupName ?? t('groupImport.thisList'),
        })}
      </Txt>
      <Txt color="supporting">{t('groupImport.reviewText')}</Txt>
      <Across wrap>
        <Chip icon="person-add" text={t('groupImport.add')} onPress={() => setEditedInvitee(NEW_INVITEE)} />
        <Chip
          text={hasSelection ? t('groupImport.selectNone') : t('groupImport.selectAll')}
          onPress={() => selectAll(!hasSelection)}
        />
      </Across>
    </Down>
  );

  const footer = (
    <>
      <Notice text={submit.error} />
      {invalidInvitees.length > 0 ? (
        <Button
          look="amber"
          icon="pencil"
          title={t('groupImport.fixNext', { count: invalidInvitees.length })}
          onPress={() => setEditedInvitee(invalidInvitees[0])}
        />
      ) : (
        <Button
          title={t('groupImport.submit', { count: selectedInvitees.length })}
          disabled={!hasSelection}
          busy={submit.busy}
          onPress={submit.run}
        />
      )}
    </>
  );

  const renderInvitee = ({ item }) => (
    <InviteeRow
      invitee={item}
      onToggle={() => updateRow(item.id, { isSelected: !item.isSelected })}
      onEdit={() => setEditedInvitee(item)}
    />
  );

  return (
    <ListScreen
      title={t('groupImport.reviewTitle')}
      actions={
        <IconButton icon="trash" label={t('groupImport.restart')} onPress={() => setIsRestartOpen(true)} />
      }
      intro={intro}
      footer={footer}
      data={invitees}
      keyExtractor={getInviteeId}
      renderItem={renderInvitee}
    >
      {editedInvitee && (
        <InviteeSheet
          invitee={editedInvitee}
          personsByName={personsByName}
          onSave={(fields) => (editedInvitee.id ? updateRow(editedInvitee.id, fields) : addRow(fields))}
          onClose={() => setEditedInvitee(null)}
        />
      )}
      {isRestartOpen && (
        <ConfirmSheet
          title={t('groupImport.restartTitle')}
          text={t('groupImport.restartText')}
          confirm={t('common.discard')}
          onConfirm={groupDraft.clear}
          onClose={() => setIsRestartOpen(false)}
        />
      )}
    </ListScreen>
  );
}
