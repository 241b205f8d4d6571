import { isExists } from 'date-fns/isExists';
import { lifeDateMonthDay, lifeDateYear } from '../lifeDate.js';
import { childrenOf, parentsOf, partnersOf } from '../tree/relatives.js';

// Three relations reach great-grandparents, aunts, uncles, nieces, nephews and siblings-in-law.
const CLOSE_RELATIVE_DEPTH = 3;
// Imported trees often omit deaths, so an older non-member is presumed dead.
const PRESUMED_LIVING_AGE_MAX = 110;

const isFormerPartner = ({ kind }) => kind === 'former';
const getYear = (dateKey) => Number(dateKey.slice(0, 4));

const listAdjacentIds = (tree, personId) =>
  [...parentsOf(tree, personId), ...childrenOf(tree, personId), ...partnersOf(tree, personId)]
    .filter((relative) => !isFormerPartner(relative))
    .map(({ person }) => person.id);

/** Returns the ids within `CLOSE_RELATIVE_DEPTH` relations of `personId`, excluding its former partners. */
function findCloseRelativeIds(tree, personId) {
  const relativeIds = new Set([personId]);
  for (let depth = 0; depth < CLOSE_RELATIVE_DEPTH; depth += 1) {
    const adjacentIds = [...relativeIds].flatMap((id) => listAdjacentIds(tree, id));
    adjacentIds.forEach((id) => relativeIds.add(id));
    // A former partner is still reachable through a shared child.
    for (const { person } of partnersOf(tree, personId).filter(isFormerPartner))
      relativeIds.delete(person.id);
  }
  return relativeIds;
}

/**
 * Returns the living persons in `tree` with an exact birth date who are either linked to one of
 * `activeMemberIds` or close relatives of the member `viewerId`. `today` is a date key.
 */
export function findBirthdayPersons(tree, { viewerId, activeMemberIds, today }) {
  const viewer = tree.persons.find((person) => person.memberId === viewerId);
  const relativeIds = viewer ? findCloseRelativeIds(tree, viewer.id) : new Set();
  const memberIds = new Set(activeMemberIds);
  const isLivingRelative = (person) =>
    relativeIds.has(person.id) && getYear(today) - lifeDateYear(person.birthDate) <= PRESUMED_LIVING_AGE_MAX;

  return tree.persons
    .filter((person) => memberIds.has(person.memberId) || isLivingRelative(person))
    .filter((person) => !person.deceased && !person.deathDate && lifeDateMonthDay(person.birthDate));
}

/** Returns `{person, date, age}` for `year`. 29 February maps to 28 February in a common year. */
function getBirthdayInYear(person, year) {
  const { month, day } = lifeDateMonthDay(person.birthDate);
  const monthAndDay = isExists(year, month - 1, day) ? person.birthDate.slice(-5) : '02-28';
  return { person, date: `${year}-${monthAndDay}`, age: year - lifeDateYear(person.birthDate) };
}

/** Returns `{person, date, age}` for each birthday of `persons` in the inclusive range, in date order. */
export function listBirthdays(persons, { startDate, endDate }) {
  const birthdays = [];
  for (let year = getYear(startDate); year <= getYear(endDate); year += 1) {
    birthdays.push(...persons.map((person) => getBirthdayInYear(person, year)));
  }
  return birthdays
    .filter(({ date, age }) => age > 0 && date >= startDate && date <= endDate)
    .sort((a, b) => a.date.localeCompare(b.date));
}
