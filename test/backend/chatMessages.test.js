import { deepEqual, equal, partialDeepStrictEqual } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { getSharePath } from '@porchlight/core/location';
import { HOUR } from '@porchlight/core/time';
import { listActiveChannels, listUnreadCounts } from '../../backend/models/unreadCounts.js';
import triggers from '../../backend/triggers/chat.js';
import { createGroupChat, markReadAs, reactToMessageAs, sendMessageAs } from '../support/chat.js';
import { listAlerts, makeFamily, serverContext, waitUntil } from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Ann: null, Ben: null, Cat: null });
const ctx = serverContext({ familyId: family.id });
const messageTrigger = triggers.find(({ document }) => document.endsWith('{messageId}'));
const FILE = { type: 'file', name: 'recipe.txt', content: Buffer.from('Flour and water') };

const getPreview = async (channelId) => (await family.get(`channels/${channelId}`)).lastMessage;
const deleteMessage = ({ path }) =>
  family.ref(path).update({ text: '', mediaId: null, media: null, deletedAt: new Date() });
const muteChannel = (person, channelId, mutedUntil) =>
  family
    .ref(`members/${person.uid}/settings/chat`)
    .set({ mutedUntil: { [channelId]: mutedUntil } }, { merge: true });

async function findAlert(person, channelId) {
  const alerts = await listAlerts(person, 'chat');
  return alerts.find(({ link }) => link === `/chat/${channelId}`);
}

async function countUnread(person, channelId) {
  const [member, channels] = await Promise.all([
    family.get(`members/${person.uid}`),
    listActiveChannels(ctx, 0),
  ]);
  const counts = await listUnreadCounts(ctx, member, channels, { sinceMs: 0, untilMs: Infinity });
  return counts.find((entry) => entry.channelId === channelId)?.count ?? 0;
}

async function getFileUrl(person, { path, mediaId }) {
  const { urls } = await person.act('media.urls', { files: [{ holder: path, name: mediaId }] });
  return urls[0];
}

/** Runs the creation trigger in this process, in addition to the emulator's run. */
function runCreationTrigger({ channelId, snapshot }) {
  return messageTrigger.run(ctx, {
    before: null,
    after: snapshot,
    params: { channelId, messageId: snapshot.id },
  });
}

/** Sends a message from Ben to a group with Cat, which is new unless `channelId` is given. */
async function sendToCat(fields, channelId) {
  channelId ??= await createGroupChat(ben, [cat]);
  const message = await sendMessageAs(ben, channelId, fields);
  return { ...message, channelId, snapshot: await family.get(message.path) };
}

const waitForAlertBody = ({ channelId }, expected) =>
  waitUntil(async () => equal((await findAlert(cat, channelId))?.body, expected));

describe('a message whose trigger runs twice', () => {
  let message;
  before(async () => {
    message = await sendToCat({ text: 'Dinner at six', attachment: FILE });
    await waitForAlertBody(message, 'Ben: File · Dinner at six');
    await runCreationTrigger(message);
  });

  test('becomes the preview', async () => {
    partialDeepStrictEqual(await getPreview(message.channelId), { kind: 'file', text: 'Dinner at six' });
  });
  test('alerts the recipient once', async () =>
    equal((await findAlert(cat, message.channelId)).unreadCount, 1));
  test('does not alert the sender', async () => equal(await findAlert(ben, message.channelId), undefined));
  test('does not alert an admin outside the chat', async () => deepEqual(await listAlerts(ann, 'chat'), []));
  test('is not unread for the sender', async () => equal(await countUnread(ben, message.channelId), 0));
  test('counts as one unread until it is read', async () => {
    equal(await countUnread(cat, message.channelId), 1);
    await markReadAs(cat, message.channelId, message.snapshot.sentAt);
    equal(await countUnread(cat, message.channelId), 0);
  });
  test('has a file that the recipient can download', async () => {
    const response = await fetch(await getFileUrl(cat, message));
    equal(await response.text(), 'Flour and water');
  });
  test('has no file URL for an admin outside the chat', async () =>
    equal(await getFileUrl(ann, message), null));
});

describe('an edited message', () => {
  let message;
  before(async () => {
    message = await sendToCat({ text: 'The code is 1234' });
    await waitForAlertBody(message, 'Ben: The code is 1234');
    await family.ref(message.path).update({ text: 'Ask me for the code', editedAt: new Date() });
  });

  test('has its new text in the preview', () =>
    waitUntil(async () => equal((await getPreview(message.channelId)).text, 'Ask me for the code')));
  test('has its new text in the alert', () => waitForAlertBody(message, 'Ben: Ask me for the code'));
});

describe('a deleted message', () => {
  let message;
  let fileUrl;
  before(async () => {
    message = await sendToCat({ text: 'Wrong chat', attachment: FILE });
    fileUrl = await getFileUrl(cat, message);
    await reactToMessageAs(cat, message, '😮');
    await waitForAlertBody(message, 'Ben: File · Wrong chat');
    await waitUntil(async () => deepEqual((await family.get(message.path)).reactions, { [cat.uid]: '😮' }));
    await deleteMessage(message);
  });

  test('leaves no text in the preview', () =>
    waitUntil(async () =>
      partialDeepStrictEqual(await getPreview(message.channelId), { kind: 'deleted', text: '' }),
    ));
  test('leaves no alert', () => waitForAlertBody(message, undefined));
  test('is not unread', () => waitUntil(async () => equal(await countUnread(cat, message.channelId), 0)));
  test('loses its file', () => waitUntil(async () => equal((await fetch(fileUrl)).status, 404)));
  test('loses its reactions', () =>
    waitUntil(async () => deepEqual((await family.get(message.path)).reactions, {})));
  test('is not restored to the preview by a late creation trigger', async () => {
    await runCreationTrigger(message);
    equal((await getPreview(message.channelId)).text, '');
  });
});

test('deleting the newest of two unread messages keeps an alert for the other', async () => {
  const { channelId } = await sendToCat({ text: 'First' });
  const newest = await sendToCat({ text: 'Second' }, channelId);
  await waitUntil(async () => equal((await findAlert(cat, channelId))?.unreadCount, 2));
  await deleteMessage(newest);
  await waitForAlertBody(newest, 'New messages');
});

test('a late trigger does not replace the alert of a newer message', async () => {
  const newer = await sendToCat({ text: 'Sorry, seven' });
  await waitForAlertBody(newer, 'Ben: Sorry, seven');
  const fields = { text: 'Dinner at six', sentAt: newer.snapshot.sentAt - 1000 };
  await runCreationTrigger(await sendToCat(fields, newer.channelId));
  partialDeepStrictEqual(await findAlert(cat, newer.channelId), {
    body: 'Ben: Sorry, seven',
    unreadCount: 2,
  });
});

test('a message that was read before its trigger ran sends no alert', async () => {
  const channelId = await createGroupChat(ben, [cat]);
  const sentAt = Date.now();
  await markReadAs(cat, channelId, sentAt);
  await runCreationTrigger(await sendToCat({ text: 'Hello', sentAt }, channelId));
  equal(await findAlert(cat, channelId), undefined);
});

test('a muted chat sends no alert', async () => {
  const channelId = await createGroupChat(ben, [cat]);
  await muteChannel(cat, channelId, Date.now() + HOUR);
  await runCreationTrigger(await sendToCat({ text: 'Hello' }, channelId));
  equal(await findAlert(cat, channelId), undefined);
});

test('alerts resume when a mute expires', async () => {
  const channelId = await createGroupChat(ben, [cat]);
  await muteChannel(cat, channelId, Date.now() - HOUR);
  await waitForAlertBody(await sendToCat({ text: 'Hello' }, channelId), 'Ben: Hello');
});

describe('a member removed from a group', () => {
  let message;
  before(async () => {
    message = await sendToCat({ attachment: FILE });
    await waitForAlertBody(message, 'Ben: File · recipe.txt');
    await ben.act('channel.removeMember', { channelId: message.channelId, memberId: cat.uid });
  });

  test('loses its alerts', async () => equal(await findAlert(cat, message.channelId), undefined));
  test('gets no URL for its files', async () => equal(await getFileUrl(cat, message), null));
});

test('deleting a live-location message ends its share', async () => {
  const channelId = await createGroupChat(ann, [ben]);
  const share = await ann.act('location.startInChannel', { channelId, mode: 'h1' });
  await deleteMessage(await sendMessageAs(ann, channelId, { locationShareId: share.id }));
  await waitUntil(async () => equal((await family.get(getSharePath(share.id))).status, 'ended'));
});
