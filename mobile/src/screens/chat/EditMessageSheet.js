import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import useDraft from '../../hooks/useDraft';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { editMessage } from '../../store/messages';

export default function EditMessageSheet({ message, onClose }) {
  const { draft, change, clear } = useDraft(`edit ${message.id}`, { text: message.text });
  const save = useThunk(editMessage, { inline: true });
  const clearAndClose = () => clear().then(onClose);

  async function handleSave() {
    if (await save.run(message, draft.text)) await clearAndClose();
  }

  return (
    <Sheet title={t('chat.edit')} onClose={onClose}>
      <Field
        multiline
        autoFocus
        label={t('chat.editField')}
        error={save.error}
        value={draft.text}
        onChangeText={(text) => change({ text })}
      />
      <Button title={t('common.save')} busy={save.busy} onPress={handleSave} />
      <Button look="outline" title={t('chat.discardEdit')} onPress={clearAndClose} />
    </Sheet>
  );
}
