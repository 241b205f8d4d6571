import { farPlace, moveTo, ownCrossings, swapCost, turnCost } from './crossings.js';
const SIFT_REACH = 24;
const HOPELESS_COST = 8;

const byKey = (a, b) => (a.key === b.key ? a.place - b.place : a.key < b.key ? -1 : 1);

/** Sorts a row by where its edges on one side lead. A node with none there keeps its place. */
function sortRow(row, downwards) {
  const movers = [];
  let isSorted = true;
  let lastKey = -Infinity;
  for (let i = 0; i < row.length; i++) {
    const node = row[i];
    const edges = downwards ? node.ups : node.downs;
    if (!edges.length) {
      continue;
    }
    let sum = 0;
    for (let j = 0; j < edges.length; j++) sum += farPlace(edges[j]);
    node.key = sum / edges.length;
    if (node.key < lastKey) isSorted = false;
    lastKey = node.key;
    movers.push(node);
    const canTwist = (downwards ? edges : node.fans).length > 1;
    if (canTwist && ownCrossings(edges, -node.facing) < ownCrossings(edges, node.facing)) node.facing *= -1;
  }
  if (isSorted) return;
  const places = movers.map(({ place }) => place);
  movers.sort(byKey).forEach((node, i) => {
    node.place = places[i];
    row[node.place] = node;
  });
}

/** Sorts each row in turn by the one before it: the barycentre method. */
export function sweep(rows, downwards) {
  for (let i = 1; i < rows.length; i++) sortRow(rows[downwards ? i : rows.length - 1 - i], downwards);
}

function siftNode(row, node) {
  let best = node.place;
  let least = 0;
  for (let step = -1; step <= 1; step += 2) {
    const end =
      step < 0 ? Math.max(-1, node.place - SIFT_REACH) : Math.min(row.length, node.place + SIFT_REACH);
    for (let place = node.place + step, cost = 0; place !== end && cost < HOPELESS_COST; place += step) {
      cost += step * swapCost(node, row[place]);
      if (cost < least) {
        least = cost;
        best = place;
      }
    }
  }
  moveTo(row, node, best);
  if (turnCost(node) < 0) node.facing *= -1;
}

/** Moves each node to the nearby place where it crosses least. It never adds a crossing. */
export function sift(rows, downwards) {
  for (const row of downwards ? rows : [...rows].reverse())
    row.slice().forEach((node) => siftNode(row, node));
}
