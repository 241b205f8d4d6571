import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameYear } from 'date-fns/isSameYear';
import { HOUR, MINUTE } from '@porchlight/core/time';
import { t } from '../i18n';

/** A time of day, on the device's own 12- or 24-hour clock. */
export const clockTime = (time) => intlFormat(time, { hour: 'numeric', minute: '2-digit' });

/** "Today", "Yesterday", "Tomorrow" or the date, in the reader's zone. */
export function dayName(time, now) {
  const near = { 1: t('day.tomorrow'), 0: t('day.today'), '-1': t('day.yesterday') };
  const context = isSameYear(time, now) ? { weekday: 'short' } : { year: 'numeric' };
  return (
    near[differenceInCalendarDays(time, now)] ??
    intlFormat(time, { day: 'numeric', month: 'short', ...context })
  );
}

export const formatDayAndTime = (time, now) =>
  t('time.dayAt', { day: dayName(time, now), time: clockTime(time) });

export function timeAgo(time, now) {
  if (now - time < MINUTE) return t('time.justNow');
  if (now - time < HOUR) return t('time.minutesAgo', { count: Math.floor((now - time) / MINUTE) });
  return formatDayAndTime(time, now);
}
