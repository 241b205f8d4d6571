import { deepEqual, equal } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { getSharePath } from '@porchlight/core/location';
import { createGroupChat, sendMessageAs } from '../support/chat.js';
import { makeFamily, refused, waitUntil } from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Ann: 'north', Ben: 'north', Cat: null });

const shareInChannel = (person, channelId) =>
  person.act('location.startInChannel', { mode: 'm15', channelId });

describe('a household channel that still lists a member who has moved out', () => {
  const channelId = 'outdated';
  before(async () => {
    await waitUntil(async () => equal((await family.get('channels/family')).memberIds.length, 3));
    const memberIds = [ann.uid, ben.uid, cat.uid];
    await family
      .ref(`channels/${channelId}`)
      .set({ type: 'group', name: null, householdId: 'north', memberIds });
  });

  test('does not share a live location with them', async () => {
    deepEqual((await shareInChannel(ann, channelId)).viewerIds, [ben.uid]);
  });

  test('refuses their live location', () => refused(shareInChannel(cat, channelId), 'notFound'));

  test('refuses their report, which would copy a message', async () => {
    const message = await sendMessageAs(ben, channelId, { text: 'Only for our house' });
    const report = { targetPath: message.path, recipient: 'support', reason: 'spam', note: '' };
    await refused(cat.act('report.create', report), 'notFound');
  });
});

describe('a live location in a group', () => {
  let viewedShare, ownShare;
  before(async () => {
    const channelId = await createGroupChat(ann, [ben, cat]);
    viewedShare = await shareInChannel(ben, channelId);
    ownShare = await shareInChannel(cat, channelId);
    await ann.act('channel.removeMember', { channelId, memberId: cat.uid });
  });

  test('loses a viewer who is removed from the group', async () => {
    deepEqual((await family.get(getSharePath(viewedShare.id))).viewerIds, [ann.uid]);
  });

  test('ends when its sharer is removed from the group', async () => {
    equal((await family.get(getSharePath(ownShare.id))).status, 'ended');
  });
});
