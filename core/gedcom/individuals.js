import { individualOf, linkChild } from './childLinks.js';
import { readGedcomDate } from './dates.js';
import { leaveOut } from './leftOut.js';
import { childValue, isDenied } from './records.js';
import { freeId } from './relations.js';
import { readPhrase } from './text.js';

const NAME_PARTS = new Set(['GIVN', 'SURN', 'SPFX', 'TYPE']);
const BIRTH = { date: 'birthDate', place: 'birthPlace', label: 'Born' };
const DEATH = { date: 'deathDate', place: 'deathPlace', label: 'Died' };
const NO_DATE = /^(unknown|unk|dead|deceased|\?*)$/i;
const SEXES = { F: 'f', f: 'f', M: 'm', m: 'm' };

/** `Given /Surname/ Suffix`. What follows the surname joins the given name, where `/Yamada/ Taro` puts it. */
function readName(line, file) {
  const { value } = line;
  const opens = value.indexOf('/');
  const closes = value.indexOf('/', opens + 1);
  let given = opens === -1 ? value : value.slice(0, opens);
  let surname = opens === -1 ? '' : value.slice(opens + 1, closes === -1 ? value.length : closes);
  if (closes !== -1 && closes < value.length - 1) given += value.slice(closes).replaceAll('/', ' ');
  const givenPart = childValue(line, 'GIVN');
  const surnamePart = childValue(line, 'SURN');
  // Only the parts can hold a name that has a slash in it.
  if (givenPart.includes('/') || !given.trim()) given = givenPart;
  else if (opens === -1 && surnamePart) given = givenPart || given.replace(surnamePart, '');
  if (surnamePart.includes('/') || givenPart.includes('/') || !surname) surname = surnamePart;
  return { givenName: readPhrase(given, file), surname: readPhrase(surname, file) };
}

const isBirthName = (line) => /^(birth|maiden)$/i.test(childValue(line, 'TYPE'));

function addName(person, line, nameLine, file) {
  const { givenName, surname } = readName(line, file);
  if (!nameLine) {
    person.givenName = givenName;
    person.surname = surname;
    for (let part = line.child; part; part = part.next) {
      if (!NAME_PARTS.has(part.tag) && !line.value.includes(part.value)) leaveOut(part, file.count);
    }
  } else if (surname && !person.birthName && isBirthName(line) && !isBirthName(nameLine)) {
    person.birthName = surname;
  } else leaveOut(line, file.count);
}

/** The first birth or death that says anything is the preferred one. */
function addEvent(person, line, fields, file) {
  if (person[fields.date] || person[fields.place]) return leaveOut(line, file.count);
  for (let detail = line.child; detail; detail = detail.next) {
    if (detail.tag === 'DATE') {
      const value = detail.value.trim() || childValue(detail, 'PHRASE');
      const date = readGedcomDate(value);
      if (date && !value.includes(' ')) file.compactDates.push(value);
      if (date) person[fields.date] = date;
      else if (!NO_DATE.test(value)) file.unreadDates.push({ person, fields, value });
    } else if (detail.tag === 'PLAC') {
      const place = readPhrase(detail.value, file);
      if (place) person[fields.place] = place;
    } else leaveOut(detail, file.count);
  }
}

/** Reads an INDI record. Notes and doubtful dates wait for `finishPersons`: they need the rest of the file. */
export function readIndividual(record, file) {
  let id = record.id ?? '@INDI@';
  let individual = individualOf(id, file);
  if (individual.person) {
    file.count('repeatedIds');
    id = freeId(id, file.individuals);
    individual = individualOf(id, file);
  }
  const person = { id, givenName: '', surname: '', sex: 'u' };
  individual.person = person;
  file.persons.push(person);

  let nameLine = null;
  for (let line = record.child; line; line = line.next) {
    switch (line.tag) {
      case 'NAME':
        addName(person, line, nameLine, file);
        nameLine ??= line;
        break;
      case 'SEX':
        person.sex = SEXES[line.value.trim()[0]] ?? 'u';
        break;
      case 'BIRT':
        addEvent(person, line, BIRTH, file);
        break;
      case 'DEAT':
        if (isDenied(line)) break;
        person.deceased = true;
        addEvent(person, line, DEATH, file);
        break;
      case 'FAMC':
        linkChild(individual, line, {}, file);
        break;
      case 'FAMS':
        file.partnerLinks.push({ familyId: line.value.trim(), individual });
        break;
      case 'NOTE':
      case 'SNOTE':
        file.notes.push({ person, value: line.value.trim() });
        break;
      case 'BURI':
      case 'CREM':
        if (!isDenied(line)) person.deceased = true;
        leaveOut(line, file.count);
        break;
      case 'ADOP':
        for (let detail = line.child; detail; detail = detail.next) {
          if (detail.tag === 'FAMC') linkChild(individual, detail, { adopted: true }, file);
        }
        if (line.child?.tag !== 'FAMC' || line.child.next) leaveOut(line, file.count);
        break;
      case '_PLACEHOLDER':
        person.unknown = true;
        break;
      default:
        leaveOut(line, file.count);
    }
  }
}
