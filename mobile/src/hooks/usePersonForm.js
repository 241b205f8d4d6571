import { refuseUnless } from '@porchlight/core/refusal';
import { profileSchema } from '@porchlight/core/tree/person';
import { toFormValues } from '../utils/persons';
import useSchemaForm from './useSchemaForm';

/** A form over a tree person's profile. `readProfile` returns the parsed values, or shows the errors and refuses. */
export default function usePersonForm(initialProfile) {
  const form = useSchemaForm(profileSchema, toFormValues(initialProfile));

  async function readProfile() {
    let profile = null;
    await form.handleSubmit((values) => (profile = values))();
    refuseUnless(profile, 'personFormInvalid');
    return profile;
  }

  // The screen submits one or more of these forms together, so the return key must not submit this one.
  return { ...form, submit: undefined, readProfile };
}
