import { addDaysToKey, formatDateKey } from '../dateKeys.js';
import { DAY } from '../time.js';
import { listBirthdays } from './birthdays.js';
import { getEventDates, getRsvpAnswer, hasEventEnded, isCancelled } from './events.js';
import { isTaskDone, isTaskOverdue } from './tasks.js';

// A plan is `{events, tasks, birthdayPersons}`. An agenda entry is `{id, type, section, item}`, where `type` is
// 'event', 'task' or 'birthday' and `section` is a date key or one of the two constants below. Dates are
// evaluated in the system time zone.

export const OVERDUE_SECTION = 'overdue';
export const UNDATED_SECTION = 'undated';

const BIRTHDAY_LOOKAHEAD_DAYS = 60;
const CANCELLED_EVENT_DISPLAY_MS = 7 * DAY;
const SECTION_RANKS = { [OVERDUE_SECTION]: -2, [UNDATED_SECTION]: -1 };
const TYPE_RANKS = { birthday: 0, event: 1, task: 2 };

const createEntry = (type, id, section, item) => ({ id: `${type}:${id}`, type, section, item });
const createEventEntry = (event, section) => createEntry('event', event.id, section, event);
const createTaskEntry = (task, section) => createEntry('task', task.id, section, task);
const createBirthdayEntry = (birthday) =>
  createEntry('birthday', birthday.person.id, birthday.date, birthday);

function getSortTime({ type, item }) {
  if (type === 'task') return item.createdAt;
  return type === 'event' && !item.allDay ? item.startsAt : 0;
}

const compareSections = (a, b) => (SECTION_RANKS[a] ?? 0) - (SECTION_RANKS[b] ?? 0) || a.localeCompare(b);
const compareWithinSection = (a, b) =>
  TYPE_RANKS[a.type] - TYPE_RANKS[b.type] || getSortTime(a) - getSortTime(b);
const getLaterDate = (a, b) => (a > b ? a : b);

/** A cancelled event stays upcoming for a week, so that invitees notice the cancellation. */
const isUpcoming = (event, now) =>
  !hasEventEnded(event, now) && !(isCancelled(event) && now - event.updatedAt > CANCELLED_EVENT_DISPLAY_MS);

function getUpcomingTaskSection(task, today) {
  if (task.dueAt === null) return UNDATED_SECTION;
  return isTaskOverdue(task, today) ? OVERDUE_SECTION : getLaterDate(task.dueAt, today);
}

/** Returns upcoming events, unarchived tasks and near birthdays in display order. */
export function listUpcomingEntries({ events, tasks, birthdayPersons }, now) {
  const today = formatDateKey(now);
  const birthdayRange = { startDate: today, endDate: addDaysToKey(today, BIRTHDAY_LOOKAHEAD_DAYS) };
  return [
    ...events
      .filter((event) => isUpcoming(event, now))
      .map((event) => createEventEntry(event, getLaterDate(getEventDates(event).startDate, today))),
    ...tasks
      .filter((task) => !task.archived)
      .map((task) => createTaskEntry(task, getUpcomingTaskSection(task, today))),
    ...listBirthdays(birthdayPersons, birthdayRange).map(createBirthdayEntry),
  ].sort((a, b) => compareSections(a.section, b.section) || compareWithinSection(a, b));
}

/** Returns the events that are no longer upcoming and the completed tasks, latest date first. */
export function listPastEntries({ events, tasks }, now) {
  return [
    ...events
      .filter((event) => !isUpcoming(event, now))
      .map((event) => createEventEntry(event, getEventDates(event).startDate)),
    ...tasks.filter(isTaskDone).map((task) => createTaskEntry(task, formatDateKey(task.completedAt))),
  ].sort((a, b) => compareSections(b.section, a.section) || compareWithinSection(a, b));
}

/** Returns a Map from each date key in the inclusive range to its entries. An event appears on all its dates. */
export function groupEntriesByDate({ events, tasks, birthdayPersons }, range) {
  const birthdays = listBirthdays(birthdayPersons, range);
  const eventSpans = events.map((event) => ({ event, ...getEventDates(event) }));
  const entriesByDate = new Map();
  for (let date = range.startDate; date <= range.endDate; date = addDaysToKey(date, 1)) {
    const entries = [
      ...birthdays.filter((birthday) => birthday.date === date).map(createBirthdayEntry),
      ...eventSpans
        .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
        .map(({ event }) => createEventEntry(event, date)),
      ...tasks.filter((task) => task.dueAt === date).map((task) => createTaskEntry(task, date)),
    ];
    entriesByDate.set(date, entries.sort(compareWithinSection));
  }
  return entriesByDate;
}

/** Narrows a plan to the events that `memberId` created or may attend, and the tasks assigned to `memberId`. */
export function filterPlanByMember({ events, tasks }, memberId) {
  const isAttending = (event) => ['yes', 'maybe'].includes(getRsvpAnswer(event, memberId));
  return {
    events: events.filter((event) => event.creatorId === memberId || isAttending(event)),
    tasks: tasks.filter((task) => task.assigneeId === memberId),
    birthdayPersons: [],
  };
}
