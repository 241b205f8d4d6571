// A life date is text, so that no time zone can shift it: 1920, 1920-03, 1920-03-15, about 1890~,
// before ../1900, after 1900/.. or between 1890/1895. Years have four digits, and -0044 is 44 BC.
import { Refusal } from './refusal.js';

export const MONTHS =
  'January February March April May June July August September October November December'.split(' ');

const MONTH_BY_PREFIX = new Map(
  MONTHS.flatMap((name, index) =>
    [...name.slice(2)].map((_, extra) => [name.slice(0, 3 + extra).toLowerCase(), index + 1]),
  ),
);
const STORED = /^(\.\.\/)?(-?\d{4}(?:-\d\d){0,2})(?:(~)|(\/\.\.)|\/(-?\d{4}(?:-\d\d){0,2}))?$/;
const QUALIFIERS = [
  [/^(?:about|abt|around|approx(?:imately)?|circa|ca|c|~)(?![a-z])\.? ?(.+)$/, (point) => `${point}~`],
  [/^(?:before|bef|by|<)(?![a-z])\.? ?(.+)$/, (point) => `../${point}`],
  [/^(?:after|aft|>)(?![a-z])\.? ?(.+)$/, (point) => `${point}/..`],
  [/^(.+?) ?[?~]$/, (point) => `${point}~`],
];
const RANGES = [
  /^(?:between|bet|btw|from)\.? (.+?)(?: and | to | ?& ?| - )(.+)$/,
  /^(?:(?:between|bet)\.? )?(\d{3,4})(?: ?[-/] ?| to | or )(\d{3,4})$/,
];
const POINTS = [
  /^(?:(?:the )?(?<day>\d\d?)(?:st|nd|rd|th)?(?: of)?[ ./-]*)?(?<month>[a-z]+)[ .,/-]*(?<year>\d{1,4})$/,
  /^(?<year>\d{1,4})$/,
  /^(?<month>[a-z]+)[ ./-]*(?<day>\d\d?)(?:st|nd|rd|th)?[ ,/-]+(?<year>\d{1,4})$/,
  /^(?<year>\d{4})[ ./-]+(?<month>\d\d?|[a-z]+)(?:[ ./-]+(?<day>\d\d?))?$/,
  /^(?<month>\d\d?)[ ./-]+(?<year>\d{4})$/,
  /^(?<first>\d\d?)[ ./-]+(?<second>\d\d?)[ ./-]+(?<year>\d\d|\d{4})$/,
];

const pad = (number, length = 2) => String(number).padStart(length, '0');
const pointOrder = ({ year, month, day }) => year * 10000 + (month ?? 0) * 100 + (day ?? 0);

function exists({ year, month, day }) {
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const days = [31, leap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][(month ?? 1) - 1];
  return year !== 0 && (day ?? 1) >= 1 && (day ?? 1) <= days;
}

function splitPoint(text) {
  const [year, month = null, day = null] = text.split(/\b-/).map(Number);
  return { year, month, day };
}

/**
 * The parts of a life date, or null for anything else. `kind` is on, about, before, after or between;
 * `start` is `{year, month, day}`, and so is `end` for between.
 */
export function splitLifeDate(date) {
  const match = typeof date === 'string' && STORED.exec(date);
  if (!match) return null;
  const [, before, first, about, after, last] = match;
  const start = splitPoint(first);
  const end = last ? splitPoint(last) : null;
  if (!exists(start) || (before && (about || after || end))) return null;
  if (end && !(exists(end) && pointOrder(start) <= pointOrder(end))) return null;
  const kind = (before && 'before') || (about && 'about') || (after && 'after') || (end && 'between') || 'on';
  return { kind, start, end };
}

export const isLifeDate = (date) => splitLifeDate(date) !== null;

/** The year that a date names (the first, for a range), or null. */
export const lifeDateYear = (date) => splitLifeDate(date)?.start.year ?? null;

/** A number to sort by, or null. */
export function lifeDateOrder(date) {
  const parts = splitLifeDate(date);
  if (!parts) return null;
  const { year, month, day } = parts.start;
  if (parts.kind === 'after') return pointOrder({ year, month: month ?? 12, day: day ?? 31 }) + 0.5;
  return pointOrder(parts.start) - (parts.kind === 'before' ? 0.5 : 0);
}

/** `{month, day}`, both counted from 1, when the very day is known. */
export function lifeDateMonthDay(date) {
  const parts = splitLifeDate(date);
  return parts?.kind === 'on' && parts.start.day ? { month: parts.start.month, day: parts.start.day } : null;
}

function wordPoint({ year, month, day }) {
  const era = year < 0 ? 'BC' : year < 100 && 'AD';
  return [day, MONTHS[month - 1], Math.abs(year), era].filter(Boolean).join(' ');
}

/** "about March 1890": words that `readLifeDate` turns back into the same date. Empty for no date. */
export function wordLifeDate(date) {
  const parts = splitLifeDate(date);
  if (!parts) return '';
  if (parts.end) return `between ${wordPoint(parts.start)} and ${wordPoint(parts.end)}`;
  return parts.kind === 'on' ? wordPoint(parts.start) : `${parts.kind} ${wordPoint(parts.start)}`;
}

function firstMatch(patterns, text) {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    if (match) return match;
  }
  return null;
}

function parsePoint(text, { dayFirst, shortYears }) {
  const era = /(?<=\d) ?(?:(b\.?c\.?e?)|a\.?d|c\.?e)\.?$/.exec(text);
  const found = firstMatch(POINTS, era ? text.slice(0, era.index) : text)?.groups;
  if (!found) return { problem: 'lifeDateUnreadable' };
  let month = found.month ? (MONTH_BY_PREFIX.get(found.month) ?? Number(found.month)) : null;
  let day = found.day ? Number(found.day) : null;
  if (Number.isNaN(month)) return { problem: 'lifeDateUnreadable' };
  if (found.year.length < 3 && !era && (found.first || !shortYears)) return { problem: 'lifeDateShortYear' };
  if (found.first) {
    const [first, second] = [Number(found.first), Number(found.second)];
    const eitherWay = first !== second && first <= 12 && second <= 12;
    if (eitherWay && dayFirst == null) return { problem: 'lifeDateAmbiguous' };
    [day, month] = (eitherWay ? dayFirst : first > 12) ? [first, second] : [second, first];
  }
  const year = Number(found.year);
  if (!exists({ year, month, day })) return { problem: 'lifeDateImpossible' };
  return {
    date:
      (era?.[1] ? '-' : '') + pad(year, 4) + (month ? `-${pad(month)}` : '') + (day ? `-${pad(day)}` : ''),
  };
}

function parseRange(from, to, options) {
  const [start, end] = [parsePoint(from, options), parsePoint(to, options)];
  if (start.problem || end.problem) return { problem: start.problem ?? end.problem };
  const date = `${start.date}/${end.date}`;
  return isLifeDate(date) ? { date } : { problem: 'lifeDateBackwards' };
}

/**
 * Gives `{date}`, or `{problem}` with a refusal's reason. `dayFirst` settles 01/02/1950, and `shortYears`
 * takes 85 for the first century.
 */
export function parseLifeDate(written, options = {}) {
  const text = written
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(\d)\.$/, '$1');
  if (isLifeDate(text)) return { date: text };
  const range = firstMatch(RANGES, text);
  if (range) return parseRange(range[1], range[2], options);
  for (const [pattern, qualify] of QUALIFIERS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const point = parsePoint(match[1], options);
    return point.date ? { date: qualify(point.date) } : point;
  }
  return parsePoint(text, options);
}

/** Reads a date as people type it in a form. A blank is null. */
export function readLifeDate(typed, options) {
  const text = typed?.trim();
  if (!text) return null;
  const { date, problem } = parseLifeDate(text, options);
  if (problem) throw new Refusal(problem, { text });
  return date;
}
