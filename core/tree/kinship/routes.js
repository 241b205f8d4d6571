import { isLineal } from '../buildTree.js';

// A route is its last step, which points back along the others, so routes share their beginnings.
const startAt = (person) => ({ person, move: null, kind: null, previous: null, length: 0, up: 0 });

const extend = (previous, move, { to, kind }) => ({
  person: to,
  move,
  kind,
  previous,
  length: previous.length + 1,
  up: previous.up + (move === 'parents' ? 1 : 0),
});

const isDirect = ({ length, up }) => up === 0 || up === length;

/** A route's steps in order, beginning with the person it starts from. */
export function stepsOf(route) {
  const steps = [];
  for (let step = route; step; step = step.previous) steps.push(step);
  return steps.reverse();
}

/** The shortest route to each relative that climbs to a common ancestor and then only descends. */
export function findLinealRoutes(tree, from) {
  const queue = [startAt(from)];
  const routes = new Map([[from, queue[0]]]);
  const climbed = new Set([from]);
  // Of two routes as short, a direct line wins: a grandfather rather than an uncle.
  const isBest = (route) => {
    const known = routes.get(route.person);
    return !known || (route.length === known.length && isDirect(route) && !isDirect(known));
  };
  const take = (route) => {
    queue.push(route);
    if (isBest(route)) routes.set(route.person, route);
  };
  for (const route of queue) {
    if (route.move !== 'children') {
      for (const link of tree.parents[route.person]) {
        if (!isLineal(link) || climbed.has(link.to)) continue;
        climbed.add(link.to);
        take(extend(route, 'parents', link));
      }
    }
    for (const link of tree.children[route.person]) {
      const descent = extend(route, 'children', link);
      if (isLineal(link) && isBest(descent)) take(descent);
    }
  }
  return routes;
}

const MOVES = ['partners', 'parents', 'children'];

/** The shortest route to everyone who is connected at all. */
export function findShortestRoutes(tree, from) {
  const routes = new Map([[from, startAt(from)]]);
  for (const route of routes.values()) {
    for (const move of MOVES) {
      for (const link of tree[move][route.person]) {
        if (!routes.has(link.to)) routes.set(link.to, extend(route, move, link));
      }
    }
  }
  return routes;
}
