import { cleanUpDeletedAlbum, returnItemsOfExcludedOwners } from '../models/albums.js';
import { removeMedia } from '../models/media.js';

export default [
  {
    document: 'members/{memberId}',
    async run(ctx, { before, after }) {
      if (before?.photoId && after && after.photoId !== before.photoId)
        await removeMedia(ctx, before.photoId);
    },
  },
  {
    document: 'albums/{albumId}',
    async run(ctx, { before, after }) {
      if (!before) return;
      if (!after) await cleanUpDeletedAlbum(ctx, before);
      else if (after.audienceKey !== before.audienceKey) await returnItemsOfExcludedOwners(ctx, after.id);
    },
  },
];
