import { useController } from 'react-hook-form';
import { albumSchema } from '@porchlight/core/albums';
import AudiencePicker from '../../components/AudiencePicker';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';

/** Creates an album or, given `album`, renames it. `onSave` receives `{title, audience}`. */
export default function AlbumFormSheet({ album, onSave, onClose }) {
  const defaultValues = { title: album?.title ?? '', audience: album?.audience ?? 'everyone' };
  const form = useSchemaForm(albumSchema, defaultValues, async (values) => {
    await onSave(values);
    onClose();
  });
  const { value: audience, onChange: setAudience } = useController({
    control: form.control,
    name: 'audience',
  }).field;
  return (
    <Sheet
      title={album ? t('album.rename') : t('albums.new')}
      onClose={onClose}
      footer={
        <Button
          title={album ? t('common.save') : t('albums.create')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <FormField
        form={form}
        name="title"
        icon="albums-outline"
        label={t('album.name')}
        placeholder={t('album.namePlaceholder')}
      />
      {!album && <AudiencePicker value={audience} onChange={setAudience} />}
      <Notice text={form.error} />
    </Sheet>
  );
}
