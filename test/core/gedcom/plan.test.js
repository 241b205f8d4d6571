import { deepEqual, equal, throws } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readGedcom, writeGedcom } from '@porchlight/core/gedcom';
import { buildMergePatch, buildMergeRevert, buildRecordedMergePatch } from '@porchlight/core/gedcom/merge';
import { planImport } from '@porchlight/core/gedcom/plan';
import { buildPreview } from '@porchlight/core/gedcom/preview';
import { NOTES_MAX, getProfile } from '@porchlight/core/tree/person';
import { largeGedcom } from '../../fixtures/import/largeGedcom.js';
import { COUSIN_FILE, CYRILLIC_FILE, MARLOWE_FILE, buildGedcom } from '../../fixtures/import/smallFiles.js';
import { holds } from '../../support/property.js';

const EMPTY_TREE = { persons: [], relations: [] };

const planFile = (bytes, tree = EMPTY_TREE, merges = []) =>
  planImport({ file: readGedcom(bytes), tree, merges, createId: randomUUID });

function importIntoEmptyTree(bytes) {
  const { additions, relations } = planFile(bytes);
  const persons = additions.map(({ id, sources }) => ({
    id,
    unknown: sources[0].unknown,
    ...buildMergePatch({}, sources),
  }));
  return { persons, relations };
}

const countChanges = ({ additions, updates, relations }) =>
  additions.length + updates.length + relations.length;

const marloweTree = importIntoEmptyTree(MARLOWE_FILE);
const edmund = marloweTree.persons.find(({ givenName }) => givenName === 'Edmund');

test('a second import of any generated file changes nothing', () => {
  holds(
    fc.property(fc.integer({ min: 1, max: 60 }), (personCount) => {
      const bytes = largeGedcom(personCount);
      equal(countChanges(planFile(bytes, importIntoEmptyTree(bytes))), 0);
    }),
  );
});

test("importing the tree's own export changes nothing", () => {
  equal(countChanges(planFile(writeGedcom(marloweTree), marloweTree)), 0);
});

test('an export is recognised after its person was merged into another', () => {
  const bytes = writeGedcom({ persons: [{ id: 'old', givenName: 'Ann' }], relations: [] });
  const tree = { persons: [{ id: 'new', givenName: 'Anna', mergedPersonIds: ['old'] }], relations: [] };
  equal(countChanges(planFile(bytes, tree)), 0);
});

test('a second import does not restore a placeholder that a real parent replaced', () => {
  const persons = marloweTree.persons.map((person) =>
    person.unknown ? { id: person.id, givenName: 'Abel' } : person,
  );
  equal(countChanges(planFile(MARLOWE_FILE, { ...marloweTree, persons })), 0);
});

test('a likely duplicate is added as a new person unless a merge is requested', () => {
  equal(planFile(COUSIN_FILE, marloweTree).additions.length, 2);
});

test("a merge attaches the file's relations to the stored person", () => {
  const { relations } = planFile(COUSIN_FILE, marloweTree, [
    { personId: '@P7@', otherId: edmund.id, where: 'tree' },
  ]);
  equal(relations[0].fromPersonId, edmund.id);
});

test('a merge within the file leaves one copy of a shared relation', () => {
  const bytes = buildGedcom([
    ...['0 @A@ INDI', '1 NAME Ann /Lee/', '0 @B@ INDI', '1 NAME Ann /Lee/', '0 @C@ INDI', '1 NAME Cy /Lee/'],
    ...['0 @F1@ FAM', '1 WIFE @A@', '1 CHIL @C@', '0 @F2@ FAM', '1 WIFE @B@', '1 CHIL @C@'],
  ]);
  const { relations } = planFile(bytes, EMPTY_TREE, [{ personId: '@B@', otherId: '@A@', where: 'file' }]);
  equal(relations.length, 1);
});

test('a merge into a deleted person is refused', () => {
  const merges = [{ personId: '@P7@', otherId: 'deleted', where: 'tree' }];
  throws(() => planFile(COUSIN_FILE, marloweTree, merges), { reason: 'importTreeChanged' });
});

test('a merge fills empty fields and replaces no value', () => {
  const source = { sourceKey: 'key', givenName: 'Ned', sex: 'm', birthPlace: 'Hull' };
  const expected = { sourceKeys: ['key'], sex: 'm', birthPlace: 'Hull' };
  deepEqual(buildMergePatch({ givenName: 'Edmund', sex: 'u' }, [source]), expected);
});

test('a merge appends only new notes', () => {
  equal(buildMergePatch({ notes: 'A' }, [{ notes: 'B' }, { notes: 'A' }]).notes, 'A\n\nB');
});

test('a merge never marks a present or former member as deceased', () => {
  const source = { sourceKey: 'key', deceased: true, deathDate: '1990' };
  deepEqual(buildMergePatch({ linkedMemberIds: ['ann'] }, [source]), { sourceKeys: ['key'] });
});

test('notes are truncated to NOTES_MAX', () => {
  equal(buildMergePatch({}, [{ notes: 'x'.repeat(NOTES_MAX + 1) }]).notes.length, NOTES_MAX);
});

test('reverting a merge restores any unedited profile', () => {
  const fields = {
    givenName: fc.string(),
    birthPlace: fc.string(),
    notes: fc.string(),
    deceased: fc.boolean(),
  };
  const profiles = fc.record(fields, { requiredKeys: [] });
  holds(
    fc.property(profiles, profiles, (person, source) => {
      const merged = { ...person, ...buildRecordedMergePatch(person, [source], 'import') };
      deepEqual(getProfile({ ...merged, ...buildMergeRevert(merged) }), getProfile(person));
    }),
  );
});

test('reverting a merge keeps the values of a profile edited since', () => {
  const edited = { ...buildRecordedMergePatch({}, [{ birthPlace: 'Hull' }], 'import'), editedAt: 5 };
  deepEqual(buildMergeRevert(edited), { importMerges: [], lastMergeImportId: null });
});

test('the preview flags no duplicates among persons who were already imported', () => {
  deepEqual(buildPreview(readGedcom(MARLOWE_FILE), marloweTree).duplicates, []);
});

test('the preview pairs a duplicate with the stored person', () => {
  const [{ person, candidates }] = buildPreview(readGedcom(COUSIN_FILE), marloweTree).duplicates;
  deepEqual([person.id, candidates[0].id, candidates[0].where], ['@P7@', edmund.id, 'tree']);
});

test("the preview samples each person's first word that depends on the code page", () => {
  const file = readGedcom(CYRILLIC_FILE, { codePage: 'windows-1251' });
  deepEqual(buildPreview(file, EMPTY_TREE).encoding.samples, ['Иван']);
});

const buildIndividual = (id, name) => `0 @${id}@ INDI\n1 NAME ${name}`;
const buildTrio = (childName, fatherName, motherName) =>
  Buffer.from(
    [
      '0 HEAD',
      buildIndividual('I1', childName),
      buildIndividual('I2', fatherName),
      buildIndividual('I3', motherName),
      '0 @F1@ FAM\n1 HUSB @I2@\n1 WIFE @I3@\n1 CHIL @I1@\n0 TRLR',
    ].join('\n'),
  );
const leeTree = importIntoEmptyTree(buildTrio('Ann /Lee/', 'Bob /Lee/', 'Mary /Lee/'));

test('correcting the first person of a file leaves the others recognised', () => {
  equal(planFile(buildTrio('Anne /Lee/', 'Bob /Lee/', 'Mary /Lee/'), leeTree).knownCount, 2);
});

test('a merged person gains no third or fourth birth parent', () => {
  const merges = [{ personId: '@I1@', otherId: leeTree.persons[0].id, where: 'tree' }];
  const plan = planFile(buildTrio('Ann /Lee/', 'Robert /Lee/', 'Mary /Hart/'), leeTree, merges);
  deepEqual([plan.relations.map(({ type }) => type), plan.omittedRelationCount], [['spouse'], 2]);
});

test('a merged person who has a father gains the file’s mother', () => {
  const tree = {
    persons: [{ id: 'ann' }, { id: 'dad', sex: 'm' }],
    relations: [{ type: 'parent', kind: 'birth', fromPersonId: 'dad', toPersonId: 'ann' }],
  };
  const bytes = buildTrio('Ann /Lee/', 'Robert /Lee/\n1 SEX M', 'Mary /Hart/\n1 SEX F');
  const { additions, relations } = planFile(bytes, tree, [
    { personId: '@I1@', otherId: 'ann', where: 'tree' },
  ]);
  const { fromPersonId } = relations.find(({ toPersonId }) => toPersonId === 'ann');
  equal(additions.find(({ id }) => id === fromPersonId).sources[0].givenName, 'Mary');
});
