import { intlFormat } from 'date-fns/intlFormat';
import { parseISO } from 'date-fns/parseISO';
import { getEventDates } from '@porchlight/core/plan/events';
import { t } from '../../i18n';
import { clockTime, dayName } from '../../utils/dates';

// parseISO reads a date key as local midnight, so the displayed date is the same in every time zone.

const formatRange = (start, end) => (start === end ? start : t('event.range', { start, end }));
const formatDayAndTime = (time, now) => t('time.dayAt', { day: dayName(time, now), time: clockTime(time) });

export const formatShortDate = (dateKey, now) => dayName(parseISO(dateKey), now);

export const formatFullDate = (dateKey) =>
  intlFormat(parseISO(dateKey), { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });

/** Returns the time range of a single-day event, or the date range of a longer one, in the device's time zone. */
export function formatEventTime(event, now) {
  const { startDate, endDate } = getEventDates(event);
  if (startDate === endDate) {
    return event.allDay ? t('event.allDay') : formatRange(clockTime(event.startsAt), clockTime(event.endsAt));
  }
  return event.allDay
    ? formatRange(formatShortDate(startDate, now), formatShortDate(endDate, now))
    : formatRange(formatDayAndTime(event.startsAt, now), formatDayAndTime(event.endsAt, now));
}

export const formatDueDate = (task, now) =>
  task.dueAt ? t('task.due', { day: formatShortDate(task.dueAt, now) }) : t('task.noDueDate');
