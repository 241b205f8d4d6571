import { addDaysToKey } from '../dateKeys.js';
import { wordLifeDate } from '../lifeDate.js';
import { isActive } from '../permissions.js';
import { findBirthdayPersons, listBirthdays } from '../plan/birthdays.js';
import { excerpt } from '../text.js';
import { kinshipFinder } from '../tree/kinship/findKinship.js';
import { wordKinship } from '../tree/kinship/wordKinship.js';
import { getFullName, getProfile } from '../tree/person.js';
import { childrenOf, parentsOf, partnersOf, personOf } from '../tree/relatives.js';
import { formatLongDate, joinSentences } from './activityFacts.js';
import { findNamedPersons } from './names.js';

const PERSONS_PER_NAME_MAX = 3;
const NAMED_PERSONS_MAX = 6;
const RELATIVES_MAX = 20;
const BIRTHDAYS_MAX = 8;
const PATH_NAMES_MAX = 8;

const getName = (person) => excerpt(getFullName(person)) || 'An unnamed relative';

const buildPersonFact = (kind, person, text) => ({
  kind,
  text,
  title: getName(person),
  link: `/person/${person.id}`,
});

/** Returns the known birth and death of `person` as sentences. */
export function listLifeEvents(person) {
  const { birthDate, birthPlace, deceased, deathDate, deathPlace } = getProfile(person);
  const formatEvent = (verb, date, place) =>
    [verb, wordLifeDate(date), place && `in ${excerpt(place)}`].filter(Boolean).join(' ');
  return [
    (birthDate || birthPlace) && formatEvent('Born', birthDate, birthPlace),
    deceased && formatEvent('Died', deathDate, deathPlace),
  ].filter(Boolean);
}

/** `possessive` names the person at the start of `kinship.path`, such as "your" or "Rosa's". */
function formatKinship(tree, person, kinship, possessive) {
  if (!kinship) return `The tree does not show ${getName(person)} as ${possessive} relative`;
  if (kinship.path.length === 1) return `${getName(person)} is you`;
  const pathIds = kinship.path.slice(1, -1);
  const sentence = `${getName(person)} is ${possessive} ${wordKinship(kinship.term)}`;
  if (pathIds.length === 0 || pathIds.length > PATH_NAMES_MAX) return sentence;
  return `${sentence}, through ${pathIds.map((id) => getName(personOf(tree, id))).join(', then ')}`;
}

const listAdjacentPersons = (tree, { id }) =>
  [...parentsOf(tree, id), ...partnersOf(tree, id), ...childrenOf(tree, id)].map(({ person }) => person);

/** Returns the persons within two relations of `asker`, nearest first. */
function listNearRelatives(tree, asker) {
  const adjacentPersons = listAdjacentPersons(tree, asker);
  const secondDegree = adjacentPersons.flatMap((person) => listAdjacentPersons(tree, person));
  return [...new Set([...adjacentPersons, ...secondDegree])]
    .filter((person) => person !== asker && !person.unknown)
    .slice(0, RELATIVES_MAX);
}

/** Returns the persons named in `text`. Among namesakes, those nearest to the asker are kept. */
function selectNamedPersons(tree, text, findKinshipTo) {
  const getDistance = (person) => findKinshipTo(person.id)?.path.length ?? tree.persons.length + 1;
  const persons = findNamedPersons(tree, text).flatMap((namesakes) =>
    namesakes.sort((a, b) => getDistance(a) - getDistance(b)).slice(0, PERSONS_PER_NAME_MAX),
  );
  return [...new Set(persons)].slice(0, NAMED_PERSONS_MAX);
}

/** Returns what each of `persons` is to every later one. */
function buildPairFacts(tree, persons) {
  return persons.slice(1).flatMap((other, index) => {
    const findKinshipTo = kinshipFinder(tree, other.id);
    const describePerson = (person) =>
      formatKinship(tree, person, findKinshipTo(person.id), `${getName(other)}'s`);
    return persons
      .slice(0, index + 1)
      .map((person) => buildPersonFact('person', person, describePerson(person)));
  });
}

/** Returns what the persons named in `text`, and the near relatives, are to the member `askerId`. */
export function buildKinshipFacts(tree, askerId, text) {
  const asker = tree.persons.find(({ memberId }) => memberId === askerId);
  const findKinshipTo = kinshipFinder(tree, asker?.id);
  function buildFact(kind, person) {
    const kinship = formatKinship(tree, person, findKinshipTo(person.id), 'your');
    return buildPersonFact(kind, person, joinSentences([kinship, ...listLifeEvents(person)]));
  }

  const namedPersons = selectNamedPersons(tree, text, findKinshipTo);
  const facts = namedPersons.map((person) => buildFact('person', person));
  facts.push(
    ...buildPairFacts(
      tree,
      namedPersons.filter((person) => person !== asker),
    ),
  );
  const relatives = asker ? listNearRelatives(tree, asker) : [];
  return facts.concat(
    relatives
      .filter((person) => !namedPersons.includes(person))
      .map((person) => buildFact('relative', person)),
  );
}

/** Returns the next birthdays on the calendar of the member `askerId`, from the date key `today` onwards. */
export function buildBirthdayFacts(tree, askerId, { members, today }) {
  const activeMemberIds = members.filter(isActive).map(({ id }) => id);
  const persons = findBirthdayPersons(tree, { viewerId: askerId, activeMemberIds, today });
  return listBirthdays(persons, { startDate: today, endDate: addDaysToKey(today, 364) })
    .slice(0, BIRTHDAYS_MAX)
    .map(({ person, date, age }) =>
      buildPersonFact('birthday', person, `${getName(person)} turns ${age} on ${formatLongDate(date)}`),
    );
}
