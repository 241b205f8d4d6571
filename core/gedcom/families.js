import { lifeDateOrder } from '../lifeDate.js';
import { individualOf, linkChild } from './childLinks.js';
import { readGedcomDate } from './dates.js';
import { leaveOut } from './leftOut.js';
import { childValue, isDenied } from './records.js';

const ENDED = /divorce|separat|annul/i;
const UNMARRIED = /partner|unmarried|(not|never)[ _]married|cohabit|living together|common.law/i;

function addStatus(family, words, date = '') {
  if (ENDED.test(words)) family.endings.push(date);
  else if (UNMARRIED.test(words)) family.unmarried = true;
}

/** Reads a FAM record. Its partners are checked later, when everyone is known. */
export function readFamily(record, id, file) {
  const family = {
    id,
    partners: [],
    children: 0,
    weddings: [],
    endings: [],
    unmarried: false,
    couple: true,
  };
  for (let line = record.child; line; line = line.next) {
    switch (line.tag) {
      case 'HUSB':
      case 'WIFE': {
        const personId = line.value.trim();
        file.namedPartners.push({
          family,
          individual: individualOf(personId, file),
          personId,
          role: line.tag,
        });
        break;
      }
      case 'CHIL':
        linkChild(individualOf(line.value.trim(), file), line, { family }, file);
        break;
      case 'MARR':
        if (isDenied(line)) family.unmarried = true;
        else family.weddings.push(childValue(line, 'DATE'));
        addStatus(family, childValue(line, 'TYPE'));
        if (line.child) leaveOut(line, file.count);
        break;
      case 'DIV':
      case 'ANUL':
      case '_SEPR':
        if (!isDenied(line)) family.endings.push(childValue(line, 'DATE'));
        if (line.child) leaveOut(line, file.count);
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
