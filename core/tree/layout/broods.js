import { isLineal, linkTo } from '../buildTree.js';
import { append, NONE, sortShort } from '../lists.js';

/** Splits a child's parent links into pairs of one kind, couples first, and lone parents. */
function pairParents(tree, links) {
  const unpaired = new Set(links);
  const groups = [];
  for (const link of unpaired) {
    const alike = links.filter((other) => other !== link && other.kind === link.kind);
    const isOnlyPair = alike.length === 1 && isLineal(link);
    const mate = alike.find(
      (other) => unpaired.has(other) && (isOnlyPair || linkTo(tree.partners[link.to], other.to)),
    );
    unpaired.delete(link);
    unpaired.delete(mate);
    groups.push(mate ? [link, mate] : [link]);
  }
  return groups;
}

/** A brood is the children, eldest first, whom one or two parents have by one kind of link. Births come first. */
export function findBroods(tree) {
  const broods = [];
  const byParent = tree.persons.map(() => NONE);

  function addChild(child, links) {
    const elder = links[0].to;
    const { to: younger, kind, rank } = links[links.length - 1];
    const known = byParent[younger].find((brood) => brood.parents[0] === elder && brood.kind === kind);
    if (known) {
      known.children = append(known.children, child);
      return;
    }
    const parents = elder === younger ? [elder] : [elder, younger];
    const brood = { type: 'parent', kind, rank, parents, children: [child] };
    byParent[younger] = append(byParent[younger], brood);
    broods.push(brood);
  }

  tree.parents.forEach((links, child) => {
    if (links.length === 1 || (links.length === 2 && links[0].kind === links[1].kind)) addChild(child, links);
    else if (links.length) for (const group of pairParents(tree, links)) addChild(child, group);
  });
  return sortShort(broods, (a, b) => a.rank - b.rank);
}

/** Whom each person should sit beside: their partners, and anyone else they have a child with. */
export function findMates(tree, broods) {
  const personOfLink = ({ to }) => to;
  const mates = tree.partners.map((links) => (links.length ? links.map(personOfLink) : NONE));
  broods.forEach(({ parents }) => {
    if (parents.length < 2 || mates[parents[1]].includes(parents[0])) return;
    const [a, b] = parents;
    mates[a] = append(mates[a], b);
    mates[b] = append(mates[b], a);
  });
  return mates;
}
