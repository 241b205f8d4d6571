import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildTree, findKinship, layOutTree, linesOnPath, wouldBeOwnAncestor } from '@porchlight/core/tree';
import { countCouples, countCrossings } from '../../bench/tree/measures.js';
import { generateFamily } from '../../support/families.js';
import { holds } from '../../support/property.js';
import { realisticFamilies, sketch, tangledFamilies } from './sketch.js';

const layOut = (family) => layOutTree(buildTree(family));
const byId = ({ cards }) => Object.fromEntries(cards.map((card) => [card.id, card]));
const forAll = (families, check) =>
  holds(
    fc.property(families, (family) => check(family, layOut(family))),
    { numRuns: 50 },
  );
const anyFamilies = fc.oneof(realisticFamilies, tangledFamilies);
const everyPair = (items, check) => items.forEach((a, i) => items.slice(0, i).forEach((b) => check(a, b)));

const segmentsOf = ({ lines }) =>
  lines.flatMap((line) =>
    line.points.slice(1).map((b, i) => {
      const a = line.points[i];
      const [left, right] = [Math.min(a.x, b.x), Math.max(a.x, b.x)];
      return { line, left, right, top: Math.min(a.y, b.y), bottom: Math.max(a.y, b.y) };
    }),
  );

function withoutLoops({ persons, relations: all }) {
  const relations = [];
  for (const relation of all) {
    const { type, fromPersonId, toPersonId } = relation;
    const tree = buildTree({ persons, relations });
    if (type === 'spouse' || !wouldBeOwnAncestor(tree, fromPersonId, toPersonId)) relations.push(relation);
  }
  return { persons, relations };
}

test('everyone has one card, inside the bounds and clear of all others', () => {
  forAll(anyFamilies, ({ persons }, { cards, bounds }) => {
    assert.deepEqual(cards.map(({ id }) => id).sort(), persons.map(({ id }) => id).sort());
    for (const { x, y, width, height } of cards) {
      assert.ok(x - width / 2 >= bounds.left && x + width / 2 <= bounds.right);
      assert.ok(y - height / 2 >= bounds.top && y + height / 2 <= bounds.bottom);
    }
    everyPair(cards, (a, b) => assert.ok(Math.abs(a.x - b.x) > a.width || Math.abs(a.y - b.y) > a.height));
  });
});

test('every link has a line, and children are below their parents', () => {
  forAll(fc.oneof(realisticFamilies, tangledFamilies.map(withoutLoops)), ({ relations }, layout) => {
    const cards = byId(layout);
    assert.equal(new Set(layout.lines.map(({ id }) => id)).size, layout.lines.length);
    for (const { type, fromPersonId: from, toPersonId: to } of relations) {
      if (from === to || !cards[from] || !cards[to]) continue;
      assert.ok(linesOnPath(layout, [from, to]).some((line) => line.type === type));
      if (type === 'parent') assert.ok(cards[to].y > cards[from].y);
    }
  });
});

test('partners sit side by side wherever they can', () => {
  forAll(realisticFamilies, (family, { cards }) => {
    const { sideBySide, possible } = countCouples(family, cards);
    assert.equal(sideBySide, possible);
  });
});

test('the order of the records makes no difference', () => {
  forAll(anyFamilies, ({ persons, relations }, layout) => {
    assert.deepEqual(layOut({ persons: persons.toReversed(), relations: relations.toReversed() }), layout);
  });
});

test('lines are level or upright, and pass through no card', () => {
  forAll(anyFamilies, (_, layout) => {
    for (const { left, right, top, bottom, line } of segmentsOf(layout)) {
      assert.ok(left === right || top === bottom, line.id);
      const isCut = ({ x, y, width, height }) =>
        left < x + width / 2 && right > x - width / 2 && top < y + height / 2 && bottom > y - height / 2;
      assert.ok(!layout.cards.some(isCut), line.id);
    }
  });
});

test("different families' lines never run along each other", () => {
  const familyOf = ({ line }) => `${line.type} ${line.kind} ${line.fromIds}`;
  forAll(realisticFamilies, (_, layout) => {
    everyPair(segmentsOf(layout), (a, b) => {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (across >= 0 && down >= 0 && across + down > 0) assert.equal(familyOf(a), familyOf(b));
    });
  });
});

test('siblings run from eldest to youngest, centred under their parents', () => {
  const tree = sketch('Al + bea > Cy.1995 di.1990 Ed.1993', 'Ed + fay > Gus hope');
  const { Al, bea, Cy, di, Ed, Gus } = byId(layOutTree(tree));
  assert.ok(di.x < Ed.x && Ed.x < Cy.x);
  assert.ok(Math.abs(Al.x + bea.x - di.x - Cy.x) <= 2);
  assert.deepEqual([Al.generation, Ed.generation, Gus.generation], [0, 1, 2]);
});

test('two families joined by a marriage keep their birth order when it costs no crossing', () => {
  const tree = sketch('A + a > Dad.1960 Uncle.1963', 'B + b > aunt.1958 mum.1962', 'Dad + mum > me');
  const { aunt, mum, Dad, Uncle } = byId(layOutTree(tree));
  assert.ok(aunt.x < mum.x && mum.x < Dad.x && Dad.x < Uncle.x);
});

test('an adopted child takes their turn by age', () => {
  const { Cy, di, Ed } = byId(
    layOutTree(sketch('Al + bea > Cy.1990 Ed.1996', 'Al bea > di.1993 (adoptive)')),
  );
  assert.ok(Cy.x < di.x && di.x < Ed.x);
});

test('in-laws sit just above their own child', () => {
  const { C, Inlaw } = byId(layOutTree(sketch('A > B', 'B > C', 'C > D', 'D + e', 'Inlaw > e')));
  assert.equal(Inlaw.y, C.y);
});

test('a plain line of descent has no crossings', () => {
  const descents = fc.array(fc.nat(), { maxLength: 80, size: 'max' }).map((picks) => ({
    persons: generateFamily({ size: picks.length + 1 }).persons,
    relations: picks.map((pick, i) => ({
      type: 'parent',
      fromPersonId: `p${pick % (i + 1)}`,
      toPersonId: `p${i + 1}`,
    })),
  }));
  forAll(descents, (family, { cards }) => assert.equal(countCrossings(family, cards), 0));
});

test("a kinship's path lights only its own lines", () => {
  const tree = sketch('Al > Cy di Ed', 'Cy + fay');
  const lit = linesOnPath(layOutTree(tree), findKinship(tree, 'di', 'fay').path);
  assert.deepEqual(lit.map(({ toId }) => toId).sort(), ['Cy', 'di', 'fay']);
});

test('nobody at all is an empty drawing', () => {
  assert.deepEqual(layOutTree(sketch()), {
    cards: [],
    lines: [],
    bounds: { left: 0, top: 0, right: 0, bottom: 0 },
  });
});

test('twenty thousand generations do not exhaust the stack', () => {
  const tree = sketch(...Array.from({ length: 20_000 }, (_, i) => `P${i} > P${i + 1}`));
  assert.equal(layOutTree(tree).cards.length, 20_001);
  assert.equal(findKinship(tree, 'P20000', 'P0').up, 20_000);
});
