import { answerConsentAs, listAiRequests, requestStoryAs } from '../support/ai.js';
import { seedTree } from '../support/tree.js';
import { addPlan, button, expect, field, inspect, makeFamily, shown, tab, test } from './support/journey.js';

/** Returns a family in which Ann has Plus and her mother Rosa has no plan. */
async function createStoryFamily() {
  const { ann, rosa, family } = await makeFamily({ Ann: null, Rosa: null });
  await addPlan(ann, 'plus');
  await seedTree(ann, {
    persons: [
      { id: 'ann', givenName: 'Ann', memberId: ann.uid },
      { id: 'rosa', givenName: 'Rosa', birthDate: '1952', birthPlace: 'Veracruz', memberId: rosa.uid },
    ],
    relations: [{ type: 'parent', fromPersonId: 'rosa', toPersonId: 'ann' }],
  });
  return { ann, rosa, family };
}

const getSuggestion = (page, name) => page.getByRole('group', { name });

test('the AI helper is disabled until the relative grants consent @check-8', async ({ device }) => {
  const { ann, rosa } = await createStoryFamily();
  const [annPage, rosaPage] = await Promise.all([device(ann, { path: '/person/rosa' }), device(rosa)]);

  await button(annPage, 'Write story').click();
  await inspect(annPage, 'story-new');
  await button(annPage, 'Ask for consent').click();
  await expect(shown(annPage, /Waiting for Rosa/)).toBeVisible();
  await expect(button(annPage, 'Suggest')).toBeDisabled();
  expect(await listAiRequests(ann.uid)).toEqual([]);
  await inspect(annPage, 'story-pending');

  await button(rosaPage, 'Alerts').click();
  await button(rosaPage, /Ann would like to write your story/).click();
  await expect(shown(rosaPage, 'What the AI will see')).toBeVisible();
  await inspect(rosaPage, 'story-consent');
  await button(rosaPage, 'Yes, I agree').click();

  await expect(getSuggestion(annPage, 'An opening')).toContainText('Born 1952 in Veracruz');
  await expect(button(annPage, 'Suggest')).toBeEnabled();
});

test('a story is drafted, published and withdrawn @ai', async ({ device }) => {
  const { ann, rosa, family } = await createStoryFamily();
  const storyId = await requestStoryAs(ann, 'rosa');
  await answerConsentAs(rosa, storyId, 'granted');
  const [annPage, rosaPage] = await Promise.all([device(ann), device(rosa, { path: '/person/rosa' })]);
  const textField = field(annPage, 'Your words');
  const getStoredText = async () => (await family.get(`stories/${storyId}`)).text;

  await test.step('the editor opens with suggestions', async () => {
    await tab(annPage, 'More').click();
    await button(annPage, 'Stories').click();
    await expect(button(annPage, 'The story of Rosa')).toBeVisible();
    await inspect(annPage, 'story-list');
    await button(annPage, 'The story of Rosa').click();
    await expect(getSuggestion(annPage, 'An opening')).toBeVisible();
    await button(annPage, 'Suggest').scrollIntoViewIfNeeded();
    await inspect(annPage, 'story-suggestions');
  });

  await test.step('a draft written offline is saved on reconnecting', async () => {
    await annPage.context().setOffline(true);
    await field(annPage, 'Title').fill('By the sea');
    await textField.fill('She grew up by the harbour.');
    await expect(shown(annPage, /Saved on this device/)).toBeVisible();
    await annPage.context().setOffline(false);
    await expect.poll(getStoredText).toBe('She grew up by the harbour.');
  });

  await test.step('a discarded suggestion leaves the draft alone', async () => {
    await button(getSuggestion(annPage, 'Questions to ask'), 'Discard').click();
    await expect(getSuggestion(annPage, 'Questions to ask')).toHaveCount(0);
    await expect(textField).toHaveValue('She grew up by the harbour.');
  });

  await test.step("an accepted suggestion follows the author's words", async () => {
    await button(getSuggestion(annPage, 'An opening'), 'Add it').click();
    await expect(textField).toHaveValue(/^She grew up by the harbour\.\n\nIn short: Rosa/);
  });

  await test.step('the story reaches the profile only when it is published', async () => {
    await expect(shown(rosaPage, 'Veracruz')).toBeVisible();
    await expect(button(rosaPage, 'By the sea')).toHaveCount(0);
    await button(annPage, 'Publish').click();
    await expect(button(rosaPage, 'By the sea')).toBeVisible();
    await inspect(rosaPage, 'story-profile');
  });

  await test.step('the author can take it back to edit, and publish again', async () => {
    await button(annPage, 'Edit or take down').click();
    await inspect(annPage, 'story-unpublish');
    await button(annPage, 'Back to draft').click();
    await expect(button(rosaPage, 'By the sea')).toHaveCount(0);
    await button(annPage, 'Publish').click();
    await expect(button(rosaPage, 'By the sea')).toBeVisible();
  });

  await test.step('it stays readable after the plan lapses', async () => {
    await family.ref().update({ plans: [] });
    await button(rosaPage, 'By the sea').click();
    await expect(shown(rosaPage, /She grew up by the harbour/)).toBeVisible();
    await inspect(rosaPage, 'story-reader');
  });

  await test.step('withdrawing consent unpublishes it and locks the draft', async () => {
    await button(rosaPage, 'Change my answer').click();
    await button(rosaPage, 'Withdraw consent').click();
    await inspect(rosaPage, 'story-withdraw');
    await button(rosaPage, 'Withdraw').click();
    await expect(shown(annPage, /The answer is no/)).toBeVisible();
    await expect(textField).not.toBeEditable();
    await inspect(annPage, 'story-declined');
  });

  await test.step('the author deletes the draft', async () => {
    await button(annPage, 'Delete story').click();
    await inspect(annPage, 'story-delete');
    await button(annPage, 'Delete').click();
    await expect(shown(annPage, 'No stories yet')).toBeVisible();
  });
});
