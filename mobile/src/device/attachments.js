import { mediaId, thumbOf } from '@porchlight/core/media';
import { Refusal } from '@porchlight/core/refusal';
import { newId } from '../utils/ids';
import { queuedFiles } from './shelves';

/**
 * Copies a prepared file to where it survives a restart. The result, an attachment, is plain JSON that drafts and
 * the outbox carry: `{id, contentType, bytes, thumbBytes}` and the details given (name, width, takenAt and so on).
 */
export async function keepAttachment(uid, { type, uri, thumbUri, ...details }) {
  const id = mediaId(newId(uid), type);
  try {
    const bytes = await queuedFiles.copy(id, uri);
    const thumbBytes = thumbUri ? await queuedFiles.copy(thumbOf(id), thumbUri) : 0;
    return { ...details, id, bytes, thumbBytes };
  } catch (error) {
    await dropAttachment({ id });
    throw new Refusal('deviceFull', { cause: error.message });
  }
}

export const dropAttachment = ({ id }) => Promise.all([id, thumbOf(id)].map(queuedFiles.remove));
