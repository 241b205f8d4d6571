import { removeMedia } from '../models/media.js';

export default [
  {
    document: 'members/{memberId}',
    async run(ctx, { before, after }) {
      if (before?.photoId && after && after.photoId !== before.photoId)
        await removeMedia(ctx, before.photoId);
    },
  },
];
