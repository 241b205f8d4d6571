import { findLinealRoutes, findShortestRoutes, stepsOf } from './routes.js';
import { termOfRoute } from './terms.js';

/** Walks the tree once from one person, and gives a look-up from any id to what `findKinship` gives. */
export function kinshipFinder(tree, fromId) {
  const from = tree.indexOf.get(fromId);
  if (from === undefined) return () => null;
  const linealRoutes = findLinealRoutes(tree, from);
  const shortestRoutes = findShortestRoutes(tree, from);

  function describe(person) {
    const [lineal, shortest] = [linealRoutes.get(person), shortestRoutes.get(person)];
    if (!shortest) return null;
    const linealTerm = lineal ? termOfRoute(tree, lineal) : null;
    const nearerTerm = !lineal || shortest.length < lineal.length ? termOfRoute(tree, shortest) : null;
    // A wife who is also a third cousin is a wife first.
    const isNearer = !lineal || (nearerTerm?.length === 1 && nearerTerm[0].role !== 'relative');
    return {
      up: lineal ? lineal.up : null,
      down: lineal ? lineal.length - lineal.up : null,
      path: stepsOf(isNearer ? shortest : lineal).map((step) => tree.persons[step.person].id),
      term: isNearer ? nearerTerm : linealTerm,
      alsoTerm: isNearer ? linealTerm : null,
    };
  }

  const known = new Map();
  return (toId) => {
    if (!known.has(toId)) known.set(toId, describe(tree.indexOf.get(toId)));
    return known.get(toId);
  };
}

/**
 * What `toId` is to `fromId`: `{up, down, path, term, alsoTerm}`, or null when nothing connects them.
 * `path` lists the ids that `term` runs through. `alsoTerm` is a tie by descent behind a nearer one.
 */
export const findKinship = (tree, fromId, toId) => kinshipFinder(tree, fromId)(toId);
