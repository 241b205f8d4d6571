import { sortShort } from '../lists.js';
import { farPlace, ownCrossings } from './crossings.js';

// Descendants with no ties elsewhere will follow their parents, so they barely hold them back.
const TIED_WEIGHT = 1000;

const byKey = (a, b) => a.key - b.key;

/** Notes which nodes have, themselves or through a descendant, a second line leading up. */
export function noteTies(rows) {
  const leadsToTie = (edge) => edge.node.isTied;
  for (let r = rows.length - 1; r >= 0; r--) {
    rows[r].forEach((node) => (node.isTied = node.ups.length > 1 || node.downs.some(leadsToTie)));
  }
}

function meanPlace(edges, downwards) {
  if (edges.length === 1) return farPlace(edges[0]);
  let sum = 0;
  let weights = 0;
  for (let i = 0; i < edges.length; i++) {
    const weight = !downwards && edges[i].node.isTied ? TIED_WEIGHT : 1;
    sum += weight * farPlace(edges[i]);
    weights += weight;
  }
  return Math.round(sum / weights) | 0;
}

/** Sorts a row by where its edges on one side lead. A node with none there keeps its place. */
function sortRow(row, downwards) {
  const movers = [];
  let isSorted = true;
  for (let i = 0; i < row.length; i++) {
    const node = row[i];
    const edges = downwards ? node.ups : node.downs;
    if (!edges.length) continue;
    node.key = meanPlace(edges, downwards);
    if (movers.length && node.key < movers[movers.length - 1].key) isSorted = false;
    movers.push(node);
    const canTwist = (downwards ? edges : node.fans).length > 1;
    if (canTwist && ownCrossings(edges, -node.facing) < ownCrossings(edges, node.facing)) node.facing *= -1;
  }
  if (isSorted) return;
  const places = movers.map(({ place }) => place);
  sortShort(movers, byKey);
  for (let i = 0; i < movers.length; i++) {
    movers[i].place = places[i];
    row[places[i]] = movers[i];
  }
}

/** Sorts each row in turn by the one before it: the barycentre method. */
export function sweep(rows, downwards) {
  for (let i = 1; i < rows.length; i++) sortRow(rows[downwards ? i : rows.length - 1 - i], downwards);
}
