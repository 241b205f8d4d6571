import { createEventAs } from '../../dev/plan.js';
import { getLastPromptText, grantAskConsent, listAiRequests, setAiBehavior } from '../support/ai.js';
import {
  addPlan,
  button,
  expect,
  field,
  inspect,
  makeFamily,
  postAs,
  shown,
  tab,
  test,
} from './support/journey.js';

async function typeQuestion(page, question) {
  await field(page, 'Your question').fill(question);
  await button(page, 'Send question').click();
}

test('a member asks about the family by text @ai', async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: 'north', Ben: 'south' });
  await addPlan(ann, 'plus');
  await postAs(ben, { text: 'The pears are ripe' });
  await postAs(ben, { text: 'A surprise for Ann', audience: 'household' });
  const event = await createEventAs(ben, { title: 'Summer reunion', place: 'The lake', invitees: [ann] });
  const page = await device(ann);

  await test.step('the first use says what is sent and asks', async () => {
    await inspect(page, 'ask-wall-header');
    await button(page, 'Ask the AI').click();
    await expect(shown(page, 'What is never sent')).toBeVisible();
    await inspect(page, 'ask-consent');
    await button(page, 'I agree').click();
    await expect(button(page, 'What did I miss?')).toBeEnabled();
    await inspect(page, 'ask-intro');
  });

  await test.step('the answer comes from what the asker may see', async () => {
    await typeQuestion(page, 'When is the reunion and who is coming?');
    await expect(shown(page, /Summer reunion is on .*Going \(1\): Ben/)).toBeVisible();
    expect(await getLastPromptText(ann)).not.toContain('surprise');
    await inspect(page, 'ask-answer');
  });

  await test.step('a source opens its event', async () => {
    await button(page, 'Summer reunion').click();
    await expect(page).toHaveURL(`/event/${event.id}`);
    await button(page, 'Back').click();
  });

  await test.step('a failure keeps the question for another try', async () => {
    await button(page, 'New conversation').click();
    await setAiBehavior(ann.uid, { mode: 'fail' });
    await button(page, 'What did I miss?').click();
    await expect(shown(page, /The AI could not be reached/)).toBeVisible();
    await expect(field(page, 'Your question')).toHaveValue('What did I miss?');
    await inspect(page, 'ask-failure');
    await setAiBehavior(ann.uid, { reply: '<b>Pears</b> are ripe [1].' });
    await button(page, 'Try again').click();
    await expect(shown(page, '<b>Pears</b> are ripe.')).toBeVisible();
  });

  await test.step('a conversation can be deleted from the history', async () => {
    await button(page, 'History').click();
    await expect(button(page, 'What did I miss?')).toBeVisible();
    await inspect(page, 'ask-history');
    await button(page, 'Delete “What did I miss?”').click();
    await inspect(page, 'ask-delete');
    await button(page, 'Delete').click();
    await expect(shown(page, 'Delete this conversation?')).toHaveCount(0);
    await expect(button(page, 'Delete “What did I miss?”')).toHaveCount(0);
  });

  await test.step('an earlier conversation reopens', async () => {
    await button(page, 'When is the reunion and who is coming?').click();
    await expect(button(page, 'Summer reunion')).toBeVisible();
  });

  await test.step('on Plus, the microphone offers Ultra', async () => {
    await button(page, 'Ask by voice').click();
    await expect(shown(page, 'Asking by voice comes with Ultra.')).toBeVisible();
    await inspect(page, 'ask-voice-upgrade');
  });

  await test.step('consent can be withdrawn under Privacy', async () => {
    await page.goto('/settings/privacy');
    await page.getByRole('switch', { name: /^Ask the AI/, checked: true }).click();
    await page.getByRole('switch', { name: /^Ask the AI/, checked: false }).click();
    await expect(shown(page, 'Before you ask')).toBeVisible();
  });
});

test("a member outside the payer's household sees the upgrade @ai", async ({ device }) => {
  const { ann, ben } = await makeFamily({ Ann: 'north', Ben: 'south' });
  await addPlan(ann, 'ultra');
  const page = await device(ben);
  await tab(page, 'More').click();
  await button(page, 'Ask the AI').click();

  await expect(button(page, 'Upgrade')).toBeVisible();
  await expect(field(page, 'Your question')).toHaveCount(0);
  await inspect(page, 'ask-upgrade');
});

test('a member on Ultra asks by voice and hears the answer @ai', async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  await addPlan(ann, 'ultra');
  await grantAskConsent(ann);
  await createEventAs(ann, { title: 'Picnic' });
  const page = await device(ann, { permissions: ['microphone'] });
  // Headless Chromium has no voices, so the page records what it is asked to say.
  await page.evaluate(() => {
    window.speechSynthesis.speak = ({ text }) => (window.spokenText = text);
    window.speechSynthesis.cancel = () => (window.spokenText = null);
  });
  const getSpokenText = () => page.evaluate(() => window.spokenText);

  await test.step('the recording becomes a transcript', async () => {
    await button(page, 'Ask the AI').click();
    await button(page, 'Ask by voice').click();
    await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)/);
    await inspect(page, 'ask-recording');
    await button(page, 'Send question').click();
    await expect(shown(page, 'What is coming up this week?')).toBeVisible();
    expect((await listAiRequests(ann.uid))[0].byteCount).toBeGreaterThan(0);
  });

  await test.step('the answer is read aloud until it is stopped', async () => {
    await expect.poll(getSpokenText).toContain('Picnic is on');
    await inspect(page, 'ask-speaking');
    await button(page, 'Stop reading').click();
    await expect.poll(getSpokenText).toBeNull();
  });
});
