import { packColumns } from './columns.js';
import { offsetOf, xOf } from './graph.js';
import { FAMILY_GAP, SIBLING_GAP } from './sizes.js';

const EASING_ROUNDS = 3;
// Someone without children gives way to a neighbour who needs to be centred over theirs.
const YIELDING = 0.001;

function gapBetween(left, right) {
  const areSiblings = left.ups.some((a) => right.ups.some((b) => a.node === b.node && a.far === b.far));
  return areSiblings || !left.width || !right.width ? SIBLING_GAP : FAMILY_GAP;
}

function packRow(row) {
  let x = 0;
  return row.map((node, i) => (x += i && (row[i - 1].width + node.width) / 2 + gapBetween(row[i - 1], node)));
}

function overChildren(node) {
  let sum = 0;
  for (let i = 0; i < node.fans.length; i++) {
    const { ends, port } = node.fans[i];
    let left = Infinity;
    let right = -Infinity;
    for (let j = 0; j < ends.length; j++) {
      const x = xOf(ends[j].node, ends[j].port);
      if (x < left) left = x;
      if (x > right) right = x;
    }
    sum += (left + right) / 2 - offsetOf(node, port);
  }
  return sum / node.fans.length;
}

function underParents(node) {
  let sum = 0;
  for (let i = 0; i < node.ups.length; i++) {
    const edge = node.ups[i];
    sum += xOf(edge.node, edge.far) - offsetOf(node, edge.near);
  }
  return sum / node.ups.length;
}

const centred = (node) => (node.fans.length ? overChildren(node) : underParents(node));
const between = (node) =>
  node.ups.length && node.fans.length ? (overChildren(node) + underParents(node)) / 2 : centred(node);

/** Moves a row's nodes as near to their wishes as their order allows, by pooling those that collide. */
function settleRow(row, packed, wishOf) {
  const pools = [];
  for (let i = 0; i < row.length; i++) {
    let start = i;
    let weight = row[i].fans.length ? 1 : YIELDING;
    let shift = wishOf(row[i]) - packed[i];
    while (pools.length && pools[pools.length - 1].shift > shift) {
      const pool = pools.pop();
      shift = (shift * weight + pool.shift * pool.weight) / (weight + pool.weight);
      weight += pool.weight;
      start = pool.start;
    }
    pools.push({ start, weight, shift });
  }
  for (let i = row.length - 1; i >= 0;) {
    const { start, shift } = pools.pop();
    for (; i >= start; i--) row[i].x = packed[i] + Math.round(shift);
  }
}

/** Gives each node its x, keeping the rows' order, with parents centred over their children. */
export function placeRows(rows) {
  const packed = rows.map(packRow);
  const fromLeft = packColumns(rows, packed, 1);
  const fromRight = packColumns(rows, packed, -1);
  rows.forEach((row, r) => row.forEach((node, i) => (node.x = (fromLeft[r][i] + fromRight[r][i]) / 2)));
  if (rows.length === 1) return;

  const settleAll = (wishOf) => {
    for (let r = 1; r < rows.length; r++) settleRow(rows[r], packed[r], wishOf);
    for (let r = rows.length - 2; r >= 0; r--) settleRow(rows[r], packed[r], wishOf);
  };
  for (let round = 0; round < EASING_ROUNDS; round++) settleAll(between);
  settleAll(centred);
  settleAll(centred);
}
