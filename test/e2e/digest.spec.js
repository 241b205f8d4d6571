import { DAY, HOUR } from '@porchlight/core/time';
import { listAiRequests, listDigests, runDigestJob } from '../support/alerts.js';
import { createEventAs, createTaskAs } from '../../dev/plan.js';
import {
  addPlan,
  button,
  expect,
  inspect,
  lettersTo,
  makeFamily,
  postAs,
  scene,
  shown,
  test,
} from './support/journey.js';

const getSwitch = (page, name) => page.getByRole('switch', { name });

test('without AI consent, a digest is a plain list @check-7', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  await addPlan(ann, 'plus');
  await postAs(ben, { text: 'The pears are ripe' });
  await runDigestJob(family, Date.now() + DAY + HOUR);

  const page = await device(ann);
  await button(page, 'Alerts, 1 unread').click();
  await button(page, 'Your family digest is ready').click();

  await expect(page.getByRole('listitem')).toHaveText(['1 new post', '1 new member']);
  await expect(shown(page, 'Written by AI')).toHaveCount(0);
  expect(await listDigests(ann)).toMatchObject([
    {
      aiWritten: false,
      body: '• 1 new post\n  - Ben: The pears are ripe\n• 1 new member\n  - Ben: Joined the family',
    },
  ]);
  expect(await listAiRequests(ann.uid)).toEqual([]);
});

test('each item of a digest opens its source @digest', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  const post = await postAs(ben, { text: 'Sunset at the lake', photos: [await scene('lake')] });
  const event = await createEventAs(ben, { title: 'Summer reunion', invitees: [ann] });
  const task = await createTaskAs(ben, { title: 'Book the hall', assignee: ann });
  await runDigestJob(family, Date.now() + DAY + HOUR);

  const page = await device(ann, { path: '/digests' });
  const digestCard = button(page, /1 new post, 1 event, 1 task, 1 new member/);
  await expect(digestCard).toBeVisible();
  await inspect(page, 'digests');
  await digestCard.click();
  await expect(button(page, 'Summer reunion')).toBeVisible();
  await inspect(page, 'digest-plain');

  const pathsByItem = {
    'Ben, Sunset at the lake': `/post/${post.id}`,
    'Summer reunion': `/event/${event.id}`,
    'Book the hall': `/task/${task.id}`,
    'Ben, Joined the family': `/members/${ben.uid}`,
  };
  for (const [name, expectedPath] of Object.entries(pathsByItem)) {
    await button(page, name).click();
    await expect(page).toHaveURL(expectedPath);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/digests\//);
  }
});

test('a member opts in to a weekly AI-written digest by mail @digest', async ({ device }) => {
  const { ann, ben, family } = await makeFamily({ Ann: null, Ben: null });
  await postAs(ben, { text: 'The pears are ripe' });
  const page = await device(ann, { path: '/digests' });
  await expect(shown(page, 'Nothing to catch up on yet')).toBeVisible();
  await inspect(page, 'digests-empty');

  await button(page, 'Choose how often').click();
  await expect(getSwitch(page, 'Let the AI write my digest')).not.toBeChecked();
  await expect(button(page, 'Upgrade')).toBeVisible();
  await inspect(page, 'digest-settings');
  await addPlan(ann, 'plus');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await getSwitch(page, 'Also send it by email').click();
  await getSwitch(page, 'Let the AI write my digest').click();
  await expect
    .poll(() => family.get(`members/${ann.uid}/settings/digest`))
    .toMatchObject({ digestFrequency: 'weekly', emailEnabled: true, aiDigestConsent: true });

  await runDigestJob(family, Date.now() + 8 * DAY);
  await button(page, 'Back').click();
  await button(page, /Written by AI/).click();
  await expect(shown(page, 'The AI can make mistakes')).toBeVisible();
  await expect(shown(page, 'Written by AI')).toBeVisible();
  await expect(shown(page, 'In short: Ben: The pears are ripe')).toBeVisible();
  await inspect(page, 'digest-ai');
  expect(await lettersTo(ann.email)).toMatchObject([{ text: expect.stringContaining('Written by AI') }]);
});
