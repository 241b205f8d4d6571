import { isLineal, linkTo, reach } from './buildTree.js';

export const personOf = (tree, id) => tree.persons[tree.indexOf.get(id)] ?? null;

const listOf = (group) => (tree, id) =>
  (tree[group][tree.indexOf.get(id)] ?? []).map(({ to, kind, relation }) => ({
    person: tree.persons[to],
    kind,
    relation,
  }));

/** Each gives `[{person, kind, relation}]`, eldest first. */
export const parentsOf = listOf('parents');
export const childrenOf = listOf('children');
export const partnersOf = listOf('partners');

/** What two children of `parent` are to each other. A parent missing from the record makes nobody half. */
export function siblingKind(tree, parent, a, b) {
  const [first, second] = [a, b].map((child) => linkTo(tree.parents[child], parent));
  const { kind } = first.rank > second.rank ? first : second;
  if (kind !== 'birth') return kind;
  const [ofA, ofB] = [a, b].map((child) =>
    tree.parents[child].filter((link) => link.kind === 'birth' && link.to !== parent),
  );
  return ofA.length && ofB.length && !ofA.some(({ to }) => linkTo(ofB, to)) ? 'half' : 'full';
}

const CLOSEST_FIRST = ['full', 'half', 'adoptive', 'step', 'foster'];

/** `[{person, kind}]`, eldest first. The children of a parent's present spouse are step siblings. */
export function siblingsOf(tree, id) {
  const self = tree.indexOf.get(id);
  const ranks = new Map();
  const note = (sibling, kind) =>
    ranks.set(sibling, Math.min(ranks.get(sibling) ?? Infinity, CLOSEST_FIRST.indexOf(kind)));

  for (const parent of tree.parents[self] ?? []) {
    for (const { to } of tree.children[parent.to]) note(to, siblingKind(tree, parent.to, self, to));
    if (!isLineal(parent)) continue;
    for (const partner of tree.partners[parent.to].filter(({ kind }) => kind === 'married')) {
      for (const { to } of tree.children[partner.to].filter(isLineal)) note(to, 'step');
    }
  }
  ranks.delete(self);
  return [...ranks]
    .sort(([a], [b]) => a - b)
    .map(([sibling, rank]) => ({ person: tree.persons[sibling], kind: CLOSEST_FIRST[rank] }));
}

/** Whether a new parent link, of any kind, would make someone their own ancestor. */
export function wouldBeOwnAncestor(tree, parentId, childId) {
  if (parentId === childId) return true;
  const parent = tree.indexOf.get(parentId);
  return parent !== undefined && reach(tree.parents, [parent]).has(tree.indexOf.get(childId));
}
