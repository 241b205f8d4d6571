// A channel stores `recentSentTimes`, a map of sender id to the `sentAt` of their recent messages. Unread counts are
// derived from it and a read mark, so they need no message reads, and a repeated trigger cannot count twice.

/** Badges show "99+" from this count on. */
export const UNREAD_COUNT_MAX = 100;

export const isCountedAsUnread = (message) =>
  !message.deletedAt && !message.event && (!message.call || message.call.outcome === 'missed');

const listEntries = (recentSentTimes = {}) =>
  Object.entries(recentSentTimes).flatMap(([senderId, times]) =>
    times.map((sentAt) => ({ senderId, sentAt })),
  );

/** Returns `recentSentTimes` with the message's entry present if `isCounted`, and absent otherwise. */
export function updateRecentSentTimes(recentSentTimes, { senderId, sentAt }, isCounted) {
  const entries = listEntries(recentSentTimes).filter(
    (entry) => entry.senderId !== senderId || entry.sentAt !== sentAt,
  );
  if (isCounted) entries.push({ senderId, sentAt });
  entries.sort((a, b) => b.sentAt - a.sentAt);

  const updated = {};
  for (const entry of entries.slice(0, UNREAD_COUNT_MAX)) {
    updated[entry.senderId] ??= [];
    updated[entry.senderId].push(entry.sentAt);
  }
  return updated;
}

/** Counts the messages sent after `afterMs` and up to `untilMs` by anyone not in `ignoredSenderIds`. */
export const getUnreadCount = (channel, { afterMs, untilMs = Infinity, ignoredSenderIds }) =>
  listEntries(channel.recentSentTimes).filter(
    ({ senderId, sentAt }) => sentAt > afterMs && sentAt <= untilMs && !ignoredSenderIds.includes(senderId),
  ).length;
