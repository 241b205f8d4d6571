import { fold } from '../text.js';

/** Returns the distinct words of `text` that have two or more characters, without case or accents. */
export const listWords = (text) => [...new Set(fold(text).match(/[\p{L}\p{N}]{2,}/gu))];

// A built tree is immutable, so its index is built once.
const nameIndexByTree = new WeakMap();

function buildNameIndex(tree) {
  const personsByWord = new Map();
  for (const person of tree.persons) {
    for (const word of listWords([person.givenName, person.surname, person.birthName].join(' '))) {
      if (!personsByWord.has(word)) personsByWord.set(word, []);
      personsByWord.get(word).push(person);
    }
  }
  return personsByWord;
}

/**
 * Returns one group of persons for each name in `text`. A group holds the persons who match the most words, so
 * "Rosa Alvarez" selects her and not every Alvarez.
 */
export function findNamedPersons(tree, text) {
  if (!nameIndexByTree.has(tree)) nameIndexByTree.set(tree, buildNameIndex(tree));
  const nameIndex = nameIndexByTree.get(tree);
  const groups = listWords(text)
    .map((word) => nameIndex.get(word))
    .filter(Boolean);

  const matchCounts = new Map();
  for (const person of groups.flat()) matchCounts.set(person, (matchCounts.get(person) ?? 0) + 1);
  return groups.map((persons) => {
    const bestCount = persons.reduce((count, person) => Math.max(count, matchCounts.get(person)), 0);
    return persons.filter((person) => matchCounts.get(person) === bestCount);
  });
}
