import { test } from 'node:test';
import { FILE_NAME_MAX, MESSAGE_TEXT_MAX, WAVEFORM_BAR_COUNT } from '@porchlight/core/chat';
import { queryMessagesByChannel } from '@porchlight/core/queries/chat';
import { timeAt } from '@porchlight/core/stored';
import { allowed, denied, familyWith } from './support/harness.js';
import {
  CHANNEL_PATH,
  EDIT,
  MESSAGE_PATH,
  REACTION,
  REACTION_PATH,
  READ_MARK,
  READ_MARK_PATH,
  SETTINGS_PATH,
  TOMBSTONE,
  buildChannel,
  buildMessage,
} from './table/chat.js';

const NEW_MESSAGE_PATH = `${CHANNEL_PATH}/messages/owner_new`;
const DELETED_MESSAGE_PATH = `${CHANNEL_PATH}/messages/owner_deleted`;
const CALL_MESSAGE_PATH = `${CHANNEL_PATH}/messages/server-owner_call`;
const FILE_FIELDS = { text: '', mediaId: 'owner_1.file', media: { name: 'recipe.pdf', bytes: 1 } };

const createFixture = (channelFields, documents) =>
  familyWith({ [CHANNEL_PATH]: buildChannel(channelFields), [MESSAGE_PATH]: buildMessage(), ...documents });
const buildFileFields = (media) => ({ ...FILE_FIELDS, media: { ...FILE_FIELDS.media, ...media } });

const DIRECT = { type: 'direct', memberIds: ['owner', 'member'] };
const BLOCK = { 'members/member/blocks/owner': { blockedId: 'owner' } };
const [group, direct, blockedDirect, household, lateJoin, withheld] = await Promise.all([
  createFixture(
    {},
    {
      ...BLOCK,
      [DELETED_MESSAGE_PATH]: buildMessage(TOMBSTONE),
      [CALL_MESSAGE_PATH]: buildMessage({ call: {} }),
    },
  ),
  createFixture(DIRECT),
  createFixture(DIRECT, BLOCK),
  createFixture({ householdId: 'home' }),
  createFixture(
    { historyStartAt: { member: timeAt(2000) } },
    { [MESSAGE_PATH]: buildMessage({ sentAt: timeAt(1999) }) },
  ),
  createFixture(),
]);
await withheld.withhold('owner', 'chat');
const owner = group.as('owner');

const VALID_MESSAGES = {
  'the longest text': { text: 'é'.repeat(MESSAGE_TEXT_MAX) },
  'a file and no text': FILE_FIELDS,
  'a voice note': {
    mediaId: 'owner_1.audio',
    media: { bytes: 1, durationMs: 900, waveform: '5'.repeat(WAVEFORM_BAR_COUNT) },
  },
  'a live location and no text': { text: '', locationShareId: 'owner_share' },
  'a reply target': { replyToId: 'member_1' },
};
for (const [index, [description, fields]] of Object.entries(VALID_MESSAGES).entries()) {
  test(`a message with ${description} is allowed`, () =>
    allowed(owner.set(`${NEW_MESSAGE_PATH}${index}`, buildMessage(fields))));
}

const INVALID_MESSAGES = {
  'too long a text': { text: 'a'.repeat(MESSAGE_TEXT_MAX + 1) },
  'no content': { text: '' },
  'another sender': { senderId: 'member' },
  'another channel id': { channelId: 'other' },
  'the device time': { sentAt: timeAt(1) },
  reactions: { reactions: { member: '❤️' } },
  'a call record': { call: { outcome: 'missed' } },
  'another member’s file': { ...FILE_FIELDS, mediaId: 'member_1.file' },
  'a media id without details': { mediaId: 'owner_1.file' },
  'media details without an id': { media: FILE_FIELDS.media },
  'an unknown media field': buildFileFields({ url: 'x' }),
  'too long a file name': buildFileFields({ name: 'a'.repeat(FILE_NAME_MAX + 1) }),
  'a non-integer size': buildFileFields({ bytes: 'large' }),
  'a non-numeric duration': buildFileFields({ durationMs: 'long' }),
  'too long a waveform': buildFileFields({ waveform: '5'.repeat(WAVEFORM_BAR_COUNT + 1) }),
  'a path as its reply target': { replyToId: 'a/b' },
  'a path as its location share': { locationShareId: 'a/b' },
};
for (const [description, fields] of Object.entries(INVALID_MESSAGES)) {
  test(`a message with ${description} is denied`, () =>
    denied(owner.set(NEW_MESSAGE_PATH, buildMessage(fields))));
}

test('a message id must start with the sender’s uid', () =>
  denied(owner.set(`${CHANNEL_PATH}/messages/member_1`, buildMessage())));

const INVALID_UPDATES = {
  'an unmarked edit': { text: 'Changed' },
  'an edit that empties the text': { ...EDIT, text: '' },
  'an edit that changes the time': { ...EDIT, sentAt: timeAt(1) },
  'a deletion that keeps text': { ...TOMBSTONE, text: 'Changed' },
  'a deletion that keeps a media id': { ...TOMBSTONE, mediaId: 'owner_1.file' },
  'a deletion that keeps media details': { ...TOMBSTONE, media: FILE_FIELDS.media },
  'a deletion with the device time': { ...TOMBSTONE, deletedAt: timeAt(1) },
  'a deletion that changes the sender': { ...TOMBSTONE, senderId: 'member' },
};
for (const [description, fields] of Object.entries(INVALID_UPDATES)) {
  test(`${description} is denied`, () => denied(owner.update(MESSAGE_PATH, fields)));
}

test('a deleted message cannot be edited', () => denied(owner.update(DELETED_MESSAGE_PATH, EDIT)));
test('a server message cannot be edited by its sender', () => denied(owner.update(CALL_MESSAGE_PATH, EDIT)));

test('a deleted message takes no reaction', () =>
  denied(owner.set(`${DELETED_MESSAGE_PATH}/reactions/owner`, REACTION)));
test('a missing message takes no reaction', () =>
  denied(owner.set(`${NEW_MESSAGE_PATH}/reactions/owner`, REACTION)));
test('a reaction cannot use another member’s path', () =>
  denied(owner.set(`${MESSAGE_PATH}/reactions/member`, REACTION)));
test('a reaction cannot name another member', () =>
  denied(owner.set(REACTION_PATH, { ...REACTION, memberId: 'member' })));
test('a reaction must be a listed emoji', () =>
  denied(owner.set(REACTION_PATH, { ...REACTION, emoji: '🦄' })));
test('a reaction has no other fields', () => denied(owner.set(REACTION_PATH, { ...REACTION, note: 'x' })));
test('an admin outside the channel cannot react', () =>
  denied(group.as('admin').set(`${MESSAGE_PATH}/reactions/admin`, { ...REACTION, memberId: 'admin' })));
test('an admin outside the channel cannot send', () =>
  denied(group.as('admin').set(`${CHANNEL_PATH}/messages/admin_1`, buildMessage({ senderId: 'admin' }))));
test('a member removed from the family cannot delete their message', async () => {
  const path = `${CHANNEL_PATH}/messages/removed_1`;
  await group.seed({ [path]: buildMessage({ senderId: 'removed' }) });
  await denied(group.as('removed').update(path, TOMBSTONE));
});

test('a read mark cannot use another member’s id', () => denied(owner.set('readMarks/member_c', READ_MARK)));
test('a read mark cannot name another member', () =>
  denied(owner.set(READ_MARK_PATH, { ...READ_MARK, memberId: 'member' })));
test('a read mark holds a timestamp', () =>
  denied(owner.set(READ_MARK_PATH, { ...READ_MARK, readAt: 'now' })));
test('a read mark cannot move backwards', async () => {
  const family = await createFixture({}, { [READ_MARK_PATH]: { ...READ_MARK, readAt: timeAt(2) } });
  await denied(family.as('owner').set(READ_MARK_PATH, READ_MARK));
});
test('a read mark has no other fields', () => denied(owner.set(READ_MARK_PATH, { ...READ_MARK, note: 'x' })));
test('an admin outside the channel cannot leave a read mark', () =>
  denied(group.as('admin').set('readMarks/admin_c', { ...READ_MARK, memberId: 'admin' })));

test('mute settings hold a map', () => denied(owner.set(SETTINGS_PATH, { mutedUntil: 1 })));
test('mute settings have no other fields', () =>
  denied(owner.set(SETTINGS_PATH, { mutedUntil: {}, note: 'x' })));

test('a direct chat without a block accepts messages', () =>
  allowed(direct.as('owner').set(NEW_MESSAGE_PATH, buildMessage())));
test('a blocked member cannot send in the direct chat', () =>
  denied(blockedDirect.as('owner').set(NEW_MESSAGE_PATH, buildMessage())));
test('a blocked member cannot edit in the direct chat', () =>
  denied(blockedDirect.as('owner').update(MESSAGE_PATH, EDIT)));
test('a blocked member cannot react in the direct chat', () =>
  denied(blockedDirect.as('owner').set(REACTION_PATH, REACTION)));
test('the blocking member cannot send in the direct chat', () =>
  denied(
    blockedDirect.as('member').set(`${CHANNEL_PATH}/messages/member_1`, buildMessage({ senderId: 'member' })),
  ));

test('a housemate reads the household chat', () =>
  allowed(household.as('owner').list(queryMessagesByChannel('c'))));
test('a member who moved out cannot read the household chat that still lists them', () =>
  denied(household.as('member').list(queryMessagesByChannel('c'))));

test('an added member lists messages from their history start', () =>
  allowed(lateJoin.as('member').list(queryMessagesByChannel('c', 2000))));
test('an added member cannot list earlier messages', () =>
  denied(lateJoin.as('member').list(queryMessagesByChannel('c', 1999))));
test('an added member cannot get an earlier message', () => denied(lateJoin.as('member').get(MESSAGE_PATH)));

test('sending needs the chat permission', () =>
  denied(withheld.as('owner').set(NEW_MESSAGE_PATH, buildMessage())));
test('editing needs the chat permission', () => denied(withheld.as('owner').update(MESSAGE_PATH, EDIT)));
test('reacting needs the chat permission', () => denied(withheld.as('owner').set(REACTION_PATH, REACTION)));
test('reading does not need the chat permission', () => allowed(withheld.as('owner').get(MESSAGE_PATH)));
test('deleting does not need the chat permission', () =>
  allowed(withheld.as('owner').update(MESSAGE_PATH, TOMBSTONE)));
