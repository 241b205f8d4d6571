import { fold } from '../text.js';

// Letters that Unicode does not decompose into a base letter and an accent.
const TRANSLITERATIONS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};
const TRANSLITERATED_PATTERN = new RegExp(`[${Object.keys(TRANSLITERATIONS).join('')}]`, 'g');

const normalizeName = (text) =>
  fold(text).replace(TRANSLITERATED_PATTERN, (letter) => TRANSLITERATIONS[letter]);

/** Returns the tree's persons in name order, for `searchPersons`. Placeholder parents are omitted. */
export function buildSearchIndex(tree) {
  const getKey = ({ givenName, surname, birthName }) =>
    normalizeName([givenName, surname, birthName].join(' '));
  const entries = tree.persons
    .filter(({ unknown }) => !unknown)
    .map((person) => ({ person, key: getKey(person) }));
  entries.sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)));
  return [...entries.filter(({ key }) => key), ...entries.filter(({ key }) => !key)];
}

/** Returns the persons whose names contain every word of `query`, ignoring case and accents. */
export function searchPersons(searchIndex, query) {
  const words = normalizeName(query).split(' ');
  return searchIndex
    .filter(({ key }) => words.every((word) => key.includes(word)))
    .map(({ person }) => person);
}
