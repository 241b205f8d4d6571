import { linkTo } from '../buildTree.js';

/** Chooses who sits beside whom: at most two neighbours each, and no ring. */
function chooseNeighbours(tree, mates, members) {
  const neighbours = new Map(members.map((person) => [person, []]));
  const farEnd = new Map(members.map((person) => [person, person]));
  const pairs = members.flatMap((a) =>
    mates[a]
      .filter((b) => a < b && neighbours.has(b))
      .map((b) => ({
        a,
        b,
        isCouple: Number(Boolean(linkTo(tree.partners[a], b))),
        choices: Math.min(tree.partners[a].length, tree.partners[b].length),
        children: tree.children[b].filter(({ to }) => linkTo(tree.parents[to], a)).length,
      })),
  );
  // Seating first those who have no other partner leaves the most couples together.
  pairs.sort((p, q) => q.isCouple - p.isCouple || p.choices - q.choices || q.children - p.children);
  for (const { a, b } of pairs) {
    if (neighbours.get(a).length > 1 || neighbours.get(b).length > 1 || farEnd.get(a) === b) continue;
    neighbours.get(a).push(b);
    neighbours.get(b).push(a);
    const [endOfA, endOfB] = [farEnd.get(a), farEnd.get(b)];
    farEnd.set(endOfA, endOfB).set(endOfB, endOfA);
  }
  return neighbours;
}

function chainThrough(person, neighbours) {
  const [before = [], after = []] = neighbours.get(person).map((first) => {
    const arm = new Set([first]);
    for (const member of arm) for (const next of neighbours.get(member)) if (next !== person) arm.add(next);
    return [...arm];
  });
  return [...before.reverse(), person, ...after];
}

function seatMany(tree, mates, members) {
  const busiest = members.reduce((a, b) => (mates[b].length > mates[a].length ? b : a));
  if (
    members.length === 3 &&
    members.every((person) => mates[person].length === (person === busiest ? 2 : 1))
  ) {
    return [mates[busiest][0], busiest, mates[busiest][1]];
  }

  const neighbours = chooseNeighbours(tree, mates, members);
  const seats = new Map(chainThrough(busiest, neighbours).map((person, seat) => [person, seat]));
  let [first, last] = [0, seats.size - 1];
  // Further partners join at the end nearer to a sibling of theirs, or else to their partner.
  for (const [person, seat] of seats) {
    for (const mate of mates[person]) {
      if (seats.has(mate) || !neighbours.has(mate)) continue;
      const chain = chainThrough(mate, neighbours);
      if (chain.indexOf(mate) >= chain.length / 2) chain.reverse();
      const sibling = tree.parents[mate]
        .flatMap(({ to }) => tree.children[to])
        .find(({ to }) => seats.has(to));
      const near = sibling ? seats.get(sibling.to) : seat;
      const goesLeft = near - first < last - near;
      for (const member of chain) seats.set(member, goesLeft ? --first : ++last);
    }
  }
  return members.sort((a, b) => seats.get(a) - seats.get(b));
}

/** Puts people joined by unions in a line, with as many couples side by side as it can. */
export function seatPartners(tree, mates, members) {
  if (members.length > 2) return seatMany(tree, mates, members);
  return tree.persons[members[0]].sex === 'f' ? members.reverse() : members;
}
