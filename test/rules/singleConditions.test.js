import { describe, test } from 'node:test';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';
import { allowed, denied, familyWith } from './support/harness.js';
import { ALBUM_PATH, buildAlbum } from './table/albums.js';
import { SIGNAL_PATH, buildSignal } from './table/calls.js';
import { EDIT, POST, comment, post } from './table/wall.js';

// Each denied request here violates exactly one condition of its rule, so it fails if that condition is removed.

const RECEIPT = { at: SERVER_TIME };
const HIDDEN_POST_PATH = 'posts/member_1';

const { as } = await familyWith({
  [POST]: post(),
  [HIDDEN_POST_PATH]: post({ authorId: 'member', audience: 'self', audienceKey: 'member:member' }),
  [ALBUM_PATH]: buildAlbum(),
  [SIGNAL_PATH]: buildSignal({ recipientId: 'removed' }),
  'members/member/receipts/owner_1': RECEIPT,
});
const owner = as('owner');

describe('creating a receipt', () => {
  const path = 'members/owner/receipts/owner_2';
  test('is allowed when valid', () => allowed(owner.set('members/owner/receipts/owner_3', RECEIPT)));
  test('is denied under another member', () => denied(owner.set('members/member/receipts/owner_2', RECEIPT)));
  test('is denied with another member’s id', () =>
    denied(owner.set('members/owner/receipts/member_2', RECEIPT)));
  test('is denied with an extra field', () => denied(owner.set(path, { ...RECEIPT, extra: 1 })));
  test('is denied with a client time', () => denied(owner.set(path, { at: timeAt(0) })));
});

describe('editing a post', () => {
  const editPost = (fields) => owner.update(POST, { ...EDIT, ...fields });
  test('is allowed when valid', () => allowed(editPost()));
  test('is denied with empty text', () => denied(editPost({ text: '' })));
  test('is denied with a client time', () => denied(editPost({ editedAt: timeAt(0) })));
  test('is denied in another member’s name', () => denied(editPost({ editedBy: 'admin' })));
  test('is denied to another member', () =>
    denied(as('member').update(POST, { ...EDIT, editedBy: 'member' })));
  test('is denied without the post permission', async () => {
    const family = await familyWith({ [POST]: post() });
    await family.withhold('owner', 'post');
    await denied(family.as('owner').update(POST, EDIT));
  });
});

describe('creating a comment', () => {
  const createComment = (id, fields) => owner.set(`${POST}/comments/${id}`, comment(fields));
  test('is allowed when valid', () => allowed(createComment('owner_3')));
  test('is denied with another member’s id', () => denied(createComment('member_2')));
  test('is denied with an extra field', () => denied(createComment('owner_2', { extra: 1 })));
  test('is denied with another postId', () => denied(createComment('owner_2', { postId: 'owner_9' })));
  test('is denied with a client time', () => denied(createComment('owner_2', { createdAt: timeAt(0) })));
  test('is denied on a hidden post', () =>
    denied(owner.set(`${HIDDEN_POST_PATH}/comments/owner_2`, comment({ postId: 'member_1' }))));
});

describe('reacting to a post', () => {
  const reaction = { postId: 'owner_1', memberId: 'owner', emoji: '❤️' };
  const setReaction = (fields) => owner.set(`${POST}/reactions/owner`, { ...reaction, ...fields });
  test('is allowed when valid', () => allowed(setReaction()));
  test('is denied at another member’s path', () => denied(owner.set(`${POST}/reactions/member`, reaction)));
  test('is denied with an extra field', () => denied(setReaction({ extra: 1 })));
  test('is denied with another postId', () => denied(setReaction({ postId: 'owner_9' })));
  test('is denied with another memberId', () => denied(setReaction({ memberId: 'member' })));
  test('is denied on a hidden post', () =>
    denied(owner.set(`${HIDDEN_POST_PATH}/reactions/owner`, { ...reaction, postId: 'member_1' })));
});

describe('a member with a receipt of the same id', () => {
  test('cannot delete another member’s post', () => denied(as('member').remove(POST)));
  test('cannot delete another member’s album', () => denied(as('member').remove(ALBUM_PATH)));
});

describe('a removed member', () => {
  test('cannot read a call signal addressed to them', () => denied(as('removed').get(SIGNAL_PATH)));
  test('cannot read their help ticket', () => denied(as('removed').get('helpTickets/removed_1')));
});
