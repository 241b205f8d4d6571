import { test } from 'node:test';
import { timeAt } from '@porchlight/core/stored';
import { SIGNED_IN_AT, allowed, denied, familyWith, memberRecord } from './support/harness.js';
import { COMMENT_EDIT, EDIT, POST, comment, post } from './table/wall.js';

const photos = (count) => Array.from({ length: count }, (_, n) => `owner_${n}.image`);

test('a post holds up to 5,000 characters and 20 of its author’s own files', async () => {
  const owner = (await familyWith()).as('owner');
  await allowed(owner.set('posts/owner_a', post({ text: 'é'.repeat(5000), mediaIds: photos(20) })));
  await allowed(owner.set('posts/owner_b', post({ text: '', mediaIds: photos(1), audience: 'extended' })));
  await allowed(owner.set('posts/owner_c', post({ kind: 'spark', mediaIds: ['owner_1.video'] })));
  const wrong = [
    { text: 'a'.repeat(5001) },
    { text: '' },
    { mediaIds: photos(21) },
    { mediaIds: ['member_1.image'] },
    { mediaIds: ['owner_1.image owner_2.image'] },
    { mediaIds: ['owner_1.file'] },
    { kind: 'spark' },
    { authorId: 'member' },
    { audience: 'self' },
    { audience: 'household', audienceKey: 'household:away' },
    { createdAt: timeAt(0) },
    { commentCount: 9 },
  ];
  for (const fields of wrong) await denied(owner.set(POST, post(fields)));
  await denied(owner.set('posts/member_1', post()));
});

test('an author changes only the text, and the edit is marked', async () => {
  const owner = (await familyWith({ [POST]: post({ audience: 'self', audienceKey: 'member:owner' }) })).as(
    'owner',
  );
  await denied(owner.update(POST, { text: 'Quietly' }));
  await denied(owner.update(POST, { ...EDIT, audience: 'everyone', audienceKey: 'family' }));
  await denied(owner.update(POST, { ...EDIT, reactions: { member: '❤️' } }));
  await allowed(owner.update(POST, EDIT));
});

test('a post stays with its household and its author when people move', async () => {
  const { as, seed } = await familyWith({
    [POST]: post({ audience: 'household', audienceKey: 'household:home' }),
  });
  await seed({
    'members/owner': memberRecord('owner', { householdId: null }),
    'members/member': memberRecord('member', { householdId: 'home' }),
  });
  await allowed(as('owner').get(POST));
  await allowed(as('member').get(POST));
  await denied(as('admin').list({ from: 'posts' }));
  await denied(as('owner').set('posts/owner_2', post({ audience: 'household', audienceKey: 'none' })));
});

test('comments and reactions keep to their limits', async () => {
  const owner = (await familyWith({ [POST]: post() })).as('owner');
  await allowed(owner.set(`${POST}/comments/owner_a`, comment({ text: 'a'.repeat(2000) })));
  await denied(owner.set(`${POST}/comments/owner_b`, comment({ text: 'a'.repeat(2001) })));
  await denied(owner.set(`${POST}/comments/owner_b`, comment({ authorId: 'member' })));
  await denied(owner.set(`${POST}/reactions/owner`, { postId: 'owner_1', memberId: 'owner', emoji: '💩' }));
});

test('a withheld permission and a sign-out everywhere apply at once', async () => {
  const { as, seed, withhold } = await familyWith({ [POST]: post() });
  await withhold('owner', 'post');
  await denied(as('owner').set('posts/owner_2', post()));
  await withhold('owner', 'comment');
  await denied(as('owner').set(`${POST}/comments/owner_2`, comment()));
  await allowed(as('owner').get(POST));
  await seed({ 'members/owner': memberRecord('owner', { validSince: SIGNED_IN_AT + 1 }) });
  await denied(as('owner').get(POST));
});

const COMMENT_PATH = `${POST}/comments/owner_2`;
const createFamilyWithComment = (postFields) =>
  familyWith({ [POST]: post(postFields), [COMMENT_PATH]: comment() });

for (const [description, fields] of Object.entries({
  'a false edit time': { editedAt: timeAt(0) },
  'empty text': { text: '' },
  'text over the limit': { text: 'a'.repeat(2001) },
  'a new author': { authorId: 'member' },
})) {
  test(`a comment edit with ${description} is denied`, async () => {
    const { as } = await createFamilyWithComment();
    await denied(as('owner').update(COMMENT_PATH, { ...COMMENT_EDIT, ...fields }));
  });
}

test('a comment edit requires the comment permission', async () => {
  const { as, withhold } = await createFamilyWithComment();
  await withhold('owner', 'comment');
  await denied(as('owner').update(COMMENT_PATH, COMMENT_EDIT));
});

test('a comment edit requires access to the post', async () => {
  const { as } = await createFamilyWithComment({ authorId: 'member', audienceKey: 'member:member' });
  await denied(as('owner').update(COMMENT_PATH, COMMENT_EDIT));
});

test('a comment is allowed while the post has its required audience', async () => {
  const { as } = await familyWith({ [POST]: post() });
  await allowed(as('owner').set(COMMENT_PATH, comment({ requiredAudienceKey: 'family' })));
});

test('a comment that was written for a household is denied once the post is widened', async () => {
  const { as } = await familyWith({ [POST]: post() });
  await denied(as('owner').set(COMMENT_PATH, comment({ requiredAudienceKey: 'household:north' })));
});
