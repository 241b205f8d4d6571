import {
  buildMessagePreview,
  getChannelLink,
  getHistoryStart,
  getMessagePath,
  isChannelMember,
  isChannelMuted,
} from '@porchlight/core/chat';
import { queryReadMarksFrom } from '@porchlight/core/queries/chat';
import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { runAll } from '../lib/runAll.js';
import { getAlertPath, listAlertsBySource, notifyMembers } from './alerts.js';
import { getChannelName } from './channels.js';

const ATTACHMENT_LABELS = {
  image: 'Photo',
  video: 'Video',
  audio: 'Voice note',
  file: 'File',
  location: 'Live location',
};

/** Returns the current `{message, channel, title, body}`, or null if the message has been deleted. */
async function loadAlertContent(ctx, { channelId, id, senderId }) {
  const [message, channel, sender] = await ctx.family.getAll([
    getMessagePath({ channelId, id }),
    `channels/${channelId}`,
    `members/${senderId}`,
  ]);
  if (!message || message.deletedAt || !channel || !sender) return null;

  const { kind, text } = buildMessagePreview(message);
  const summary = [ATTACHMENT_LABELS[kind], text].filter(Boolean).join(' · ');
  const channelName = await getChannelName(ctx, channel);
  return channelName
    ? { message, channel, title: channelName, body: `${sender.displayName}: ${summary}` }
    : { message, channel, title: sender.displayName, body: summary };
}

/** Returns the ids of the members who may read `message`, have not read it yet, and have not muted `channel`. */
async function listRecipientIds({ family, now }, channel, message) {
  const [members, settings, readMarks] = await Promise.all([
    family.getAll(channel.memberIds.map((memberId) => `members/${memberId}`)),
    family.getAll(channel.memberIds.map((memberId) => queryMemberSettings(memberId, 'chat').doc)),
    family.list(queryReadMarksFrom(channel.id, message.sentAt)),
  ]);
  return channel.memberIds.filter(
    (memberId, index) =>
      isChannelMember(channel, members[index]) &&
      message.sentAt >= getHistoryStart(channel, memberId) &&
      !readMarks.some((readMark) => readMark.memberId === memberId) &&
      !isChannelMuted(settings[index], channel.id, now),
  );
}

function buildUnquotedFields({ sourcePaths: [channelPath], unreadCount }) {
  return {
    body: 'New messages',
    sourcePath: channelPath,
    sourcePaths: [channelPath],
    unreadCount: unreadCount - 1,
  };
}

/** Rewrites the alerts that quote `message`. After its deletion, only rows with other unread messages remain. */
export async function refreshMessageAlerts(ctx, message) {
  const { db, family } = ctx;
  const sourcePath = getMessagePath(message);
  await runAll(await listAlertsBySource(ctx, sourcePath), ({ memberId, id }) =>
    db.runTransaction(async (tx) => {
      const alertPath = getAlertPath(memberId, id);
      const alert = await family.get(alertPath, tx);
      // A chat has one inbox row, which a newer message may have taken over.
      if (alert?.sourcePath !== sourcePath) return;
      const content = await loadAlertContent(ctx, message);
      if (content) tx.update(family.ref(alertPath), { body: content.body });
      else if (alert.unreadCount > 1) tx.update(family.ref(alertPath), buildUnquotedFields(alert));
      else tx.delete(family.ref(alertPath));
    }),
  );
}

/** Alerts the channel's members to a message that a member wrote. Idempotent per message. */
export async function notifyOfMessage(ctx, message) {
  const content = await loadAlertContent(ctx, message);
  if (!content) return;
  const sourcePath = getMessagePath(message);
  await notifyMembers(ctx, {
    id: `chat-${message.channelId}-${message.id}`,
    kind: 'chat',
    recipientIds: await listRecipientIds(ctx, content.channel, content.message),
    actorId: message.senderId,
    title: content.title,
    body: content.body,
    link: getChannelLink(message.channelId),
    sourcePath,
    occurredAt: message.sentAt,
    hasLaterEvent: content.channel.lastMessage?.sentAt > message.sentAt,
  });

  // The trigger of a concurrent edit or deletion may have run before these alerts were stored.
  const current = await ctx.family.get(sourcePath);
  if (!current || current.deletedAt || current.text !== content.message.text)
    await refreshMessageAlerts(ctx, message);
}
