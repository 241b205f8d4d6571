import { useState } from 'react';
import { formatPersonName } from '../utils/persons';
import usePersonForm from './usePersonForm';

/** The state of one relative in a form: either `existingPerson`, or the fields of a new person in `form`. */
export default function useRelativeInput(initialProfile = {}) {
  const form = usePersonForm(initialProfile);
  const [existingPerson, setExistingPerson] = useState(null);
  const hasTypedValues = Object.entries(form.formState.dirtyFields).some(
    ([field, isDirty]) => isDirty && field !== 'sex',
  );

  return {
    form,
    existingPerson,
    setExistingPerson,
    isFilled: Boolean(existingPerson) || hasTypedValues,
    getName: () => formatPersonName(existingPerson ?? form.getValues()),
    readRelative: async () =>
      existingPerson ? { personId: existingPerson.id } : { profile: await form.readProfile() },
  };
}
