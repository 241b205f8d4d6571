import * as z from 'zod';
import { AUDIENCES } from './audience.js';
import { lineField } from './fields.js';
import { splitLifeDate } from './lifeDate.js';
import { DAY } from './time.js';

export const ALBUM_TITLE_MAX = 100;
export const ALBUM_UPLOAD_BATCH_MAX = 500;

export const albumSchema = z.object({ title: lineField(ALBUM_TITLE_MAX), audience: z.enum(AUDIENCES) });

const EARLIEST_TAKEN_AT = Date.UTC(1826, 0, 1);

// An unset camera clock or a zeroed timestamp field reads as one of these. exifr reads "0000:00:00" as the first.
const CLOCK_EPOCHS = [
  Date.UTC(1899, 10, 30),
  ...[1900, 1901, 1904, 1970, 1980, 2000, 2001].map((year) => Date.UTC(year, 0, 1)),
];

// A day of tolerance covers any time zone, since camera dates have none.
const isInTakenRange = (time, now) => time >= EARLIEST_TAKEN_AT && time <= now + DAY;
const isNearClockEpoch = (time) => CLOCK_EPOCHS.some((epoch) => Math.abs(time - epoch) <= DAY);

/** Returns the camera's `takenAt`, or null if it is missing, impossible for `uploadedAt`, or from an unset clock. */
export function sanitizeTakenAt(takenAt, uploadedAt) {
  const isPlausible = takenAt !== null && isInTakenRange(takenAt, uploadedAt) && !isNearClockEpoch(takenAt);
  return isPlausible ? takenAt : null;
}

/**
 * Returns the sort timestamp (noon UTC on its first day) for `takenDate`, a life date such as "1962" or "1962-06-16".
 * Returns null if it is malformed, before photography or after `now`.
 */
export function getTakenDateTimestamp(takenDate, now) {
  const start = splitLifeDate(takenDate)?.start;
  if (!start) return null;
  // `Date.UTC` would read the years 0 to 99 as 1900 to 1999.
  const timestamp = new Date(DAY / 2).setUTCFullYear(start.year, (start.month ?? 1) - 1, start.day ?? 1);
  return isInTakenRange(timestamp, now) ? timestamp : null;
}
