import { randomUUID } from 'node:crypto';
import { getMember } from '../support/admin.js';
import { signInByCode } from './support/entry.js';
import {
  button,
  expect,
  field,
  inspect,
  lettersTo,
  makeFamily,
  matchName,
  postAs,
  shown,
  tab,
  test,
} from './support/journey.js';

const getRadio = (page, name) => page.getByRole('radio', { name: matchName(name) });
const getSwitch = (page, name) => page.getByRole('switch', { name: matchName(name) });
const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;
const readLocalStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a second device joins with the invite code and appears in Members @check-2', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const [annPage, inviteePage] = await Promise.all([device(ann), device()]);
  await tab(annPage, 'More').click();
  await button(annPage, 'Members').click();
  await button(annPage, 'Invite someone').click();
  await button(annPage, 'Create invite').click();
  const code = await annPage.getByTestId('invite-code').textContent();

  await button(inviteePage, 'I have an invite code').click();
  await field(inviteePage, 'Invite code').fill(code);
  await button(inviteePage, 'Find my family').click();
  await button(inviteePage, 'Sign in to join').click();
  await signInByCode(inviteePage, createEmail());
  await field(inviteePage, 'Your name').fill('Gran');
  await button(inviteePage, 'Join family').click();
  await expect(tab(inviteePage, 'Wall')).toBeVisible();

  await button(annPage, 'See members').click();
  await expect(button(annPage, /^Gran, No household$/)).toBeVisible();
});

test('an admin mails an invite and then revokes it @admin', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  await ann.act('invite.create', { shared: true });
  const email = createEmail();
  const page = await device(ann, { path: '/invites' });
  await field(page, 'Their name (optional)').fill('Gran');
  await expect(button(page, 'Group invite link')).toBeVisible();
  await inspect(page, 'invites');
  await button(page, 'Create invite').click();

  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await inspect(page, 'invite');
  await field(page, 'Their email or phone number').fill(email);
  await button(page, 'Send invite').click();
  await expect(shown(page, `Sent to ${email}`)).toBeVisible();
  expect((await lettersTo(email))[0].subject).toBe('Ann has invited you to The Lamplighters');

  await button(page, 'Revoke invite').click();
  await inspect(page, 'invite-revoke');
  await button(page, 'Revoke').click();
  await expect(shown(page, 'Invite revoked')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Group invite link')).toBeVisible();
  await expect(button(page, 'Invite for Gran')).toHaveCount(0);
});

test('an admin reads a household only after one of its members accepts @admin', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: 'north' });
  await postAs(ben, { text: 'Only for our house', audience: 'household' });
  const [annPage, benPage] = await Promise.all([
    device(ann, { path: `/members/${ann.uid}` }),
    device(ben, { path: '/more' }),
  ]);
  await button(annPage, 'Household').click();
  await getRadio(annPage, 'north').click();
  await inspect(annPage, 'household-picker');
  await button(annPage, 'Save').click();
  await expect(shown(annPage, 'Waiting for someone in north to accept Ann.')).toBeVisible();
  await button(annPage, 'Back').click();
  await expect(shown(annPage, 'No posts yet')).toBeVisible();

  await expect(shown(benPage, 'Ann asks to join north. They would see')).toBeVisible();
  await inspect(benPage, 'more');
  await button(benPage, 'Accept').click();
  await expect(shown(annPage, 'Only for our house')).toBeVisible();
});

test('an admin creates, fills, renames and deletes a household, and the log lists it @admin', async ({
  device,
}) => {
  const { ann } = await makeFamily({ Ann: 'north', Ben: 'north' });
  const page = await device(ann, { path: '/more' });
  await button(page, 'Households').click();
  await button(page, 'New household').click();
  await field(page, 'Household name').fill('Orchard Lane');
  await inspect(page, 'household-name');
  await button(page, 'Create household').click();
  await expect(field(page, 'Household name')).toHaveCount(0);
  await inspect(page, 'households');

  await button(page, 'Orchard Lane').click();
  await button(page, 'Add someone').click();
  await getRadio(page, 'Ben').click();
  await inspect(page, 'household-add');
  await button(page, 'Add to household').click();
  await expect(button(page, 'Add to household')).toHaveCount(0);
  await expect(button(page, 'Ben, Orchard Lane')).toBeVisible();
  await inspect(page, 'household');

  await button(page, 'Rename household').click();
  await field(page, 'Household name').fill('Maple Court');
  await button(page, 'Save').click();
  await button(page, 'Delete household').click();
  await inspect(page, 'household-delete');
  await button(page, 'Delete').click();
  await expect(button(page, 'New household')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Admin log').click();
  await expect(shown(page, 'Ann deleted the household Maple Court')).toBeVisible();
  await inspect(page, 'admin-log');
});

test('a withheld permission, a promotion and a removal reach an open app at once @admin', async ({
  device,
}) => {
  const { ann, ben } = await makeFamily({ Ann: 'north', Ben: 'south' });
  await postAs(ann, { text: 'Family business' });
  const [annPage, benPage] = await Promise.all([device(ann, { path: '/members' }), device(ben)]);
  await expect(button(annPage, 'Ben')).toBeVisible();
  await inspect(annPage, 'members');
  await button(annPage, 'Ben').click();
  await expect(button(annPage, 'Message')).toBeVisible();
  await inspect(annPage, 'member');

  await test.step('permission', async () => {
    await getSwitch(annPage, 'Post on the Wall').click();
    await expect(shown(benPage, 'A family admin has turned off posting for you.')).toBeVisible();
  });

  await test.step('promotion', async () => {
    await getRadio(annPage, 'Admin').click();
    await inspect(annPage, 'member-role');
    await button(annPage, 'Make admin').click();
    await tab(benPage, 'More').click();
    await expect(button(benPage, 'Invites')).toBeVisible();
  });

  await test.step('removal', async () => {
    await expect.poll(() => readLocalStorage(benPage)).toContain('Family business');
    await button(annPage, 'Remove from the family').click();
    await inspect(annPage, 'member-remove');
    await button(annPage, 'Remove').click();
    await expect(shown(benPage, 'You are no longer a member of that family.')).toBeVisible();
    await expect.poll(() => readLocalStorage(benPage)).not.toContain('Family business');
  });
});

test('a permission switch rolls back when the change is refused @admin', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const page = await device(ann, { path: `/members/${ann.uid}` });
  const commentSwitch = getSwitch(page, 'Comment');
  await expect(commentSwitch).toBeChecked();
  const interceptedRoute = Promise.withResolvers();
  await page
    .context()
    .route('**/porchlight-act', (route) =>
      route.request().postData()?.includes('member.setPermission')
        ? interceptedRoute.resolve(route)
        : route.fallback(),
    );

  await commentSwitch.click();
  await expect(commentSwitch).not.toBeChecked();
  await (await interceptedRoute.promise).abort();
  await expect(commentSwitch).toBeChecked();
  expect((await getMember(ann)).permissions.comment).toBe(true);
});
