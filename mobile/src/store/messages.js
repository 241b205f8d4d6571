import { MESSAGE_TEXT_MAX, getMessagePath } from '@porchlight/core/chat';
import { mediaTypeOf } from '@porchlight/core/media';
import { SERVER_TIME } from '@porchlight/core/stored';
import { checkedText } from '@porchlight/core/text';
import { t } from '../i18n';
import { newId } from '../utils/ids';
import { asMe, send } from './act';

/**
 * Returns the outbox lane that keeps a channel's new messages in order. A change to a delivered message uses the
 * message's path as its lane instead, so that a deletion never waits for an upload.
 */
export const getChannelLane = (channelId) => `channels/${channelId}`;

const enqueueChatWrite = (lane, outboxEntry) =>
  send({ lane, permission: 'chat', deniedReason: 'chatClosed', ...outboxEntry });

function buildMediaFields({ id, bytes, name, durationMs, waveform }) {
  const media = { bytes };
  if (mediaTypeOf(id) === 'file') media.name = name;
  if (durationMs) media.durationMs = durationMs;
  if (waveform) media.waveform = waveform;
  return { mediaId: id, media };
}

const enqueueMessage = asMe((me, channelId, { text = '', attachment, replyToId, locationShareId }) => {
  const id = attachment?.messageId ?? newId(me.id);
  const path = getMessagePath({ channelId, id });
  const message = { channelId, senderId: me.id, text, sentAt: SERVER_TIME };
  if (attachment) Object.assign(message, buildMediaFields(attachment));
  if (replyToId) message.replyToId = replyToId;
  if (locationShareId) message.locationShareId = locationShareId;
  return enqueueChatWrite(getChannelLane(channelId), {
    id,
    about: { what: t('chat.unsentMessage'), text },
    files: attachment ? [{ ...attachment, holder: path }] : [],
    writes: [{ path, set: message }],
  });
});

/** Sends one message per attachment. The text is the caption of a single attachment, and otherwise its own message. */
export const sendDraft = (channelId, draft) => async (dispatch) => {
  const text = checkedText(draft.text, MESSAGE_TEXT_MAX, draft.attachments.length > 0);
  const contents = draft.attachments.map((attachment) => ({ attachment }));
  if (contents.length === 1) contents[0].text = text;
  else if (text) contents.push({ text });
  contents[0].replyToId = draft.replyToId;
  for (const content of contents) await dispatch(enqueueMessage(channelId, content));
};

export const sendLocationShare = (channelId, locationShareId) =>
  enqueueMessage(channelId, { locationShareId });

export const editMessage = (message, typedText) => async (dispatch) => {
  const text = checkedText(typedText, MESSAGE_TEXT_MAX, Boolean(message.mediaId));
  if (text === message.text) return;
  const writes = [{ path: getMessagePath(message), update: { text, editedAt: SERVER_TIME } }];
  await dispatch(
    enqueueChatWrite(getMessagePath(message), { about: { what: t('chat.unsentEdit'), text }, writes }),
  );
};

export function deleteMessage(message) {
  const tombstone = { text: '', mediaId: null, media: null, deletedAt: SERVER_TIME };
  return send({
    lane: getMessagePath(message),
    about: { what: t('unsent.removal') },
    writes: [{ path: getMessagePath(message), update: tombstone }],
  });
}

/** Sets the member's reaction to `emoji`, or removes it if `emoji` is null. */
export const reactToMessage = asMe((me, message, emoji) => {
  const messagePath = getMessagePath(message);
  const change = emoji ? { set: { memberId: me.id, emoji } } : { remove: true };
  return enqueueChatWrite(getMessagePath(message), {
    deniedReason: 'notFound',
    writes: [{ path: `${messagePath}/reactions/${me.id}`, ...change }],
    shows: [{ path: messagePath, update: { reactions: { [me.id]: emoji } } }],
  });
});
