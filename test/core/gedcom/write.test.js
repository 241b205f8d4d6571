import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readGedcom, writeGedcom } from '@porchlight/core/gedcom';
import { assertSurvivesExport } from '../../corpus/sameTree.js';
import { anyTree } from '../../fixtures/import/trees.js';
import { holds } from '../../support/property.js';

const linesOf = (tree) => new TextDecoder().decode(writeGedcom(tree)).trimEnd().split('\r\n');

test('reading our export gives the same tree', () => {
  holds(fc.property(anyTree, assertSurvivesExport), { numRuns: 200 });
});

test('nothing that a person types can start a line, or make one too long', () => {
  for (const lineBreak of ['\n', '\r', '\r\n', '\u0085', '\u2028', '\v', '\0']) {
    const typed = `a${lineBreak}0 @X@ INDI${lineBreak}0 TRLR ${'@'.repeat(300)}`;
    const fields = ['id', 'givenName', 'surname', 'birthName', 'sex', 'birthDate', 'birthPlace', 'notes'];
    const tree = { persons: [Object.fromEntries(fields.map((field) => [field, typed]))], relations: [] };
    for (const line of linesOf(tree)) assert.match(line, /^\d [^\p{Cc}\u2028]{1,251}$/u);
    const { persons, notices } = readGedcom(writeGedcom(tree));
    assert.deepEqual([persons.length, notices], [1, []]);
  }
});
