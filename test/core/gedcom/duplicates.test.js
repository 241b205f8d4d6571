import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDuplicates, findImported, readGedcom, sourceKeys, writeGedcom } from '@porchlight/core/gedcom';
import { gedcom, MARLOWE } from '../../fixtures/import/trees.js';

const marlowes = readGedcom(MARLOWE);
const john = (id, details) => ({ id, givenName: 'John', surname: 'Pike', sex: 'm', ...details });
const treeOf = (persons, relations = []) => ({ persons, relations });
const father = (fromPersonId, toPersonId) => ({ fromPersonId, toPersonId, type: 'parent', kind: 'birth' });
const BORN = { birthDate: '1920-03-15', birthPlace: 'Hull' };

test('flags one person entered twice, even among thousands of namesakes', () => {
  const crowd = Array.from({ length: 2000 }, (_, index) => john(`other${index}`));
  assert.deepEqual(
    findDuplicates(treeOf([john('a', BORN), ...crowd, john('b', { ...BORN, givenName: 'JOHN W.' })])),
    [
      {
        personId: 'b',
        otherId: 'a',
        where: 'file',
        confidence: 'likely',
        reasons: ['name', 'birthDate', 'birthPlace'],
      },
    ],
  );
});

test('leaves namesakes with other dates or other parents alone', () => {
  assert.deepEqual(findDuplicates(treeOf([john('a', BORN), john('b', { ...BORN, birthDate: '1975' })])), []);
  const persons = [
    john('a', BORN),
    john('b', BORN),
    john('c', { givenName: 'Abel' }),
    john('d', { givenName: 'Seth' }),
  ];
  assert.deepEqual(findDuplicates(treeOf(persons, [father('c', 'a'), father('d', 'b')])), []);
});

test('a name alone, at birth or now, is only a possible match with the tree', () => {
  const existing = treeOf([john('member', { surname: 'Ray', birthName: 'Piké' })]);
  assert.deepEqual(findDuplicates(treeOf([john('a', BORN)]), existing), [
    { personId: 'a', otherId: 'member', where: 'tree', confidence: 'possible', reasons: ['name'] },
  ]);
});

test('recognises everyone in a file that comes again, re-encoded and added to', () => {
  const stored = [...sourceKeys(marlowes)].map(([id, key]) => ({ id: `stored ${id}`, sourceKeys: [key] }));
  const grown = `\ufeff${MARLOWE}`
    .replace('0 TRLR', '0 @I10@ INDI\n1 FAMC @F3@\n0 TRLR')
    .replaceAll('\n', '\r\n');
  const found = findImported(sourceKeys(readGedcom(Buffer.from(grown, 'utf16le'))), stored);
  assert.deepEqual(
    [...found],
    marlowes.persons.map(({ id }) => [id, `stored ${id}`]),
  );
});

test('does not confuse two files that use the same ids', () => {
  const keysWith = (husband) =>
    sourceKeys(
      readGedcom(
        gedcom(`0 @I1@ INDI|1 NAME Mary|0 @I2@ INDI|1 NAME ${husband}|0 @F1@ FAM|1 WIFE @I1@|1 HUSB @I2@`),
      ),
    );
  assert.equal(new Set([...keysWith('Abel /Pike/').values(), ...keysWith('Seth /Ray/').values()]).size, 4);
});

test('recognises our own export', () => {
  const ours = treeOf([john('uid-1'), john('uid-2')]);
  const found = findImported(sourceKeys(readGedcom(writeGedcom(ours))), ours.persons);
  assert.deepEqual([...found.values()], ['uid-1', 'uid-2']);
});
