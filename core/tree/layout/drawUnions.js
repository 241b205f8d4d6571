import { linkTo } from '../buildTree.js';
import { assignLanes } from './lanes.js';
import { createLine } from './lines.js';
import { CARD_HEIGHT, CARD_WIDTH, LANE_GAP, SEAT_WIDTH } from './sizes.js';

/** The pairs in a row to be joined: partners, and parents of one child with no union on record. */
function listUnions(tree, row, cardOf, y) {
  const unions = [];
  for (const { members, fans } of row) {
    if (members.length < 2) continue;
    const first = unions.length;
    for (const a of members) {
      for (const { to: b, kind } of tree.partners[a]) {
        if (a < b && cardOf[b]?.y === y) unions.push({ type: 'spouse', kind, a, b });
      }
    }
    for (const { brood } of fans) {
      if (brood.parents.length < 2) continue;
      const [a, b] = brood.parents;
      const isJoined = linkTo(tree.partners[b], a) || unions.slice(first).some((u) => u.a === a && u.b === b);
      if (!isJoined) unions.push({ type: 'coparent', kind: brood.kind, a, b });
    }
  }
  return unions;
}

/**
 * Joins a row's couples: neighbours straight across, others by a bracket under the cards between them.
 * Gives the `bottom` of it all, and `startOf(parents)`, the y at which their children's line starts.
 */
export function drawUnions({ tree, cardOf, lines }, row, y) {
  const cardBottom = y + CARD_HEIGHT / 2;
  const draw = (union, points) => lines.push(createLine(tree, union, [union.a], union.b, points));
  const brackets = [];
  for (const union of listUnions(tree, row, cardOf, y)) {
    const left = Math.min(cardOf[union.a].x, cardOf[union.b].x);
    const right = Math.max(cardOf[union.a].x, cardOf[union.b].x);
    const seats = Math.round((right - left) / SEAT_WIDTH);
    if (seats === 1) {
      draw(union, [
        { x: left + CARD_WIDTH / 2, y },
        { x: right - CARD_WIDTH / 2, y },
      ]);
    } else {
      // A longer bracket starts nearer the card's middle, so that one person's brackets nest.
      const inset = Math.ceil((CARD_WIDTH * 0.6) / seats);
      brackets.push({ left: left + inset, right: right - inset, lane: 0, union });
    }
  }

  const laneCount = assignLanes(brackets.sort((p, q) => p.right - p.left - (q.right - q.left)));
  const depths = new Map();
  for (const { left, right, lane, union } of brackets) {
    const depth = cardBottom + (lane + 1) * LANE_GAP;
    depths.set(`${union.a},${union.b}`, depth);
    draw(union, [
      { x: left, y: cardBottom },
      { x: left, y: depth },
      { x: right, y: depth },
      { x: right, y: cardBottom },
    ]);
  }
  return {
    bottom: cardBottom + laneCount * LANE_GAP,
    startOf: (parents) => (parents.length < 2 ? cardBottom : (laneCount && depths.get(parents.join())) || y),
  };
}
