import { collection, doc, getDoc, getDocs } from 'firebase/firestore';
import { bareClient } from '../support/client.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  pickFiles,
  postAs,
  readyForOffline,
  scene,
  shown,
  test,
} from './support/journey.js';

const photo = async (name) => ({ name: `${name}.jpg`, mimeType: 'image/jpeg', buffer: await scene(name) });
const firstPicture = (page) =>
  page
    .getByRole('button', { name: /^Open picture 1/ })
    .locator('img')
    .last();

async function compose(page, { text, files = [], audience }) {
  await button(page, 'New post').click();
  await field(page, 'Your words').fill(text);
  if (files.length > 0) await pickFiles(button(page, 'Choose from library'), files);
  if (audience) await page.getByRole('radio', { name: audience }).click();
}

test('a household post is hidden from another household, in the app and outside it @check-3', async ({
  device,
}) => {
  const { ann, ben, cat, family } = await makeFamily({ Ben: 'south', Ann: 'north', Cat: 'north' });
  const [annPage, benPage] = await Promise.all([device(ann), device(ben)]);
  await compose(annPage, { text: 'Only for our house', files: [await photo('lake')], audience: 'Household' });
  await expect(shown(annPage, 'Only your household: you, Cat.')).toBeVisible();
  await button(annPage, 'Share').click();
  await expect.poll(() => family.count({ from: 'posts' })).toBe(1);
  const [post] = await family.list({ from: 'posts' });

  await postAs(ann, { text: 'For everyone' });
  await expect(shown(benPage, 'For everyone')).toBeVisible();
  await expect(benPage.getByText('Only for our house')).toHaveCount(0);

  const path = family.ref(`posts/${post.id}`).path;
  const files = [{ holder: `posts/${post.id}`, name: post.mediaIds[0] }];
  const [outsider, housemate] = await Promise.all([bareClient(ben), bareClient(cat)]);
  await expect(getDoc(doc(outsider.db, path))).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(getDocs(collection(outsider.db, path, 'comments'))).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect((await outsider.act('media.urls', { files })).urls).toEqual([null]);
  expect((await getDoc(doc(housemate.db, path))).get('text')).toBe('Only for our house');
  expect((await fetch((await housemate.act('media.urls', { files })).urls[0])).status).toBe(200);
});

test('photos, reactions, comments and an admin’s edit all arrive live @wall', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ben: null, Ann: 'north' });
  const [annPage, benPage] = await Promise.all([device(ann), device(ben)]);
  const broken = { name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') };
  await compose(annPage, { text: 'A day out', files: [await photo('lake'), broken, await photo('beach')] });
  await expect(shown(annPage, '“torn.jpg” could not be read')).toBeVisible();
  await expect(button(annPage, 'Remove beach.jpg')).toBeVisible();
  await annPage.reload();
  await expect(shown(annPage, 'We kept your draft.')).toBeVisible();
  await inspect(annPage, 'compose');
  await button(annPage, 'Share').click();

  await expect(firstPicture(benPage)).toHaveJSProperty('naturalWidth', 1000);
  await button(benPage, 'React').click();
  await benPage.getByRole('checkbox', { name: 'Love' }).click();
  await expect(button(annPage, '1 reaction')).toBeVisible();
  await inspect(annPage, 'wall');
  await button(annPage, '1 reaction').click();
  await expect(annPage.getByRole('dialog').getByText('Ben')).toBeVisible();
  await button(annPage, 'Close').click();

  await button(benPage, 'Comment').click();
  await field(benPage, 'Write a comment').fill('<b>Lovely</b>');
  await button(benPage, 'Send comment').click();
  await button(annPage, '1 comment').click();
  await expect(shown(annPage, '<b>Lovely</b>')).toBeVisible();
  await inspect(annPage, 'post');
  await button(annPage, 'Open picture 1 of 2').click();
  await button(annPage.getByRole('dialog'), 'Next').click();
  await expect(shown(annPage, '2 of 2')).toBeVisible();
  await button(annPage, 'Close').click();

  await button(benPage, 'Post options').click();
  await inspect(benPage, 'post-menu');
  await button(benPage, 'Edit post').click();
  await field(benPage, 'Your words').fill('A day at the lake');
  await button(benPage, 'Save').click();
  await expect(shown(annPage, 'Edited by an admin')).toBeVisible();

  await button(annPage, 'Post options').click();
  await button(annPage, 'Delete post').click();
  await button(annPage, 'Delete').click();
  await expect(shown(benPage, 'It was deleted, or it is not shared with you.')).toBeVisible();
  await expect.poll(async () => (await family.get('usage/storage')).usedBytes).toBe(0);
});

test('the Wall pages back through its history and stays live there @wall', async ({ device }) => {
  const { ann, family } = await makeFamily({ Ann: null });
  const posts = await Promise.all(
    Array.from({ length: 30 }, (_, n) =>
      postAs(ann, { text: `Note ${n}.`, createdAt: Date.now() - n * 60_000 }),
    ),
  );
  const page = await device(ann);
  await shown(page, 'Note 0.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, 'Note 29.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await family.ref(posts[29].path).update({ text: 'Changed long after' });
  await expect(shown(page, 'Changed long after')).toBeVisible();
});

test('offline, the app starts from its cache, and a post survives a restart and arrives once @wall', async ({
  device,
}) => {
  const { ann, family } = await makeFamily({ Ann: null });
  await postAs(ann, { text: 'From before', photos: [await scene('snow')] });
  const page = await device(ann);
  await expect(firstPicture(page)).toHaveJSProperty('naturalWidth', 1000);
  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(firstPicture(page)).toHaveJSProperty('naturalWidth', 1000);

  await compose(page, { text: 'Written on the train', files: [await photo('meadow')] });
  await button(page, 'Share').click();
  await expect(shown(page, 'Sending')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Sending')).toBeVisible();
  await inspect(page, 'wall-offline');

  await page.context().setOffline(false);
  await expect(shown(page, 'Sending')).toHaveCount(0);
  const sent = (await family.list({ from: 'posts' })).filter(({ text }) => text === 'Written on the train');
  expect(sent).toHaveLength(1);
  expect(await family.get(`media/${sent[0].mediaIds[0]}`)).toMatchObject({ status: 'stored' });
});

test('a refused post says why, keeps its words, and can be sent again @wall', async ({ device }) => {
  const { ben, family } = await makeFamily({ Ann: null, Ben: null });
  const allowPosting = (allowed) => family.ref(`members/${ben.uid}`).update({ 'permissions.post': allowed });
  const page = await device(ben);
  await expect(shown(page, 'No posts yet')).toBeVisible();
  await page.context().setOffline(true);
  await compose(page, { text: 'Too late' });
  await button(page, 'Share').click();
  await expect(shown(page, 'Sending')).toBeVisible();
  await allowPosting(false);
  await page.context().setOffline(false);

  await expect(shown(page, 'Not sent. A family admin has turned off posting for you.')).toBeVisible();
  await button(page, 'Review').click();
  await expect(shown(page, 'Too late')).toBeVisible();
  await inspect(page, 'unsent');
  await allowPosting(true);
  await button(page, 'Send again').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await family.count({ from: 'posts' })).toBe(1);
});

test('a member edits their own comment, and it is marked as edited @wall', async ({ device }) => {
  const { ann, family } = await makeFamily({ Ann: null });
  const post = await postAs(ann, { text: 'Dinner?' });
  const page = await device(ann, { path: `/post/${post.id}` });
  await field(page, 'Write a comment').fill('At six');
  await button(page, 'Send comment').click();
  await button(page, 'Comment options').click();
  await button(page, 'Edit comment').click();
  await field(page, 'Your words').fill('At seven');
  await inspect(page, 'comment-edit');
  await button(page, 'Save').click();
  await expect(page.getByTestId('comment')).toContainText('Edited');
  await expect
    .poll(() => family.list({ from: `${post.path}/comments` }))
    .toMatchObject([{ text: 'At seven' }]);
});
