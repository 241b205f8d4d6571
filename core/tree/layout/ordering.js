import { countOutOfOrder, listSiblings, restoreBirthOrder } from './birthOrder.js';
import { countCrossings } from './crossings.js';
import { sift, sweep } from './sweeps.js';

// A small island gets many fresh starts and a large one few, so the work stays bounded.
const NODES_TO_TRY = 4000;
const MOST_STARTS = 32;
const ROUNDS = 4;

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
    const ordered = isMixed ? [...edges].sort((a, b) => facing * (a.near - b.near)) : edges;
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

const save = (island, crossings) => ({
  crossings,
  places: island.map(({ place }) => place),
  facings: island.map(({ facing }) => facing),
});

function restore(island, rows, { places, facings }) {
  island.forEach((node, i) => {
    node.place = places[i];
    node.facing = facings[i];
    rows[node.row][node.place] = node;
  });
}

/** Leaves the rows in the best order that a few rounds pass through, and gives its crossings. */
function untangle(island, rows) {
  let best = save(island, countCrossings(rows));
  for (let round = 0; round < ROUNDS && best.crossings; round++) {
    sweep(rows, false);
    sweep(rows, true);
    sift(rows, false);
    const crossings = countCrossings(rows);
    if (crossings < best.crossings) best = save(island, crossings);
  }
  restore(island, rows, best);
  return best.crossings;
}

/** Orders an island's rows for the fewest crossings and then for birth order, and returns them. */
export function orderRows(island) {
  const starts = Math.min(MOST_STARTS, island.length, Math.max(1, Math.floor(NODES_TO_TRY / island.length)));
  const random = createRandom();
  let rows = walkIntoRows(island, island[0], null);
  const siblings = listSiblings(rows);
  let best = { crossings: Infinity };

  for (let start = 0; start < starts && (best.crossings || best.outOfOrder); start++) {
    if (start) rows = walkIntoRows(island, island[random(island.length)], random);
    if (untangle(island, rows) > best.crossings) continue;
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
