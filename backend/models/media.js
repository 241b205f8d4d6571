import { FieldValue } from 'firebase-admin/firestore';
import { mediaTypeOf, thumbOf } from '@porchlight/core/media';
import { mediaHeldBy } from '@porchlight/core/queries/media';
import { refuseUnless } from '@porchlight/core/refusal';
import { entitlementsOf } from '@porchlight/core/tiers';
import { DAY } from '@porchlight/core/time';
import { describeHolder } from './holders/index.js';

// Unless its kind has a `sharedKeyPrefix`, the key contains `holder`, so access to the holder implies access to the key.
export const objectKey = (family, holder, name) =>
  `families/${family.id}/${describeHolder(holder)?.sharedKeyPrefix ?? holder}/${name}`;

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

/** Counts `file` against the quota before it is uploaded. A repeat call returns the existing reservation. */
export const reserveMedia = (ctx, { id, ...file }) =>
  ctx.db.runTransaction(async (tx) => {
    const { family, uid, now } = ctx;
    const { usedBytes, quotaBytes } = await storageOf(ctx, tx);
    const existing = await family.get(`media/${id}`, tx);
    refuseUnless(!existing || existing.holder === file.holder, 'notAllowed');
    if (existing && existing.status !== 'removed') {
      // A retry postpones the sweep, which could otherwise remove the file before its holder is written.
      tx.update(family.ref(`media/${id}`), { dueAt: new Date(now + DAY) });
      return existing;
    }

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
    if (media.status === 'stored') await describeHolder(holder).onRemove?.(ctx, media, tx);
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
