import { deepEqual, equal, partialDeepStrictEqual } from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil, makeFamily, postAs, refused, scene } from '../support/world.js';

const { ann, ben, cat, family } = await makeFamily({ Ann: 'north', Ben: 'south', Cat: 'south' });

const commentAs = (person, { id: postId, path }) =>
  family
    .ref(`${path}/comments/${person.newId()}`)
    .set({ postId, authorId: person.uid, text: 'Hi', createdAt: new Date() });
const urlFor = async (person, { path, mediaIds }) =>
  (await person.act('media.urls', { files: [{ holder: path, name: mediaIds[0] }] })).urls[0];

test('counts follow comments and reactions, and deleting a post clears all of it', async () => {
  const post = await postAs(ben, { photos: [await scene('lake')] });
  const url = await urlFor(cat, post);
  await Promise.all([commentAs(ann, post), commentAs(cat, post)]);
  await family
    .ref(`${post.path}/reactions/${cat.uid}`)
    .set({ postId: post.id, memberId: cat.uid, emoji: '👍' });
  await waitUntil(async () =>
    partialDeepStrictEqual(await family.get(post.path), { commentCount: 2, reactions: { [cat.uid]: '👍' } }),
  );

  await refused(cat.act('post.removeAsAdmin', { postId: post.id }), 'adminOnly');
  await ann.act('post.removeAsAdmin', { postId: post.id });
  await waitUntil(async () => equal((await fetch(url)).status, 404));
  deepEqual(await family.list({ from: `${post.path}/comments` }), []);
  deepEqual(await family.list({ from: `${post.path}/reactions` }), []);
  equal((await family.get('usage/storage')).usedBytes, 0);
});

test('narrowing narrows the photo too, and widening ends with another’s comment', async () => {
  const post = await postAs(ben, { audience: 'self', photos: [await scene('snow')] });
  const setAudience = (person, audience) => person.act('post.setAudience', { postId: post.id, audience });
  await commentAs(ben, post);
  await setAudience(ben, 'everyone');
  await refused(setAudience(ann, 'self'), 'notAllowed');
  await commentAs(cat, post);
  await setAudience(ben, 'household');
  equal(await urlFor(ann, post), null);
  equal((await fetch(await urlFor(cat, post))).status, 200);
  await refused(setAudience(ben, 'extended'), 'cannotWiden');
});

test('an admin moderates only what they can see, and the edit is labelled', async () => {
  const [open, closed] = await Promise.all([
    postAs(ben, { text: 'a' }),
    postAs(ben, { text: 'b', audience: 'household' }),
  ]);
  await ann.act('post.editAsAdmin', { postId: open.id, text: 'Tidied' });
  partialDeepStrictEqual(await family.get(open.path), { text: 'Tidied', editedBy: ann.uid });
  for (const action of ['post.editAsAdmin', 'post.removeAsAdmin', 'comment.removeAsAdmin']) {
    await refused(ann.act(action, { postId: closed.id, text: 'x', commentId: 'c' }), 'notFound');
    await refused(cat.act(action, { postId: closed.id, text: 'x', commentId: 'c' }), 'adminOnly');
  }
});
