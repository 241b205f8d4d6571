import { lifeDateYear } from '../lifeDate.js';
import { isActive } from '../permissions.js';
import { refuseUnless } from '../refusal.js';
import { fold, visibleText } from '../text.js';
import { getLinkedMemberIds } from '../tree/access.js';
import { kinshipFinder } from '../tree/kinship/findKinship.js';
import { getFullName, getProfile } from '../tree/person.js';
import { personOf } from '../tree/relatives.js';

// `state` is `{tree, members, consents}` for one family; `members` includes former members. An identity is
// `{personName, birthName, birthYear}`, which every consent also stores.

const GENERATION_YEARS_MIN = 12;
const CLOSE_RELATIVE_DISTANCE_MAX = 3;

export const getIdentity = (person) => ({
  personName: getFullName(person),
  birthName: person.birthName ?? '',
  birthYear: lifeDateYear(person.birthDate),
});

const listNameWords = (name) => fold(visibleText(name)).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Returns the whole name, and the first name with each surname, so that a middle or birth name hides nobody. */
function listNameKeys({ personName, birthName = '' }) {
  const words = listNameWords(personName);
  const surnames = [words.slice(1).at(-1), listNameWords(birthName).at(-1)].filter(Boolean);
  return words.length === 0 ? [] : [words.join(''), ...surnames.map((surname) => words[0] + surname)];
}

/** Returns true if every word of the name of `other`, initials aside, occurs in `personName` or `birthName`. */
function includesName({ personName, birthName = '' }, other) {
  const joinedName = listNameWords(`${personName} ${birthName}`).join('');
  return listNameWords(other.personName).every((word) => word.length === 1 || joinedName.includes(word));
}

const hasSameName = (first, second) =>
  listNameKeys(first).some((key) => listNameKeys(second).includes(key)) &&
  (includesName(first, second) || includesName(second, first));

/** Namesakes count as one person unless their birth years are known to be a generation apart. */
function isPossibleDuplicate(first, second) {
  if (!hasSameName(first, second)) return false;
  if (first.birthYear === null || second.birthYear === null) return true;
  return Math.abs(first.birthYear - second.birthYear) < GENERATION_YEARS_MIN;
}

/** Returns true if the unlinked `person` could be a re-created profile of a present or former member. */
function isPossibleMemberDuplicate({ tree, members }, person) {
  const linkedPersons = tree.persons.filter((candidate) => getLinkedMemberIds(candidate).length > 0);
  // An admin can rename a member's profile, but not their display name.
  const accountIdentities = members.map(({ id, displayName }) => ({
    personName: displayName ?? '',
    birthYear: lifeDateYear(linkedPersons.find(({ memberId }) => memberId === id)?.birthDate),
  }));
  return [...linkedPersons.map(getIdentity), ...accountIdentities].some((identity) =>
    isPossibleDuplicate(identity, getIdentity(person)),
  );
}

const findMember = ({ members }, memberId) => members.find(({ id }) => id === memberId);

/** Returns the members ever linked to `person` whose accounts still exist. */
const listSubjectMemberIds = (state, person) =>
  getLinkedMemberIds(person).filter((memberId) => findMember(state, memberId)?.status !== 'deleted');

/** Returns true if `consent` concerns `person`, their member on another profile, or a re-created copy. */
function isAboutPerson(consent, person) {
  const linkedMemberIds = getLinkedMemberIds(person);
  if (consent.personId === person.id) return true;
  if (linkedMemberIds.length > 0) return linkedMemberIds.includes(consent.subjectMemberId);
  return isPossibleDuplicate(consent, getIdentity(person));
}

const hasRefusal = ({ consents }, person) =>
  consents.some((consent) => consent.status === 'declined' && isAboutPerson(consent, person));

function isCloseKinship(kinship) {
  if (!kinship || kinship.term.some(({ kind }) => kind === 'former')) return false;
  const isDescendant = kinship.up === 0;
  return isDescendant || kinship.path.length - 1 <= CLOSE_RELATIVE_DISTANCE_MAX;
}

/** Returns the active members who are close relatives of `person`: nearest first, then eldest first. */
function listCloseMemberIds(state, person) {
  const findKinshipTo = kinshipFinder(state.tree, person.id);
  return state.tree.persons
    .filter(({ memberId }) => memberId && isActive(findMember(state, memberId)))
    .filter(({ id }) => isCloseKinship(findKinshipTo(id)))
    .sort((a, b) => findKinshipTo(a.id).path.length - findKinshipTo(b.id).path.length)
    .map(({ memberId }) => memberId);
}

/**
 * Returns `{consenterId, subjectMemberId}` for a story by `authorId` about `person`, a full document.
 * `subjectMemberId` is null when a relative answers for a dead person. Throws a Refusal if nobody may be asked.
 */
export function selectConsenter(state, person, authorId) {
  refuseUnless(!hasRefusal(state, person), 'storyDeclined');
  if (getLinkedMemberIds(person).length > 0) {
    const [memberId, ...otherMemberIds] = listSubjectMemberIds(state, person);
    refuseUnless(otherMemberIds.length === 0, 'storySharedProfile');
    refuseUnless(isActive(findMember(state, memberId)), 'storyFormerMember');
    return { consenterId: memberId, subjectMemberId: memberId };
  }

  refuseUnless(getProfile(person).deceased, 'storyInviteFirst');
  refuseUnless(!isPossibleMemberDuplicate(state, person), 'storyNamesake');
  const excludedIds = [authorId, ...(person.deathEnteredBy ?? [])];
  const consenterId = listCloseMemberIds(state, person).find((memberId) => !excludedIds.includes(memberId));
  refuseUnless(consenterId, 'storyNoConsenter');
  return { consenterId, subjectMemberId: null };
}

/** Returns false if tree edits since the request mean that the consenter no longer answers for `person`. */
function isConsentApplicable(state, consent, person) {
  if (getLinkedMemberIds(person).length > 0) {
    const memberIds = listSubjectMemberIds(state, person);
    return memberIds.length === 1 && memberIds[0] === consent.subjectMemberId;
  }
  if (!getProfile(person).deceased) return false;
  // A namesake who joins later does not invalidate the consent, but renaming the profile after a member does.
  return isPossibleDuplicate(consent, getIdentity(person)) || !isPossibleMemberDuplicate(state, person);
}

/** Returns 'pending', 'granted' or 'declined': the answer in `consent`, after other refusals and tree edits. */
export function getEffectiveStatus(state, consent) {
  // A former member cannot withdraw consent, so the end of their membership counts as a withdrawal.
  if (consent.subjectMemberId && !isActive(findMember(state, consent.subjectMemberId))) return 'declined';
  const person = personOf(state.tree, consent.personId);
  if (consent.status === 'declined' || (person && hasRefusal(state, person))) return 'declined';
  return person && isConsentApplicable(state, consent, person) ? consent.status : 'pending';
}

/**
 * Returns `consents` after `answeredConsent` is given `status`. A decline covers all of that consenter's requests
 * about the same person. A grant lifts those declines, and leaves each other author to be answered separately.
 */
export function applyConsentAnswer(consents, answeredConsent, status, nowMs) {
  const { id, consenterId, personId, subjectMemberId } = answeredConsent;
  const hasSameSubject = (consent) =>
    consent.personId === personId ||
    (subjectMemberId !== null && consent.subjectMemberId === subjectMemberId);

  return consents.map((consent) => {
    if (consent.consenterId !== consenterId || !hasSameSubject(consent)) return consent;
    if (consent.status === status) return consent;
    if (consent.id === id || status === 'declined') return { ...consent, status, answeredAt: nowMs };
    return { ...consent, status: 'pending', answeredAt: null };
  });
}
