export const AVATAR_PX = 48;
const GAP_PX = 4;

const buildBox = ({ x, y }, { width, height }) => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

export const areOverlapping = (a, b) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

const isInside = (box, mapSize) =>
  box.left >= 0 &&
  box.top >= 0 &&
  box.left + box.width <= mapSize.width &&
  box.top + box.height <= mapSize.height;

/** Returns the boxes of a label of `size` below, above, right of and left of `pin`, in order of preference. */
function listCandidateBoxes({ x, y }, size) {
  const offsetX = (AVATAR_PX + size.width) / 2 + GAP_PX;
  const offsetY = (AVATAR_PX + size.height) / 2 + GAP_PX;
  const centers = [
    { x, y: y + offsetY },
    { x, y: y - offsetY },
    { x: x + offsetX, y },
    { x: x - offsetX, y },
  ];
  return centers.map((center) => buildBox(center, size));
}

/**
 * Returns a Map from pin id to the box of its label, which is inside the map and overlaps no pin, other label or
 * `reservedBoxes`. A pin is absent if it has no such position, or no entry in `labelSizeById` yet.
 */
export function layOutLabels(pins, { labelSizeById, mapSize, reservedBoxes = [] }) {
  const pinBoxes = pins.map((pin) => buildBox(pin, { width: AVATAR_PX, height: AVATAR_PX }));
  const occupiedBoxes = [...reservedBoxes, ...pinBoxes];
  const isAvailable = (box) =>
    isInside(box, mapSize) && !occupiedBoxes.some((other) => areOverlapping(box, other));
  const labelBoxById = new Map();
  for (const pin of pins.filter(({ id }) => labelSizeById[id])) {
    const box = listCandidateBoxes(pin, labelSizeById[pin.id]).find(isAvailable);
    if (!box) continue;
    labelBoxById.set(pin.id, box);
    occupiedBoxes.push(box);
  }
  return labelBoxById;
}
