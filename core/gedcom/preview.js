import { excerpt } from '../text.js';
import { getFullName, getProfile } from '../tree/person.js';
import { findDuplicates } from './duplicates.js';
import { matchKnownPersons } from './plan.js';
import { indexRelatives } from './relatives.js';

const SAMPLE_COUNT = 6;
const RELATIVE_COUNT = 3;
const NON_ASCII_WORD = /[A-Za-z]{0,20}[^\0-\x7f][^\s,.]{0,20}/u;

const formatName = (person) => excerpt(getFullName(person));
const listNames = (persons, count) => persons.filter(getFullName).slice(0, count).map(formatName);

/** Returns words of `persons` whose spelling depends on the code page. */
function findEncodingSamples(persons) {
  const samples = new Set();
  for (const person of persons) {
    const { birthPlace, deathPlace, notes } = person;
    const match = NON_ASCII_WORD.exec([getFullName(person), birthPlace, deathPlace, notes].join(' '));
    if (match) samples.add(match[0]);
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** Returns one side of a duplicate comparison, from an `indexRelatives` entry. */
function describePerson({ person, parents, spouses, children }) {
  const { birthDate, birthPlace, deathDate, deathPlace, deceased } = getProfile(person);
  return {
    id: person.id,
    name: formatName(person),
    birthDate,
    birthPlace: excerpt(birthPlace),
    deceased,
    deathDate,
    deathPlace: excerpt(deathPlace),
    parents: listNames(parents, RELATIVE_COUNT),
    spouses: listNames(spouses, RELATIVE_COUNT),
    children: listNames(children, RELATIVE_COUNT),
  };
}

function listDuplicates(file, tree, knownIds) {
  // A known person is already in the tree, so pairs with their copy in the file are redundant.
  const pairs = findDuplicates(file, tree).filter(
    ({ personId, otherId, where }) => !knownIds.has(personId) && !(where === 'file' && knownIds.has(otherId)),
  );
  const relatives = { file: indexRelatives(file), tree: indexRelatives(tree) };
  return [...Map.groupBy(pairs, ({ personId }) => personId)].map(([personId, matches]) => ({
    person: describePerson(relatives.file.get(personId)),
    candidates: matches.map(({ otherId, where, confidence }) => ({
      ...describePerson(relatives[where].get(otherId)),
      where,
      confidence,
    })),
  }));
}

/**
 * Returns what an admin reviews before `file` is imported into `tree`. `duplicates` is `[{person, candidates}]`,
 * with the best candidate first.
 */
export function buildPreview(file, tree) {
  const { knownIds } = matchKnownPersons(file, tree.persons);
  const persons = file.persons.filter(({ unknown }) => !unknown);
  const encodingNotice = file.notices.find(({ code }) => code === 'encoding');
  return {
    personCount: persons.length,
    relationCount: file.relations.length,
    knownCount: persons.filter(({ id }) => knownIds.has(id)).length,
    sampleNames: listNames(persons, SAMPLE_COUNT),
    notices: file.notices.filter((notice) => notice !== encodingNotice),
    encoding: encodingNotice
      ? { codePage: encodingNotice.codePage, samples: findEncodingSamples(persons) }
      : null,
    duplicates: listDuplicates(file, tree, knownIds),
  };
}
