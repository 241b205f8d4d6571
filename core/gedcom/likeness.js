import { splitLifeDate } from '../lifeDate.js';
import { fold } from '../text.js';
import { indexRelatives } from './relatives.js';

const NOT_A_NAME = /^(unknown|unk|living|private|n ?n|[fl]nu|son|daughter|child|infant|baby|stillborn|mrs?)$/;
const SLACK_YEARS = { on: 0, about: 2, before: 5, after: 5, between: 0 };
const WEIGHTS = {
  birthDate: 3,
  deathDate: 3,
  parents: 2,
  spouse: 2,
  child: 2,
  birthYear: 1,
  deathYear: 1,
  birthPlace: 1,
};

// A dozen relatives, or words of a name, say enough and keep a comparison's cost fixed.
const MOST_COMPARED = 12;

const words = (text) =>
  fold(text ?? '')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

function nameWords(text) {
  const found = words(text);
  return NOT_A_NAME.test(found.join(' ')) ? [] : found.slice(0, MOST_COMPARED);
}

function spanOf(date) {
  const parts = splitLifeDate(date);
  if (!parts) return null;
  const { kind, start, end } = parts;
  return {
    year: start.year,
    day: kind === 'on' && start.day ? date : null,
    from: start.year - (kind === 'after' ? 0 : SLACK_YEARS[kind]),
    to: (end ?? start).year + (kind === 'before' ? 0 : SLACK_YEARS[kind]),
  };
}

/** What comparing needs of each named person, worked out once. */
export function profilesOf(tree, where) {
  const profiles = new Map();
  for (const person of tree.persons) {
    profiles.set(person.id, {
      id: person.id,
      where,
      sex: person.sex ?? 'u',
      given: person.unknown ? [] : nameWords(person.givenName),
      surnames: [person.birthName, person.surname].map((name) => nameWords(name).join('')).filter(Boolean),
      birth: spanOf(person.birthDate),
      death: spanOf(person.deathDate),
      deceased: Boolean(person.deceased || person.deathDate),
      town: words(person.birthPlace?.split(',')[0]).join(''),
    });
  }
  const named = (persons) => persons.map(({ id }) => profiles.get(id)).filter(({ given }) => given.length);
  const few = (persons) => named(persons.slice(0, MOST_COMPARED));
  for (const [id, { parents, spouses, children }] of indexRelatives(tree)) {
    Object.assign(profiles.get(id), {
      parents: few(parents),
      spouses: few(spouses),
      children: few(children),
    });
  }
  return named(tree.persons);
}

const anyPair = (ones, others, test) => ones.some((one) => others.some((other) => test(one, other)));
const sameSurname = (one, other) => one.surnames.some((surname) => other.surnames.includes(surname));
const sameName = (one, other) =>
  one === other || (one.given[0] === other.given[0] && sameSurname(one, other));
const sameFirstName = (one, other) => one.given[0] === other.given[0];

/** "John W." fits "John William", and "John Henry" does not. */
function givenNamesFit(one, other) {
  const [short, long] = one.length <= other.length ? [one, other] : [other, one];
  return short.every((word) => long.some((full) => full === word || full[0] === word || full === word[0]));
}

function datesClash(one, other) {
  if (!one || !other) return false;
  return one.day && other.day ? one.day !== other.day : one.from > other.to + 1 || other.from > one.to + 1;
}

function areDifferentPeople(one, other) {
  return (
    (one.sex !== other.sex && one.sex !== 'u' && other.sex !== 'u') ||
    datesClash(one.birth, other.birth) ||
    datesClash(one.death, other.death) ||
    one.death?.to < other.birth?.from ||
    other.death?.to < one.birth?.from ||
    !givenNamesFit(one.given, other.given) ||
    [one.parents, one.spouses, one.children].some((relatives) => relatives.includes(other)) ||
    (anyPair(one.parents, other.parents, (a, b) => a.sex === b.sex) &&
      !anyPair(one.parents, other.parents, sameFirstName))
  );
}

/** For two people of one name: what else they share and how much it counts, or null if they cannot be one. */
export function compare(one, other) {
  if (areDifferentPeople(one, other)) return null;
  const shared = [
    one.birth && other.birth && (one.birth.day && other.birth.day ? 'birthDate' : 'birthYear'),
    one.death && other.death && (one.death.day && other.death.day ? 'deathDate' : 'deathYear'),
    one.town && one.town === other.town && 'birthPlace',
    anyPair(one.parents, other.parents, sameName) && 'parents',
    anyPair(one.spouses, other.spouses, sameName) && 'spouse',
    anyPair(one.children, other.children, sameName) && 'child',
  ].filter(Boolean);
  return { reasons: ['name', ...shared], score: shared.reduce((sum, reason) => sum + WEIGHTS[reason], 0) };
}
