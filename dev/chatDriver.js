import { FieldValue } from 'firebase-admin/firestore';
import { getMessagePath, getReadMarkPath } from '@porchlight/core/chat';
import { syncMemberChannels } from '../backend/models/channelMembership.js';
import { serverContext, uploadAs } from './driver.js';

/** Puts each of `people` in the family and household channels now, without waiting for the member trigger. */
export async function syncChannels(...people) {
  for (const { familyId, uid } of people) await syncMemberChannels(serverContext({ familyId }), uid);
}

/**
 * Writes a message as the app would, and returns `{id, path, mediaId}`. `attachment` is `{content, type}` with any
 * `media` fields. `sentAt` defaults to the server time. Other `fields` are stored as given.
 */
export async function sendMessageAs(person, channelId, { text = '', attachment, sentAt, ...fields }) {
  const { family } = serverContext({ familyId: person.familyId });
  const id = person.newId();
  const path = getMessagePath({ channelId, id });
  const message = { channelId, senderId: person.uid, text, ...fields };
  if (attachment) {
    const { content, type, ...media } = attachment;
    message.mediaId = await uploadAs(person, path, content, { type });
    message.media = { bytes: content.length, ...media };
  }
  await family
    .ref(path)
    .set({ ...message, sentAt: sentAt ? new Date(sentAt) : FieldValue.serverTimestamp() });
  return { id, path, mediaId: message.mediaId };
}

export function reactToMessageAs(person, message, emoji) {
  const { family } = serverContext({ familyId: person.familyId });
  return family.ref(`${message.path}/reactions/${person.uid}`).set({ memberId: person.uid, emoji });
}

export function markReadAs(person, channelId, readAt = Date.now()) {
  const { family } = serverContext({ familyId: person.familyId });
  const readMark = { channelId, memberId: person.uid, readAt: new Date(readAt) };
  return family.ref(getReadMarkPath(person.uid, channelId)).set(readMark);
}
