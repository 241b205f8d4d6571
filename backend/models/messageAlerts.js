import {
  buildMessagePreview,
  getChannelLink,
  getHistoryStart,
  getMessagePath,
  isChannelMember,
  isChannelMuted,
} from '@porchlight/core/chat';
import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { deleteAlertsBySource, notifyMembers } from './alerts.js';
import { getChannelName } from './channels.js';

const ATTACHMENT_LABELS = {
  image: 'Photo',
  video: 'Video',
  audio: 'Voice note',
  file: 'File',
  location: 'Live location',
};

function buildAlertText(message, senderName, channelName) {
  const { kind, text } = buildMessagePreview(message);
  const content = [ATTACHMENT_LABELS[kind], text].filter(Boolean).join(' · ');
  return channelName
    ? { title: channelName, body: `${senderName}: ${content}` }
    : { title: senderName, body: content };
}

/** Returns the ids of the members who may read `message` and have not muted `channel`. */
async function listRecipientIds({ family, now }, channel, message) {
  const [members, settings] = await Promise.all([
    family.getAll(channel.memberIds.map((memberId) => `members/${memberId}`)),
    family.getAll(channel.memberIds.map((memberId) => queryMemberSettings(memberId, 'chat').doc)),
  ]);
  return channel.memberIds.filter(
    (memberId, index) =>
      isChannelMember(channel, members[index]) &&
      message.sentAt >= getHistoryStart(channel, memberId) &&
      !isChannelMuted(settings[index], channel.id, now),
  );
}

/** Alerts the channel's members to a message that a member wrote. Idempotent per message. */
export async function notifyOfMessage(ctx, { channelId, id, senderId }) {
  const sourcePath = getMessagePath({ channelId, id });
  const [message, channel, sender] = await ctx.family.getAll([
    sourcePath,
    `channels/${channelId}`,
    `members/${senderId}`,
  ]);
  if (!message || message.deletedAt || !channel || !sender) return;

  await notifyMembers(ctx, {
    id: `chat-${channelId}-${id}`,
    kind: 'chat',
    recipientIds: await listRecipientIds(ctx, channel, message),
    actorId: senderId,
    ...buildAlertText(message, sender.displayName, await getChannelName(ctx, channel)),
    link: getChannelLink(channelId),
    sourcePath,
  });

  // The trigger of a concurrent edit or deletion may have run before these alerts were stored.
  const current = await ctx.family.get(sourcePath);
  if (!current || current.deletedAt || current.text !== message.text)
    await deleteAlertsBySource(ctx, sourcePath);
}
