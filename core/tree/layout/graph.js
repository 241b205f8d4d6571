import { formBlocks } from './blocks.js';
import { findBroods, findMates } from './broods.js';
import { assignRows } from './generations.js';
import { PARTNER_GAP, SEAT_WIDTH } from './sizes.js';

// The same parents may have broods of several kinds, and each needs a stem of its own.
const STEM_OFFSETS = { birth: 0, adoptive: 5, step: -5, foster: 10 };
const UNION_OFFSET = -22;

/**
 * A node is a block of partners or, with no members, the room for a line to pass through a row.
 * `place` is its turn in the row, and `facing` is -1 when its members run from right to left.
 * `ups` and `downs` are its edges `{node, near, far}`: the node at the other end, and where the edge
 * meets this one and that one, from -0.5 to 0.5 of their widths.
 */
const createNode = (id, members, row) => ({
  id,
  members,
  width: Math.max(0, members.length * SEAT_WIDTH - PARTNER_GAP),
  row,
  place: 0,
  facing: 1,
  ups: [],
  downs: [],
  fans: [],
  x: NaN,
  key: NaN,
  mark: null,
});

export const portAt = (node, seat) => (seat + 0.5) / node.members.length - 0.5;

/** How far a port lies to the right of its node's centre. */
export const offsetOf = (node, port) => node.facing * port * node.width;

export const xOf = (node, port) => Math.round(node.x + offsetOf(node, port));

/** Where a brood's line leaves its block: under a lone parent, or beside the less partnered of two. */
function portOf({ parents, kind }, { nodeOf, seatOf }, mates) {
  const first = parents[0];
  const last = parents[parents.length - 1];
  const outer = mates[first].length < mates[last].length ? first : last;
  const inwards = Math.sign(seatOf[first] + seatOf[last] - 2 * seatOf[outer]);
  return portAt(
    nodeOf[outer],
    seatOf[outer] + inwards / 2 + (STEM_OFFSETS[kind] ?? UNION_OFFSET) / SEAT_WIDTH,
  );
}

/** Broods whose lines run downwards from one block. A parted couple's line is routed as one too. */
function listDescents(tree, broods, nodeOf) {
  const descents = [];
  const add = ({ type, kind }, parents, all) => {
    // Only a link that makes someone their own ancestor runs upwards, and it is left undrawn.
    const children = all.filter((child) => nodeOf[child].id > nodeOf[parents[0]].id);
    if (children.length) descents.push({ type, kind, parents, children });
  };
  for (const brood of broods) {
    const { parents, children } = brood;
    if (nodeOf[parents[0]] === nodeOf[parents[parents.length - 1]]) add(brood, parents, children);
    else parents.forEach((parent) => add(brood, [parent], children));
  }
  tree.partners.forEach((links, person) => {
    for (const { to, kind } of links) {
      if (nodeOf[to] !== nodeOf[person]) add({ type: 'spouse', kind }, [person], [to]);
    }
  });
  return descents;
}

/** A fan is the part of a brood's line between two rows: it runs from one port to its `ends`. */
function addFans(brood, firstPort, { nodes, nodeOf, seatOf }, births) {
  let node = nodeOf[brood.parents[0]];
  for (let port = firstPort; node; port = 0) {
    const row = node.row + 1;
    const ends = [];
    let passage = null;
    for (const person of brood.children) {
      const home = nodeOf[person];
      if (home.row === row) {
        ends.push({ node: home, port: portAt(home, seatOf[person]), person, birth: births[person] });
      } else if (home.row > row && !passage) {
        passage = createNode(nodes.length, [], row);
        nodes.push(passage);
        ends.push({ node: passage, port: 0, person: -1, birth: births[person] });
      }
    }
    for (const end of ends) {
      node.downs.push({ node: end.node, near: port, far: end.port });
      end.node.ups.push({ node, near: end.port, far: port });
    }
    node.fans.push({ brood, port, ends });
    node = passage;
  }
}

/** Splits the nodes into islands that no line joins, each with its rows counted from 0. */
function splitIslands(nodes) {
  const islands = [];
  for (const first of nodes) {
    if (first.mark) continue;
    const island = [first];
    const visit = ({ node }) => {
      if (!node.mark) island.push(node);
      node.mark = island;
    };
    first.mark = island;
    let top = first.row;
    for (const node of island) {
      top = Math.min(top, node.row);
      node.ups.forEach(visit);
      node.downs.forEach(visit);
    }
    for (const node of island) node.row -= top;
    islands.push(island);
  }
  return islands;
}

/** Turns a tree into islands of nodes, whose edges each join one row to the next. */
export function buildIslands(tree) {
  const broods = findBroods(tree);
  const mates = findMates(tree, broods);
  const nodes = formBlocks(tree, mates).map((members, id) => createNode(id, members, 0));
  const nodeOf = tree.persons.map(() => null);
  const seatOf = new Int32Array(nodeOf.length);
  for (const node of nodes) {
    node.members.forEach((person, seat) => {
      nodeOf[person] = node;
      seatOf[person] = seat;
    });
  }

  const descents = listDescents(tree, broods, nodeOf);
  const pairs = [];
  for (const { parents, children } of descents) {
    for (const child of children) pairs.push({ upper: nodeOf[parents[0]].id, lower: nodeOf[child].id });
  }
  assignRows(nodes.length, pairs).forEach((row, id) => (nodes[id].row = row));

  const graph = { nodes, nodeOf, seatOf };
  for (const brood of descents) addFans(brood, portOf(brood, graph, mates), graph, tree.births);
  return splitIslands(nodes);
}
