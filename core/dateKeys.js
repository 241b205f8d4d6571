import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DAY } from './time.js';

// A date key is a 'YYYY-MM-DD' string and a time key is an 'HH:mm' string. Neither has a time zone, and both
// sort lexicographically. Every `timeZone` parameter is an IANA name and defaults to the system time zone.

const getZoneOptions = (timeZone) => (timeZone ? { in: tz(timeZone) } : {});

export const formatDateKey = (time, timeZone) => format(time, 'yyyy-MM-dd', getZoneOptions(timeZone));
export const formatTimeKey = (time, timeZone) => format(time, 'HH:mm', getZoneOptions(timeZone));

/** Returns the epoch milliseconds of the wall-clock time `dateKey` `timeKey` in `timeZone`. */
export const parseWallTime = (dateKey, timeKey, timeZone) =>
  parseISO(`${dateKey}T${timeKey}`, getZoneOptions(timeZone)).getTime();

/** Returns the epoch milliseconds of 00:00 UTC on `dateKey`. */
export const getUtcMidnight = (dateKey) => Date.parse(`${dateKey}T00:00:00Z`);

export const addDaysToKey = (dateKey, dayCount) =>
  new Date(getUtcMidnight(dateKey) + dayCount * DAY).toISOString().slice(0, 10);
