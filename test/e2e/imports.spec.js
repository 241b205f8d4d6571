import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { readGedcom } from '@porchlight/core/gedcom';
import {
  button,
  createPerson,
  expect,
  field,
  inspect,
  lettersTo,
  matchName,
  pickFiles,
  shown,
  tab,
  test,
} from './support/journey.js';
import {
  COUSIN_FILE,
  CYRILLIC_FILE,
  MARLOWE_FILE,
  importGedcomAs,
  listGivenNames,
  makeFamilyWithTree,
} from '../support/imports.js';

const CHAT_FILE_NAME = 'WhatsApp Chat with Lee Family.txt';
const CHAT_FILE = Buffer.from(
  [
    '1/5/26, 9:00 AM - Ann Lee: The spare key is under the flowerpot',
    '1/5/26, 9:01 AM - Cleo Lee: Thanks',
    '1/5/26, 9:02 AM - +1 415 555 0134: Me too',
    '1/5/26, 9:03 AM - Pat the plumber: On my way',
  ].join('\n'),
);

const getChoice = (page, role, name) => page.getByRole(role, { name: matchName(name) });

const chooseFile = (page, name, buffer) =>
  pickFiles(button(page, 'Choose a file'), [{ name, mimeType: 'application/octet-stream', buffer }]);

async function dropFile(page, name, buffer) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], fileName));
      return transfer;
    },
    [name, [...buffer]],
  );
  await button(page, 'Choose a file').hover();
  await button(page, 'Choose a file').dispatchEvent('drop', { dataTransfer });
}

async function createHandoffPath(person, path) {
  return `${path}#handoff=${(await person.act('handoff.create')).code}`;
}

test('@import an admin imports a tree, picks herself, exports it and undoes the import', async ({
  device,
}) => {
  const { ann } = await makeFamilyWithTree();
  const page = await device(ann);

  await test.step('preview the file', async () => {
    await tab(page, 'More').click();
    await button(page, 'Import and export').click();
    await button(page, 'Import a family tree').click();
    await expect(button(page, 'Choose a file')).toBeVisible();
    await inspect(page, 'import-upload');
    await chooseFile(page, 'marlowe.ged', MARLOWE_FILE);
    await expect(shown(page, 'Edmund Marlowe, Zoë Marlowe')).toBeVisible();
    await inspect(page, 'import-preview');
  });

  await test.step('import it', async () => {
    await button(page, 'Import 7 people').click();
    await expect(shown(page, 'Your tree is in')).toBeVisible();
  });

  await test.step('pick herself', async () => {
    await button(page, 'Which one is you?').click();
    await button(page, 'Iris Marlowe').click();
    await inspect(page, 'import-report');
    await button(page, 'Yes, this is me').click();
    await expect(shown(page, 'This is now you in the tree')).toBeVisible();
  });

  await test.step('export the tree', async () => {
    await button(page, 'Back').click();
    await expect(button(page, 'marlowe.ged')).toBeVisible();
    await inspect(page, 'import-hub');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Export the tree').click(),
    ]);
    expect(readGedcom(await readFile(await download.path())).persons).toHaveLength(8);
  });

  await test.step('undo the import', async () => {
    await button(page, 'marlowe.ged').click();
    await button(page, 'Undo this import').click();
    await expect(shown(page, 'Linked to a member')).toBeVisible();
    await inspect(page, 'import-undo');
    await button(page, 'Undo the import').click();
    await expect(shown(page, 'This import was undone')).toBeVisible();
    expect(await listGivenNames(ann)).toEqual(['Iris']);
  });
});

test('@import a duplicate is merged on request, and the decision survives a reload', async ({ device }) => {
  const { ann } = await makeFamilyWithTree();
  await importGedcomAs(ann, MARLOWE_FILE);
  const expectedNames = [...(await listGivenNames(ann)), 'Felix'].sort();
  const page = await device(ann, { path: '/import/tree' });

  await dropFile(page, 'cousin.ged', COUSIN_FILE);
  await expect(button(page, 'Import 2 people')).toBeVisible();
  await getChoice(page, 'radio', 'Merge').click();
  await inspect(page, 'import-duplicates');
  await page.reload();
  await button(page, 'Import 1 person').click();
  await expect(shown(page, 'Your tree is in')).toBeVisible();
  expect(await listGivenNames(ann)).toEqual(expectedNames);
});

test('@import the page explains a truncated file and an ambiguous code page', async ({ device }) => {
  const { ann } = await makeFamilyWithTree();
  const page = await device(ann, { path: '/import/tree' });

  await test.step('a truncated file is refused', async () => {
    await chooseFile(page, 'truncated.ged', MARLOWE_FILE.subarray(0, 400));
    await expect(shown(page, 'Nothing was imported')).toBeVisible();
    await expect(shown(page, 'This file stops before its end')).toBeVisible();
    await inspect(page, 'import-failed');
  });

  await test.step('the admin picks the code page', async () => {
    await button(page, 'Choose another file').click();
    await chooseFile(page, 'petrov.ged', CYRILLIC_FILE);
    await button(page, 'Change the alphabet').click();
    await inspect(page, 'import-code-pages');
    await getChoice(page, 'radio', 'Cyrillic').click();
    await expect(shown(page, 'Иван Петров')).toBeVisible();
    await inspect(page, 'import-encoding');
  });

  await test.step('discarding changes nothing', async () => {
    await button(page, 'Discard this file').click();
    await inspect(page, 'import-discard');
    await button(page, 'Discard').click();
    await expect(button(page, 'Choose a file')).toBeVisible();
    expect(await listGivenNames(ann)).toEqual(['Ann']);
  });
});

test('@import a newcomer starts a family from a chat export, and no message leaves the browser', async ({
  device,
}) => {
  const page = await device(await createPerson('Ann'));
  const address = `${randomUUID()}@example.com`;
  const requestBodies = [];
  page.on('request', (request) => requestBodies.push(request.postData()));

  await test.step('create the family', async () => {
    await button(page, 'Start from a group chat').click();
    await expect(button(page, 'Choose a file')).toBeVisible();
    await inspect(page, 'group-source');
    await chooseFile(page, CHAT_FILE_NAME, CHAT_FILE);
    await expect(field(page, 'Family name')).toHaveValue('Lee Family');
    await field(page, 'Your name').fill('Ann Lee');
    await inspect(page, 'group-family');
    await button(page, 'Create family').click();
  });

  await test.step('drop, correct and add people', async () => {
    await expect(getChoice(page, 'checkbox', 'Ann Lee')).not.toBeChecked();
    await getChoice(page, 'checkbox', 'Pat the plumber').click();
    await inspect(page, 'group-review');
    await button(page, 'Correct 1 person first').click();
    await field(page, 'Their name').fill('Dan Lee');
    await inspect(page, 'group-edit');
    await button(page, 'Save').click();
    await button(page, 'Add someone').click();
    await field(page, 'Their name').fill('Granny Lee');
    await field(page, 'Their phone number or email').fill(address);
    await button(page, 'Save').click();
    await button(page, 'Add 3 people').click();
    await expect(shown(page, '3 people are in the tree')).toBeVisible();
    expect(requestBodies.join()).not.toMatch(/flowerpot|plumber/);
  });

  await test.step('send the invites', async () => {
    await inspect(page, 'group-invites');
    await button(page, 'Send 2 invites').click();
    await inspect(page, 'group-send');
    expect(await lettersTo(address)).toEqual([]);
    await button(page, 'Send now').click();
    await expect(button(page, 'See the tree')).toBeVisible();
  });

  await test.step('an invitee joins and is linked to her person', async () => {
    const [, code] = (await lettersTo(address))[0].text.match(/\/join\/(\w+)/);
    await (await createPerson('Granny')).act('invite.redeem', { code, displayName: 'Granny' });
    await expect(button(page, 'Granny Lee, Has joined')).toBeVisible();
  });
});

test('@import the readers load only when an import page opens', async ({ device }) => {
  const page = await device(await createPerson('Ann'));
  const isReaderLoaded = () =>
    page.evaluate(async () => {
      const scripts = performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js'));
      const sources = await Promise.all(scripts.map(async ({ name }) => (await fetch(name)).text()));
      return sources.some((source) => source.includes('BEGIN:VCARD'));
    });
  await expect(button(page, 'Start from a group chat')).toBeVisible();
  await inspect(page, 'group-entry');
  expect(await isReaderLoaded()).toBe(false);
  await button(page, 'Start from a group chat').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  expect(await isReaderLoaded()).toBe(true);
});

test('@import a pasted list survives a reload until it is discarded', async ({ device }) => {
  const { ann } = await makeFamilyWithTree();
  const page = await device(ann, { path: '/import/group' });
  await field(page, 'Or paste names and numbers').fill('Cleo Lee (415) 555-0134\nDan Lee, dan@example.com');
  await button(page, 'Use this list').click();
  await expect(button(page, 'Add 2 people')).toBeVisible();
  await page.reload();
  await expect(getChoice(page, 'checkbox', 'Cleo Lee, +14155550134')).toBeChecked();
  await button(page, 'Use another list').click();
  await inspect(page, 'group-discard');
  await button(page, 'Discard').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
});

test('@import a hand-off link signs a browser in once, and leaves its code in no URL', async ({ device }) => {
  const { ann } = await makeFamilyWithTree();
  const path = await createHandoffPath(ann, '/import/tree');
  const page = await device(null, { path });
  await expect(shown(page, `Sign in to this browser as ${ann.email}?`)).toBeVisible();
  expect(page.url()).not.toContain('handoff');
  await inspect(page, 'handoff');
  await button(page, 'Yes, that is me').click();
  await expect(button(page, 'Choose a file')).toBeVisible();

  const otherPage = await device(null, { path });
  await expect(shown(otherPage, 'This link has been used or has expired')).toBeVisible();
  await inspect(otherPage, 'handoff-expired');
});

test('@import a hand-off link asks before it replaces another account', async ({ device }) => {
  const { ann, ben } = await makeFamilyWithTree({ Ann: null, Ben: null });
  const page = await device(ben);
  await page.goto(await createHandoffPath(ann, '/import/tree'));
  await expect(shown(page, `This browser is signed in as ${ben.email}`)).toBeVisible();
  await inspect(page, 'handoff-switch');
  await button(page, 'Sign out and switch').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
});
