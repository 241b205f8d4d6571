import { parentKind } from './childLinks.js';
import { coupleKind } from './families.js';
import { MAX_PARTNERS_IN_FAMILY, refuseIfTooManyLinks } from './limits.js';
import { pairKey } from './relatives.js';

/** An id that `taken` lacks: the wanted one, or else that one with a number. */
export function freeId(wanted, taken) {
  let id = wanted;
  for (let number = taken.size; taken.has(id); number++) id = `${wanted.slice(0, -1)}_${number}@`;
  return id;
}

function countDangling(pointer, file) {
  // GEDCOM 7 points at @VOID@ on purpose, for someone who is not in the file.
  if (pointer !== '@VOID@') file.count('danglingLinks');
}

const hasPartner = (family, individual) =>
  family.partners.some((partner) => partner.individual === individual);

function addPartner(family, partner, most, file) {
  if (family.partners.length >= most) return file.count('impossibleLinks');
  family.partners.push(partner);
  partner.individual.lastPartnerIn = family;
}

/** A partner may be named in the family, or only point at it. */
function gatherPartners(file) {
  for (const partner of file.namedPartners) {
    const { family, individual, personId } = partner;
    if (!individual.person) countDangling(personId, file);
    else if (!hasPartner(family, individual)) addPartner(family, partner, MAX_PARTNERS_IN_FAMILY, file);
  }
  for (const { familyId, individual } of file.partnerLinks) {
    // Most point at the one family that named them, which needs no looking up.
    if (individual.lastPartnerIn?.id === familyId) continue;
    const family = file.families.get(familyId);
    const { id, sex } = individual.person;
    if (!family) countDangling(familyId, file);
    else if (!hasPartner(family, individual)) {
      addPartner(family, { family, individual, personId: id, role: sex === 'f' ? 'WIFE' : 'HUSB' }, 2, file);
    }
  }
}

/** Everyone who is a child in some family, with the links that lead nowhere taken out. */
function gatherChildren(file) {
  const children = [];
  file.individuals.forEach((individual, id) => {
    if (!individual.childOf) return;
    for (const link of individual.childOf) {
      link.family ??= file.families.get(link.familyId);
      if (individual.person && link.family) link.family.children++;
      else {
        countDangling(link.family ? id : link.familyId, file);
        individual.childOf = individual.childOf.filter((other) => other !== link);
      }
    }
    children.push(individual);
  });
  return children;
}

/** Each partner with the first one of the other role, or with the first partner when all share a role. */
function couplesIn({ partners, couple }) {
  if (!couple) return [];
  const [first] = partners;
  const second = partners.find(({ role }) => role !== first.role);
  return partners
    .slice(1)
    .map((partner) => [partner.role === first.role ? (second ?? first) : first, partner]);
}

/** The file's relations, and a placeholder parent for each set of siblings whose parents are unknown. */
export function readRelations(file) {
  gatherPartners(file);
  const children = gatherChildren(file);
  const relations = [];
  const placeholders = [];
  const couples = new Map();

  function add(fromPersonId, toPersonId, type, kind) {
    refuseIfTooManyLinks(relations.push({ fromPersonId, toPersonId, type, kind }));
    return relations[relations.length - 1];
  }

  function addParents(child) {
    const first = relations.length;
    for (const link of child.childOf) {
      const earlier = first < relations.length ? relations.slice(first) : null;
      for (const { personId, role } of link.family.partners) {
        const kind = parentKind(link, role, child);
        const known = earlier?.find(({ fromPersonId }) => fromPersonId === personId);
        if (personId === child.person.id) file.count('impossibleLinks');
        else if (!known) add(personId, child.person.id, 'parent', kind);
        // A mother is listed again in the family where her new husband adopts, and is still the birth mother.
        else if (kind === 'birth') known.kind = kind;
      }
    }
  }

  function addCouple(oneId, otherId, family) {
    const key = pairKey(oneId, otherId);
    if (couples.has(key)) couples.get(key).families.push(family);
    else couples.set(key, { relation: add(oneId, otherId, 'spouse', 'married'), families: [family] });
  }

  for (const family of file.families.values()) {
    if (family.partners.length > 2) file.count('extraPartners');
    for (const [one, other] of couplesIn(family)) addCouple(one.personId, other.personId, family);
    if (!family.partners.length && family.children > 1) {
      const id = freeId(family.id, file.individuals);
      placeholders.push({ id, givenName: '', surname: '', sex: 'u', unknown: true });
      family.partners.push({ personId: id, role: 'HUSB' });
      file.count('unknownParents');
    }
  }
  children.forEach(addParents);
  for (const { relation, families } of couples.values()) relation.kind = coupleKind(families);
  return { relations, placeholders };
}
