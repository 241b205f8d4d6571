import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { HOUR, MINUTE } from '@porchlight/core/time';
import { t } from '../i18n';

const formatters = new Map();

// Constructing a formatter costs far more than using it. It keeps its time zone, so the key has the current offset.
function formatDate(time, options) {
  const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(undefined, options));
  return formatters.get(key).format(time);
}

/** A time of day, on the device's own 12- or 24-hour clock. */
export const clockTime = (time) => formatDate(time, { hour: 'numeric', minute: '2-digit' });

/** "Today", "Yesterday", "Tomorrow" or the date, in the reader's zone. */
export function dayName(time, now) {
  const near = { 1: t('day.tomorrow'), 0: t('day.today'), '-1': t('day.yesterday') };
  const context = isSameYear(time, now) ? { weekday: 'short' } : { year: 'numeric' };
  return (
    near[differenceInCalendarDays(time, now)] ??
    formatDate(time, { day: 'numeric', month: 'short', ...context })
  );
}

export const formatDayAndTime = (time, now) =>
  t('time.dayAt', { day: dayName(time, now), time: clockTime(time) });

export function timeAgo(time, now) {
  if (now - time < MINUTE) return t('time.justNow');
  if (now - time < HOUR) return t('time.minutesAgo', { count: Math.floor((now - time) / MINUTE) });
  return formatDayAndTime(time, now);
}
