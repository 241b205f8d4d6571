import { POST_TEXT_MAX } from '@porchlight/core/wall';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import useDraft from '../../hooks/useDraft';
import { useMe } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { editPost } from '../../store/wall';

export default function EditPostSheet({ post, onClose }) {
  const { draft, change, clear } = useDraft(`edit ${post.id}`, { text: post.text });
  const save = useThunk(() => editPost(post, draft.text), { inline: true });
  const finish = () => clear().then(onClose);
  return (
    <Sheet title={t('post.edit')} onClose={onClose}>
      <Field
        multiline
        label={t('compose.text')}
        hint={post.authorId !== useMe().id && t('post.adminEditNote')}
        limit={POST_TEXT_MAX}
        error={save.error}
        value={draft.text}
        onChangeText={(text) => change({ text })}
      />
      <Button
        title={t('common.save')}
        busy={save.busy}
        onPress={async () => (await save.run()) && finish()}
      />
      <Button look="outline" title={t('post.discardEdit')} onPress={finish} />
    </Sheet>
  );
}
