import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { nameField } from '@porchlight/core/family';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import PhotoChooser from '../../components/PhotoChooser';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import TermsNotice from './TermsNotice';

/** The name and photo of someone entering a family, and with `founding` the family's name too. */
export default function NewcomerForm({ founding, suggestedName, suggestedFamilyName, submit, onSubmit }) {
  const [photo, setPhoto] = useState(null);
  const schema = z.object({ displayName: nameField, ...(founding && { name: nameField }) });
  const form = useSchemaForm(
    schema,
    { name: suggestedFamilyName ?? '', displayName: suggestedName ?? '' },
    (values) => onSubmit({ ...values, photo }),
  );
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <>
      {founding && (
        <FormField
          form={form}
          name="name"
          icon="home"
          label={t('found.familyName')}
          placeholder={t('found.familyExample')}
          autoCapitalize="words"
        />
      )}
      <FormField
        form={form}
        name="displayName"
        icon="person"
        label={t('newcomer.name')}
        hint={t('newcomer.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <PhotoChooser name={displayName} photoId={photo?.id} onChange={setPhoto} />
      <TermsNotice submitTitle={submit} />
      <Notice text={form.error} />
      <Button title={submit} busy={form.busy} onPress={form.submit} />
    </>
  );
}
