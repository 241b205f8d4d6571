import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { CODE_PAGES, GEDCOM_MAX_BYTES, GEDCOM_MAX_PEOPLE, readGedcom } from '@porchlight/core/gedcom';
import { assertSurvivesExport } from '../../corpus/sameTree.js';
import { mutationsOf, unlessRefused } from '../../fixtures/import/mutations.js';
import { gedcom, MARLOWE } from '../../fixtures/import/trees.js';
import { holds } from '../../support/property.js';

const zip = (files) => Buffer.from(zipSync(files, { mtime: '2020-01-01T12:00' }));
const UTF16 = Buffer.from(`\ufeff${MARLOWE}`, 'utf16le');
const GDZ = zip({ 'gedcom.ged': MARLOWE });
const named = (name, charset) =>
  gedcom(`0 @A@ INDI|1 NAME ${name}`, { header: `1 CHAR ${charset}`, encoding: 'latin1' });
const nameIn = (...file) => readGedcom(...file).persons[0].givenName;

test('line ends, byte order and packing make no difference', () => {
  const lineEnds = ['\r', '\r\n', '\n\r', '\n\n  '].map((end) =>
    Buffer.from(String(MARLOWE).replaceAll('\n', end)),
  );
  for (const bytes of [...lineEnds, UTF16, UTF16.subarray(2), Buffer.from(UTF16).swap16(), GDZ]) {
    assert.deepEqual(readGedcom(bytes), readGedcom(MARLOWE));
  }
});

test('decodes what the file declares, even a character split across CONC', () => {
  assert.equal(nameIn(named('\xa1\xe2od\xe2|2 CONC z Vi\xf2\xe3et', 'ANSEL')), 'Łódź Việt');
  assert.equal(nameIn(named('Zo\xc3|2 CONC \xab', 'UTF-8')), 'Zoë');
  assert.equal(nameIn(named('Zo\x91', 'MACINTOSH')), 'Zoë');
  assert.equal(nameIn(gedcom('0 @A@ INDI|1 NAME \ud842|2 CONC \udfb7', { encoding: 'utf16le' })), '𠮷');
});

test('asks for the code page only when it matters', () => {
  const ivan = named('\xc8\xe2\xe0\xed', 'ANSI');
  assert.deepEqual(readGedcom(ivan).notices, [
    { code: 'encoding', declared: 'ANSI', codePage: 'windows-1252' },
  ]);
  assert.equal(nameIn(ivan, { codePage: 'windows-1251' }), 'Иван');
  assert.deepEqual(readGedcom(named('Ivan', 'ANSI')).notices, []);
  assert.equal(readGedcom(named('Zo\xeb', 'UTF-8')).notices[0].code, 'encoding');
  for (const { id } of CODE_PAGES) assert.equal(nameIn(named('Ivan', 'ANSI'), { codePage: id }), 'Ivan');
});

test('refuses a file by its cause', () => {
  const swollen = zip({ 'gedcom.ged': randomBytes(200_000) });
  swollen.writeUInt32LE(GEDCOM_MAX_BYTES + 1, swollen.lastIndexOf('PK\x01\x02') + 24);
  const crowd = Array.from({ length: GEDCOM_MAX_PEOPLE + 1 }, (_, index) => `0 @I${index}@ INDI`);
  for (const [reason, bytes] of Object.entries({
    gedcomNotGedcom: Buffer.from('Name,Born\nEdmund,1920'),
    gedcomCutShort: MARLOWE.subarray(0, 500),
    gedcomTooManyPeople: gedcom(crowd.join('|')),
    gedcomTooLarge: swollen,
    gedcomDamagedZip: GDZ.subarray(0, 200),
    gedcomNotInZip: zip({ 'photo.jpg': MARLOWE }),
    gedcomSeveralInZip: zip({ 'a.ged': MARLOWE, 'b.ged': MARLOWE }),
  }))
    assert.throws(() => readGedcom(bytes), { reason });
});

test('a damaged file gives a refusal, or a tree that can be exported', () => {
  const survives = (bytes) => {
    const tree = unlessRefused(() => readGedcom(bytes));
    if (tree) assertSurvivesExport(tree);
  };
  holds(fc.property(fc.oneof(...[MARLOWE, MARLOWE, UTF16, GDZ].map(mutationsOf)), survives), {
    numRuns: 500,
  });
});

test('decodes a file that declares ISO-8859-2', () => {
  const bytes = Buffer.from('0 HEAD\n1 CHAR ISO-8859-2\n0 @I1@ INDI\n1 NAME \xa9imon\n0 TRLR', 'latin1');
  assert.equal(readGedcom(bytes).persons[0].givenName, 'Šimon');
});
