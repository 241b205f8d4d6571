import { append, firstAtLeast, NONE } from '../lists.js';
import { offsetOf } from './node.js';

/** The longest run of pairs whose `key` rises: the most upright lines that do not cross. */
function longestRise(pairs) {
  const tails = [];
  for (const pair of pairs) {
    const length = firstAtLeast(tails, pair.key);
    if (length < tails.length && tails[length].key === pair.key) continue;
    pair.previous = length ? tails[length - 1] : null;
    tails[length] = pair;
  }
  const run = [];
  for (let pair = tails.pop(); pair; pair = pair.previous) run.push(pair);
  return run;
}

/** Stacks nodes into columns, each over its outermost child. Gives each row's `{column, offset}`. */
function stackColumns(rows, direction) {
  const cells = rows.map((row) => row.map(() => null));
  rows.forEach((row, r) => {
    const pairs = [];
    for (const node of row) {
      cells[r][node.place] ??= { column: { x: 0, waiting: 0, followers: NONE }, offset: 0 };
      if (!node.downs.length) continue;
      const edge = node.downs.reduce((a, b) => (direction * (b.node.place - a.node.place) < 0 ? b : a));
      pairs.push({ node, edge, key: direction * (edge.node.place + 1), previous: null });
    }
    for (const { node, edge } of longestRise(direction > 0 ? pairs : pairs.reverse())) {
      const { column, offset } = cells[r][node.place];
      const shift = offsetOf(node, edge.near) - offsetOf(edge.node, edge.far);
      cells[r + 1][edge.node.place] = { column, offset: direction > 0 ? offset + shift : offset - shift };
    }
  });
  return cells;
}

/**
 * Packs the columns against the left (`direction` 1) or the right (-1), after Brandes and Köpf, and
 * gives each row's x values. `packed` holds each row's x values when it has no room to spare.
 */
export function packColumns(rows, packed, direction) {
  const cells = stackColumns(rows, direction);
  cells.forEach((row, r) => {
    for (let i = 1; i < row.length; i++) {
      const leader = row[direction > 0 ? i - 1 : i];
      const { column, offset } = row[direction > 0 ? i : i - 1];
      const distance = packed[r][i] - packed[r][i - 1] + leader.offset - offset;
      leader.column.followers = append(leader.column.followers, { column, distance });
      column.waiting++;
    }
  });

  const outermost = new Set(cells.map((row) => row[direction > 0 ? 0 : row.length - 1].column));
  const queue = [...outermost].filter(({ waiting }) => !waiting);
  for (const { x, followers } of queue) {
    for (const { column, distance } of followers) {
      column.x = Math.max(column.x, x + distance);
      if (!--column.waiting) queue.push(column);
    }
  }
  return cells.map((row) => row.map(({ column, offset }) => (direction * (column.x + offset)) | 0));
}
