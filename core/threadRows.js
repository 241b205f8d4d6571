import { isSameDay } from 'date-fns/isSameDay';
import { getMessageKind } from './chat.js';
import { MINUTE } from './time.js';

const SEQUENCE_GAP_MAX_MS = 5 * MINUTE;

export const isVisualMessage = (message) => ['image', 'video'].includes(getMessageKind(message));

const isServerMessage = (message) => Boolean(message.event || message.call);

/** Returns true for a delivered photo or video with nothing else to display: no caption, quote or reaction. */
const canJoinGrid = (message) =>
  isVisualMessage(message) &&
  !message.text &&
  !message.replyToId &&
  !message.parcelId &&
  !Object.values(message.reactions ?? {}).some(Boolean);

const isSameSequence = (previous, message) =>
  previous.senderId === message.senderId &&
  !isServerMessage(previous) &&
  message.sentAt - previous.sentAt < SEQUENCE_GAP_MAX_MS;

/**
 * Converts `messages` (oldest first) to list rows, each with a `key` and a `type`:
 * - `day` with `sentAt`, before each calendar day in the runtime's time zone;
 * - `unread`, before the message `firstUnreadId`;
 * - `messages` with `messages` and `startsSequence`. A row has several messages only when they form a media grid.
 * With `hasEarlier`, the oldest day gets no separator, because that day may start on a page that is not loaded.
 */
export function buildThreadRows(messages, { firstUnreadId = null, hasEarlier = false } = {}) {
  const rows = [];
  for (const [index, message] of messages.entries()) {
    const previous = messages[index - 1];
    const startsDay = previous ? !isSameDay(previous.sentAt, message.sentAt) : !hasEarlier;
    if (startsDay) rows.push({ type: 'day', key: `day-${message.id}`, sentAt: message.sentAt });
    if (message.id === firstUnreadId) rows.push({ type: 'unread', key: 'unread' });

    const continuesSequence = rows.at(-1)?.type === 'messages' && isSameSequence(previous, message);
    if (continuesSequence && canJoinGrid(previous) && canJoinGrid(message)) {
      rows.at(-1).messages.push(message);
    } else {
      rows.push({
        type: 'messages',
        key: message.id,
        messages: [message],
        startsSequence: !continuesSequence,
      });
    }
  }
  return rows;
}
