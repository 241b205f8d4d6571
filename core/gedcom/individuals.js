import { findDayFirst, readGedcomDate } from './dates.js';
import { readParentKind } from './families.js';
import { leaveOut } from './leftOut.js';
import { refuseIfTooLarge } from './limits.js';
import { childValue, isDenied } from './records.js';

const NAME_PARTS = new Set(['GIVN', 'SURN', 'SPFX', 'TYPE']);
const POINTER = /^@[^@\s]+@$/;

// GEDCOM 5 doubles every @, and GEDCOM 7 only one that opens the line.
const readText = (value, file) =>
  value
    .replace(file.version >= 7 ? /^@@/gm : /@@/g, '@')
    .normalize()
    .trim();

function readPhrase(value, file) {
  const isPlain = !/[^ -?A-~]| {2}/.test(value);
  return isPlain ? value.trim() : readText(value.replace(/[\s\p{Cc}]+/gu, ' '), file);
}

/** `Given /Surname/ Suffix`. What follows the surname joins the given name, where `/Yamada/ Taro` puts it. */
function readName(line, file) {
  const [before, between, ...after] = line.value.split('/');
  let given = after.some(Boolean) ? `${before} ${after.join(' ')}` : before;
  let surname = between ?? '';
  const [givenPart, surnamePart] = [childValue(line, 'GIVN'), childValue(line, 'SURN')];
  if (givenPart.includes('/') || !given.trim()) given = givenPart;
  else if (between === undefined && surnamePart) given = givenPart || given.replace(surnamePart, '');
  if (surnamePart.includes('/') || givenPart.includes('/') || !surname) surname = surnamePart;
  return { givenName: readPhrase(given, file), surname: readPhrase(surname, file) };
}

const isBirthName = (line) => /^(birth|maiden)$/i.test(childValue(line, 'TYPE'));

function addName(individual, line, file) {
  const { person, nameLine } = individual;
  const { givenName, surname } = readName(line, file);
  if (!nameLine) {
    person.givenName = givenName;
    person.surname = surname;
    individual.nameLine = line;
    for (const part of line.children) {
      if (!NAME_PARTS.has(part.tag) && !line.value.includes(part.value)) leaveOut(part, file.count);
    }
  } else if (surname && !person.birthName && isBirthName(line) && !isBirthName(nameLine)) {
    person.birthName = surname;
  } else leaveOut(line, file.count);
}

/** The first birth or death that says anything is the preferred one. */
function addEvent(individual, line, dateField, placeField, file) {
  if (individual[dateField] || individual.person[placeField]) return leaveOut(line, file.count);
  for (const detail of line.children) {
    if (detail.tag === 'DATE') individual[dateField] = detail.value.trim() || childValue(detail, 'PHRASE');
    else if (detail.tag !== 'PLAC') leaveOut(detail, file.count);
    else if (/[^\s\p{Cc},]/u.test(detail.value))
      individual.person[placeField] = readPhrase(detail.value, file);
  }
}

function addParents({ person }, line, kind, file) {
  const adopter = childValue(line, 'ADOP').toUpperCase();
  file.childLinks.push({
    familyId: line.value.trim(),
    personId: person.id,
    HUSB: readParentKind(childValue(line, '_FREL')) ?? (adopter === 'WIFE' ? null : kind),
    WIFE: readParentKind(childValue(line, '_MREL')) ?? (adopter === 'HUSB' ? null : kind),
  });
}

/** Reads an INDI record. Dates and notes wait for `finishPersons`, as they depend on the rest of the file. */
export function readIndividual(record, id, file) {
  const person = { id, givenName: '', surname: '', sex: 'u' };
  const individual = { person, nameLine: null, birthDate: '', deathDate: '', notes: [] };
  for (const line of record.children) {
    switch (line.tag) {
      case 'NAME':
        addName(individual, line, file);
        break;
      case 'SEX':
        person.sex = /^\s*([fm])/i.exec(line.value)?.[1].toLowerCase() ?? 'u';
        break;
      case 'BIRT':
        addEvent(individual, line, 'birthDate', 'birthPlace', file);
        break;
      case 'DEAT':
        if (isDenied(line)) break;
        person.deceased = true;
        addEvent(individual, line, 'deathDate', 'deathPlace', file);
        break;
      case 'FAMC':
        addParents(individual, line, readParentKind(childValue(line, 'PEDI')), file);
        break;
      case 'FAMS':
        file.partnerLinks.push({ familyId: line.value.trim(), personId: id });
        break;
      case 'NOTE':
      case 'SNOTE':
        individual.notes.push(line.value.trim());
        break;
      case 'BURI':
      case 'CREM':
        if (!isDenied(line)) person.deceased = true;
        leaveOut(line, file.count);
        break;
      case 'ADOP':
        for (const detail of line.children) {
          if (detail.tag === 'FAMC') addParents(individual, detail, 'adoptive', file);
        }
        if (line.children.length !== 1 || !childValue(line, 'FAMC')) leaveOut(line, file.count);
        break;
      case '_PLACEHOLDER':
        person.unknown = true;
        break;
      default:
        leaveOut(line, file.count);
    }
  }
  individual.nameLine = null;
  return individual;
}

export function finishPersons(file) {
  const individuals = [...file.individuals.values()];
  const unusedNotes = new Set(file.sharedNotes.keys());
  let copiedLength = 0;
  let dayFirst;

  function readNote(value) {
    if (!POINTER.test(value)) return readText(value, file);
    if (!file.sharedNotes.has(value)) file.count('missingNotes');
    unusedNotes.delete(value);
    const text = file.sharedNotes.get(value) ?? '';
    // Each person gets a copy of a shared note, so a small file can stand for a huge one.
    copiedLength += text.length;
    refuseIfTooLarge(copiedLength);
    return readText(text, file);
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
    else {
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
