import { readParentKind } from './families.js';
import { leaveOut } from './leftOut.js';
import { childValue, isDenied } from './records.js';
import { readPhrase } from './text.js';

const NAME_PARTS = new Set(['GIVN', 'SURN', 'SPFX', 'TYPE']);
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
  const individual = { person, nameLine: null, birthDate: '', deathDate: '', notes: [], familiesAsChild: 0 };
  for (const line of record.children) {
    switch (line.tag) {
      case 'NAME':
        addName(individual, line, file);
        break;
      case 'SEX':
        person.sex = SEXES[line.value.trim()[0]] ?? 'u';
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
