import { findDayFirst, readGedcomDate } from './dates.js';
import { refuseIfTooLarge } from './limits.js';
import { readNoteText, readPhrase } from './text.js';

const NO_DATE = /^(unknown|unk|dead|deceased|\?+)$/i;
const POINTER = /^@[^@\s]+@$/;

/** Gives everyone their notes and dates. A date that cannot be read is kept, as written, in the notes. */
export function finishPersons(file) {
  const individuals = [...file.individuals.values()];
  const unusedNotes = new Set(file.sharedNotes.keys());
  let copiedLength = 0;
  let dayFirst;

  function readNote(value) {
    if (!POINTER.test(value)) return readNoteText(value, file);
    if (!file.sharedNotes.has(value)) file.count('missingNotes');
    unusedNotes.delete(value);
    const text = file.sharedNotes.get(value) ?? '';
    // Each person gets a copy of a shared note, so a small file can stand for a huge one.
    copiedLength += text.length;
    refuseIfTooLarge(copiedLength);
    return readNoteText(text, file);
  }

  function readDateByFileOrder(value) {
    if (dayFirst === undefined)
      dayFirst = findDayFirst(individuals.flatMap((one) => [one.birthDate, one.deathDate]));
    return readGedcomDate(value, dayFirst);
  }

  function addDate(individual, field, label, notes) {
    const value = individual[field];
    if (!value) return;
    const date = readGedcomDate(value) ?? readDateByFileOrder(value);
    if (date) individual.person[field] = date;
    else if (!NO_DATE.test(value)) {
      file.count('unreadDates');
      notes.push(`${label}: ${readPhrase(value, file)}`);
    }
  }

  const persons = individuals.map((individual) => {
    const notes = individual.notes.map(readNote).filter(Boolean);
    addDate(individual, 'birthDate', 'Born', notes);
    addDate(individual, 'deathDate', 'Died', notes);
    if (notes.length) individual.person.notes = notes.join('\n\n');
    return individual.person;
  });
  unusedNotes.forEach(() => file.count('leftOutNotes'));
  return persons;
}
