import { getMessagePath } from '@porchlight/core/chat';
import { syncMemberChannels } from '../models/channelMembership.js';
import { notifyOfMessage, refreshMessageAlerts } from '../models/messageAlerts.js';
import { copyReactionToMessage, deleteMessageDependents, updateChannelSummary } from '../models/messages.js';

async function handleMemberWrite(ctx, { before, after, params }) {
  if (before?.status === after?.status && before?.householdId === after?.householdId) return;
  await syncMemberChannels(ctx, params.memberId, before?.householdId);
}

// A reply stores only `replyToId`, so the preview and the alerts are the only copies of a message's text.
async function handleMessageWrite(ctx, { before, after, params }) {
  const message = { ...(after ?? before), channelId: params.channelId };
  const isDeleted = !after || Boolean(after.deletedAt);
  const isUnchanged = before && after && before.text === after.text && before.deletedAt === after.deletedAt;
  if (isUnchanged) return;

  await updateChannelSummary(ctx, message);
  if (before) await refreshMessageAlerts(ctx, message);
  else if (!message.event && !message.call) await notifyOfMessage(ctx, message);
  if (isDeleted) await deleteMessageDependents(ctx, message);
}

function handleReactionWrite(ctx, { params: { channelId, messageId, memberId } }) {
  return copyReactionToMessage(ctx, getMessagePath({ channelId, id: messageId }), memberId);
}

export default [
  { document: 'members/{memberId}', run: handleMemberWrite },
  { document: 'channels/{channelId}/messages/{messageId}', run: handleMessageWrite },
  { document: 'channels/{channelId}/messages/{messageId}/reactions/{memberId}', run: handleReactionWrite },
];
