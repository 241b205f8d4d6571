import { MONTHS, parseLifeDate, splitLifeDate } from '../lifeDate.js';

const MONTH_TAGS = MONTHS.map((name) => name.slice(0, 3).toUpperCase());
const MONTH_DIGITS = new Map(MONTH_TAGS.map((tag, index) => [tag, String(index + 1).padStart(2, '0')]));
const KEYWORDS = { on: '', about: 'ABT ', before: 'BEF ', after: 'AFT ', between: 'BET ' };
const LONGEST_DATE = 120;

// Nearly every date has this form, and a day that each month has needs no further check.
const PLAIN_DAY = /^(?:[1-9]|1\d|2[0-8]) [A-Z]{3} [12]\d{3}$/;

function fullYear(year, ending) {
  const next = Number(year) + 1;
  return String(next).endsWith(ending) ? next : Number(year.slice(0, -ending.length) + ending);
}

/** 11 FEB 1731/32 dates from when years began in March. The later year is today's. */
const withModernYear = (whole, month, year, ending) =>
  fullYear(year, ending) - year === 1 ? month + fullYear(year, ending) : whole;

/** 1462/63 is one year or the other, while 1920/03 is a month. */
function asYearRange(whole, year, ending) {
  const last = fullYear(year, ending);
  return ending > 12 || last - year === 1 ? `between ${year} and ${last}` : whole;
}

/**
 * A GEDCOM date as a life date, or null. A Julian date stays as written, the way genealogists quote it.
 * Other calendars are not converted.
 */
export function readGedcomDate(value, dayFirst) {
  const month = PLAIN_DAY.test(value) && MONTH_DIGITS.get(value.slice(-8, -5));
  if (month) return `${value.slice(-4)}-${month}-${value.slice(0, -9).padStart(2, '0')}`;
  if (!value || value.length > LONGEST_DATE) return null;
  const words = value
    .replace(/@#D(?:GREGORIAN|JULIAN)@|\b(?:GREGORIAN|JULIAN)\b/gi, ' ')
    .trim()
    .replace(/^INT ([^(]*).*$|^\((.*)\)$/i, '$1$2')
    .replace(/^(?:CAL|EST)\b/i, 'about')
    .replace(/^FROM\b(?!.* TO )/i, 'after')
    .replace(/^TO\b/i, 'before')
    .replace(/([a-z] +)(\d{3,4})[/-](\d{1,4})\b/gi, withModernYear)
    .replace(/^(?:ABT +)?(\d{3,4})\/(\d{1,4})$/i, asYearRange);
  // Beside a month, two digits are more often a day or a clipped year than the first century.
  const shortYears = !MONTH_TAGS.some((tag) => words.toUpperCase().includes(tag));
  return parseLifeDate(words, { dayFirst, shortYears }).date ?? null;
}

/** Whether a file's all-digit dates put the day first, going by those that can be read one way only. */
export function findDayFirst(values) {
  const orders = new Set();
  for (const value of values) {
    const match = /\b(\d\d?)[./-](\d\d?)[./-]\d{4}/.exec(value);
    if (match && Math.max(match[1], match[2]) > 12) orders.add(Number(match[1]) > 12);
  }
  return orders.size === 1 ? orders.has(true) : null;
}

const writePoint = ({ year, month, day }) =>
  [day, MONTH_TAGS[month - 1], String(Math.abs(year)).padStart(3, '0'), year < 0 && 'B.C.']
    .filter(Boolean)
    .join(' ');

export function writeGedcomDate(date) {
  const parts = splitLifeDate(date);
  if (!parts) return '';
  return KEYWORDS[parts.kind] + writePoint(parts.start) + (parts.end ? ` AND ${writePoint(parts.end)}` : '');
}
