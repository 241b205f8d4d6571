import { timeAt } from '../stored.js';
import { dueInAnyFamily } from './parts/filters.js';

// A job sets `archived` a day after an event ends or a task is completed. Filtering on that flag instead of the
// current time keeps these queries, and therefore their offline cache keys, constant from day to day.

const matchInvitee = (memberId) => ['inviteeIds', 'array-contains', memberId];
const matchTaskMember = (memberId) => ({
  or: [
    ['assigneeId', '==', memberId],
    ['creatorId', '==', memberId],
  ],
});

export const queryEvent = (eventId) => ({ doc: `events/${eventId}` });

export const queryCurrentEvents = (memberId) => ({
  from: 'events',
  where: [matchInvitee(memberId), ['archived', '==', false]],
  orderBy: [['startsAt', 'asc']],
});

export const queryArchivedEvents = (memberId) => ({
  from: 'events',
  where: [matchInvitee(memberId), ['archived', '==', true]],
  orderBy: [['startsAt', 'desc']],
});

/** The member's events that overlap the interval from `startMs` to `endMs`. */
export const queryEventsInRange = (memberId, startMs, endMs) => ({
  from: 'events',
  where: [matchInvitee(memberId), ['endsAt', '>=', timeAt(startMs)], ['startsAt', '<=', timeAt(endMs)]],
  orderBy: [['endsAt', 'asc']],
});

export const queryTask = (taskId) => ({ doc: `tasks/${taskId}` });

export const queryCurrentTasks = (memberId) => ({
  from: 'tasks',
  where: [matchTaskMember(memberId), ['archived', '==', false]],
});

export const queryArchivedTasks = (memberId) => ({
  from: 'tasks',
  where: [matchTaskMember(memberId), ['archived', '==', true]],
  orderBy: [['completedAt', 'desc']],
});

export const queryMemberTasksByEvent = (memberId, eventId) => ({
  from: 'tasks',
  where: [matchTaskMember(memberId), ['eventId', '==', eventId]],
});

export const queryTasksByEvent = (eventId) => ({ from: 'tasks', where: [['eventId', '==', eventId]] });

export const queryDueEventReminders = (now) => dueInAnyFamily('events', 'remindAt', now);

function queryArchivable(collection, field, cutoffMs) {
  const due = dueInAnyFamily(collection, field, cutoffMs);
  return { ...due, where: [['archived', '==', false], ...due.where] };
}

export const queryArchivableEvents = (cutoffMs) => queryArchivable('events', 'endsAt', cutoffMs);
export const queryArchivableTasks = (cutoffMs) => queryArchivable('tasks', 'completedAt', cutoffMs);
