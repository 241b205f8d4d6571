import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildTree, findKinship, kinshipFinder, wordKinship } from '@porchlight/core/tree';
import { holds } from '../../support/property.js';
import { sketch, tangledFamilies } from './sketch.js';

const tree = sketch(
  'Elder + eldress > Grandad greatAunt',
  'greatAunt > Removed',
  'Removed > second',
  'second > SecondsSon',
  'Grandad + gran > Dad aunt',
  'aunt + AuntsHusband > cousin',
  'Dad + mum > Me sis (former)',
  'mum + Stepdad > Half',
  'Stepdad > stepsis',
  'sis + SistersHusband > niece',
  'niece > NiecesSon',
  'Me + wife > Son',
  'Me + ex (former)',
  'Me wife > adopted (adoptive)',
  'Me > Fostered (foster)',
  'Son + sonsWife',
  'WifesGrandad > WifesDad wifesAunt',
  'WifesDad > wife wifesSister',
  'wifesAunt > WifesCousin',
  'Half + Love (partner)',
  'Stranger',
);

const TERMS = [
  ['Me', 'Me', 'self'],
  ['Me', 'eldress', 'great-grandmother'],
  ['Me', 'greatAunt', 'great-aunt'],
  ['Me', 'cousin', 'first cousin'],
  ['Me', 'Removed', 'first cousin once removed'],
  ['Me', 'SecondsSon', 'second cousin once removed'],
  ['Me', 'sis', 'sister'],
  ['Me', 'Half', 'half-brother'],
  ['wife', 'wifesSister', 'sister'],
  ['Me', 'NiecesSon', 'great-nephew'],
  ['Me', 'Stepdad', 'stepfather'],
  ['Stepdad', 'Son', 'step-grandson'],
  ['Me', 'stepsis', 'stepsister'],
  ['Me', 'wifesSister', 'sister-in-law'],
  ['Me', 'SistersHusband', 'brother-in-law'],
  ['Me', 'WifesDad', 'father-in-law'],
  ['Me', 'sonsWife', 'daughter-in-law'],
  ['Me', 'AuntsHusband', 'uncle by marriage'],
  ['adopted', 'wife', 'adoptive mother'],
  ['adopted', 'mum', 'grandmother'],
  ['Me', 'adopted', 'adopted daughter'],
  ['Son', 'Fostered', 'foster brother'],
  ['ex', 'Me', 'former husband'],
  ['ex', 'mum', "former husband's mother"],
  ['Me', 'WifesCousin', "wife's cousin"],
  ['Me', 'Love', "half-brother's partner"],
  ['Love', 'SecondsSon', 'relative by marriage'],
];

for (const [from, to, words] of TERMS) {
  test(`${to} is ${from}'s ${words}`, () =>
    assert.equal(wordKinship(findKinship(tree, from, to).term), words));
}

test('generations are counted to the nearest common ancestor, and are null without one', () => {
  assert.partialDeepStrictEqual(findKinship(tree, 'Me', 'niece'), {
    up: 1,
    down: 2,
    path: ['Me', 'Dad', 'sis', 'niece'],
  });
  assert.partialDeepStrictEqual(findKinship(tree, 'Me', 'WifesDad'), { up: null, down: null });
  assert.partialDeepStrictEqual(findKinship(tree, 'Me', 'Fostered'), { up: null, down: null });
});

test('strangers and unknown ids have no kinship', () => {
  assert.equal(findKinship(tree, 'Me', 'Stranger'), null);
  assert.equal(findKinship(tree, 'Me', 'missing'), null);
  assert.equal(findKinship(tree, 'missing', 'Me'), null);
});

test('a wife who is also a cousin is a wife first', () => {
  const { term, alsoTerm, up, down } = findKinship(sketch('A > B C', 'B > D', 'C > e', 'D + e'), 'D', 'e');
  assert.deepEqual([wordKinship(term), wordKinship(alsoTerm), up, down], ['wife', 'first cousin', 2, 2]);
});

test('a direct line wins over a sideways one that is as near', () => {
  const family = sketch('A > B c', 'B > D', 'D > E', 'E + c > Me');
  assert.equal(wordKinship(findKinship(family, 'Me', 'B').term), 'great-grandfather');
  assert.equal(wordKinship(findKinship(family, 'B', 'Me').term), 'great-grandson');
});

test('in any tangle, kinship has words and is as near both ways', () => {
  holds(
    fc.property(tangledFamilies, (family) => {
      const tangle = buildTree(family);
      const kinshipOf = kinshipFinder(tangle, 'p0');
      for (const { id } of family.persons) {
        const [there, back] = [kinshipOf(id), findKinship(tangle, id, 'p0')];
        assert.equal(there && there.up + there.down, back && back.up + back.down);
        if (!there) continue;
        assert.deepEqual([there.path[0], there.path.at(-1)], ['p0', id]);
        assert.doesNotMatch(wordKinship(there.term), /undefined|null|^$/);
      }
    }),
  );
});
