import { idOf, isOwnedBy } from '@porchlight/core/ids';

const isIn = (channel, member) => Boolean(channel?.memberIds.includes(member.id));

export default {
  pattern: /^(channels\/[\w-]+)\/messages\/[\w-]+$/,
  permission: 'chat',
  canRead: isIn,
  canAdd: (channel, member, holder) => isIn(channel, member) && isOwnedBy(idOf(holder), member.id),
  uses: async ({ family }, media) => (await family.get(media.holder))?.mediaId === media.id,
};
