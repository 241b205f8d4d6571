import { addDaysToKey, formatDateKey, getUtcMidnight, parseWallTime } from '../dateKeys.js';
import { isActive } from '../permissions.js';
import { DAY, HOUR } from '../time.js';

export const RSVP_ANSWERS = ['yes', 'maybe', 'no'];

const REMINDER_LEAD_MS = HOUR;
const ALL_DAY_REMINDER_TIME = '09:00';

/** `event.inviteeIds` always includes `event.creatorId`; the security rules enforce it. */
export const canSeeEvent = (event, member) =>
  Boolean(event) && isActive(member) && event.inviteeIds.includes(member.id);

export const isCancelled = (event) => event.status === 'cancelled';

/** Returns the schedule fields of a timed event. Both parameters are epoch milliseconds. */
export const buildTimedSchedule = (startsAt, endsAt) => ({
  allDay: false,
  startDate: null,
  endDate: null,
  startsAt,
  endsAt,
});

/**
 * Returns the schedule fields of an all-day event. `endDate` is inclusive. The date keys are authoritative;
 * `startsAt` and `endsAt` are their UTC bounds, for queries only.
 */
export const buildAllDaySchedule = (startDate, endDate) => ({
  allDay: true,
  startDate,
  endDate,
  startsAt: getUtcMidnight(startDate),
  endsAt: getUtcMidnight(endDate) + DAY,
});

/** Returns the inclusive range of date keys that `event` occupies in `timeZone`. */
export function getEventDates(event, timeZone) {
  if (event.allDay) return { startDate: event.startDate, endDate: event.endDate };
  // `endsAt` is exclusive, so an event that ends at midnight does not occupy the next day.
  const lastInstant = Math.max(event.startsAt, event.endsAt - 1);
  return {
    startDate: formatDateKey(event.startsAt, timeZone),
    endDate: formatDateKey(lastInstant, timeZone),
  };
}

export const hasEventEnded = (event, now, timeZone) =>
  event.allDay ? event.endDate < formatDateKey(now, timeZone) : event.endsAt < now;

/** Returns the member's RSVP answer, or null. The creator's answer defaults to 'yes'. */
export const getRsvpAnswer = (event, memberId) =>
  event.rsvps?.[memberId] ?? (memberId === event.creatorId ? 'yes' : null);

/** Returns the invited subset of `members` as `{yes, maybe, no, unanswered}`. */
export function groupInviteesByAnswer(event, members) {
  const groups = { yes: [], maybe: [], no: [], unanswered: [] };
  for (const member of members) {
    if (canSeeEvent(event, member)) groups[getRsvpAnswer(event, member.id) ?? 'unanswered'].push(member);
  }
  return groups;
}

/** Returns the reminder time: one hour before a timed event, or 09:00 in `timeZone` before an all-day one. */
export const getReminderTime = (event, timeZone) =>
  event.allDay
    ? parseWallTime(addDaysToKey(event.startDate, -1), ALL_DAY_REMINDER_TIME, timeZone)
    : event.startsAt - REMINDER_LEAD_MS;

/** Returns which of 'time', 'title', 'place' and 'notes' differ between two versions of an event. */
export function listChangedDetails(before, after) {
  const isChanged = (field) => before[field] !== after[field];
  const textChanges = ['title', 'place', 'notes'].filter(isChanged);
  return ['allDay', 'startsAt', 'endsAt'].some(isChanged) ? ['time', ...textChanges] : textChanges;
}
