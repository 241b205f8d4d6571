import { randomInt, randomUUID } from 'node:crypto';
import { codeSentTo, signInByCode } from './support/entry.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  pickFiles,
  postAs,
  scene,
  serverContext,
  shown,
  signIn,
  tab,
  test,
} from './support/journey.js';

test('a newcomer founds a family, is its admin, and sees the empty Wall @check-1', async ({ device }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const page = await device();
  await expect(button(page, 'I have an invite code')).toBeVisible();
  await inspect(page, 'welcome');
  await button(page, 'Get started or sign in').click();
  await signInByCode(page, email, ` ${email.toUpperCase()} `);
  await expect(button(page, 'Join a family')).toBeVisible();
  await inspect(page, 'found-or-join');
  await button(page, 'Start a family').click();
  await field(page, 'Family name').fill('The Brights');
  await field(page, 'Your name').fill('Nora');
  await inspect(page, 'found-family');
  await button(page, 'Create family').click();

  await expect(shown(page, 'No posts yet – share the first')).toBeVisible();
  await inspect(page, 'wall-empty');
  await page.reload();
  await expect(button(page, 'The Brights, 1 member')).toBeVisible();

  const { auth, root } = serverContext();
  const { uid, customClaims } = await auth.getUserByEmail(email);
  expect(await root.get(`families/${customClaims.familyId}/members/${uid}`)).toMatchObject({
    role: 'admin',
    displayName: 'Nora',
  });
});

test('an invite link leads through a texted code to the family, with a photo @entry', async ({ device }) => {
  const { ann, family } = await makeFamily({ Ann: null });
  const { code } = await ann.act('invite.create', { inviteeName: 'Gran' });
  const line = String(randomInt(1000, 9999));
  const page = await device(null, { path: `/join/${code}` });
  await expect(shown(page, 'The Lamplighters')).toBeVisible();
  await button(page, 'Sign in to join').click();
  await signInByCode(page, `+1202555${line}`, `(202) 555-${line}`);
  await expect(field(page, 'Your name')).toHaveValue('Gran');
  await pickFiles(button(page, 'Add a photo'), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await scene('lake'),
  });
  await expect(button(page, 'Change photo')).toBeEnabled();
  await inspect(page, 'invitation');
  await button(page, 'Join family').click();

  await expect(button(page, 'The Lamplighters, 2 members')).toBeVisible();
  const photoOfGran = async () =>
    (await family.list({ from: 'members' })).find(({ id }) => id !== ann.uid).photoId ?? '';
  await expect.poll(photoOfGran).toMatch(/\.image$/);
});

test('a forgotten password is solved by a code, and each mistake has its message @entry', async ({
  device,
}) => {
  const { ann } = await makeFamily({ Ann: null });
  const page = await device();
  await signIn(page, ann, 'not the password');
  await expect(shown(page, 'That email and password do not match.')).toBeVisible();
  await button(page, 'I forgot my password').click();
  await field(page, 'Email').fill(ann.email);
  await page.context().setOffline(true);
  await button(page, 'Send me a code').click();
  await expect(shown(page, 'A connection is needed')).toBeVisible();
  await inspect(page, 'sign-in-offline');
  await page.context().setOffline(false);
  await button(page, 'Send me a code').click();

  const code = await codeSentTo(page, ann.email);
  await field(page, 'New password').fill('a brand new one');
  await field(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Continue').click();
  await expect(shown(page, 'That code is not right')).toBeVisible();
  await inspect(page, 'sign-in-code');
  await field(page, 'Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Continue').click();
  await expect(tab(page, 'Wall')).toBeVisible();

  const other = await device();
  await signIn(other, ann, 'a brand new one');
  await expect(tab(other, 'Wall')).toBeVisible();
});

test('a link to a post survives signing in, and Back leads to the Wall @entry', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const { id } = await postAs(ann, { text: 'Linked from afar' });
  const page = await device(ann, { path: `/post/${id}` });
  await expect(field(page, 'Write a comment')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'New post').click();
  await expect(page).toHaveURL('/compose');
  await page.goBack();
  await expect(shown(page, 'Linked from afar')).toBeVisible();
});
