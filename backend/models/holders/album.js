import { FieldValue } from 'firebase-admin/firestore';
import { sanitizeTakenAt } from '@porchlight/core/albums';
import { canSee } from '@porchlight/core/audience';
import { queryAlbumItemsNewestFirst } from '@porchlight/core/queries/albums';

/** Returns the update to `album`'s count and cover for adding `mediaIds`. */
export const buildAdditionUpdate = (album, mediaIds) => ({
  itemCount: FieldValue.increment(mediaIds.length),
  coverId: album.coverId ?? mediaIds[0],
});

/** Returns the update to `album`'s count and cover for removing `mediaIds`. Reads in `tx`, so call it before writing. */
export async function buildRemovalUpdate({ family }, album, mediaIds, tx) {
  const itemCount = FieldValue.increment(-mediaIds.length);
  if (!mediaIds.includes(album.coverId)) return { itemCount };
  const newest = await family.list(
    { ...queryAlbumItemsNewestFirst(album.id), limit: mediaIds.length + 1 },
    tx,
  );
  return { itemCount, coverId: newest.find(({ id }) => !mediaIds.includes(id))?.id ?? null };
}

export default {
  pattern: /^(albums\/[\w-]+)$/,
  permission: 'post',
  sharedKeyPrefix: 'albums',
  canRead: canSee,
  canAdd: canSee,
  // The sweep must not delete the items of a deleted album before the trigger has returned them to their owners.
  uses: async () => true,

  onStored({ family, now }, media, album, tx) {
    const takenAt = sanitizeTakenAt(media.takenAt, now);
    tx.update(family.ref(`media/${media.id}`), {
      albumId: album.id,
      takenAt: takenAt === null ? null : new Date(takenAt),
      sortAt: new Date(takenAt ?? now),
    });
    tx.update(family.ref(media.holder), buildAdditionUpdate(album, [media.id]));
  },

  async onRemove(ctx, media, tx) {
    const album = await ctx.family.get(media.holder, tx);
    if (album) tx.update(ctx.family.ref(media.holder), await buildRemovalUpdate(ctx, album, [media.id], tx));
  },
};
