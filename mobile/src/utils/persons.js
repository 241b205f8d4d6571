import { splitLifeDate, wordLifeDate } from '@porchlight/core/lifeDate';
import { kinshipFinder, personOf, wordKinship } from '@porchlight/core/tree';
import { getFullName, getProfile } from '@porchlight/core/tree/person';
import { t } from '../i18n';

export const formatPersonName = (person) =>
  getFullName(person) || (person.unknown ? t('person.unknownParent') : t('person.unnamed'));

export const formatShortName = (person) => person.givenName || formatPersonName(person);

function formatYear(date) {
  const parts = splitLifeDate(date);
  if (!parts) return null;
  const { year: signedYear } = parts.start;
  const year = signedYear < 0 ? t('person.yearBc', { year: -signedYear }) : String(signedYear);
  return parts.kind === 'on' ? year : t('person.yearAbout', { year });
}

/** Returns the years of birth and death, such as "1931–2009", or '' if neither is known. */
export function formatLifespan({ birthDate, deathDate, deceased }) {
  const birthYear = formatYear(birthDate);
  const deathYear = formatYear(deathDate);
  if (birthYear && (deathYear || deceased)) return `${birthYear}–${deathYear ?? '?'}`;
  if (birthYear) return t('person.bornYear', { year: birthYear });
  if (deathYear) return t('person.diedYear', { year: deathYear });
  return deceased ? t('person.hasDied') : '';
}

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

// A finder traverses the whole tree, so the screens share one per tree version.
const ownFinderByTree = new WeakMap();

/** Returns what `personId` is to the viewer, in lower case ("great-aunt", "you"), or '' if they are not connected. */
export function formatOwnKinship({ tree, ownPersonId }, personId) {
  if (personId === ownPersonId) return t('kinship.you');
  if (ownFinderByTree.get(tree)?.ownPersonId !== ownPersonId) {
    ownFinderByTree.set(tree, { ownPersonId, findKinshipTo: kinshipFinder(tree, ownPersonId) });
  }
  const kinship = ownFinderByTree.get(tree).findKinshipTo(personId);
  return kinship ? wordKinship(kinship.term) : '';
}

/** Returns a sentence that says what the last person of `kinship.path` is to the first. */
export function formatKinshipSentence({ tree, ownPersonId }, { path, term }) {
  const values = { name: formatPersonName(personOf(tree, path.at(-1))), term: wordKinship(term) };
  if (path[0] === ownPersonId) return t('kinship.toViewer', values);
  return t('kinship.toOther', { ...values, otherName: formatPersonName(personOf(tree, path[0])) });
}

/** Returns the profile of `person` as form values, with dates as editable text. */
export function toFormValues(person) {
  const profile = getProfile(person);
  return {
    ...profile,
    birthDate: wordLifeDate(profile.birthDate),
    deathDate: wordLifeDate(profile.deathDate),
  };
}
