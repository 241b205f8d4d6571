import { append, NONE } from '../lists.js';
import { moveTo, passingCost, turnCost } from './crossings.js';
import { Staircase } from './staircase.js';

// How many places a node may move at once. A longer strand has more to gain from looking further.
const MOST_REACH = 24;
const REACH_PER_NODE = 4;
// Moving one place costs 1 and a crossing far more, so that nothing moves for no gain.
const CROSSING = 1024;

// `costs[gap]` is the least that the strand so far costs with its latest node in that gap.
const GAPS = 2 * MOST_REACH + 2;

/** Adds to each gap's cost the crossings of a node's edges on one `side`, but for those `along` the strand. */
function addPassingCosts(costs, row, { node, start, count }, side, along) {
  const edges = side === 'ups' ? node.ups : node.downs;
  for (let gap = 0, sum = 0; gap < count; gap++) {
    const other = row[start + gap];
    if (other !== node) sum += passingCost(edges, side === 'ups' ? other.ups : other.downs, along);
    costs[gap + 1] += CROSSING * sum;
  }
}

/** Carries the costs down a row, noting for each gap there the best gap to come from. */
function descend({ costs, staircase, choices }, rows, upper, lower, offset) {
  const upperRow = rows[upper.node.row];
  for (let gap = 0, sum = 0; gap < upper.count; gap++) {
    const other = upperRow[upper.start + gap];
    for (let i = other === upper.node ? -1 : other.downs.length - 1; i >= 0; i--) {
      const { node } = other.downs[i];
      if (node !== lower.node) sum += node.place < lower.start ? -CROSSING : CROSSING;
    }
    costs[gap + 1] += sum;
  }

  staircase.reset(costs, upper.count);
  const lowerRow = rows[lower.node.row];
  for (let gap = 0; ; gap++) {
    costs[gap] = staircase.least;
    choices[offset + gap] = staircase.cheapest;
    if (gap === lower.count) return;
    const other = lowerRow[lower.start + gap];
    for (let i = other === lower.node ? -1 : other.ups.length - 1; i >= 0; i--) {
      const { node } = other.ups[i];
      if (node !== upper.node) staircase.tilt(node.place + 1 - upper.start, CROSSING);
    }
  }
}

/** Lifts out a strand, one node to a row from the top down, and lays it back along its cheapest route. */
function rerouteStrand(scratch, rows, strand) {
  const { costs, choices } = scratch;
  const reach = Math.min(MOST_REACH, REACH_PER_NODE * strand.length);
  const windows = strand.map((node) => {
    const start = Math.max(0, node.place - reach);
    return { node, start, count: Math.min(rows[node.row].length, node.place + reach + 1) - start };
  });

  for (let gap = 0; gap <= windows[0].count; gap++) costs[gap] = 0;
  const last = strand.length - 1;
  for (let i = 0; i <= last; i++) {
    const { node, start, count } = windows[i];
    const row = rows[node.row];
    const above = i > 0 ? strand[i - 1] : null;
    const below = i < last ? strand[i + 1] : null;
    if (above) descend(scratch, rows, windows[i - 1], windows[i], i * GAPS);
    if (node.ups.length > (above ? 1 : 0)) addPassingCosts(costs, row, windows[i], 'ups', above);
    if (node.downs.length > (below ? 1 : 0)) addPassingCosts(costs, row, windows[i], 'downs', below);
    for (let gap = 0, own = node.place - start; gap <= count; gap++)
      costs[gap] += gap > own ? gap - own : own - gap;
  }

  let best = 0;
  for (let gap = 1; gap <= windows[last].count; gap++) if (costs[gap] < costs[best]) best = gap;
  for (let i = last; i >= 0; i--) {
    const { node, start } = windows[i];
    const place = start + best;
    moveTo(rows[node.row], node, place > node.place ? place - 1 : place);
    best = choices[i * GAPS + best];
  }
  for (let i = 0; i <= last; i++) if (turnCost(strand[i]) < 0) strand[i].facing *= -1;
}

/** The next node of a strand. Where both ends of an edge fork, their costs could not be told apart. */
function follow(node, downwards, mark, random) {
  const edges = downwards ? node.downs : node.ups;
  for (let i = 0, first = edges.length > 1 ? random(edges.length) : 0; i < edges.length; i++) {
    const next = edges[(first + i) % edges.length].node;
    if (next.mark !== mark && (edges.length === 1 || (downwards ? next.ups : next.downs).length === 1))
      return next;
  }
  return null;
}

/** Moves whole lines of descent at once, which undoes crossings that no move within one row can. */
export function reroute(rows, { downwards, shortest, random }) {
  const scratch = {
    costs: new Int32Array(GAPS),
    choices: new Uint8Array(GAPS * rows.length),
    staircase: new Staircase(GAPS),
  };
  for (const row of downwards ? rows : [...rows].reverse()) {
    row.slice().forEach((first) => {
      if (first.mark === scratch) return;
      let strand = NONE;
      for (let node = first; node; node = follow(node, downwards, scratch, random)) {
        node.mark = scratch;
        strand = append(strand, node);
      }
      if (strand.length >= shortest) rerouteStrand(scratch, rows, downwards ? strand : strand.reverse());
    });
  }
}
