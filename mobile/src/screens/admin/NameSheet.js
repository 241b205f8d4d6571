import * as z from 'zod';
import { nameField } from '@porchlight/core/family';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';

const schema = z.object({ name: nameField });

/** A one-field form for a family or household name. It closes after `onSubmit(name)` resolves. */
export default function NameSheet({ title, label, initialName = '', submitTitle, onSubmit, onClose }) {
  const form = useSchemaForm(schema, { name: initialName }, async ({ name }) => {
    await onSubmit(name);
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <FormField form={form} name="name" icon="home" label={label} autoCapitalize="words" autoFocus />
      <Notice text={form.error} />
      <Button title={submitTitle ?? t('common.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
