import * as z from 'zod';
import { getTakenDateTimestamp } from '@porchlight/core/albums';
import { AUDIENCES } from '@porchlight/core/audience';
import { idField } from '@porchlight/core/fields';
import { isAdmin } from '@porchlight/core/permissions';
import { queryAlbumItemByOtherMember } from '@porchlight/core/queries/albums';
import { refuseUnless } from '@porchlight/core/refusal';
import { returnItemsToOwner } from '../models/albums.js';
import { changeAudience, deleteWithReceipt, getVisibleDocument } from '../models/audienceDocuments.js';

// An author creates, renames and deletes an album and sets its cover directly, under the rules.

export default {
  'album.setAudience': {
    access: 'member',
    input: z.object({ albumId: idField, audience: z.enum(AUDIENCES) }),
    run: (ctx, { albumId, audience }) =>
      changeAudience(ctx, `albums/${albumId}`, audience, queryAlbumItemByOtherMember),
  },

  'album.removeAsAdmin': {
    access: 'admin',
    input: z.object({ albumId: idField }),
    run: (ctx, { albumId }) => deleteWithReceipt(ctx, `albums/${albumId}`),
  },

  // Only an item's owner can delete it (`media.remove`). The album's author or an admin returns it instead.
  'album.returnItem': {
    access: 'member',
    input: z.object({ mediaId: idField }),
    async run(ctx, { mediaId }) {
      const media = await ctx.family.get(`media/${mediaId}`);
      refuseUnless(media?.albumId, 'notFound');
      const album = await getVisibleDocument(ctx, media.holder);
      refuseUnless(album.authorId === ctx.uid || isAdmin(ctx.member), 'notAllowed');
      await returnItemsToOwner(ctx, album, media.ownerId, [mediaId]);
    },
  },

  'album.setItemDate': {
    access: 'member',
    input: z.object({ mediaId: idField, takenDate: z.string().max(40) }),
    run: ({ db, family, uid, now }, { mediaId, takenDate }) =>
      db.runTransaction(async (tx) => {
        const timestamp = getTakenDateTimestamp(takenDate, now);
        refuseUnless(timestamp !== null, 'takenDateInvalid');
        const media = await family.get(`media/${mediaId}`, tx);
        refuseUnless(media?.albumId && media.ownerId === uid, 'notFound');
        const takenAt = new Date(timestamp);
        tx.update(family.ref(`media/${mediaId}`), { takenDate, takenAt, sortAt: takenAt });
      }),
  },
};
