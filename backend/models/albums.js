import { audienceKeyFor, canSee } from '@porchlight/core/audience';
import { ownedId } from '@porchlight/core/ids';
import { isActive } from '@porchlight/core/permissions';
import { queryAlbumItemsNewestFirst, queryReturnedAlbum } from '@porchlight/core/queries/albums';
import { buildAdditionUpdate, buildRemovalUpdate } from './holders/album.js';
import { removeMedia } from './media.js';

function createReturnedAlbum({ family, now }, sourceAlbum, ownerId, tx) {
  const id = ownedId(ownerId, family.newId());
  const album = {
    authorId: ownerId,
    title: sourceAlbum.title,
    audience: 'self',
    audienceKey: audienceKeyFor('self', { id: ownerId }),
    coverId: null,
    sourceAlbumId: sourceAlbum.id,
    createdAt: new Date(now),
  };
  tx.create(family.ref(`albums/${id}`), album);
  // The rules allow deleting only an album that has a receipt.
  tx.create(family.ref(`members/${ownerId}/receipts/${id}`), { at: new Date(now) });
  return { id, ...album };
}

/**
 * Moves those of `mediaIds` that are still in `sourceAlbum` to a private album of `ownerId`, who owns them all.
 * Only records change, because an album item's object key does not depend on its album. Idempotent.
 */
export const returnItemsToOwner = (ctx, sourceAlbum, ownerId, mediaIds) =>
  ctx.db.runTransaction(async (tx) => {
    const { family } = ctx;
    const records = await family.getAll(
      mediaIds.map((id) => `media/${id}`),
      tx,
    );
    const movedIds = records.filter((media) => media?.albumId === sourceAlbum.id).map(({ id }) => id);
    if (movedIds.length === 0) return;

    const [existingTarget] = await family.list(queryReturnedAlbum(sourceAlbum.id, ownerId), tx);
    const source = await family.get(`albums/${sourceAlbum.id}`, tx);
    if (source)
      tx.update(family.ref(`albums/${source.id}`), await buildRemovalUpdate(ctx, source, movedIds, tx));

    const target = existingTarget ?? createReturnedAlbum(ctx, sourceAlbum, ownerId, tx);
    const holder = `albums/${target.id}`;
    tx.update(family.ref(holder), buildAdditionUpdate(target, movedIds));
    for (const id of movedIds) tx.update(family.ref(`media/${id}`), { albumId: target.id, holder });
  });

/** Yields `{owner, mediaIds}` for each owner in each page of the items in `albumId`. */
async function* iterateItemsByOwner({ family }, albumId) {
  for await (const page of family.pages(queryAlbumItemsNewestFirst(albumId))) {
    for (const [ownerId, snapshots] of Map.groupBy(page, (snapshot) => snapshot.get('ownerId'))) {
      yield { owner: await family.get(`members/${ownerId}`), mediaIds: snapshots.map(({ id }) => id) };
    }
  }
}

/** Returns other members' items in the deleted `album` to them, then deletes the remaining items. */
export async function cleanUpDeletedAlbum(ctx, album) {
  const remainingIds = [];
  for await (const { owner, mediaIds } of iterateItemsByOwner(ctx, album.id)) {
    const isReturnable = owner && owner.id !== album.authorId && owner.status !== 'deleted';
    if (isReturnable) await returnItemsToOwner(ctx, album, owner.id, mediaIds);
    else remainingIds.push(...mediaIds);
  }
  for (const id of remainingIds) await removeMedia(ctx, id);
}

/** Returns the items in `albumId` to each active owner who is outside its current audience. */
export async function returnItemsOfExcludedOwners(ctx, albumId) {
  const album = await ctx.family.get(`albums/${albumId}`);
  if (!album) return;
  for await (const { owner, mediaIds } of iterateItemsByOwner(ctx, albumId)) {
    if (isActive(owner) && !canSee(album, owner)) await returnItemsToOwner(ctx, album, owner.id, mediaIds);
  }
}
