import * as z from 'zod';
import { addDaysToKey, formatDateKey, formatTimeKey, getUtcMidnight, parseWallTime } from '../dateKeys.js';
import { idField, lineField, textField } from '../fields.js';
import { DAY, HOUR } from '../time.js';
import { buildAllDaySchedule, buildTimedSchedule } from './events.js';
import { DATE_MAX, DATE_MIN, NOTES_MAX, PLACE_MAX, TITLE_MAX } from './limits.js';

// Form values hold date keys and time keys in the system time zone.

const DEFAULT_TIMES = { startTime: '12:00', endTime: '13:00' };

const dateField = z.iso
  .date('dateRequired')
  .refine((dateKey) => dateKey >= DATE_MIN && dateKey <= DATE_MAX, 'dateOutOfRange');
const timeField = z.iso.time({ precision: -1, error: 'timeRequired' });

const isValidDate = (value) => dateField.safeParse(value).success;

/** Returns the refusal reason for a time that is missing or falls in a daylight-saving gap, or null. */
function findTimeError(dateKey, timeKey) {
  if (!timeKey) return 'timeRequired';
  return formatTimeKey(parseWallTime(dateKey, timeKey)) === timeKey ? null : 'timeSkipped';
}

/** Returns the first schedule error as `{field, reason}`, or null. Both dates must be valid. */
function findScheduleError({ allDay, startDate, startTime, endDate, endTime }) {
  if (endDate < startDate) return { field: 'endDate', reason: 'endBeforeStart' };
  if (allDay) return null;
  const startTimeError = findTimeError(startDate, startTime);
  if (startTimeError) return { field: 'startTime', reason: startTimeError };
  const endTimeError = findTimeError(endDate, endTime);
  if (endTimeError) return { field: 'endTime', reason: endTimeError };
  if (endDate === startDate && endTime < startTime) return { field: 'endTime', reason: 'endBeforeStart' };
  return null;
}

export const eventFormSchema = z
  .object({
    title: lineField(TITLE_MAX),
    place: textField(PLACE_MAX),
    notes: textField(NOTES_MAX),
    allDay: z.boolean(),
    startDate: dateField,
    startTime: timeField.nullable(),
    endDate: dateField,
    endTime: timeField.nullable(),
    inviteeIds: z.array(idField),
  })
  .superRefine((values, context) => {
    if (!isValidDate(values.startDate) || !isValidDate(values.endDate)) return;
    const error = findScheduleError(values);
    if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.reason });
  });

export const taskFormSchema = z.object({
  title: lineField(TITLE_MAX),
  assigneeId: z.string('assigneeRequired'),
  dueAt: dateField.nullable(),
  eventId: idField.nullable(),
});

/** Returns the form's schedule values for a stored event or schedule. */
export function getScheduleValues({ allDay, startDate, endDate, startsAt, endsAt }) {
  if (allDay) return { allDay, startDate, endDate, ...DEFAULT_TIMES };
  return {
    allDay,
    startDate: formatDateKey(startsAt),
    startTime: formatTimeKey(startsAt),
    endDate: formatDateKey(endsAt),
    endTime: formatTimeKey(endsAt),
  };
}

/** Returns a one-hour schedule on `dateKey`: from the next full hour if that date is today, else from noon. */
export function getDefaultScheduleValues(dateKey, now) {
  if (dateKey !== formatDateKey(now)) {
    return { allDay: false, startDate: dateKey, endDate: dateKey, ...DEFAULT_TIMES };
  }
  const startsAt = new Date(now).setMinutes(0, 0, 0) + HOUR;
  return getScheduleValues(buildTimedSchedule(startsAt, startsAt + HOUR));
}

/** Returns the stored schedule fields for validated form `values`. `original` is the edited event, if any. */
export function buildSchedule(values, original) {
  if (values.allDay) return buildAllDaySchedule(values.startDate, values.endDate);
  // A wall-clock time is ambiguous when daylight saving ends, so an unedited schedule keeps its instants.
  const isUnchanged =
    original &&
    Object.entries(getScheduleValues(original)).every(([field, value]) => values[field] === value);
  if (isUnchanged) return buildTimedSchedule(original.startsAt, original.endsAt);
  return buildTimedSchedule(
    parseWallTime(values.startDate, values.startTime),
    parseWallTime(values.endDate, values.endTime),
  );
}

/** Returns the form changes that set `startDate` and, if every date is valid, preserve the length in days. */
export function moveStartDate(values, startDate) {
  if (![startDate, values.startDate, values.endDate].every(isValidDate)) return { startDate };
  const dayCount = (getUtcMidnight(values.endDate) - getUtcMidnight(values.startDate)) / DAY;
  return { startDate, endDate: addDaysToKey(startDate, Math.max(dayCount, 0)) };
}

/** Returns the form changes that set `startTime` and, if the schedule is valid, preserve the duration. */
export function moveStartTime(values, startTime) {
  const hasTimes = startTime && values.startTime && values.endTime;
  if (!hasTimes || !isValidDate(values.startDate) || !isValidDate(values.endDate)) return { startTime };
  const { startsAt, endsAt } = buildSchedule(values);
  if (endsAt < startsAt) return { startTime };
  const movedEndsAt = parseWallTime(values.startDate, startTime) + (endsAt - startsAt);
  return { startTime, endDate: formatDateKey(movedEndsAt), endTime: formatTimeKey(movedEndsAt) };
}
