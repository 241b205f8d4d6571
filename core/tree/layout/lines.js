/** The smallest rectangle round some points. */
export function boxAround(points) {
  const box = { left: points[0].x, top: points[0].y, right: points[0].x, bottom: points[0].y };
  for (let i = 1; i < points.length; i++) {
    const { x, y } = points[i];
    if (x < box.left) box.left = x;
    if (x > box.right) box.right = x;
    if (y < box.top) box.top = y;
    if (y > box.bottom) box.bottom = y;
  }
  return box;
}

/** A line from one or two parents to a child, or from one partner to another. Packing sets its box. */
export function createLine(tree, { type, kind }, from, to, points) {
  const fromIds = from.map((person) => tree.persons[person].id);
  const toId = tree.persons[to].id;
  return { id: `${type} ${fromIds[0]} ${toId}`, type, kind, fromIds, toId, points, box: null };
}

/** The lines to light for a kinship's path, with the couple's line that a child's line hangs from. */
export function linesOnPath({ lines }, path) {
  const turnOf = new Map(path.map((id, turn) => [id, turn]));
  const isStep = ({ fromIds, toId }) =>
    turnOf.has(toId) && fromIds.some((id) => Math.abs(turnOf.get(id) - turnOf.get(toId)) === 1);
  const steps = lines.filter(isStep);
  const couples = steps.map(({ fromIds }) => fromIds).filter((ids) => ids.length === 2);
  const carriesStep = ({ type, fromIds: [fromId], toId }) =>
    type !== 'parent' &&
    (turnOf.has(fromId) || turnOf.has(toId)) &&
    couples.some((ids) => ids.includes(fromId) && ids.includes(toId));
  return [...new Set([...steps, ...lines.filter(carriesStep)])];
}
