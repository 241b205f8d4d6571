import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  childrenOf,
  parentsOf,
  partnersOf,
  personOf,
  siblingsOf,
  wouldBeOwnAncestor,
} from '@porchlight/core/tree';
import { sketch } from './sketch.js';

const tree = sketch(
  'Grandad > Dad',
  'Dad + mum > Me.1990 sis.1988 (former)',
  'Dad > Me',
  'Me > Me',
  'mum + Stepdad > Half.1999',
  'Stepdad > stepsis.1985',
  'mum > adopted.2001 (adoptive)',
);
const listed = (relatives) => relatives.map(({ person, kind }) => `${person.id} ${kind}`);

test('relatives are listed once, eldest first, with their kinds', () => {
  assert.deepEqual(listed(parentsOf(tree, 'Me')), ['Dad birth', 'mum birth']);
  assert.deepEqual(listed(childrenOf(tree, 'Dad')), ['sis birth', 'Me birth']);
  assert.deepEqual(listed(partnersOf(tree, 'mum')), ['Dad former', 'Stepdad married']);
  assert.deepEqual(listed(siblingsOf(tree, 'Me')), [
    'stepsis step',
    'sis full',
    'Half half',
    'adopted adoptive',
  ]);
});

test('an unknown id has nobody', () => {
  assert.equal(personOf(tree, 'missing'), null);
  for (const list of [parentsOf, childrenOf, partnersOf, siblingsOf])
    assert.deepEqual(list(tree, 'missing'), []);
});

test('a descendant cannot become a parent', () => {
  assert.equal(wouldBeOwnAncestor(tree, 'Me', 'Grandad'), true);
  assert.equal(wouldBeOwnAncestor(tree, 'Me', 'Me'), true);
  assert.equal(wouldBeOwnAncestor(tree, 'Grandad', 'Me'), false);
  assert.equal(wouldBeOwnAncestor(tree, 'newcomer', 'another'), false);
});
