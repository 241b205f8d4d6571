import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { groupNameSchema } from '@porchlight/core/chatSchemas';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FormField from '../../components/FormField';
import MemberChoices from '../../components/MemberChoices';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Txt from '../../components/Txt';
import useContacts from '../../hooks/useContacts';
import useSchemaForm from '../../hooks/useSchemaForm';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { addGroupMembers, leaveGroup, renameGroup } from '../../store/channels';

export function RenameGroupSheet({ channel, onClose }) {
  const dispatch = useDispatch();
  const form = useSchemaForm(groupNameSchema, { name: channel.name }, async ({ name }) => {
    await dispatch(renameGroup(channel.id, name));
    onClose();
  });
  return (
    <Sheet title={t('chat.rename')} onClose={onClose}>
      <FormField autoFocus form={form} name="name" icon="people" label={t('chat.groupName')} />
      <Notice text={form.error} />
      <Button title={t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

export function AddMembersSheet({ channel, onClose }) {
  const candidates = useContacts().filter(({ id }) => !channel.memberIds.includes(id));
  const [selectedIds, setSelectedIds] = useState([]);
  const add = useThunk(addGroupMembers, { inline: true });

  async function handleAdd() {
    if (await add.run(channel.id, selectedIds)) onClose();
  }

  const footer = (
    <>
      <Notice text={add.error} />
      <Button
        title={t('chat.addMembersConfirm')}
        busy={add.busy}
        disabled={selectedIds.length === 0}
        onPress={handleAdd}
      />
    </>
  );
  return (
    <Sheet title={t('chat.addMembers')} footer={footer} onClose={onClose}>
      <Txt>{t('chat.addMembersText')}</Txt>
      <MemberChoices members={candidates} value={selectedIds} onChange={setSelectedIds} />
    </Sheet>
  );
}

export function LeaveGroupSheet({ channel, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  async function handleLeave() {
    await dispatch(leaveGroup(channel.id));
    navigation.popTo('Home', { screen: 'Chat' });
  }

  return (
    <ConfirmSheet
      title={t('chat.leaveTitle', { name: channel.name })}
      text={t('chat.leaveText')}
      confirm={t('chat.leaveConfirm')}
      onConfirm={handleLeave}
      onClose={onClose}
    />
  );
}
