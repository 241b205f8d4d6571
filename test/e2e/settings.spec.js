import { getMember } from '../support/admin.js';
import { codeSentTo } from './support/entry.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  pickFiles,
  scene,
  shown,
  signIn,
  tab,
  test,
} from './support/journey.js';

test('a changed profile and appearance survive a restart @admin', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: 'north' });
  const page = await device(ann, { path: '/settings' });
  await expect(button(page, 'Profile')).toBeVisible();
  await inspect(page, 'settings');

  await button(page, 'Profile').click();
  await field(page, 'Your name').fill('Annie');
  await pickFiles(button(page, 'Add a photo'), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await scene('lake'),
  });
  await expect(button(page, 'Change photo')).toBeEnabled();
  await button(page, 'Save').click();
  await expect(shown(page, 'Your profile is up to date.')).toBeVisible();
  await inspect(page, 'profile');
  await button(page, 'Back').click();

  await button(page, 'Privacy').click();
  await expect(shown(page, 'Nothing here is public.')).toBeVisible();
  await inspect(page, 'privacy');
  await button(page, 'Back').click();

  await button(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await inspect(page, 'appearance');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Largest' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(await getMember(ann)).toMatchObject({
    displayName: 'Annie',
    photoId: expect.stringMatching(/\.image$/),
  });
});

test('a new password works after signing out @admin', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const page = await device(ann, { path: '/settings' });
  await button(page, 'Password').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await inspect(page, 'password');
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill(await codeSentTo(page, ann.email));
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Continue').click();

  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await signIn(page, ann, 'a brand new one');
  await expect(tab(page, 'Wall').or(button(page, 'Profile'))).toBeVisible();
});

test('signing out everywhere ends the session on another device @admin', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const [page, otherPage] = await Promise.all([device(ann, { path: '/settings' }), device(ann)]);
  await button(page, 'Sign out everywhere').click();
  await inspect(page, 'sign-out-everywhere');
  await button(page, 'Yes, sign out').click();
  await expect(shown(otherPage, 'You have been signed out.')).toBeVisible();
  await expect(button(page, 'Get started or sign in')).toBeVisible();
});

test('the first-steps card stays dismissed @admin', async ({ device }) => {
  const { ann, family } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ann);
  await expect(shown(page, '1 of 3 done')).toBeVisible();
  await inspect(page, 'first-steps');
  await button(page, 'Hide first steps').click();
  await expect(shown(page, 'First steps')).toHaveCount(0);
  await expect
    .poll(() => family.get(`members/${ann.uid}/settings/firstSteps`))
    .toMatchObject({ isDismissed: true });
});
