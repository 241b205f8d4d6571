import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { readGedcom, writeGedcom } from '@porchlight/core/gedcom';
import { MARLOWE } from '../fixtures/import/trees.js';

/** Gramps gives out ids of its own, so people are compared by name. */
function summary(bytes) {
  const { persons, relations } = readGedcom(bytes);
  const names = new Map(persons.map(({ id, givenName }) => [id, givenName]));
  const link = ({ fromPersonId, toPersonId, type }) =>
    `${names.get(fromPersonId)} ${type} ${names.get(toPersonId)}`;
  return {
    persons: Object.fromEntries(persons.map(({ id, ...person }) => [names.get(id), person])),
    families: new TextDecoder().decode(bytes).match(/^0 @.+@ FAM\b/gm).length,
    links: relations.map(link).sort(),
  };
}

test('Gramps opens our export and finds the same people and families', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'porchlight-gramps-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const [ours, theirs] = [join(folder, 'ours.ged'), join(folder, 'theirs.ged')];
  writeFileSync(ours, writeGedcom(readGedcom(MARLOWE)));

  const env = { GRAMPSHOME: folder, LANG: 'C.UTF-8', LANGUAGE: 'en' };
  const { all } = await execa('gramps', ['--import', ours, '--export', theirs], {
    env,
    all: true,
    timeout: 120_000,
  });

  assert.match(all, /No errors detected/);
  assert.deepEqual(summary(readFileSync(theirs)), summary(readFileSync(ours)));
});
