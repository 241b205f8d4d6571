import { append, NONE, sortShort } from './lists.js';

const CELL = 512;
const GROWTH = 8;

const meets = (a, b) => a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

/**
 * Indexes a layout, and gives a query for the `{cards, lines}` that touch a rectangle
 * `{left, top, right, bottom}`, in the layout's order. Its cost follows the rectangle, not the tree.
 */
export function viewFinder({ cards, lines, bounds }) {
  const rowCount = Math.floor(bounds.bottom / CELL) + 1;
  // A long line goes in a grid of wider cells, so that it never fills more than two in a row.
  const grids = new Map();

  function eachCell(box, cellWidth, visit) {
    for (let column = Math.floor(box.left / cellWidth); column * cellWidth <= box.right; column++) {
      for (let row = Math.floor(box.top / CELL); row * CELL <= box.bottom; row++) {
        visit(column * rowCount + row);
      }
    }
  }

  function add(group, index, left, top, right, bottom) {
    const entry = { group, index, left, top, right, bottom };
    let cellWidth = CELL;
    while (cellWidth < right - left) cellWidth *= GROWTH;
    if (!grids.has(cellWidth)) grids.set(cellWidth, new Map());
    const grid = grids.get(cellWidth);
    eachCell(entry, cellWidth, (key) => grid.set(key, append(grid.get(key) ?? NONE, entry)));
  }

  cards.forEach(({ x, y, width, height }, index) =>
    add('cards', index, x - width / 2, y - height / 2, x + width / 2, y + height / 2),
  );
  lines.forEach(({ points }, index) => {
    for (let i = 1; i < points.length; i++) {
      const a = points[i - 1];
      const b = points[i];
      add('lines', index, Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
    }
  });

  return (rectangle) => {
    const view = {
      left: Math.max(rectangle.left, bounds.left),
      top: Math.max(rectangle.top, bounds.top),
      right: Math.min(rectangle.right, bounds.right),
      bottom: Math.min(rectangle.bottom, bounds.bottom),
    };
    const found = { cards: new Set(), lines: new Set() };
    grids.forEach((grid, cellWidth) =>
      eachCell(view, cellWidth, (key) => {
        for (const entry of grid.get(key) ?? NONE)
          if (meets(entry, rectangle)) found[entry.group].add(entry.index);
      }),
    );
    const pick = (items, indexes) => sortShort([...indexes], (a, b) => a - b).map((index) => items[index]);
    return { cards: pick(cards, found.cards), lines: pick(lines, found.lines) };
  };
}
