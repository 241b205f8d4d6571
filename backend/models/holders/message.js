import { isChannelMember } from '@porchlight/core/chat';
import { idOf, isOwnedBy } from '@porchlight/core/ids';

export default {
  pattern: /^(channels\/[\w-]+)\/messages\/[\w-]+$/,
  permission: 'chat',
  canRead: isChannelMember,
  canAdd: (channel, member, holder) => isChannelMember(channel, member) && isOwnedBy(idOf(holder), member.id),
  uses: async ({ family }, media) => (await family.get(media.holder))?.mediaId === media.id,
};
