import { randomUUID } from 'node:crypto';
import {
  PASSWORD,
  button,
  createAgent,
  createPerson,
  expect,
  field,
  inspect,
  lettersTo,
  makeFamily,
  postAs,
  shown,
  test,
} from './support/journey.js';
import { inspectWebPage } from './support/inspect.js';
import { stack } from '../../dev/stack/current.js';

async function openDesk(device, email) {
  const desk = await device(null, {
    path: `${stack.urls.server}/support/`,
    viewport: { width: 1100, height: 800 },
  });
  await desk.getByLabel('Email').fill(email);
  return desk;
}

async function signInToDesk(device, person) {
  const desk = await openDesk(device, person.email);
  await desk.getByLabel('Password').fill(PASSWORD);
  await button(desk, 'Sign in').click();
  return desk;
}

let world;
test.beforeAll(async () => {
  world = {
    ...(await makeFamily({ Ann: 'north', Ben: 'south', Cat: 'south' })),
    agent: await createAgent('Sam'),
  };
});

test('a question goes through open, answered and closed between a member and an agent @help', async ({
  device,
}) => {
  const question = `<b>Where</b> is album ${randomUUID().slice(0, 8)}?`;
  const page = await device(world.ben, { path: '/help' });
  await button(page, 'Can anyone see where I am?').click();
  await inspect(page, 'help');
  await button(page, 'Ask a question').click();
  await field(page, 'Your question').fill(question);
  await inspect(page, 'help-question');
  await button(page, 'Send question').click();
  await button(page, `${question}, Open`).click();

  const desk = await signInToDesk(device, world.agent);
  await shown(desk, question).click();
  await field(desk, 'Reply').fill('Open More, then Albums.');
  await button(desk, 'Send reply').click();
  await expect(shown(page, 'Did that help?')).toBeVisible();
  await inspect(page, 'help-ticket');
  await inspectWebPage(desk, 'desk-ticket');

  await field(page, 'Write a reply').fill('Found it, thanks');
  await button(page, 'Send reply').click();
  await expect(shown(desk, 'Found it, thanks')).toBeVisible();
  await button(desk, 'Close question').click();
  await expect(shown(page, 'This question is closed')).toBeVisible();
});

test('an unsent question survives a restart @help', async ({ device }) => {
  const page = await device(world.cat, { path: '/help/new' });
  await field(page, 'Your question').fill('Half a thought');
  await page.reload();
  await expect(field(page, 'Your question')).toHaveValue('Half a thought');
});

test('a reported post reaches the family’s admin @help', async ({ device }) => {
  const post = await postAs(world.ben, { text: 'An unkind remark', audience: 'household' });
  const reporterPage = await device(world.cat, { path: `/report?targetPath=${post.path}` });
  await reporterPage.getByRole('radio', { name: 'Bullying or threats' }).click();
  await inspect(reporterPage, 'report');
  await button(reporterPage, 'Send report').click();

  const adminPage = await device(world.ann, { path: '/reports' });
  await expect(shown(adminPage, 'An unkind remark')).toBeVisible();
  await inspect(adminPage, 'reports');
  await button(adminPage, 'Mark as reviewed').click();
  await expect(shown(adminPage, /^Reviewed$/)).toBeVisible();
});

test('an agent who signed in by code closes a report @help', async ({ device }) => {
  const { ann, cat, agent, family } = world;
  const input = {
    targetPath: `members/${ann.uid}`,
    recipient: 'support',
    reason: 'spam',
    note: 'Chain letters',
  };
  const { reportId } = await cat.act('report.create', input);
  const desk = await openDesk(device, agent.email);
  await button(desk, 'Email me a code instead').click();
  await expect(shown(desk, 'We emailed you a code.')).toBeVisible();
  await inspectWebPage(desk, 'desk-sign-in');
  await desk.getByLabel('Six-digit code').fill((await lettersTo(agent.email))[0].text.match(/\d{6}/)[0]);
  await button(desk, 'Sign in').click();

  await button(desk.getByRole('group', { name: 'Reports' }), 'Open').click();
  await shown(desk, 'Scam or spam: Member').first().click();
  await expect(shown(desk, 'Chain letters')).toBeVisible();
  await inspectWebPage(desk, 'desk-report');
  await button(desk, 'Close report').click();
  await expect.poll(async () => (await family.get(`reports/${reportId}`)).status).toBe('closed');
});

test('a member is blocked from their page and unblocked from the list @help', async ({ device }) => {
  const { ann, cat, family } = world;
  const getBlock = () => family.get(`members/${ann.uid}/blocks/${cat.uid}`);
  const page = await device(ann, { path: `/members/${cat.uid}` });
  await button(page, 'Block Cat').click();
  await button(page.getByRole('dialog'), 'Block').waitFor();
  await inspect(page, 'block-confirm');
  await button(page.getByRole('dialog'), 'Block').click();
  await expect.poll(getBlock).not.toBeNull();

  await page.goto('/settings');
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock Cat').waitFor();
  await inspect(page, 'blocked-members');
  await button(page, 'Unblock Cat').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
  await expect.poll(getBlock).toBeNull();
});

test('the desk turns away an account without the agent role @help', async ({ device }) => {
  const desk = await signInToDesk(device, world.ann);
  await expect(shown(desk, 'This account is not a support agent')).toBeVisible();
});

test('the terms open from the form that accepts them and show the operator’s contact @help', async ({
  device,
}) => {
  const page = await device(await createPerson('Dee'));
  await button(page, 'Start a family').click();
  await button(page, 'Terms of use').click();
  await expect(shown(page, 'Questions about these terms go to help@porchlight.example')).toBeVisible();
  await inspect(page, 'terms');
});

test('the privacy policy opens without signing in @help', async ({ device }) => {
  const page = await device(null, { path: '/privacy-policy' });
  await expect(shown(page, 'Who can see it')).toBeVisible();
  await inspect(page, 'privacy-policy');
});
