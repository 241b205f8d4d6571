import { findDayFirst, readGedcomDate } from './dates.js';
import { refuseIfTooLarge } from './limits.js';
import { readNoteText, readPhrase } from './text.js';

const POINTER = /^@[^@\s]+@$/;

function appendNote(person, text) {
  if (text) person.notes = person.notes ? `${person.notes}\n\n${text}` : text;
}

function addNotes(file) {
  const unused = new Set(file.sharedNotes.keys());
  let length = 0;
  for (const { person, value } of file.notes) {
    const text = POINTER.test(value) ? file.sharedNotes.get(value) : value;
    if (text === undefined) {
      file.count('missingNotes');
      continue;
    }
    unused.delete(value);
    // Each person gets a copy of a shared note, so a small file can stand for a huge one.
    refuseIfTooLarge((length += text.length));
    appendNote(person, readNoteText(text, file));
  }
  unused.forEach(() => file.count('leftOutNotes'));
}

/** The file's other dates may settle 01.02.1950. What still cannot be read is kept, as written, in the notes. */
function addDoubtfulDates(file) {
  const dayFirst = file.unreadDates.length ? findDayFirst(file.compactDates) : null;
  for (const { person, fields, value } of file.unreadDates) {
    const date = readGedcomDate(value, dayFirst);
    if (date) person[fields.date] = date;
    else {
      file.count('unreadDates');
      appendNote(person, `${fields.label}: ${readPhrase(value, file)}`);
    }
  }
}

export function finishPersons(file) {
  addNotes(file);
  addDoubtfulDates(file);
  return file.persons;
}
