import { sortShort } from '../lists.js';
import { moveTo, placeOf, swapCost, turnCost } from './crossings.js';

// Bounds on the work for one pair of siblings and for one brood, which keep the whole near-linear.
const MOST_SWAPS = 300;
const MOST_PASSES = 16;

const isDated = ({ birth }) => birth !== Infinity;

/** How many children stand to the left of their next elder sibling. */
export function countOutOfOrder(groups) {
  let count = 0;
  for (const ends of groups) {
    for (let i = 1; i < ends.length; i++) {
      if (ends[i].birth > ends[i - 1].birth && placeOf(ends[i]) < placeOf(ends[i - 1])) count++;
    }
  }
  return count;
}

/** The groups of siblings whose order is known, from the top row down, each eldest first. */
export function listSiblings(rows) {
  const groups = [];
  function addGroups({ fans, downs }) {
    if (downs.length < 2) return;
    // Fans from one port are the same parents' children, by birth or otherwise.
    const byPort = new Map();
    for (const { port, ends } of fans) byPort.set(port, byPort.get(port)?.concat(ends) ?? ends);
    byPort.forEach((ends) => groups.push(sortShort(ends.filter(isDated), (a, b) => a.birth - b.birth)));
  }
  for (const row of rows) row.forEach(addGroups);
  return groups;
}

function nodesBelow(nodes, mark) {
  const below = [];
  for (const { downs } of nodes) {
    for (const { node } of downs) {
      if (node.mark !== mark) below.push(node);
      node.mark = mark;
    }
  }
  return sortShort(below, (a, b) => a.place - b.place);
}

/** Exchanges two siblings, and their descendants as far down as it takes to add no crossing, or else nobody. */
function tryExchange(rows, leftNode, rightNode) {
  const undo = [];
  let cost = 0;
  let swaps = 0;

  function slide(node, place) {
    const row = rows[node.row];
    const from = node.place;
    const step = Math.sign(place - from);
    swaps += Math.abs(place - from);
    if (!step || swaps > MOST_SWAPS) return;
    for (let i = from; i !== place; i += step) cost += step * swapCost(node, row[i + step]);
    moveTo(row, node, place);
    undo.push(() => moveTo(row, node, from));
  }

  function turnIfBetter(node) {
    const change = turnCost(node);
    if (change >= 0) return;
    cost += change;
    node.facing *= -1;
    undo.push(() => (node.facing *= -1));
  }

  let left = [leftNode];
  let right = [rightNode];
  while (left.length && right.length) {
    const nodes = [...right, ...left];
    const places = sortShort(
      nodes.map(({ place }) => place),
      (a, b) => a - b,
    );
    for (let i = 0; i < right.length; i++) slide(nodes[i], places[i]);
    for (let i = nodes.length - 1; i >= right.length; i--) slide(nodes[i], places[i]);
    if (swaps > MOST_SWAPS) break;
    nodes.forEach(turnIfBetter);
    if (cost <= 0) return true;
    left = nodesBelow(left, undo);
    right = nodesBelow(right, undo);
    // The next row can undo only the crossings between the two lines of descent.
    if (cost > left.length * right.length + 1) break;
  }
  undo.reverse().forEach((step) => step());
  return false;
}

function tryTurn(node) {
  if (turnCost(node) > 0) return false;
  node.facing *= -1;
  return true;
}

/** Puts siblings back in birth order wherever that costs no crossing. */
export function restoreBirthOrder(rows, groups) {
  for (const group of groups) {
    if (group.every((end, i) => !i || placeOf(group[i - 1]) < placeOf(end))) continue;
    const ends = sortShort([...group], (a, b) => placeOf(a) - placeOf(b));
    const refused = new Map();
    for (let pass = 0, changed = true; changed && pass < MOST_PASSES; pass++) {
      changed = false;
      for (let i = 1; i < ends.length; i++) {
        const left = ends[i - 1];
        const right = ends[i];
        if (left.birth <= right.birth || refused.get(left) === right) continue;
        if (left.node === right.node ? tryTurn(left.node) : tryExchange(rows, left.node, right.node)) {
          ends[i - 1] = right;
          ends[i] = left;
          changed = true;
        } else refused.set(left, right);
      }
    }
  }
}
