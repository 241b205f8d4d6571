import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import useDraft from '../../hooks/useDraft';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';

/** Edits the text of `item`, a post or a comment. An unsaved edit is kept as a draft. */
export default function EditTextSheet({ item, title, hint, limit, onSave, onClose }) {
  const { draft, change, clear } = useDraft(`edit ${item.id}`, { text: item.text });
  const save = useTask(() => onSave(draft.text), { inline: true });
  const discardAndClose = () => clear().then(onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <Field
        multiline
        label={t('compose.text')}
        hint={hint}
        limit={limit}
        error={save.error}
        value={draft.text}
        onChangeText={(text) => change({ text })}
      />
      <Button
        title={t('common.save')}
        busy={save.busy}
        onPress={async () => (await save.run()) && discardAndClose()}
      />
      <Button look="outline" title={t('post.discardEdit')} onPress={discardAndClose} />
    </Sheet>
  );
}
