import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readGedcom } from '@porchlight/core/gedcom';
import { gedcom, MARLOWE } from '../../fixtures/import/trees.js';

const read = (...file) => readGedcom(gedcom(...file));
const personFrom = (lines, options) => read(`0 @A@ INDI|${lines}`, options).persons[0];
const linksOf = ({ relations }) =>
  relations.map((link) => `${link.fromPersonId} ${link.kind} ${link.toPersonId}`.replaceAll('@', '')).sort();
const countsOf = ({ notices }) => Object.fromEntries(notices.map(({ code, count }) => [code, count]));
const THREE = '0 @A@ INDI|0 @B@ INDI|0 @C@ INDI';

test('reads people and every kind of relation, and counts what is left out', () => {
  const tree = readGedcom(MARLOWE);
  assert.deepEqual(tree.persons.slice(0, 2), [
    {
      id: '@I1@',
      givenName: 'Edmund',
      surname: 'Marlowe',
      sex: 'm',
      birthDate: '1920-03-15',
      birthPlace: 'Whitby, England',
      deathDate: '1990/1995',
      deceased: true,
      notes: 'Kept the harbour light.\nSold oil @ a penny.',
    },
    {
      id: '@I2@',
      givenName: 'Zoë',
      surname: 'Marlowe',
      birthName: 'Lefèvre',
      sex: 'f',
      birthDate: '1922~',
      deceased: true,
    },
  ]);
  assert.equal(tree.persons.at(-1).unknown, true);
  assert.deepEqual(linksOf(tree), [
    'F4 birth I1',
    'F4 birth I7',
    'I1 adoptive I4',
    'I1 birth I3',
    'I1 former I2',
    'I2 adoptive I4',
    'I2 birth I3',
    'I3 partner I6',
    'I5 married I2',
    'I5 step I3',
  ]);
  assert.deepEqual(countsOf(tree), { leftOutFacts: 1, leftOutSources: 2, unknownParents: 1 });
});

test('reads dates as programs write them', () => {
  for (const [written, date] of Object.entries({
    '05 May 1955': '1955-05-05',
    'EST 1700': '1700~',
    '@#DJULIAN@ 11 FEB 1731/32': '1732-02-11',
    '1 JAN 1699/00': '1700-01-01',
    '1462/63': '1462/1463',
    'FROM 1900 TO MAR 1901': '1900/1901-03',
    'INT 1850 (from her age)': '1850',
    '0367 BC': '-0367',
  }))
    assert.equal(personFrom(`1 BIRT|2 DATE ${written}`).birthDate, date, written);
});

test('never guesses a date, and keeps what it cannot read', () => {
  assert.equal(personFrom('1 BIRT|2 DATE 01.02.1950|1 DEAT|2 DATE 27.11.1999').birthDate, '1950-02-01');
  for (const written of ['01/02/1950', '20 MAR', '31 FEB 1900', '@#DHEBREW@ 5700']) {
    const { birthDate, notes } = personFrom(`1 BIRT|2 DATE ${written}`);
    assert.deepEqual([birthDate, notes], [undefined, `Born: ${written}`]);
  }
});

test('reads notes with raw line breaks, HTML, or the escapes of version 7', () => {
  assert.equal(personFrom('1 NOTE one|two|2 CONT three').notes, 'one\ntwo\nthree');
  assert.equal(personFrom('1 NOTE <p dir="ltr">Arran &amp; Bute</p><p>Skye</p>').notes, 'Arran & Bute\nSkye');
  assert.equal(personFrom('1 NOTE @@me and @@you', { header: '1 GEDC|2 VERS 7.0' }).notes, '@me and @@you');
});

test('keeps everyone despite stray lines, dangling pointers and repeated ids', () => {
  const tree = read(
    '0 @F@ FAM|1 HUSB @A@|1 WIFE @X@|1 CHIL @A@|1 CHIL @B@|1 CHIL @VOID@||junk|0 @A@ INDI|0 @B@ INDI|1 FAMC @Y@|0 @B@ INDI',
  );
  assert.equal(new Set(tree.persons.map(({ id }) => id)).size, 3);
  assert.deepEqual(linksOf(tree), ['A birth B']);
  assert.deepEqual(countsOf(tree), { strayLines: 1, danglingLinks: 2, repeatedIds: 1, impossibleLinks: 1 });
});

test('reads extra partners, a remarriage, and adoption by one partner', () => {
  const couple = '1 HUSB @A@|1 WIFE @B@';
  assert.deepEqual(linksOf(read(`${THREE}|0 @F@ FAM|${couple}|1 WIFE @C@|1 DIV N`)), [
    'A married B',
    'A married C',
  ]);
  assert.deepEqual(
    linksOf(read(`${THREE}|0 @F@ FAM|${couple}|1 MARR|2 DATE 1914|0 @G@ FAM|${couple}|1 DIV|2 DATE 1912`)),
    ['A married B'],
  );
  assert.deepEqual(linksOf(read(`${THREE}|1 ADOP|2 FAMC @F@|3 ADOP HUSB|0 @F@ FAM|${couple}`)), [
    'A adoptive C',
    'A married B',
    'B birth C',
  ]);
});
