import { append } from '../lists.js';
import { seatPartners } from './seating.js';

/** Everyone joined to `first` by a chain of unions. `claim` says whether a person is still free to join. */
function gather(mates, first, claim) {
  let members = [first];
  claim(first);
  for (let i = 0; i < members.length; i++) {
    const others = mates[members[i]];
    for (let j = 0; j < others.length; j++) if (claim(others[j])) members = append(members, others[j]);
  }
  return members;
}

/** A circle is the people who would share a block. `waiting` counts their parents still unplaced. */
function findCircles(tree, mates) {
  const circleOf = tree.persons.map(() => null);
  let circle = null;
  const claim = (person) => {
    if (circleOf[person]) return false;
    circleOf[person] = circle;
    circle.waiting += tree.parents[person].length;
    return true;
  };
  for (let first = 0; first < circleOf.length; first++) {
    if (circleOf[first]) continue;
    circle = { members: null, waiting: 0 };
    circle.members = gather(mates, first, claim);
  }
  return circleOf;
}

/**
 * Gathers partners into blocks, each a list of people from left to right, with parents' blocks before
 * their children's. A couple is parted only where sharing a row would put someone above a parent.
 */
export function formBlocks(tree, mates) {
  const circleOf = findCircles(tree, mates);
  const waiting = tree.parents.map((links) => links.length);
  const isPlaced = new Uint8Array(waiting.length);
  const blocks = [];
  const ready = [];
  circleOf.forEach((circle, person) => circle.waiting || ready.push(person));

  function stopWaiting(person, count) {
    const circle = circleOf[person];
    waiting[person] -= count;
    circle.waiting -= count;
    if (!circle.waiting) circle.members.forEach((member) => ready.push(member));
  }

  function claim(person) {
    if (waiting[person] || isPlaced[person]) return false;
    isPlaced[person] = 1;
    return true;
  }

  const release = ({ to }) => waiting[to] && stopWaiting(to, 1);
  const releaseChildren = (person) => tree.children[person].forEach(release);

  function place(first) {
    const members = gather(mates, first, claim);
    blocks.push(seatPartners(tree, mates, members));
    members.forEach(releaseChildren);
  }

  const awaitedBy = (person) =>
    waiting[person]
      ? tree.parents[person].find(({ to }) => !isPlaced[to]).to
      : circleOf[person].members.find((member) => waiting[member]);

  // Someone in the loop goes ahead of their partner or, in a loop of parents alone, of their parents.
  function breakDeadlock(start) {
    const seen = new Set();
    let person = start;
    for (; !seen.has(person); person = awaitedBy(person)) seen.add(person);
    const trail = [...seen];
    const loop = trail.slice(trail.indexOf(person));
    const leader = loop.find((member) => !waiting[member]);
    if (leader === undefined) stopWaiting(person, waiting[person]);
    else place(leader);
  }

  for (let next = 0, eldest = 0; eldest < waiting.length;) {
    if (isPlaced[eldest]) eldest++;
    else if (next === ready.length) breakDeadlock(eldest);
    else if (isPlaced[ready[next]]) next++;
    else place(ready[next]);
  }
  return blocks;
}
