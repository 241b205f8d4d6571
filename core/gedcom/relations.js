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

function gatherPartners(file) {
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
}

function gatherChildren(file) {
  for (const link of file.childLinks) {
    const family = follow(file.families, link.familyId, file);
    const individual = family && follow(file.individuals, link.personId, file);
    if (!individual) continue;
    const known = family.children.get(individual);
    if (known) {
      known.HUSB = strongerKind(known.HUSB, link.HUSB);
      known.WIFE = strongerKind(known.WIFE, link.WIFE);
    } else {
      family.children.set(individual, link);
      individual.familiesAsChild++;
    }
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
  // A link may be written in the family, in the person, or in both.
  gatherPartners(file);
  gatherChildren(file);
  const relations = [];
  const placeholders = [];
  const parentLinks = new Map();
  const couples = new Map();

  function add(fromPersonId, toPersonId, type, kind) {
    refuseIfTooManyLinks(relations.push({ fromPersonId, toPersonId, type, kind }));
    return relations[relations.length - 1];
  }

  function addParent(parentId, { person, familiesAsChild }, kind) {
    if (parentId === person.id) return file.count('impossibleLinks');
    if (familiesAsChild === 1) return add(parentId, person.id, 'parent', kind);
    // A mother is listed again in the family where her new husband adopts, and is still the birth mother.
    const key = parentId + person.id;
    if (!parentLinks.has(key)) parentLinks.set(key, add(parentId, person.id, 'parent', kind));
    else if (kind === 'birth') parentLinks.get(key).kind = kind;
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
    family.children.forEach((link, child) => {
      for (const { personId, role } of family.partners) addParent(personId, child, link[role] ?? 'birth');
    });
  }
  for (const { relation, families } of couples.values()) relation.kind = coupleKind(families);
  return { relations, placeholders };
}
