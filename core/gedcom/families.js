import { lifeDateOrder } from '../lifeDate.js';
import { readGedcomDate } from './dates.js';
import { leaveOut } from './leftOut.js';
import { childValue, isDenied } from './records.js';

const PARENT_KINDS = [
  [/^(birth|natural|biolog)/i, 'birth'],
  [/^adop/i, 'adoptive'],
  [/^step/i, 'step'],
  [/^(foster|guardian)/i, 'foster'],
];
const ENDED = /divorce|separat|annul/i;
const UNMARRIED = /partner|unmarried|(not|never)[ _]married|cohabit|living together|common.law/i;

/** What PEDI, _FREL or _MREL says of a parent, or null. */
export const readParentKind = (value) =>
  value ? (PARENT_KINDS.find(([pattern]) => pattern.test(value))?.[1] ?? null) : null;

function addStatus(family, words, date = '') {
  if (ENDED.test(words)) family.endings.push(date);
  else if (UNMARRIED.test(words)) family.unmarried = true;
}

/** Reads a FAM record. Its pointers are followed later, when everyone is known. */
export function readFamily(record, id, file) {
  const family = {
    id,
    partners: [],
    children: new Map(),
    weddings: [],
    endings: [],
    unmarried: false,
    couple: true,
  };
  for (const line of record.children) {
    switch (line.tag) {
      case 'HUSB':
      case 'WIFE':
        family.partners.push({ personId: line.value.trim(), role: line.tag });
        break;
      case 'CHIL': {
        const kind = readParentKind(childValue(line, 'PEDI'));
        file.childLinks.push({
          familyId: id,
          personId: line.value.trim(),
          HUSB: readParentKind(childValue(line, '_FREL')) ?? kind,
          WIFE: readParentKind(childValue(line, '_MREL')) ?? kind,
        });
        break;
      }
      case 'MARR':
        if (isDenied(line)) family.unmarried = true;
        else family.weddings.push(childValue(line, 'DATE'));
        addStatus(family, childValue(line, 'TYPE'));
        if (line.children.length) leaveOut(line, file.count);
        break;
      case 'DIV':
      case 'ANUL':
      case '_SEPR':
        if (!isDenied(line)) family.endings.push(childValue(line, 'DATE'));
        if (line.children.length) leaveOut(line, file.count);
        break;
      case 'EVEN':
        addStatus(family, childValue(line, 'TYPE'), childValue(line, 'DATE'));
        leaveOut(line, file.count);
        break;
      case '_STAT':
      case '_MSTAT':
        addStatus(family, line.value);
        break;
      case '_NMR':
        family.unmarried = true;
        break;
      case 'NO':
        if (line.value.trim() === 'MARR' && !childValue(line, 'DATE')) family.unmarried = true;
        break;
      case '_COUPLE':
        family.couple = !isDenied(line);
        break;
      default:
        leaveOut(line, file.count);
    }
  }
  return family;
}

const latest = (dates, undated) =>
  dates.reduce((last, date) => Math.max(last, lifeDateOrder(readGedcomDate(date)) ?? undated), -Infinity);

/** A couple's standing over all their FAM records: a divorce holds unless a wedding is dated after it. */
export function coupleKind(families) {
  if (families.some((family) => family.endings.length)) {
    const weddings = families.flatMap((family) => family.weddings);
    const endings = families.flatMap((family) => family.endings);
    return latest(weddings, -Infinity) > latest(endings, Infinity) ? 'married' : 'former';
  }
  return families.every((family) => family.unmarried) ? 'partner' : 'married';
}
