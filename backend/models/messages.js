import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { buildMessagePreview, getMessagePath } from '@porchlight/core/chat';
import { queryLatestMessage } from '@porchlight/core/queries/chat';
import { isCountedAsUnread, updateRecentSentTimes } from '@porchlight/core/unread';
import { endShare } from './locationShares.js';
import { removeMediaHeldBy } from './media.js';

// These functions copy the current state of the database, not the trigger's event, so a late or repeated run is safe.

/** Updates the channel's `lastMessage` and `recentSentTimes` after a write to `message`. */
export function updateChannelSummary({ db, family }, message) {
  const channelPath = `channels/${message.channelId}`;
  return db.runTransaction(async (tx) => {
    const channel = await family.get(channelPath, tx);
    if (!channel) return;
    // Every member reads the preview, so it must not predate the history of the most recently added one.
    const sharedHistoryStartAt = Math.max(0, ...Object.values(channel.historyStartAt ?? {}));
    // Read outside `tx`, because a lock on the messages would delay senders. A later write has its own trigger run.
    const [current, [latest]] = await Promise.all([
      family.get(getMessagePath(message)),
      family.list(queryLatestMessage(channel.id, sharedHistoryStartAt)),
    ]);
    const isCounted = Boolean(current) && isCountedAsUnread(current);
    tx.update(family.ref(channelPath), {
      lastMessage: latest ? buildMessagePreview(latest) : null,
      recentSentTimes: updateRecentSentTimes(channel.recentSentTimes, message, isCounted),
    });
  });
}

/** Copies one member's reaction onto the message, so that a thread needs no further reads to show it. */
export function copyReactionToMessage({ db, family }, messagePath, memberId) {
  return db.runTransaction(async (tx) => {
    const [message, reaction] = await family.getAll(
      [messagePath, `${messagePath}/reactions/${memberId}`],
      tx,
    );
    if (!message) return;
    tx.update(
      family.ref(messagePath),
      new FieldPath('reactions', memberId),
      reaction?.emoji ?? FieldValue.delete(),
    );
  });
}

// A client can put any id in `locationShareId`, so only the sender's own share is ended.
async function endMessageShare(ctx, { locationShareId, senderId }) {
  const share = await ctx.family.get(`locationShares/${locationShareId}`);
  if (share?.sharerId === senderId) await endShare(ctx, locationShareId);
}

/** Ends the live location, and deletes the stored file and the reactions, of a deleted message. */
export async function deleteMessageDependents(ctx, message) {
  const messagePath = getMessagePath(message);
  if (message.locationShareId) await endMessageShare(ctx, message);
  await removeMediaHeldBy(ctx, messagePath);
  await ctx.db.recursiveDelete(ctx.family.ref(messagePath).collection('reactions'));
}
