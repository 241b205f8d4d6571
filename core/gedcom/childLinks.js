import { MAX_FAMILIES_OF_CHILD } from './limits.js';
import { childValue } from './records.js';

const PARENT_KINDS = [
  [/^adop/i, 'adoptive'],
  [/^step/i, 'step'],
  [/^(foster|guardian)/i, 'foster'],
  [/^(birth|natural|biolog)/i, 'birth'],
];

const kindIn = (line, tag) => PARENT_KINDS.find(([pattern]) => pattern.test(childValue(line, tag)))?.[1];

/** Whoever an id stands for. A family may name them before their own record gives the `person`. */
export function individualOf(id, file) {
  let individual = file.individuals.get(id);
  if (!individual)
    file.individuals.set(id, (individual = { person: null, childOf: null, lastPartnerIn: null }));
  return individual;
}

function linkTo(familyId, individual) {
  const links = individual.childOf;
  if (links) for (const link of links) if (link.familyId === familyId) return link;
  if (links?.length === MAX_FAMILIES_OF_CHILD) return null;
  const link = { familyId, family: null, adopter: null, HUSB: 'birth', WIFE: 'birth' };
  individual.childOf = links ? [...links, link] : [link];
  return link;
}

/**
 * Notes a CHIL or FAMC line. A link may be written in the family, in the child or in both, and one side often
 * says "birth" by default, so any other kind outranks that.
 */
export function linkChild(individual, line, { family, adopted }, file) {
  const link = linkTo(family?.id ?? line.value.trim(), individual);
  if (!link) return file.count('impossibleLinks');
  if (family) link.family = family;
  if (!adopted && !line.child) return;
  const kind = adopted ? 'adoptive' : (kindIn(line, 'PEDI') ?? 'birth');
  const adopter = childValue(line, 'ADOP').toUpperCase();
  // ADOP names who adopted, which is more exact than one PEDI for both parents.
  if (adopter === 'HUSB' || adopter === 'WIFE') link.adopter = adopter;
  if (link.HUSB === 'birth') link.HUSB = kindIn(line, '_FREL') ?? kind;
  if (link.WIFE === 'birth') link.WIFE = kindIn(line, '_MREL') ?? kind;
}

/**
 * What the family's HUSB or WIFE is to the child. The partner of a sole adopter is the birth parent, unless the
 * child has another family to have been born in.
 */
export function parentKind(link, role, individual) {
  if (!link.adopter || link.adopter === role || link[role] !== 'adoptive') return link[role];
  return individual.childOf.length > 1 ? 'step' : 'birth';
}
