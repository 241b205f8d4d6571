import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { lifeDateMonthDay } from '../lifeDate.js';
import { fold } from '../text.js';
import { indexRelatives } from './relatives.js';

const digest = (value) => bytesToHex(sha256(utf8ToBytes(JSON.stringify(value)))).slice(0, 18);

/** A person's id in our exports. It is the same every time, so an export that comes back is recognised. */
export const exportId = (id) => (/^@[A-Z]{1,3}\d{1,17}@$/.test(id) ? id : `@P${digest(id).toUpperCase()}@`);

const describe = (person) =>
  person && [person.id, fold(person.givenName), fold(person.surname), person.birthDate];

// Shorter first, so that whoever is added to a file later is not its lowest.
const isLower = (one, other) => (one.length === other.length ? one < other : one.length < other.length);
const lowestId = (persons) =>
  persons.reduce((low, person) => (isLower(person.id, low.id) ? person : low), persons[0]);

/**
 * A key for each person that `readGedcom` gave, by id, to store with whoever they become. It comes from what
 * was read and not from the bytes, so it outlasts other line ends or encodings, and additions to the file.
 */
export function sourceKeys(tree) {
  const relatives = indexRelatives(tree);
  const firstInFile = describe(lowestId(tree.persons.filter((person) => !person.unknown)));
  const keyOf = (person) => {
    if (person.givenName && person.surname && lifeDateMonthDay(person.birthDate))
      return digest(describe(person));
    // Many files have an undated "Mary" as @I2@, so she is told apart by her company.
    const { parents, spouses, children } = relatives.get(person.id);
    const nearest = lowestId(parents) ?? lowestId(spouses) ?? lowestId(children);
    // `firstInFile` is a last resort, because correcting that one person changes every key that includes it.
    const fileIdentity = nearest?.givenName && (nearest.surname || nearest.birthDate) ? null : firstInFile;
    return digest([describe(person), fold(person.birthPlace ?? ''), describe(nearest), fileIdentity]);
  };
  return new Map(tree.persons.map((person) => [person.id, keyOf(person)]));
}

/**
 * Who in a file is in the family's tree already, as a Map from the file's id to the tree's: those whose key
 * is in a stored person's `sourceKeys`, and those that we exported ourselves.
 */
export function findImported(keys, storedPersons) {
  const known = new Map();
  for (const { id, sourceKeys: stored } of storedPersons) {
    // An id that is exported as it stands, such as @I1@, could be any file's.
    const exported = exportId(id);
    if (exported !== id) known.set(exported, id);
    for (const key of stored ?? []) known.set(key, id);
  }
  const found = [...keys].map(([id, key]) => [id, known.get(id) ?? known.get(key)]);
  return new Map(found.filter(([, storedId]) => storedId !== undefined));
}
