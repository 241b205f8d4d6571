import { canSee } from '@porchlight/core/audience';
import { idOf, isOwnedBy } from '@porchlight/core/ids';

export default {
  pattern: /^(posts\/[\w-]+)$/,
  permission: 'post',
  canRead: canSee,
  // Files go up before their post is written, so the post's id says whose it will be.
  canAdd: (_post, member, holder) => isOwnedBy(idOf(holder), member.id),
  uses: async ({ family }, media) => Boolean((await family.get(media.holder))?.mediaIds.includes(media.id)),
};
