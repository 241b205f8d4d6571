import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { nameField } from '@porchlight/core/family';
import { dropAttachment } from '../device/attachments';
import { saveProfile } from '../store/entry';
import { logFailure } from '../utils/log';
import useSchemaForm from './useSchemaForm';

const schema = z.object({ displayName: nameField });

/** Holds the unsaved edits to `profile`, the signed-in member's document with queued writes applied. */
export default function useProfileForm(profile) {
  const dispatch = useDispatch();
  // undefined keeps the current photo, null removes it, and an attachment replaces it.
  const [photo, setPhoto] = useState(undefined);
  const form = useSchemaForm(schema, { displayName: profile.displayName }, async (values) => {
    await dispatch(saveProfile({ ...values, photo }));
    setPhoto(undefined);
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });

  function changePhoto(nextPhoto) {
    if (photo) dropAttachment(photo).catch(logFailure('Deleting an unsaved profile photo'));
    setPhoto(nextPhoto);
  }

  return {
    form,
    displayName,
    photoId: photo === undefined ? profile.photoId : photo?.id,
    isDirty: photo !== undefined || nameField.safeParse(displayName).data !== profile.displayName,
    changePhoto,
    discardPhoto: () => changePhoto(undefined),
  };
}
