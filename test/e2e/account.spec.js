import { readFile } from 'node:fs/promises';
import { codeSentTo, signInByCode } from './support/entry.js';
import {
  PASSWORD,
  button,
  createPerson,
  expect,
  field,
  inspect,
  makeFamily,
  postAs,
  scene,
  shown,
  tab,
  test,
} from './support/journey.js';
import { getAccount, readZipEntries } from '../support/account.js';
import { purchasePlan } from '../support/admin.js';

async function reauthenticateByPassword(page) {
  await button(page, 'Continue to delete').click();
  await button(page, 'Use a password').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

const expectDeletionShown = (page) => expect(shown(page, 'Your account is deleted')).toBeVisible();

const listStorageKeys = (page, { uid }) =>
  page.evaluate(
    (prefix) => Object.keys(localStorage).filter((key) => key.startsWith(prefix)),
    `porchlight/${uid}/`,
  );

test('deleting the account from Settings signs out and marks the member deleted @check-12 @account', async ({
  device,
}) => {
  const { family, ben } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ben);
  await tab(page, 'More').click();
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(shown(page, 'What stays')).toBeVisible();
  await inspect(page, 'delete-account');
  await button(page, 'Continue to delete').click();
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill(await codeSentTo(page, ben.email));
  await button(page, 'Continue').click();
  await button(page, 'Delete my account for good').click();

  await expectDeletionShown(page);
  await inspect(page, 'delete-account-done');
  await button(page, 'Done').click();
  await expect(button(page, 'Get started or sign in')).toBeVisible();
  expect(await family.get(`members/${ben.uid}`)).toMatchObject({
    status: 'deleted',
    deletedAt: expect.any(Number),
  });
  expect(await listStorageKeys(page, ben)).toEqual([]);
});

test('a sole admin hands over before deleting @account', async ({ device }) => {
  const { family, ann, ben } = await makeFamily({ Ann: null, Ben: null });
  await purchasePlan(ann, 'plus');
  const page = await device(ann, { path: '/settings' });
  await button(page, 'Delete account').click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await inspect(page, 'delete-account-handover');
  await button(page, 'Make Ben an admin').click();
  await expect(shown(page, 'You pay for a plan.')).toBeVisible();
  await inspect(page, 'delete-account-payer');
  await reauthenticateByPassword(page);
  await button(page, 'Delete my account for good').click();
  await expectDeletionShown(page);
  expect((await family.get(`members/${ben.uid}`)).role).toBe('admin');
});

test('the public deletion page leads the last member through sign-in to deleting the family @account', async ({
  device,
}) => {
  const { family, ann } = await makeFamily({ Ann: null });
  const page = await device(null, { path: '/delete-account' });
  await button(page, 'Sign in to delete your account').waitFor();
  await inspect(page, 'delete-account-public');
  await button(page, 'Sign in to delete your account').click();
  await signInByCode(page, ann.email);
  await expect(shown(page, 'the whole family is deleted too')).toBeVisible();
  await reauthenticateByPassword(page);
  await button(page, 'Keep my account').waitFor();
  await inspect(page, 'delete-account-confirm');
  await button(page, 'Delete my account and the family').click();
  await expectDeletionShown(page);
  expect((await family.get()).purgeDueAt).toEqual(expect.any(Number));
});

test('someone with no family deletes their account from the create-or-join screen @account', async ({
  device,
}) => {
  const person = await createPerson('Dee');
  const page = await device(person);
  await button(page, 'Delete account').click();
  await button(page, 'Continue to delete').click();
  await button(page, 'Use a password').click();
  await field(page, 'Password').fill('incorrect');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await inspect(page, 'delete-account-password');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Delete my account for good').click();
  await expectDeletionShown(page);
  expect((await getAccount(person)).status).toBe('deleted');
});

test.describe('another device with a draft', () => {
  async function openDeviceWithDraft(device) {
    const { ann } = await makeFamily({ Ann: null });
    const page = await device(ann, { path: '/help/new' });
    await field(page, 'Your question').fill('Half a thought');
    await expect.poll(() => listStorageKeys(page, ann)).toContainEqual(expect.stringContaining('/drafts/'));
    return { page, ann };
  }

  test('is signed out and wiped while it is open @account', async ({ device }) => {
    const { page, ann } = await openDeviceWithDraft(device);
    await ann.act('account.delete', { isFamilyDeletionConfirmed: true });
    await expect(shown(page, 'Your account has been deleted')).toBeVisible();
    await expect.poll(() => listStorageKeys(page, ann)).toEqual([]);
  });

  test('is signed out and wiped when it next starts @account', async ({ device }) => {
    const { page, ann } = await openDeviceWithDraft(device);
    await page.goto('about:blank');
    await ann.act('account.delete', { isFamilyDeletionConfirmed: true });
    await page.goto('/');
    await expect(button(page, 'Get started or sign in')).toBeVisible();
    await expect.poll(() => listStorageKeys(page, ann)).toEqual([]);
  });
});

test('a member downloads their data as a zip @account', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  await postAs(ann, { text: 'A day at the lake', photos: [await scene('lake', 0, 120)] });
  const page = await device(ann, { path: '/settings' });
  await button(page, 'Download my data').click();
  await button(page, 'Prepare my download').click();
  await button(page, /^Save the zip file/).waitFor();
  await inspect(page, 'download-data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Save the zip file/).click(),
  ]);
  expect(download.suggestedFilename()).toBe('porchlight.zip');
  const entries = readZipEntries(await readFile(await download.path()));
  expect(String(entries['posts.txt'])).toContain('A day at the lake');
});

test('a member leaves the family and keeps their account @account', async ({ device }) => {
  const { family, ben } = await makeFamily({ Ann: null, Ben: null });
  const page = await device(ben, { path: '/settings' });
  await button(page, 'Leave the family').click();
  await expect(shown(page, 'What you shared stays')).toBeVisible();
  await inspect(page, 'leave-family');
  await button(page, 'Leave the family').click();
  await button(page.getByRole('dialog'), 'Leave').waitFor();
  await inspect(page, 'leave-family-confirm');
  await button(page.getByRole('dialog'), 'Leave').click();
  await expect(shown(page, 'You are no longer a member of that family.')).toBeVisible();
  expect((await family.get(`members/${ben.uid}`)).status).toBe('left');
});
