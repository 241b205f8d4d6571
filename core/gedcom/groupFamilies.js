import { addTo, indexRelatives, pairKey } from './relatives.js';

const DETAILS = 'givenName surname birthName birthDate deathDate deceased birthPlace deathPlace notes'.split(
  ' ',
);

/** A placeholder that only joins siblings. GEDCOM says that with a family that has no parents. */
const onlyJoinsSiblings = ({ person, parents, spouses, children }) =>
  person.unknown &&
  (person.sex ?? 'u') === 'u' &&
  !DETAILS.some((field) => person[field]) &&
  !parents.length &&
  !spouses.length &&
  children.length > 1;

/**
 * Our relations join two people, and GEDCOM's families a couple and their children. Gives
 * `{partners, kind, placeholder, children: [{id, kinds}]}`, with the HUSB first and `kinds` in the same order.
 * `kind` is null for parents who are not a couple.
 */
export function groupFamilies(tree) {
  const relatives = indexRelatives(tree);
  const families = new Map();
  const linksByChild = new Map();

  function familyOf(ids) {
    const key = pairKey(ids[0], ids.at(-1));
    if (!families.has(key)) {
      const partners = ids.map((id) => relatives.get(id).person);
      partners.sort((a, b) => 'muf'.indexOf(a.sex ?? 'u') - 'muf'.indexOf(b.sex ?? 'u'));
      families.set(key, {
        partners,
        kind: null,
        placeholder: onlyJoinsSiblings(relatives.get(ids[0])),
        children: [],
      });
    }
    return families.get(key);
  }

  const areCouple = (a, b) => families.get(pairKey(a.fromPersonId, b.fromPersonId))?.kind;
  const isBirthParent = (link) => link.kind === 'birth' && !relatives.get(link.fromPersonId).person.unknown;
  const pairings = [
    (a, b) => a.kind === b.kind && areCouple(a, b),
    (a, b) => isBirthParent(a) && isBirthParent(b),
    areCouple,
  ];

  function addChild(id, links) {
    const { partners, children } = familyOf(links.map((link) => link.fromPersonId));
    children.push({
      id,
      kinds: partners.map((parent) => links.find((link) => link.fromPersonId === parent.id).kind),
    });
  }

  for (const relation of tree.relations) {
    const ids = [relation.fromPersonId, relation.toPersonId];
    if (!ids.every((id) => relatives.has(id))) continue;
    if (relation.type === 'spouse') familyOf(ids).kind = relation.kind;
    else addTo(linksByChild, relation.toPersonId, relation);
  }
  for (const [childId, links] of linksByChild) {
    const single = new Set(links);
    for (const belongTogether of pairings) {
      for (const link of single) {
        const mate = [...single].find((other) => other !== link && belongTogether(link, other));
        if (!mate) continue;
        addChild(childId, [link, mate]);
        single.delete(link);
        single.delete(mate);
      }
    }
    for (const link of single) addChild(childId, [link]);
  }
  return [...families.values()];
}
