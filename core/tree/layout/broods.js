import { linkTo } from '../buildTree.js';

/** Splits a child's parent links into pairs of one kind, couples first, and lone parents. */
function pairParents(tree, links) {
  if (links.length === 1 || (links.length === 2 && links[0].kind === links[1].kind)) return [links];
  const unpaired = new Set(links);
  const groups = [];
  for (const link of unpaired) {
    const alike = links.filter((other) => other !== link && other.kind === link.kind);
    const mate = alike.find(
      (other) => unpaired.has(other) && (alike.length === 1 || linkTo(tree.partners[link.to], other.to)),
    );
    unpaired.delete(link);
    unpaired.delete(mate);
    groups.push(mate ? [link, mate] : [link]);
  }
  return groups;
}

/** A brood is the children, eldest first, whom one or two parents have by one kind of link. */
export function findBroods(tree) {
  const broods = [];
  const byParent = tree.persons.map(() => null);
  tree.parents.forEach((links, child) => {
    if (!links.length) return;
    for (const group of pairParents(tree, links)) {
      const { to: younger, kind } = group[group.length - 1];
      const known = (byParent[younger] ??= []);
      let brood = known.find((each) => each.parents[0] === group[0].to && each.kind === kind);
      if (!brood) {
        brood = { type: 'parent', kind, parents: group.map(({ to }) => to), children: [] };
        known.push(brood);
        broods.push(brood);
      }
      brood.children.push(child);
    }
  });
  return broods;
}

/** Whom each person should sit beside: their partners, and anyone else they have a child with. */
export function findMates(tree, broods) {
  const mates = tree.partners.map((links) => links.map(({ to }) => to));
  for (const { parents } of broods) {
    if (parents.length < 2 || mates[parents[1]].includes(parents[0])) continue;
    mates[parents[0]].push(parents[1]);
    mates[parents[1]].push(parents[0]);
  }
  return mates;
}
