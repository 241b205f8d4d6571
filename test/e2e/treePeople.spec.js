import { editProfile } from '../support/tree.js';
import {
  button,
  expect,
  field,
  inspect,
  makeFamily,
  pickFiles,
  scene,
  shown,
  test,
} from './support/journey.js';
import { TREE, createSampleFamily, getCard, getChip, getGroup, getSheet } from './support/tree.js';

test('a new member adds both parents in one form', TREE, async ({ device }) => {
  const { ann } = await makeFamily({ Ann: null });
  const page = await device(ann, { path: '/tree' });
  await button(page, 'Add your parents').waitFor();
  await inspect(page, 'tree-new');
  await getChip(page, 'Maternal').click();
  await inspect(page, 'tree-missing-side');
  await button(getSheet(page), 'Add parents').click();

  await field(getGroup(page, 'Parent 1'), 'First names').fill('Maria');
  await field(getGroup(page, 'Parent 1'), 'Date of birth').fill('31 February 1950');
  await field(getGroup(page, 'Parent 2'), 'First names').fill('Joan');
  await getChip(getGroup(page, 'Parent 2'), 'Female').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'There is no such day in the calendar.')).toBeVisible();
  await inspect(page, 'tree-add-parents');
  await field(getGroup(page, 'Parent 1'), 'Date of birth').fill('about 1950');
  await button(page, 'Save').click();

  await expect(getCard(page, 'Maria, mother, b. c. 1950')).toBeVisible();
  await expect(getChip(page, 'Joan’s side')).toBeVisible();
  await inspect(page, 'tree-two-mothers');
});

test('a partner, child and sibling are added from a profile', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/person/beatriz' });

  await button(page, 'Add partner').click();
  await button(page, 'Pick from tree').click();
  await field(page, 'Search by name').fill('marin');
  await inspect(page, 'tree-picker');
  await button(getSheet(page), 'Lucía Marín').click();
  await inspect(page, 'tree-add-partner');
  await button(page, 'Save').click();
  await expect(button(page, 'Lucía Marín, Wife')).toBeVisible();

  await button(page, 'Add child').click();
  await field(page, 'First names').fill('Paz');
  await getChip(page, 'Adoptive').click();
  await inspect(page, 'tree-add-child');
  await button(page, 'Save').click();
  await expect(button(page, 'Paz, Adopted child')).toBeVisible();

  await button(page, 'Add sibling').click();
  await field(page, 'First names').fill('Raúl');
  await getChip(page, 'Male').click();
  await inspect(page, 'tree-add-sibling');
  await button(page, 'Save').click();
  await expect(button(page, 'Raúl, Brother')).toBeVisible();
});

test('leaving a form with typed text asks first', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/tree' });
  await button(page, 'Add to the tree').click();
  await inspect(page, 'tree-add-menu');
  await button(page, 'Someone else').click();
  await field(page, 'First names').fill('Olga');
  await inspect(page, 'tree-add-person');
  await button(page, 'Back').click();
  await inspect(page, 'tree-discard');
  await button(getSheet(page), 'Cancel').click();
  await button(page, 'Save').click();
  await expect(getCard(page, 'Olga')).toBeInViewport();
});

test('an unlink and a deletion are undone in reverse order', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/tree' });
  await getCard(page, 'Ada Okafor').click();
  await button(page, 'Change links').click();
  await inspect(page, 'tree-links');
  await button(page, 'Elena Okafor').click();
  await inspect(page, 'tree-link-sheet');
  await button(page, 'Unlink them').click();
  await expect(getSheet(page)).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Delete from the tree').scrollIntoViewIfNeeded();
  await inspect(page, 'tree-person-relatives');
  await button(page, 'Delete from the tree').click();
  await inspect(page, 'tree-delete');
  await button(getSheet(page), 'Delete').click();
  await expect(shown(page, '24 people')).toBeVisible();

  await button(page, 'Undo').click();
  await expect(getCard(page, 'Ada Okafor, stepdaughter')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(getCard(page, 'Ada Okafor, daughter')).toBeVisible();
});

test('a conflicting profile edit asks which value to keep', TREE, async ({ device }) => {
  const { elena, family } = await createSampleFamily();
  const page = await device(elena, { path: '/person/carmen' });
  await button(page, 'Edit profile').click();
  await pickFiles(button(page, 'Add a photo'), [
    { name: 'carmen.jpg', mimeType: 'image/jpeg', buffer: await scene('lake', 0, 300) },
  ]);
  await button(page, 'Remove photo').waitFor();
  await field(page, 'Place of birth').fill('Puebla');
  await inspect(page, 'tree-edit-person');
  await editProfile(elena, 'carmen', { birthPlace: 'Oaxaca', deathPlace: 'Toledo' });
  await button(page, 'Save').click();
  await button(page, 'Oaxaca, Keep theirs').waitFor();
  await inspect(page, 'tree-conflict');
  await button(page, 'Puebla, Keep mine').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'Updated Carmen Reyes')).toBeVisible();
  expect(await family.get('persons/carmen')).toMatchObject({
    birthPlace: 'Puebla',
    deathPlace: 'Toledo',
    photoId: expect.stringMatching(/\.image$/),
  });
});

test('the relationship finder names the term and highlights the path', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily();
  const page = await device(elena, { path: '/tree' });
  await button(page, 'How to read the tree').click();
  await inspect(page, 'tree-legend');
  await button(getSheet(page), 'Close').click();
  await button(page, 'How are we related?').click();
  await button(page, /First person/).click();
  await button(getSheet(page), 'Ada Okafor').click();
  await button(page, /Second person/).click();
  await button(getSheet(page), 'Beatriz Reyes').click();
  await expect(shown(page, 'Beatriz Reyes is Ada Okafor’s great-aunt.')).toBeVisible();
  await inspect(page, 'tree-kinship');

  await button(page, 'Show the path on the tree').click();
  await expect(page.getByTestId('lines-path')).toBeVisible();
  await expect(getCard(page, 'Beatriz Reyes')).toBeInViewport();
  await expect(getCard(page, 'Ada Okafor')).toBeInViewport();
  await inspect(page, 'tree-path');
});

test('the list leads to a member’s profile and their chat', TREE, async ({ device }) => {
  const { elena } = await createSampleFamily({ Elena: null, Yuki: null });
  const page = await device(elena, { path: '/tree' });
  await button(page, 'Show as a list').click();
  await inspect(page, 'tree-people');
  await field(page, 'Search by name').fill('tanaka');
  await button(page, 'Yuki Alvarez').click();
  await expect(shown(page, 'Your sister-in-law')).toBeVisible();
  await expect(shown(page, 'Sapporo, Japan')).toBeVisible();
  await inspect(page, 'tree-person');
  await button(page, 'Message').click();
  await expect(page).toHaveURL(/\/chat\/./);
});

test('an admin confirms a member’s claim', TREE, async ({ device }) => {
  const { elena, mark } = await createSampleFamily({ Elena: null, Mark: null });
  const memberPage = await device(mark, { path: '/person/marco' });
  await button(memberPage, 'This is me').click();
  await inspect(memberPage, 'tree-claim');
  await button(memberPage, 'Yes, this is me').click();
  await button(memberPage, 'Take it back').waitFor();

  const adminPage = await device(elena, { path: '/tree' });
  await button(adminPage, 'Review').click();
  await inspect(adminPage, 'tree-claim-review');
  await button(adminPage, 'Confirm').click();
  await expect(shown(memberPage, /^This is you$/)).toBeVisible();
});
