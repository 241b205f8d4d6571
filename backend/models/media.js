import { FieldValue } from 'firebase-admin/firestore';
import { mediaTypeOf, thumbOf } from '@porchlight/core/media';
import { mediaHeldBy } from '@porchlight/core/queries/media';
import { refuseUnless } from '@porchlight/core/refusal';
import { entitlementsOf } from '@porchlight/core/tiers';
import { DAY } from '@porchlight/core/time';

// A file's key begins with its holder's path, so checking the holder is enough to sign a URL for it.
export const objectKey = (family, holder, name) => `families/${family.id}/${holder}/${name}`;

/** The stored objects of a media record: the file, and its thumbnail if it has one. */
export const objectsOf = (family, media) =>
  [
    { name: media.id, bytes: media.bytes, contentType: media.contentType },
    { name: thumbOf(media.id), bytes: media.thumbBytes, contentType: 'image/jpeg' },
  ]
    .filter(({ bytes }) => bytes > 0)
    .map((object) => ({ ...object, key: objectKey(family, media.holder, object.name) }));

export async function storageOf({ family, member, now }, tx) {
  const [record, { usedBytes }] = await Promise.all([family.get(), family.get('usage/storage', tx)]);
  return { usedBytes, quotaBytes: entitlementsOf(member, record, now).storageBytes };
}

/** Counts a file against the quota before any of it is sent. Asking again gives the same reservation. */
export const reserveMedia = (ctx, { id, ...file }) =>
  ctx.db.runTransaction(async (tx) => {
    const { family, uid, now } = ctx;
    const { usedBytes, quotaBytes } = await storageOf(ctx, tx);
    const known = await family.get(`media/${id}`, tx);
    refuseUnless(!known || known.holder === file.holder, 'notAllowed');
    if (known && known.status !== 'removed') return known;

    const total = usedBytes + file.bytes + file.thumbBytes;
    refuseUnless(total <= quotaBytes, 'storageFull');
    const media = {
      ...file,
      type: mediaTypeOf(id),
      ownerId: uid,
      status: 'reserved',
      dueAt: new Date(now + DAY),
    };
    tx.set(family.ref(`media/${id}`), media);
    tx.update(family.ref('usage/storage'), { usedBytes: total });
    return { id, ...media };
  });

export const deleteObjects = ({ family, services }, media) =>
  Promise.all(objectsOf(family, media).map(({ key }) => services.objects.remove(key)));

/**
 * Deletes a file and gives its space back, once however often it is called. A bare record stays for a day, so that
 * the sweep also clears an upload that was still under way.
 */
export async function removeMedia(ctx, id) {
  const { db, family, now } = ctx;
  const removed = await db.runTransaction(async (tx) => {
    const media = await family.get(`media/${id}`, tx);
    if (!media || media.status === 'removed') return media;
    const { holder, bytes, thumbBytes } = media;
    tx.set(family.ref(`media/${id}`), {
      holder,
      bytes,
      thumbBytes,
      status: 'removed',
      dueAt: new Date(now + DAY),
    });
    tx.update(family.ref('usage/storage'), { usedBytes: FieldValue.increment(-bytes - thumbBytes) });
    return media;
  });
  if (removed) await deleteObjects(ctx, removed);
}

export async function removeMediaHeldBy(ctx, holder) {
  // One at a time, since each removal writes the same usage document.
  for (const { id } of await ctx.family.list(mediaHeldBy(holder))) await removeMedia(ctx, id);
}
