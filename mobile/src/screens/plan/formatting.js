import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getUtcMidnight } from '@porchlight/core/dateKeys';
import { getEventDates } from '@porchlight/core/plan/events';
import { t } from '../../i18n';
import { clockTime, dayName, formatDayAndTime } from '../../utils/dates';

// Created once: constructing a formatter is slow on Hermes, and the calendar formats every day of a month.
const fullDateFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

const formatRange = (start, end) => (start === end ? start : t('event.range', { start, end }));

// parseISO reads a date key as local midnight, so the displayed date is the same in every time zone.
export const formatShortDate = (dateKey, now) => dayName(parseISO(dateKey), now);

export const formatFullDate = (dateKey) => fullDateFormat.format(getUtcMidnight(dateKey));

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

const DUE_CONTEXT_BY_DAY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export function formatDueDate({ dueAt }, now) {
  if (!dueAt) return t('task.noDueDate');
  const context = DUE_CONTEXT_BY_DAY_OFFSET[differenceInCalendarDays(parseISO(dueAt), now)];
  return t('task.due', { day: formatShortDate(dueAt, now), context });
}
