import { MEDIA_BYTES_MAX, MEDIA_MEGABYTES_MAX, mediaId, thumbOf } from '@porchlight/core/media';
import { Refusal } from '@porchlight/core/refusal';
import { newId } from '../utils/ids';
import { queuedFiles } from './shelves';

async function copyToQueue(id, uri, thumbUri) {
  try {
    const bytes = await queuedFiles.copy(id, uri);
    const thumbBytes = thumbUri ? await queuedFiles.copy(thumbOf(id), thumbUri) : 0;
    return { bytes, thumbBytes };
  } catch (error) {
    await dropAttachment({ id });
    throw new Refusal('deviceFull', { cause: error.message });
  }
}

/**
 * Copies the file at `uri` to persistent storage and returns an attachment, the JSON that drafts and the outbox store:
 * `{id, bytes, thumbBytes, ...details}`. Throws a `Refusal` if the file exceeds `MEDIA_BYTES_MAX`.
 */
export async function keepAttachment(uid, { type, uri, thumbUri, ...details }) {
  const id = mediaId(newId(uid), type);
  const { bytes, thumbBytes } = await copyToQueue(id, uri, thumbUri);
  if (bytes > MEDIA_BYTES_MAX) {
    await dropAttachment({ id });
    throw new Refusal('namedFileTooLarge', { name: details.name, limit: MEDIA_MEGABYTES_MAX });
  }
  return { ...details, id, bytes, thumbBytes };
}

export const dropAttachment = ({ id }) => Promise.all([id, thumbOf(id)].map(queuedFiles.remove));
