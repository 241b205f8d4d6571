const CELL_SIZE = 512;
const CELL_WIDTH_FACTOR = 8;

// A cell is a flat array of `index, left, top, right, bottom` for each box. Scanning one object per box misses the
// CPU cache in a large tree.
const VALUES_PER_BOX = 5;

/** Returns a spatial index of boxes within `bounds`, each of which belongs to the item at some index of `items`. */
function createBoxIndex(items, bounds) {
  const rowCount = Math.floor(bounds.bottom / CELL_SIZE) + 1;
  // A wide box goes in a grid of wider cells, so that it never fills more than two in a row.
  const gridByCellWidth = new Map();

  function visitCells(box, cellWidth, visit) {
    const right = Math.min(box.right, bounds.right);
    const bottom = Math.min(box.bottom, bounds.bottom);
    const firstColumn = Math.floor(Math.max(box.left, bounds.left) / cellWidth);
    const firstRow = Math.floor(Math.max(box.top, bounds.top) / CELL_SIZE);
    for (let column = firstColumn; column * cellWidth <= right; column++) {
      for (let row = firstRow; row * CELL_SIZE <= bottom; row++) visit(column * rowCount + row);
    }
  }

  return {
    addBox(index, box) {
      let cellWidth = CELL_SIZE;
      while (cellWidth < box.right - box.left) cellWidth *= CELL_WIDTH_FACTOR;
      if (!gridByCellWidth.has(cellWidth)) gridByCellWidth.set(cellWidth, new Map());
      const grid = gridByCellWidth.get(cellWidth);
      visitCells(box, cellWidth, (key) => {
        if (!grid.has(key)) grid.set(key, []);
        grid.get(key).push(index, box.left, box.top, box.right, box.bottom);
      });
    },

    /** Returns the items that have a box touching `rectangle`, in the order of `items`. */
    findItems(rectangle) {
      const indexes = [];
      gridByCellWidth.forEach((grid, cellWidth) =>
        visitCells(rectangle, cellWidth, (key) => collectMatches(grid.get(key) ?? [], rectangle, indexes)),
      );
      const matches = [];
      for (const index of new Uint32Array(indexes).sort()) {
        if (items[index] !== matches.at(-1)) matches.push(items[index]);
      }
      return matches;
    },
  };
}

/** Appends to `indexes` the item index of each box in `cell` that touches the rectangle. */
function collectMatches(cell, { left, top, right, bottom }, indexes) {
  for (let offset = 0; offset < cell.length; offset += VALUES_PER_BOX) {
    const overlapsHorizontally = cell[offset + 1] <= right && cell[offset + 3] >= left;
    if (overlapsHorizontally && cell[offset + 2] <= bottom && cell[offset + 4] >= top)
      indexes.push(cell[offset]);
  }
}

const getCardBox = ({ x, y, width, height }) => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

const getSegmentBox = (start, end) => ({
  left: Math.min(start.x, end.x),
  top: Math.min(start.y, end.y),
  right: Math.max(start.x, end.x),
  bottom: Math.max(start.y, end.y),
});

/**
 * Indexes a layout, and returns a query for the `{cards, lines}` that touch a rectangle `{left, top, right, bottom}`,
 * in the layout's order. The cost of a query depends on the rectangle, not on the size of the tree.
 */
export function viewFinder({ cards, lines, bounds }) {
  const cardIndex = createBoxIndex(cards, bounds);
  cards.forEach((card, index) => cardIndex.addBox(index, getCardBox(card)));

  const lineIndex = createBoxIndex(lines, bounds);
  lines.forEach(({ points }, index) => {
    for (let end = 1; end < points.length; end++)
      lineIndex.addBox(index, getSegmentBox(points[end - 1], points[end]));
  });

  return (rectangle) => ({ cards: cardIndex.findItems(rectangle), lines: lineIndex.findItems(rectangle) });
}
