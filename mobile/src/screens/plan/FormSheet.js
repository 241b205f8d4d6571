import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { t } from '../../i18n';

/** A sheet for a `useSchemaForm` form, with a pinned submit button. Closing a dirty form requires confirmation. */
export default function FormSheet({ form, title, submitTitle, onClose, children }) {
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;

  // The confirmation is inline because iOS cannot dismiss two stacked modals at once.
  const footer = isConfirmingClose ? (
    <>
      <Notice tone="warning" text={t('planForm.discardQuestion')} />
      <Button look="danger" title={t('common.discard')} onPress={onClose} />
      <Button look="outline" title={t('planForm.keepEditing')} onPress={() => setIsConfirmingClose(false)} />
    </>
  ) : (
    <>
      <Notice text={hasFieldErrors ? t('planForm.invalid') : form.error} />
      <Button title={submitTitle} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}>
      {children}
    </Sheet>
  );
}
