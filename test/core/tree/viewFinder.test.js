import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildTree, layOutTree, viewFinder } from '@porchlight/core/tree';
import { generateFamily } from '../../support/families.js';
import { holds } from '../../support/property.js';

const layout = layOutTree(buildTree(generateFamily({ size: 600 })));
const findInView = viewFinder(layout);

test('a rectangle gives exactly the cards and lines that touch it', () => {
  const span = (max) => fc.tuple(fc.integer({ min: -900, max: max + 900 }), fc.nat(3000));
  holds(
    fc.property(span(layout.bounds.right), span(layout.bounds.bottom), ([left, width], [top, height]) => {
      const [right, bottom] = [left + width, top + height];
      const touches = (a, b) =>
        Math.max(a.x, b.x) >= left &&
        Math.min(a.x, b.x) <= right &&
        Math.max(a.y, b.y) >= top &&
        Math.min(a.y, b.y) <= bottom;
      const corner = (card, sign) => ({
        x: card.x + (sign * card.width) / 2,
        y: card.y + (sign * card.height) / 2,
      });
      assert.deepEqual(findInView({ left, top, right, bottom }), {
        cards: layout.cards.filter((card) => touches(corner(card, -1), corner(card, 1))),
        lines: layout.lines.filter(({ points }) =>
          points.some((point, i) => i && touches(points[i - 1], point)),
        ),
      });
    }),
  );
});

test('an endless rectangle gives everything', () => {
  const { cards, lines } = findInView({ left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity });
  assert.deepEqual([cards.length, lines.length], [layout.cards.length, layout.lines.length]);
});
