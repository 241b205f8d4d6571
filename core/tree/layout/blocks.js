import { seatPartners } from './seating.js';

/** Groups everyone joined by a chain of unions. `waiting` counts the group's parents still unplaced. */
function findCircles(tree, mates) {
  const circleOf = tree.persons.map(() => null);
  tree.persons.forEach((_, first) => {
    if (circleOf[first]) return;
    const circle = { members: [first], waiting: 0 };
    circleOf[first] = circle;
    for (const person of circle.members) {
      circle.waiting += tree.parents[person].length;
      for (const mate of mates[person]) {
        if (circleOf[mate]) continue;
        circleOf[mate] = circle;
        circle.members.push(mate);
      }
    }
  });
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

  function place(first) {
    const members = [first];
    isPlaced[first] = 1;
    for (const person of members) {
      for (const mate of mates[person]) {
        if (isPlaced[mate] || waiting[mate]) continue;
        isPlaced[mate] = 1;
        members.push(mate);
      }
    }
    blocks.push(seatPartners(tree, mates, members));
    for (const person of members) {
      for (const { to } of tree.children[person]) if (waiting[to]) stopWaiting(to, 1);
    }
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
