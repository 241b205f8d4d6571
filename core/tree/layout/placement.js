import { packColumns } from './columns.js';
import { offsetOf, xOf } from './node.js';
import { FAMILY_GAP, SIBLING_GAP } from './sizes.js';

const EASING_ROUNDS = 2;
// Past this width, a drawing is held to a multiple of its fullest row.
const ROOMY_WIDTH = 8000;
const MOST_SPREAD = 1.3;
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
  let left = Infinity;
  let right = -Infinity;
  let firstPort = Infinity;
  let lastPort = -Infinity;
  for (let i = 0; i < node.downs.length; i++) {
    const edge = node.downs[i];
    const x = xOf(edge.node, edge.far);
    if (x < left) left = x;
    if (x > right) right = x;
    if (edge.near < firstPort) firstPort = edge.near;
    if (edge.near > lastPort) lastPort = edge.near;
  }
  return (left + right - offsetOf(node, firstPort + lastPort)) / 2;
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
function settleRow(row, packed, wishOf, { starts, weights, shifts }) {
  let top = -1;
  for (let i = 0; i < row.length; i++) {
    let start = i;
    let weight = row[i].fans.length ? 1 : YIELDING;
    let shift = wishOf(row[i]) - packed[i];
    for (; top >= 0 && shifts[top] > shift; top--) {
      shift = (shift * weight + shifts[top] * weights[top]) / (weight + weights[top]);
      weight += weights[top];
      start = starts[top];
    }
    starts[++top] = start;
    weights[top] = weight;
    shifts[top] = shift;
  }
  for (let i = row.length - 1; i >= 0; i--) {
    if (i < starts[top]) top--;
    row[i].x = (packed[i] + Math.round(shifts[top])) | 0;
  }
}

/** Starts each node midway between its places in the two packings, drawn in if that is too sparse. */
function spreadOut(rows, packed) {
  const fromLeft = packColumns(rows, packed, 1);
  const fromRight = packColumns(rows, packed, -1);
  const widthOf = (xs) => xs.reduce((most, row) => Math.max(most, row[row.length - 1]), 1);
  const scale = Math.min(1, Math.max(ROOMY_WIDTH, MOST_SPREAD * widthOf(packed)) / widthOf(fromLeft));
  rows.forEach((row, r) =>
    row.forEach((node, i) => (node.x = (scale * (fromLeft[r][i] + fromRight[r][i])) >> 1)),
  );
}

/** Gives each node its x, keeping the rows' order, with parents centred over their children. */
export function placeRows(rows) {
  if (rows.length === 1) return;
  const packed = rows.map(packRow);
  spreadOut(rows, packed);

  const most = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const pools = {
    starts: new Int32Array(most),
    weights: new Float64Array(most),
    shifts: new Float64Array(most),
  };
  const settleAll = (wishOf) => {
    for (let r = 1; r < rows.length; r++) settleRow(rows[r], packed[r], wishOf, pools);
    for (let r = rows.length - 2; r >= 0; r--) settleRow(rows[r], packed[r], wishOf, pools);
  };
  for (let round = 0; round < EASING_ROUNDS; round++) settleAll(between);
  settleAll(centred);
  settleAll(centred);
}
