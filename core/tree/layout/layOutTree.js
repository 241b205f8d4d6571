import { drawIsland } from './drawIsland.js';
import { buildIslands } from './graph.js';
import { orderRows } from './ordering.js';
import { packIslands } from './packing.js';
import { placeRows } from './placement.js';

/**
 * Draws a tree as plain data. Every rectangle is `{left, top, right, bottom}`.
 * - `cards`: `{id, x, y, width, height, generation}`, by their centres; generation 0 is the top row.
 * - `lines`: `{id, type, kind, fromIds, toId, points: [{x, y}], box}`. A 'parent' line runs to one child,
 *   and siblings' lines share their start. A 'spouse' line joins partners, and a 'coparent' line joins
 *   two parents with no union on record.
 * - `bounds`: the rectangle round it all.
 */
export function layOutTree(tree) {
  const cardOf = tree.persons.map(() => null);
  const drawings = buildIslands(tree).map((island) => {
    const rows = orderRows(island);
    placeRows(rows);
    return drawIsland(tree, rows, cardOf);
  });
  return packIslands(drawings);
}
