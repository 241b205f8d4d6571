import { deepEqual, equal } from 'node:assert/strict';
import { test } from 'node:test';
import { layOutTree } from '@porchlight/core/tree';
import { getResolution, simplifyLayout } from '@porchlight/core/tree/simplifyLayout';
import { sketch } from './sketch.js';

const layout = layOutTree(sketch('Al + bea > Cy di Ed'));
const simplifyAtZoom = (zoom) => simplifyLayout(layout, getResolution(zoom));

test('nothing is omitted at a zoom that shows cards', () => equal(simplifyAtZoom(0.16), layout));
test('lines shorter than a pixel are omitted', () => deepEqual(simplifyAtZoom(0.001).lines, []));

test('cards within one pixel of a row are reduced to one', () => {
  deepEqual(
    simplifyAtZoom(0.001).cards.map(({ generation }) => generation),
    [0, 1],
  );
});
