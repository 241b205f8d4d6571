import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getProfile, listChangedFields, mergeProfiles } from '@porchlight/core/tree/person';
import { dropAttachment } from '../device/attachments';
import { t } from '../i18n';
import { uploadPersonPhoto } from '../store/tree';
import { logFailure } from '../utils/log';
import { formatPersonName, toFormValues } from '../utils/persons';
import usePersonForm from './usePersonForm';
import useTreeEdit from './useTreeEdit';

/**
 * The form state for editing `person`. After the server refuses a save as conflicting, `conflict` is the next
 * `{field, ownValue, otherValue}` to resolve. Resolving the last one loads the merged profile into the form.
 */
export default function usePersonEditor(person) {
  const dispatch = useDispatch();
  const saveEdit = useTreeEdit();
  const [base, setBase] = useState(() => getProfile(person));
  const [attachment, setAttachment] = useState(null);
  const [storageFullError, setStorageFullError] = useState(null);
  // `{current, profile, conflicts}` while a merge is in progress.
  const [merge, setMerge] = useState(null);
  const form = usePersonForm(base);

  useEffect(() => {
    if (!attachment) return undefined;
    return () => {
      dropAttachment(attachment).catch(logFailure('Deleting a queued photo'));
    };
  }, [attachment]);

  function changePhoto(nextAttachment) {
    setAttachment(nextAttachment);
    form.setValue('photoId', nextAttachment?.id ?? null, { shouldDirty: true });
  }

  function getNextConflict() {
    const [field] = merge.conflicts;
    return { field, ownValue: merge.profile[field], otherValue: merge.current[field] };
  }

  function resolveConflict(field, value) {
    const profile = { ...merge.profile, [field]: value };
    const conflicts = merge.conflicts.filter((name) => name !== field);
    setMerge(conflicts.length > 0 ? { ...merge, profile, conflicts } : null);
    if (conflicts.length > 0) return;
    setBase(merge.current);
    const mergedProfile = profile.deceased ? profile : { ...profile, deathDate: null, deathPlace: '' };
    form.reset(toFormValues(mergedProfile), { keepDefaultValues: true });
  }

  async function saveProfile() {
    const edited = await form.readProfile();
    if (listChangedFields(base, edited).length === 0) return;
    try {
      if (attachment && attachment.id === edited.photoId)
        await dispatch(uploadPersonPhoto(person.id, attachment));
      const description = t('tree.edit.updated', { name: formatPersonName(edited) });
      await saveEdit('tree.updatePerson', { personId: person.id, base, edited }, description);
    } catch (error) {
      setStorageFullError(error.reason === 'storageFull' ? error : null);
      if (error.reason === 'profileConflict') {
        const { current } = error.values;
        setMerge({ current, ...mergeProfiles({ base, edited, current }) });
      }
      throw error;
    }
  }

  return {
    form,
    storageFullError,
    conflict: merge && getNextConflict(),
    changePhoto,
    resolveConflict,
    cancelMerge: () => setMerge(null),
    saveProfile,
  };
}
