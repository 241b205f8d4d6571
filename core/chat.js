import { mediaTypeOf } from './media.js';
import { isActive } from './permissions.js';
import { excerpt } from './text.js';
import { MINUTE } from './time.js';

export const MESSAGE_TEXT_MAX = 10_000;
export const MESSAGE_PAGE_SIZE = 30;
export const MESSAGE_ATTACHMENTS_MAX = 30;
export const FILE_NAME_MAX = 255;
export const WAVEFORM_BAR_COUNT = 32;
export const VOICE_NOTE_MAX_MS = 15 * MINUTE;
const PREVIEW_TEXT_MAX = 120;

export const FAMILY_CHANNEL_ID = 'family';

export const getHouseholdChannelId = (householdId) => `household-${householdId}`;

/** Returns the same id for either argument order, so a pair can have only one direct channel. */
export const getDirectChannelId = (memberId, otherMemberId) =>
  ['direct', ...[memberId, otherMemberId].sort()].join('-');

export const getChannelLink = (channelId) => `/chat/${channelId}`;
export const getMessagePath = ({ channelId, id }) => `channels/${channelId}/messages/${id}`;
export const getReadMarkPath = (memberId, channelId) => `readMarks/${memberId}_${channelId}`;

/** Returns true for a group that members created. The family and household channels follow membership instead. */
export const isCustomGroup = (channel) =>
  channel.type === 'group' && channel.id !== FAMILY_CHANNEL_ID && !channel.householdId;

/** Returns the id of the member who may remove others: the creator, and after that the longest-standing member. */
export const getGroupOwnerId = (channel) => channel.memberIds[0];

export const getOtherMemberId = (directChannel, memberId) =>
  directChannel.memberIds.find((id) => id !== memberId);

/** Also compares `householdId`, because the Member document is the authority on a member's household. */
export const isChannelMember = (channel, member) =>
  Boolean(channel) &&
  isActive(member) &&
  channel.memberIds.includes(member.id) &&
  (!channel.householdId || channel.householdId === member.householdId);

/** Returns the id of the channel that contains the document or collection at `path`, or undefined. */
export const getChannelIdFromPath = (path) => path?.match(/^channels\/([^/]+)\//)?.[1];

/** Returns the earliest `sentAt` that `memberId` may read. Someone added to a group cannot read what came before. */
export const getHistoryStart = (channel, memberId) => channel.historyStartAt?.[memberId] ?? 0;

/** `settings` is the member's `settings/chat` document, if any. */
export const isChannelMuted = (settings, channelId, now) => settings?.mutedUntil?.[channelId] > now;

/** Returns one of: deleted, event, call, location, image, video, audio, file, text. */
export function getMessageKind(message) {
  if (message.deletedAt) return 'deleted';
  if (message.event) return 'event';
  if (message.call) return 'call';
  if (message.locationShareId) return 'location';
  return message.mediaId ? mediaTypeOf(message.mediaId) : 'text';
}

/** Returns the value stored as a channel's `lastMessage`. Its `sentAt` is a number of milliseconds. */
export const buildMessagePreview = (message) => ({
  id: message.id,
  senderId: message.senderId,
  sentAt: message.sentAt,
  kind: getMessageKind(message),
  text: excerpt(message.text || message.media?.name || '', PREVIEW_TEXT_MAX),
  event: message.event ?? null,
  call: message.call ?? null,
});
