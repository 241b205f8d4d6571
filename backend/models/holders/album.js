import { canSee } from '@porchlight/core/audience';

export default {
  pattern: /^(albums\/[\w-]+)$/,
  permission: 'post',
  canRead: canSee,
  canAdd: canSee,
  uses: async ({ family }, media) => Boolean(await family.get(media.holder)),
};
