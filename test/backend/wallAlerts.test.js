import { deepEqual, partialDeepStrictEqual } from 'node:assert/strict';
import { test } from 'node:test';
import { setSettings } from '../support/alerts.js';
import { listAlerts, makeFamily, postAs, waitUntil } from '../support/world.js';

const { ann, ben, cat, dan, family } = await makeFamily({
  Ann: 'north',
  Ben: 'south',
  Cat: 'south',
  Dan: 'north',
});
const people = [ann, ben, cat, dan];
await Promise.all(people.map((person) => setSettings(person, 'notifications', { wall: 'instant' })));

/** Waits until exactly the people in `expected` have an alert about the document `source`. */
function waitForRecipients(source, expected) {
  return waitUntil(async () => {
    const inboxes = await Promise.all(people.map((person) => listAlerts(person, 'wall')));
    const alerts = inboxes.flat().filter(({ sourcePath }) => sourcePath === source.path);
    deepEqual(
      alerts.map(({ memberId }) => memberId),
      expected.map(({ uid }) => uid),
    );
  });
}

/** Waits until the alert of `person` about the document `source` has the fields in `expected`. */
function waitForAlertFields(person, source, expected) {
  return waitUntil(async () => {
    const alert = (await listAlerts(person, 'wall')).find(({ sourcePath }) => sourcePath === source.path);
    partialDeepStrictEqual(alert, expected);
  });
}

async function addComment(person, post) {
  const path = `${post.path}/comments/${person.newId()}`;
  await family.ref(path).set({ postId: post.id, authorId: person.uid, text: 'Hi', createdAt: new Date() });
  return { path };
}

async function createAlertedPost() {
  const post = await postAs(ben, { text: 'News' });
  await waitForRecipients(post, [ann, cat, dan]);
  return post;
}

test('widening a post alerts its new readers', async () => {
  const post = await postAs(ann, { text: 'Draft', audience: 'self' });
  await ann.act('post.setAudience', { postId: post.id, audience: 'household' });
  await waitForRecipients(post, [dan]);
});

test('a household post alerts only that household', async () => {
  await waitForRecipients(await postAs(ben, { text: 'Plumber', audience: 'household' }), [cat]);
});

test('narrowing a post deletes the alerts of those who lost access', async () => {
  const post = await createAlertedPost();
  await ben.act('post.setAudience', { postId: post.id, audience: 'household' });
  await waitForRecipients(post, [cat]);
});

test('deleting a post deletes its alerts', async () => {
  const post = await createAlertedPost();
  await family.ref(post.path).delete();
  await waitForRecipients(post, []);
});

test('a comment alerts the author and earlier commenters', async () => {
  const post = await postAs(ben, { text: 'News' });
  await addComment(ann, post);
  await waitForRecipients(await addComment(cat, post), [ann, ben]);
});

test('a comment does not alert an earlier commenter who lost access', async () => {
  const post = await postAs(ben, { text: 'News' });
  await waitForRecipients(await addComment(ann, post), [ben]);
  await ben.act('post.setAudience', { postId: post.id, audience: 'household' });
  await waitForRecipients(await addComment(cat, post), [ben]);
});

test('deleting a comment deletes its alert', async () => {
  const comment = await addComment(ann, await postAs(ben, { text: 'News' }));
  await waitForRecipients(comment, [ben]);
  await family.ref(comment.path).delete();
  await waitForRecipients(comment, []);
});

test('editing a post rewrites its alerts', async () => {
  const post = await createAlertedPost();
  await family.ref(post.path).update({ text: 'Corrected' });
  await waitForAlertFields(ann, post, { body: 'Corrected', unreadCount: 1 });
});

test('editing a post rewrites the comment alerts that quote it', async () => {
  const post = await postAs(ben, { text: 'News' });
  const comment = await addComment(ann, post);
  await waitForRecipients(comment, [ben]);
  await family.ref(post.path).update({ text: 'Corrected' });
  await waitForAlertFields(ben, comment, { title: 'Ann commented on “Corrected”' });
});

test('editing a comment rewrites its alert', async () => {
  const comment = await addComment(ann, await postAs(ben, { text: 'News' }));
  await waitForRecipients(comment, [ben]);
  await family.ref(comment.path).update({ text: 'Corrected' });
  await waitForAlertFields(ben, comment, { body: 'Corrected', unreadCount: 1 });
});

test('a reaction alerts only the author', async () => {
  const post = await postAs(ben, { text: 'News' });
  const path = `${post.path}/reactions/${cat.uid}`;
  await family.ref(path).set({ postId: post.id, memberId: cat.uid, emoji: '👍' });
  await waitForRecipients({ path }, [ben]);
});

test("moving household deletes the member's alerts about its posts", async () => {
  const post = await postAs(ann, { text: 'Bins', audience: 'household' });
  await waitForRecipients(post, [dan]);
  await family.ref(`members/${dan.uid}`).update({ householdId: null });
  await waitForRecipients(post, []);
});
