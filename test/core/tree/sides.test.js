import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layOutTree, sideFinder, sidesOf, sideTree } from '@porchlight/core/tree';
import { sketch } from './sketch.js';

const tree = sketch(
  'Grandad + gran > Dad Uncle',
  'Pop + nan > mum aunt',
  'aunt + Husband > cousin',
  'HusbandsDad > Husband',
  'Dad + mum > Me sis',
  'Me + wife > Son',
);

test('a mother and a father give a maternal and a paternal side', () => {
  assert.deepEqual(sidesOf(tree, 'Me'), [
    { side: 'maternal', parentId: 'mum' },
    { side: 'paternal', parentId: 'Dad' },
  ]);
});

test('with two mothers, the sides go by the parent', () => {
  assert.deepEqual(sidesOf(sketch('ann + bea > Me'), 'Me'), [
    { side: 'parent', parentId: 'ann' },
    { side: 'parent', parentId: 'bea' },
  ]);
});

test('with no parents there are no sides, and a stale side gives the whole tree', () => {
  assert.deepEqual(sidesOf(tree, 'wife'), []);
  assert.equal(sideTree(tree, 'wife', 'mum'), tree);
});

test("a side holds that parent's kin and their partners, and nothing of the other side", () => {
  const ids = layOutTree(sideTree(tree, 'Me', 'mum')).cards.map(({ id }) => id);
  assert.equal(ids.sort().join(' '), 'Husband Me Pop Son aunt cousin mum nan sis wife');
});

test("a person's side depends on who is looking", () => {
  const sideOf = sideFinder(tree, 'Me');
  const sides = ['cousin', 'Husband', 'Dad', 'sis', 'wife', 'HusbandsDad'].map((id) => sideOf(id).side);
  assert.deepEqual(sides, ['maternal', 'maternal', 'paternal', 'both', 'none', 'none']);
  assert.equal(sideFinder(tree, 'Son')('cousin').side, 'paternal');
});
