import { buildTree, isLineal, reach } from './buildTree.js';

const SIDE_BY_SEX = { f: 'maternal', m: 'paternal' };

/** Step and foster parents head a side only for someone with no others; a bare placeholder never does. */
function headsOfSides(tree, viewerId) {
  const links = (tree.parents[tree.indexOf.get(viewerId)] ?? []).filter(
    ({ to }) => !tree.persons[to].unknown || tree.parents[to].length,
  );
  return (links.some(isLineal) ? links.filter(isLineal) : links).map(({ to }) => to);
}

/**
 * The viewer's sides as `[{side, parentId}]`, maternal first. `side` is 'parent' where the parent's sex
 * does not tell the sides apart, as with two mothers, and the side then goes by that parent's name.
 */
export function sidesOf(tree, viewerId) {
  const parents = headsOfSides(tree, viewerId).map((head) => tree.persons[head]);
  const sides = parents.map(({ id, sex }) => {
    const isOnlyOne = parents.filter((parent) => parent.sex === sex).length === 1;
    return { side: (isOnlyOne && SIDE_BY_SEX[sex]) || 'parent', parentId: id };
  });
  return ['maternal', 'paternal', 'parent'].flatMap((name) => sides.filter(({ side }) => side === name));
}

/** A parent's ancestors with all their descendants, and apart from them those who married in. */
function membersOfSide(tree, viewerId, parentId) {
  const heads = headsOfSides(tree, viewerId);
  const ancestors = reach(tree.parents, [tree.indexOf.get(parentId)], isLineal);
  const kin = reach(tree.children, [...ancestors, tree.indexOf.get(viewerId)], isLineal);
  const joined = new Set();
  for (const person of kin) {
    for (const { to } of [...tree.partners[person], ...tree.children[person]]) {
      if (!kin.has(to) && !heads.includes(to)) joined.add(to);
    }
  }
  return { kin, joined };
}

/** The tree of one side, ready for `layOutTree`. A side that no longer exists gives the whole tree. */
export function sideTree(tree, viewerId, parentId) {
  if (!sidesOf(tree, viewerId).some((side) => side.parentId === parentId)) return tree;
  const { kin, joined } = membersOfSide(tree, viewerId, parentId);
  const members = [...kin, ...joined];
  return buildTree({
    persons: members.map((person) => tree.persons[person]),
    relations: members
      .flatMap((person) => [...tree.parents[person], ...tree.partners[person]])
      .map(({ relation }) => relation),
  });
}

/** Gives a look-up from a person's id to `{side, parentId}`: one of `sidesOf`, or 'both' or 'none'. */
export function sideFinder(tree, viewerId) {
  const sides = sidesOf(tree, viewerId).map((side) => ({
    side,
    ...membersOfSide(tree, viewerId, side.parentId),
  }));
  return (id) => {
    const person = tree.indexOf.get(id);
    const byDescent = sides.filter(({ kin }) => kin.has(person));
    if (byDescent.length > 1) return { side: 'both', parentId: null };
    const found = byDescent.length ? byDescent : sides.filter(({ joined }) => joined.has(person));
    return found.length === 1 ? found[0].side : { side: 'none', parentId: null };
  };
}
