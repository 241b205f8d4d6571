import { NONE } from '../lists.js';
import { PARTNER_GAP, SEAT_WIDTH } from './sizes.js';

/**
 * A node is a block of partners or, with no members, the room for a line to pass through a row.
 * `place` is its turn in the row, and `facing` is -1 when its members run from right to left.
 * `ups` and `downs` are its edges `{node, near, far}`: the node at the other end, and where the edge
 * meets this one and that one, as ports: offsets from their centres when facing right.
 */
export const createNode = (id, members, row) => ({
  id,
  members,
  width: Math.max(0, members.length * SEAT_WIDTH - PARTNER_GAP),
  row,
  place: 0,
  facing: 1,
  ups: NONE,
  downs: NONE,
  fans: NONE,
  x: 0,
  // Working notes of the layout's steps, declared here so that all nodes keep one shape.
  cluster: null,
  key: 0,
  isTied: false,
  mark: null,
});

export const portAt = (node, seat) => ((2 * seat + 1 - node.members.length) * SEAT_WIDTH) >> 1;

/** How far a port lies to the right of its node's centre. */
export const offsetOf = (node, port) => (node.facing > 0 ? port : 0 - port);

export const xOf = (node, port) => node.x + offsetOf(node, port);
