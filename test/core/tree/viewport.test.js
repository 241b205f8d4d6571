import { deepEqual, equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildTree, layOutTree } from '@porchlight/core/tree';
import {
  clampCamera,
  findCard,
  getFitCamera,
  getVisibleRectangle,
  isSameCamera,
  resolveCamera,
  toCamera,
  toViewport,
} from '@porchlight/core/tree/viewport';
import { holds } from '../../support/property.js';
import { realisticFamilies, sketch } from './sketch.js';

const SIZE = { width: 390, height: 600 };
const layouts = realisticFamilies.map((family) => layOutTree(buildTree(family)));
const cameras = fc.record({ x: fc.nat(5000), y: fc.nat(2000), zoom: fc.constantFrom(0.01, 0.5, 2) });

function getScreenOffset(layout, camera, personId) {
  const { x, y } = findCard(layout, personId);
  return { x: x - camera.x, y: y - camera.y };
}

test('a camera survives conversion to a viewport and back', () => {
  holds(
    fc.property(layouts, cameras, (layout, camera) =>
      isSameCamera(toCamera(layout, toViewport(layout.cards, camera)), camera),
    ),
  );
});

test('the fit camera shows the whole layout, also after clamping', () => {
  holds(
    fc.property(layouts, ({ bounds }) => {
      const { left, top, right, bottom } = getVisibleRectangle(
        clampCamera(getFitCamera(bounds, SIZE), bounds, SIZE),
        SIZE,
      );
      ok(left <= bounds.left && top <= bounds.top && right >= bounds.right && bottom >= bounds.bottom);
    }),
  );
});

test('when the anchor is deleted, the nearest remaining person keeps their screen position', () => {
  const previousLayout = layOutTree(sketch('Al > Bo', 'Bo > Cy'));
  const layout = layOutTree(sketch('Bo > Cy'));
  const viewport = { anchorId: 'Al', x: 5, y: 20, zoom: 1 };
  const expected = getScreenOffset(previousLayout, toCamera(previousLayout, viewport), 'Bo');
  deepEqual(getScreenOffset(layout, resolveCamera({ layout, previousLayout, viewport }), 'Bo'), expected);
});

test('resolveCamera returns null for an anchor that is in neither layout', () => {
  const layout = layOutTree(sketch('Al > Bo'));
  equal(
    resolveCamera({ layout, previousLayout: layout, viewport: { anchorId: 'Zed', x: 0, y: 0, zoom: 1 } }),
    null,
  );
});
