import {
  getChannelLink,
  getHistoryStart,
  getOtherMemberId,
  isChannelMember,
  isChannelMuted,
} from '@porchlight/core/chat';
import { queryBlocksByMember } from '@porchlight/core/queries/blocks';
import { queryChannelsActiveSince, queryReadMarksByMember } from '@porchlight/core/queries/chat';
import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { getUnreadCount } from '@porchlight/core/unread';
import { getChannelName } from './channels.js';

async function getChannelTitle(ctx, channel, memberId) {
  if (channel.type !== 'direct') return getChannelName(ctx, channel);
  const otherMember = await ctx.family.get(`members/${getOtherMemberId(channel, memberId)}`);
  return otherMember?.displayName ?? null;
}

/** Returns the family's channels that have a message after `sinceMs`. One result serves every member. */
export const listActiveChannels = ({ family }, sinceMs) => family.list(queryChannelsActiveSince(sinceMs));

/**
 * Returns `[{channelId, type, title, link, count}]` for each of `channels` in which `member` has unread messages sent
 * after `sinceMs` and up to `untilMs`. Skips muted channels and reads no messages. `count` stops at UNREAD_COUNT_MAX.
 */
export async function listUnreadCounts(ctx, member, channels, { sinceMs, untilMs }) {
  const { family, now } = ctx;
  const ownChannels = channels.filter((channel) => isChannelMember(channel, member));
  if (ownChannels.length === 0) return [];
  const [readMarks, blocks, settings] = await Promise.all([
    family.list(queryReadMarksByMember(member.id)),
    family.list(queryBlocksByMember(member.id)),
    family.get(queryMemberSettings(member.id, 'chat').doc),
  ]);
  const ignoredSenderIds = [member.id, ...blocks.map((block) => block.id)];

  const unreadCounts = [];
  for (const channel of ownChannels) {
    const readAt = readMarks.find((readMark) => readMark.channelId === channel.id)?.readAt ?? 0;
    const afterMs = Math.max(readAt, sinceMs, getHistoryStart(channel, member.id));
    const count = getUnreadCount(channel, { afterMs, untilMs, ignoredSenderIds });
    if (count === 0 || isChannelMuted(settings, channel.id, now)) continue;
    const title = await getChannelTitle(ctx, channel, member.id);
    unreadCounts.push({
      channelId: channel.id,
      type: channel.type,
      title,
      link: getChannelLink(channel.id),
      count,
    });
  }
  return unreadCounts;
}
