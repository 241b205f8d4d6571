import { deepEqual, equal, rejects } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { GEDCOM_MAX_BYTES, readGedcom } from '@porchlight/core/gedcom';
import { queryPersonsByImport, queryRelationsByImport } from '@porchlight/core/queries/imports';
import { DAY, HOUR } from '@porchlight/core/time';
import { getProfile } from '@porchlight/core/tree/person';
import {
  COUSIN_FILE,
  CYRILLIC_FILE,
  MARLOWE_FILE,
  buildGedcom,
  findPerson,
  importGedcomAs,
  listGivenNames,
  makeFamilyWithTree,
  previewGedcomAs,
  uploadGedcomAs,
} from '../support/imports.js';
import { editProfile, runTreeEdit } from '../support/tree.js';
import { refused, serverContext, sweep } from '../support/world.js';
import { getImportKey } from '../../backend/models/imports/files.js';
import { DRAFT_LIFETIME_MS, startImport } from '../../backend/models/imports/gedcomImport.js';
import { ATTEMPTS_MAX } from '../../backend/models/imports/worker.js';

const NAMES_AFTER_IMPORT = ['Ann', 'Anton', 'Edmund', 'Hester', 'Iris', 'Noor', 'Tomás', 'Zoë'];

const getSourceSize = (family, importId) =>
  serverContext().services.objects.sizeOf(getImportKey({ family }, importId, 'source'));

describe('a completed import', () => {
  let family, ann, importId;
  before(async () => {
    ({ family, ann } = await makeFamilyWithTree());
    importId = await importGedcomAs(ann, MARLOWE_FILE);
  });

  test('publishes every person', async () => {
    deepEqual(await listGivenNames(ann), NAMES_AFTER_IMPORT);
  });

  test('stores the full profile', async () => {
    const stored = await family.get(`persons/${(await findPerson(ann, 'Edmund')).id}`);
    deepEqual(getProfile(stored), getProfile(readGedcom(MARLOWE_FILE).persons[0]));
  });

  test('reports what was left out', async () => {
    deepEqual((await family.get(`imports/${importId}`)).report.notices, readGedcom(MARLOWE_FILE).notices);
  });

  test('deletes the uploaded file', async () => {
    equal(await getSourceSize(family, importId), null);
  });

  test('cannot be started again', () =>
    refused(ann.act('import.start', { importId }), 'importStatusChanged'));

  test('is not doubled by a second import of the file', async () => {
    const { report } = await family.get(`imports/${await importGedcomAs(ann, MARLOWE_FILE)}`);
    deepEqual([report.addedCount, report.relationCount, report.knownCount], [0, 0, 7]);
  });

  test('is exported with every kind of relation', async () => {
    const listKinds = ({ relations }) => relations.map(({ kind }) => kind).sort();
    const response = await fetch((await ann.act('tree.export')).url);
    deepEqual(listKinds(readGedcom(await response.arrayBuffer())), listKinds(readGedcom(MARLOWE_FILE)));
  });

  test('has its export deleted after an hour', async () => {
    const { url } = await ann.act('tree.export');
    await sweep('expiredTreeExports', family, { now: Date.now() + HOUR });
    equal((await fetch(url)).status, 404);
  });
});

describe('before an import starts', () => {
  let family, ann, ben;
  before(async () => ({ family, ann, ben } = await makeFamilyWithTree({ Ann: null, Ben: null })));

  for (const action of ['create', 'preview', 'start', 'cancel', 'previewUndo', 'undo']) {
    test(`import.${action} requires an admin`, () => refused(ben.act(`import.${action}`), 'adminOnly'));
  }

  for (const [reason, content] of [
    ['gedcomNotGedcom', Buffer.from('Dear Ann')],
    ['gedcomCutShort', MARLOWE_FILE.subarray(0, 400)],
    ['gedcomNobodyFound', buildGedcom([])],
  ]) {
    test(`the preview records the refusal ${reason}`, async () => {
      const importId = await uploadGedcomAs(ann, content);
      await refused(ann.act('import.preview', { importId }), reason);
      equal((await family.get(`imports/${importId}`)).failure.reason, reason);
    });
  }

  test('an oversized file is refused before its upload', () =>
    refused(ann.act('import.create', { fileName: 'a.ged', bytes: GEDCOM_MAX_BYTES + 1 }), 'gedcomTooLarge'));

  test('a preview leaves the tree unchanged', async () => {
    await previewGedcomAs(ann, MARLOWE_FILE);
    deepEqual(await listGivenNames(ann), ['Ann', 'Ben']);
  });

  test('cancelling deletes the uploaded file', async () => {
    const importId = await uploadGedcomAs(ann, MARLOWE_FILE);
    await ann.act('import.cancel', { importId });
    equal(await getSourceSize(family, importId), null);
  });

  test('the sweep deletes an abandoned upload', async () => {
    const importId = await uploadGedcomAs(ann, MARLOWE_FILE);
    await sweep('dueImports', family, { now: Date.now() + DRAFT_LIFETIME_MS });
    equal(await getSourceSize(family, importId), null);
  });
});

test('the import uses the code page chosen in the preview', async () => {
  const { ann } = await makeFamilyWithTree();
  const importId = await uploadGedcomAs(ann, CYRILLIC_FILE);
  await ann.act('import.preview', { importId, codePage: 'windows-1251' });
  await ann.act('import.start', { importId });
  deepEqual(await listGivenNames(ann), ['Ann', 'Иван']);
});

test('two simultaneous imports of one file double nobody', async () => {
  const { ann } = await makeFamilyWithTree();
  const previews = [await previewGedcomAs(ann, MARLOWE_FILE), await previewGedcomAs(ann, MARLOWE_FILE)];
  await Promise.allSettled(previews.map(({ importId }) => ann.act('import.start', { importId })));
  deepEqual(await listGivenNames(ann), NAMES_AFTER_IMPORT);
});

describe('an import interrupted after writing its documents', () => {
  /** Starts an import whose publication throws. Its clock is an hour ahead, so that only the test's sweep resumes it. */
  async function interruptImport(admin, content, merges = []) {
    const { importId } = await previewGedcomAs(admin, content);
    const ctx = serverContext({ familyId: admin.familyId, now: Date.now() + HOUR });
    const getRef = ctx.family.ref;
    ctx.family.ref = (path) => {
      if (path === 'tree/manifest') throw new Error('Simulated outage');
      return getRef(path);
    };
    await rejects(startImport({ ...ctx, uid: admin.uid }, { importId, merges }), /Simulated outage/);
    return importId;
  }

  const resumeImports = (family) => sweep('dueImports', family, { now: Date.now() + DAY });

  test('publishes nobody', async () => {
    const { ann } = await makeFamilyWithTree();
    await interruptImport(ann, MARLOWE_FILE);
    deepEqual(await listGivenNames(ann), ['Ann']);
  });

  test('is completed by the sweep, with the documents already written', async () => {
    const { family, ann } = await makeFamilyWithTree();
    const importId = await interruptImport(ann, MARLOWE_FILE);
    await resumeImports(family);
    deepEqual(await listGivenNames(ann), NAMES_AFTER_IMPORT);
    equal(await family.count(queryPersonsByImport(importId)), 8);
  });

  test('has its documents deleted after ATTEMPTS_MAX attempts', async () => {
    const { family, ann } = await makeFamilyWithTree();
    const importId = await interruptImport(ann, MARLOWE_FILE);
    await family.ref(`imports/${importId}`).update({ attemptCount: ATTEMPTS_MAX });
    await resumeImports(family);
    equal(await family.count(queryPersonsByImport(importId)), 0);
  });

  test('fails if a merge target was deleted in the meantime', async () => {
    const { family, ann } = await makeFamilyWithTree();
    await importGedcomAs(ann, MARLOWE_FILE);
    const { id: personId } = await findPerson(ann, 'Edmund');
    const importId = await interruptImport(ann, COUSIN_FILE, [
      { personId: '@P7@', otherId: personId, where: 'tree' },
    ]);
    await runTreeEdit(ann, 'deletePerson', { personId });
    await resumeImports(family);
    equal((await family.get(`imports/${importId}`)).failure.reason, 'importTreeChanged');
  });
});

describe('undoing an import', () => {
  let family, ann, importId, preview;
  before(async () => {
    ({ family, ann } = await makeFamilyWithTree());
    importId = await importGedcomAs(ann, MARLOWE_FILE);
    const findId = async (givenName) => (await findPerson(ann, givenName)).id;
    await ann.act('tree.claim', { personId: await findId('Iris') });
    await editProfile(ann, await findId('Zoë'), { birthPlace: 'Lille' });
    await family.ref('stories/a').set({ personId: await findId('Hester') });
    await ann.act('invite.create', { personId: await findId('Tomás') });
    const relative = { profile: { givenName: 'Kit' } };
    await runTreeEdit(ann, 'addPartner', { personId: await findId('Anton'), relative, kind: 'married' });
    preview = await ann.act('import.previewUndo', { importId });
    await ann.act('import.undo', { importId });
  });

  test('previews who will be removed', () => {
    deepEqual(preview.removedNames.sort(), ['Edmund Marlowe', 'Noor Haddad']);
  });

  test('previews why the others are kept', () => {
    const reasons = Object.fromEntries(
      preview.keptPersons.map(({ givenName, reason }) => [givenName, reason]),
    );
    deepEqual(reasons, {
      Iris: 'member',
      Zoë: 'edited',
      Hester: 'story',
      Tomás: 'invited',
      Anton: 'related',
    });
  });

  test('removes only the unchanged persons', async () => {
    deepEqual(await listGivenNames(ann), ['Anton', 'Hester', 'Iris', 'Kit', 'Tomás', 'Zoë']);
  });

  test('keeps only the relations between kept persons', async () => {
    const kinds = (await family.list(queryRelationsByImport(importId))).map(({ kind }) => kind);
    deepEqual(kinds.sort(), ['adoptive', 'birth', 'married', 'step']);
  });

  test('deletes the documents of the removed persons', async () => {
    equal(await family.count(queryPersonsByImport(importId)), 5);
  });

  test('cannot be repeated', () => refused(ann.act('import.undo', { importId }), 'importStatusChanged'));
});

describe('a merge into a stored person', () => {
  let original, merged, restored;
  before(async () => {
    const { family, ann } = await makeFamilyWithTree();
    await importGedcomAs(ann, MARLOWE_FILE);
    const { id } = await findPerson(ann, 'Edmund');
    const readProfile = async () => getProfile(await family.get(`persons/${id}`));
    original = await readProfile();
    const importId = await importGedcomAs(ann, COUSIN_FILE, [
      { personId: '@P7@', otherId: id, where: 'tree' },
    ]);
    merged = await readProfile();
    await ann.act('import.undo', { importId });
    restored = await readProfile();
  });

  test('fills only their empty fields', () => deepEqual(merged, { ...original, deathPlace: 'Hull' }));
  test('is reverted by an undo', () => deepEqual(restored, original));
});
