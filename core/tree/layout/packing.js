import { boxAround } from './lines.js';
import { CARD_HEIGHT, CARD_WIDTH, ISLAND_GAP } from './sizes.js';

const WIDTH_TO_HEIGHT = 1.5;

function measure({ cards, lines }) {
  const centres = boxAround(cards);
  let left = centres.left - CARD_WIDTH / 2;
  let right = centres.right + CARD_WIDTH / 2;
  const widen = ({ x }) => {
    if (x < left) left = x;
    if (x > right) right = x;
  };
  lines.forEach(({ points }) => points.forEach(widen));
  return { cards, lines, left, width: right - left, height: centres.bottom + CARD_HEIGHT / 2 };
}

function fillShelves(islands) {
  const area = islands.reduce(
    (sum, { width, height }) => sum + (width + ISLAND_GAP) * (height + ISLAND_GAP),
    0,
  );
  const limit = islands.reduce((most, { width }) => Math.max(most, width), Math.sqrt(area * WIDTH_TO_HEIGHT));
  const shelves = [];
  let shelf = null;
  for (const island of islands) {
    if (!shelf || shelf.width + ISLAND_GAP + island.width > limit) {
      shelf = { islands: [], width: -ISLAND_GAP, height: 0 };
      shelves.push(shelf);
    }
    shelf.islands.push(island);
    shelf.width += ISLAND_GAP + island.width;
    shelf.height = Math.max(shelf.height, island.height);
  }
  return shelves;
}

function addIsland(layout, island, left, top) {
  const move = (point) => {
    point.x += left - island.left;
    point.y += top;
  };
  for (const card of island.cards) {
    move(card);
    layout.cards.push(card);
  }
  for (const line of island.lines) {
    line.points.forEach(move);
    line.box = boxAround(line.points);
    layout.lines.push(line);
  }
}

/** Sets the islands' drawings on centred shelves, the most populous first, from the origin. */
export function packIslands(drawings) {
  const shelves = fillShelves(drawings.map(measure).sort((a, b) => b.cards.length - a.cards.length));
  const right = shelves.reduce((most, { width }) => Math.max(most, width), 0);
  const layout = { cards: [], lines: [], bounds: { left: 0, top: 0, right, bottom: 0 } };
  let top = 0;
  for (const shelf of shelves) {
    let left = Math.floor((right - shelf.width) / 2);
    for (const island of shelf.islands) {
      addIsland(layout, island, left, top);
      left += island.width + ISLAND_GAP;
    }
    layout.bounds.bottom = top + shelf.height;
    top += shelf.height + ISLAND_GAP;
  }
  return layout;
}
