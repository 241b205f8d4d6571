import { equal } from 'node:assert/strict';
import { test } from 'node:test';
import { boxAround } from '@porchlight/core/tree/layout/lines';
import { buildLinesPath, buildMarkersPath } from '@porchlight/core/tree/svgPaths';

const RECTANGLE = { left: 0, top: 0, right: 1000, bottom: 1000 };

function buildLine(...coordinates) {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  return { points, box: boxAround(points) };
}

test('a corner is rounded', () => {
  equal(
    buildLinesPath([buildLine([0, 0], [0, 100], [100, 100])], RECTANGLE, 1),
    'M0 0L0 93Q0 100 7 100L100 100',
  );
});

test('a long line is clipped just outside the rectangle', () => {
  equal(buildLinesPath([buildLine([-1e6, 100], [1e6, 100])], RECTANGLE, 0.5), 'M-40 50L540 50');
});

test('a distant marker keeps a visible size', () => {
  equal(
    buildMarkersPath([{ x: 1000, y: 1000, width: 90, height: 124 }], RECTANGLE, 0.001),
    'M1 1m-0.8 -0.8h1.6v1.6h-1.6z',
  );
});
