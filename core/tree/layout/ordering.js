import { sortShort } from '../lists.js';
import { countOutOfOrder, listSiblings, restoreBirthOrder } from './birthOrder.js';
import { countCrossings } from './crossings.js';
import { reroute } from './reroute.js';
import { noteTies, sweep } from './sweeps.js';

// A small island gets many fresh starts and a large one few, so the work stays bounded.
const NODES_TO_TRY = 4000;
const MOST_STARTS = 32;
const SWEEPS = 6;
const MOST_REROUTES = 6;
// Every second pass takes only long strands, which have the most left to gain.
const LONG_STRAND = 6;
// Rerouting goes on while each pass leaves less than this share of the crossings.
const WORTHWHILE = 0.97;

/** The same sequence in every run (Park and Miller's), since the same family must draw the same. */
function createRandom() {
  let state = 1234567;
  return (count) => {
    state = (state * 48271) % 2147483647;
    return state % count;
  };
}

/** Fills the rows in the order of a depth-first walk, which keeps each branch together. */
function walkIntoRows(island, first, random) {
  const rowCount = island.reduce((most, { row }) => Math.max(most, row), 0) + 1;
  const rows = Array.from({ length: rowCount }, () => []);
  const stack = [first];
  const pushAll = (edges, facing, isMixed) => {
    const ordered = isMixed ? sortShort([...edges], (a, b) => facing * (a.near - b.near)) : edges;
    for (let i = ordered.length - 1; i >= 0; i--) stack.push(ordered[i].node);
  };
  while (stack.length) {
    const node = stack.pop();
    if (node.mark === rows) continue;
    node.mark = rows;
    node.place = rows[node.row].push(node) - 1;
    node.facing = random && (node.ups.length > 1 || node.fans.length > 1) && random(2) ? -1 : 1;
    pushAll(node.ups, node.facing, node.ups.length > 1);
    pushAll(node.downs, node.facing, node.fans.length > 1);
  }
  return rows;
}

function save(island, crossings) {
  const order = { crossings, places: new Int32Array(island.length), facings: new Int8Array(island.length) };
  for (let i = 0; i < island.length; i++) {
    order.places[i] = island[i].place;
    order.facings[i] = island[i].facing;
  }
  return order;
}

function restore(island, rows, { places, facings }) {
  island.forEach((node, i) => {
    node.place = places[i];
    node.facing = facings[i];
    rows[node.row][node.place] = node;
  });
}

/** Takes the best order that a few sweeps pass through, reroutes it, and gives the crossings left. */
function untangle(island, rows, random) {
  let best = save(island, countCrossings(rows));
  for (let pass = 0; pass < SWEEPS && best.crossings; pass++) {
    sweep(rows, pass % 2 === 1);
    const crossings = countCrossings(rows);
    if (crossings < best.crossings) best = save(island, crossings);
  }
  restore(island, rows, best);

  let { crossings } = best;
  for (let pass = 0; pass < MOST_REROUTES && crossings; pass++) {
    const before = crossings;
    reroute(rows, { downwards: pass % 2 === 0, shortest: pass % 2 ? LONG_STRAND : 1, random });
    crossings = countCrossings(rows);
    if (crossings > before * WORTHWHILE) break;
  }
  return crossings;
}

/** Orders an island's rows for the fewest crossings and then for birth order, and returns them. */
export function orderRows(island) {
  const starts = Math.min(MOST_STARTS, island.length, Math.max(1, Math.floor(NODES_TO_TRY / island.length)));
  const random = createRandom();
  let rows = walkIntoRows(island, island[0], null);
  if (island.length === 1) return rows;
  noteTies(rows);
  const siblings = listSiblings(rows);
  let best = { crossings: Infinity };

  for (let start = 0; start < starts && (best.crossings || best.outOfOrder); start++) {
    if (start) rows = walkIntoRows(island, island[random(island.length)], random);
    if (untangle(island, rows, random) > best.crossings) continue;
    restoreBirthOrder(rows, siblings);
    const crossings = countCrossings(rows);
    const outOfOrder = countOutOfOrder(siblings);
    if ((crossings - best.crossings || outOfOrder - best.outOfOrder) < 0) {
      best = { ...save(island, crossings), outOfOrder };
    }
  }
  restore(island, rows, best);
  return rows;
}
