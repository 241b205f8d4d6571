import { append, NONE } from '../lists.js';
import { formBlocks } from './blocks.js';
import { findBroods, findMates } from './broods.js';
import { assignRows } from './generations.js';
import { createNode, portAt } from './node.js';

/** Where a brood's line leaves its block: under a lone parent, or beside the less partnered of two. */
function portOf({ parents }, { nodeOf, seatOf }, mates) {
  const first = parents[0];
  const last = parents[parents.length - 1];
  const outer = mates[first].length < mates[last].length ? first : last;
  const inwards = Math.sign(seatOf[first] + seatOf[last] - 2 * seatOf[outer]);
  return portAt(nodeOf[outer], seatOf[outer] + inwards / 2);
}

/** Broods whose lines run downwards from one block. A parted couple's line is routed as one too. */
function listDescents(tree, broods, nodeOf) {
  const descents = [];
  function add(brood) {
    // Only a link that makes someone their own ancestor runs upwards, and it is left undrawn.
    const isBelow = (child) => nodeOf[child].id > nodeOf[brood.parents[0]].id;
    if (brood.children.every(isBelow)) descents.push(brood);
    else if (brood.children.some(isBelow))
      descents.push({ ...brood, children: brood.children.filter(isBelow) });
  }
  broods.forEach((brood) => {
    const { parents } = brood;
    if (nodeOf[parents[0]] === nodeOf[parents[parents.length - 1]]) add(brood);
    else for (const parent of parents) add({ ...brood, parents: [parent] });
  });
  tree.partners.forEach((links, person) => {
    for (let i = 0; i < links.length; i++) {
      const { to, kind, rank } = links[i];
      if (nodeOf[to] !== nodeOf[person])
        add({ type: 'spouse', kind, rank, parents: [person], children: [to] });
    }
  });
  return descents;
}

function addEdge(upper, upperPort, { node, port }) {
  // A child sits under their closest parents, whatever other links they have to the same block.
  if (node.ups.length && node.ups.some((edge) => edge.node === upper && edge.near === port)) return;
  upper.downs = append(upper.downs, { node, near: upperPort, far: port });
  node.ups = append(node.ups, { node: upper, near: port, far: upperPort });
}

/** A fan is the part of a brood's line between two rows: it runs from one port to its `ends`. */
function addFans(brood, firstPort, { nodes, nodeOf, seatOf }, births) {
  let node = nodeOf[brood.parents[0]];
  for (let port = firstPort; node; port = 0) {
    const row = node.row + 1;
    let ends = NONE;
    let passage = null;
    for (let i = 0; i < brood.children.length; i++) {
      const person = brood.children[i];
      const home = nodeOf[person];
      const birth = births[person];
      if (home.row === row) {
        ends = append(ends, { node: home, port: portAt(home, seatOf[person]), person, birth });
      } else if (home.row > row && !passage) {
        passage = createNode(nodes.length, NONE, row);
        nodes.push(passage);
        ends = append(ends, { node: passage, port: 0, person, birth });
      }
    }
    for (let i = 0; i < ends.length; i++) addEdge(node, port, ends[i]);
    node.fans = append(node.fans, { brood, port, ends });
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
  nodes.forEach((node) => {
    node.members.forEach((person, seat) => {
      nodeOf[person] = node;
      seatOf[person] = seat;
    });
  });

  const descents = listDescents(tree, broods, nodeOf);
  const ties = [];
  descents.forEach(({ parents, children }) =>
    children.forEach((child) => ties.push({ upper: nodeOf[parents[0]], lower: nodeOf[child] })),
  );
  assignRows(nodes, ties);

  const graph = { nodes, nodeOf, seatOf };
  descents.forEach((brood) => addFans(brood, portOf(brood, graph, mates), graph, tree.births));
  return splitIslands(nodes);
}
