import { coupleKind } from './families.js';
import { MAX_PARTNERS_IN_FAMILY, refuseIfTooManyLinks } from './limits.js';
import { pairKey } from './relatives.js';

/** An id that `taken` lacks: the wanted one, or else that one with a number. */
export function freeId(wanted, taken) {
  let id = wanted;
  for (let number = taken.size; taken.has(id); number++) id = `${wanted.slice(0, -1)}_${number}@`;
  return id;
}

function follow(records, pointer, file) {
  const record = records.get(pointer);
  // GEDCOM 7 points at @VOID@ on purpose, for someone who is not in the file.
  if (!record && pointer !== '@VOID@') file.count('danglingLinks');
  return record;
}

// One side of a link often says "birth" by default, so any other kind outranks it.
const strongerKind = (known, stated) => (known && known !== 'birth' ? known : (stated ?? known));

/** A link may be written in the family, in the person, or in both. This gathers them all in the family. */
function gatherMembers(file) {
  for (const family of file.families.values()) {
    const listed = family.partners;
    family.partners = [];
    for (const partner of listed) {
      if (!follow(file.individuals, partner.personId, file) || hasPartner(family, partner.personId)) continue;
      if (family.partners.length < MAX_PARTNERS_IN_FAMILY) family.partners.push(partner);
      else file.count('impossibleLinks');
    }
  }
  for (const { familyId, personId } of file.partnerLinks) {
    const family = follow(file.families, familyId, file);
    if (!family || hasPartner(family, personId)) continue;
    const role = file.individuals.get(personId).person.sex === 'f' ? 'WIFE' : 'HUSB';
    if (family.partners.length < 2) family.partners.push({ personId, role });
    else file.count('impossibleLinks');
  }
  for (const link of file.childLinks) {
    const family = follow(file.families, link.familyId, file);
    const known = family?.children.get(link.personId);
    if (known) {
      known.HUSB = strongerKind(known.HUSB, link.HUSB);
      known.WIFE = strongerKind(known.WIFE, link.WIFE);
    } else if (family && follow(file.individuals, link.personId, file))
      family.children.set(link.personId, link);
  }
}

const hasPartner = (family, id) => family.partners.some(({ personId }) => personId === id);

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
  gatherMembers(file);
  const relations = [];
  const placeholders = [];
  const parentsByChild = new Map();
  const couples = new Map();

  function add(fromPersonId, toPersonId, type, kind) {
    refuseIfTooManyLinks(relations.push({ fromPersonId, toPersonId, type, kind }));
    return relations[relations.length - 1];
  }

  function addParent(parentId, childId, kind) {
    if (parentId === childId) return file.count('impossibleLinks');
    let parents = parentsByChild.get(childId);
    if (!parents) parentsByChild.set(childId, (parents = new Map()));
    // A mother is listed again in the family where her new husband adopts, and is still the birth mother.
    if (!parents.has(parentId)) parents.set(parentId, add(parentId, childId, 'parent', kind));
    else if (kind === 'birth') parents.get(parentId).kind = kind;
  }

  function addCouple(oneId, otherId, family) {
    const key = pairKey(oneId, otherId);
    if (couples.has(key)) couples.get(key).families.push(family);
    else couples.set(key, { relation: add(oneId, otherId, 'spouse', 'married'), families: [family] });
  }

  for (const family of file.families.values()) {
    if (family.partners.length > 2) file.count('extraPartners');
    for (const [one, other] of couplesIn(family)) addCouple(one.personId, other.personId, family);
    if (!family.partners.length && family.children.size > 1) {
      const id = freeId(family.id, file.individuals);
      placeholders.push({ id, givenName: '', surname: '', sex: 'u', unknown: true });
      family.partners.push({ personId: id, role: 'HUSB' });
      file.count('unknownParents');
    }
    for (const child of family.children.values()) {
      for (const { personId, role } of family.partners)
        addParent(personId, child.personId, child[role] ?? 'birth');
    }
  }
  for (const { relation, families } of couples.values()) relation.kind = coupleKind(families);
  return { relations, placeholders };
}
