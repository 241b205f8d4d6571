import { deepEqual, equal, partialDeepStrictEqual } from 'node:assert/strict';
import { test } from 'node:test';
import { hasHouseholdMessages, writeServerMessage } from '../../backend/models/channels.js';
import {
  createGroupChat,
  listMessages,
  openDirectChat,
  sendMessageAs,
  syncChannels,
} from '../support/chat.js';
import { makeFamily, refused, serverContext, waitUntil } from '../support/world.js';

const { ann, ben, cat, dan, eve, family } = await makeFamily({
  Ann: 'north',
  Ben: 'south',
  Cat: 'south',
  Dan: 'east',
  Eve: 'west',
});
await syncChannels(ann, ben, cat, dan, eve);
await family.ref(`members/${dan.uid}/blocks/${cat.uid}`).set({ blockedId: cat.uid, createdAt: new Date() });
const ctx = serverContext({ familyId: family.id });
const groupId = await createGroupChat(ben, [cat]);

const getMemberIds = async (channelId) => (await family.get(`channels/${channelId}`)).memberIds;
const waitForMembership = (channelId, person, expected) =>
  waitUntil(async () => equal((await getMemberIds(channelId)).includes(person.uid), expected));

test('two members who start a direct chat at once get the same channel', async () => {
  const [firstId, secondId] = await Promise.all([openDirectChat(ann, ben), openDirectChat(ben, ann)]);
  equal(firstId, secondId);
});

test('a direct chat with oneself is refused', () => refused(openDirectChat(ann, ann), 'chatNeedsMembers'));
test('a direct chat with a non-member is refused', () =>
  refused(openDirectChat(ann, { uid: 'stranger' }), 'chatMemberGone'));
test('a blocked member cannot open the direct chat', () => refused(openDirectChat(cat, dan), 'chatBlocked'));
test('a blocked member cannot reach the blocker through a new group', () =>
  refused(createGroupChat(cat, [dan]), 'chatBlocked'));
test('a group needs another member', () => refused(createGroupChat(ann, [ann]), 'chatNeedsMembers'));

test('an admin cannot add themselves to a group', () =>
  refused(ann.act('channel.addMembers', { channelId: groupId, memberIds: [ann.uid] }), 'chatNotMember'));

test('a housemate cannot add an outsider to the household chat', () =>
  refused(
    ben.act('channel.addMembers', { channelId: 'household-south', memberIds: [ann.uid] }),
    'chatNotEditable',
  ));

test('nobody can be added to a direct chat', async () => {
  const channelId = await openDirectChat(ben, cat);
  await refused(ben.act('channel.addMembers', { channelId, memberIds: [ann.uid] }), 'chatNotEditable');
});

test('the family chat cannot be left', () =>
  refused(ben.act('channel.leave', { channelId: 'family' }), 'chatNotEditable'));

test('only the owner removes a member', () =>
  refused(cat.act('channel.removeMember', { channelId: groupId, memberId: ben.uid }), 'chatOwnerOnly'));

test('a rename is recorded in the thread', async () => {
  await cat.act('channel.rename', { channelId: groupId, name: ' Book  club ' });
  const messages = await listMessages(family, groupId);
  partialDeepStrictEqual(messages.at(-1), {
    senderId: cat.uid,
    event: { type: 'renamed', name: 'Book club' },
  });
});

test('the history of an added member starts with the message that announces them', async () => {
  await ben.act('channel.addMembers', { channelId: groupId, memberIds: [dan.uid] });
  const { historyStartAt } = await family.get(`channels/${groupId}`);
  const messages = await listMessages(family, groupId);
  deepEqual(historyStartAt, { [dan.uid]: messages.at(-1).sentAt });
});

test('ownership passes to the next member when the owner leaves', async () => {
  const channelId = await createGroupChat(ann, [ben, cat]);
  await ann.act('channel.leave', { channelId });
  await ben.act('channel.removeMember', { channelId, memberId: cat.uid });
  deepEqual(await getMemberIds(channelId), [ben.uid]);
});

test('a group is deleted with its messages when its last member leaves', async () => {
  const channelId = await createGroupChat(ann, [ben]);
  for (const person of [ann, ben]) await person.act('channel.leave', { channelId });
  equal(await family.get(`channels/${channelId}`), null);
  deepEqual(await listMessages(family, channelId), []);
});

test('a household move changes both household chats', async () => {
  await family.ref(`members/${dan.uid}`).update({ householdId: 'north' });
  await waitForMembership('household-north', dan, true);
  await waitForMembership('household-east', dan, false);
});

test('a member removed from the family leaves every group chat', async () => {
  const channelId = await createGroupChat(eve, [ben]);
  await family.ref(`members/${eve.uid}`).update({ status: 'removed' });
  for (const id of [channelId, 'family', 'household-west']) await waitForMembership(id, eve, false);
});

test('a household has messages only after one is sent', async () => {
  equal(await hasHouseholdMessages(ctx, 'south'), false);
  await sendMessageAs(ben, 'household-south', { text: 'Just us' });
  equal(await hasHouseholdMessages(ctx, 'south'), true);
});

test('a server message is written once per id', async () => {
  const channelId = await openDirectChat(ann, cat);
  const fields = { senderId: ann.uid, call: { id: 'call', kind: 'voice', outcome: 'missed', durationMs: 0 } };
  await writeServerMessage(ctx, channelId, 'call', fields);
  await writeServerMessage(ctx, channelId, 'call', fields);
  equal((await listMessages(family, channelId)).length, 1);
});

test('starting a chat needs the chat permission', async () => {
  await family.ref(`members/${dan.uid}`).update({ 'permissions.chat': false });
  await refused(openDirectChat(dan, ann), 'withheld');
});
