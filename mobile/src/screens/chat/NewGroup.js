import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { newGroupSchema } from '@porchlight/core/chatSchemas';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import { Down } from '../../components/Layout';
import MemberChoices from '../../components/MemberChoices';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import useContacts from '../../hooks/useContacts';
import useSchemaForm from '../../hooks/useSchemaForm';
import useStartChat from '../../hooks/useStartChat';
import { t } from '../../i18n';
import { createGroup } from '../../store/channels';

export default function NewGroup() {
  const contacts = useContacts();
  const startChat = useStartChat();
  const form = useSchemaForm(newGroupSchema, { name: '', memberIds: [] }, (values) =>
    startChat(createGroup(values)),
  );
  const { field, fieldState } = useController({ control: form.control, name: 'memberIds' });

  const footer = (
    <Down gap={8} style={styles.footer}>
      <Notice text={fieldState.error?.message ?? form.error} />
      <Button title={t('chat.createGroup')} busy={form.busy} onPress={form.submit} />
    </Down>
  );

  return (
    <Screen title={t('chat.newGroup')} footer={footer}>
      <FormField form={form} name="name" icon="people" label={t('chat.groupName')} />
      <MemberChoices
        label={t('chat.groupMembers')}
        members={contacts}
        value={field.value}
        onChange={field.onChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: 16, paddingVertical: 12 },
});
