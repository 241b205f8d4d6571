import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MEMBERS_MAX } from '@porchlight/core/family';
import { buildAllDaySchedule } from '@porchlight/core/plan/events';
import { NOTES_MAX, PLACE_MAX, TITLE_MAX } from '@porchlight/core/plan/limits';
import {
  queryArchivedEvents,
  queryArchivedTasks,
  queryCurrentEvents,
  queryCurrentTasks,
  queryEventsInRange,
  queryMemberTasksByEvent,
} from '@porchlight/core/queries/plan';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';
import { allowed, denied, familyWith } from './support/harness.js';
import { EVENT_PATH, TASK_PATH, buildEvent, buildRsvp, buildTask } from './table/plan.js';

const DOCUMENTS = {
  [EVENT_PATH]: buildEvent(),
  'events/owner_cancelled': buildEvent({ status: 'cancelled' }),
  'events/admin_private': buildEvent({ creatorId: 'admin', inviteeIds: ['admin'] }),
  [TASK_PATH]: buildTask(),
  'members/member/settings/other': { status: 'active' },
  'tasks/owner_linked': buildTask({ eventId: 'admin_private' }),
};

const { as } = await familyWith({ ...DOCUMENTS, 'members/admin/blocks/owner': { blockedId: 'owner' } });
const restrictedFamily = await familyWith(DOCUMENTS);
await restrictedFamily.withhold('owner', 'createEvent');

const owner = as('owner');
const restrictedOwner = restrictedFamily.as('owner');

const buildUpdate = (fields) => ({ updatedAt: SERVER_TIME, ...fields });
const buildInviteeIds = (count) => ['owner', ...Array.from({ length: count - 1 }, (_, index) => `m${index}`)];

function buildAllDayFields(startDate, endDate, overrides) {
  const schedule = buildAllDaySchedule(startDate, endDate);
  return { ...schedule, startsAt: timeAt(schedule.startsAt), endsAt: timeAt(schedule.endsAt), ...overrides };
}

/** Registers one test per entry of `cases`, which maps a description to the argument of `runRequest`. */
function testCases(prefix, assertOutcome, runRequest, cases) {
  for (const [description, input] of Object.entries(cases)) {
    test(`${prefix} ${description}`, () => assertOutcome(runRequest(input)));
  }
}

const createEvent = (fields) => owner.set(`events/owner_${randomUUID()}`, buildEvent(fields));
const updateEvent = (fields) => owner.update(EVENT_PATH, buildUpdate(fields));
const createTask = (fields) => owner.set(`tasks/owner_${randomUUID()}`, buildTask(fields));
const updateTask = (fields) => owner.update(TASK_PATH, buildUpdate(fields));
const writeRsvp = (fields) => as('member').set(`${EVENT_PATH}/rsvps/member`, buildRsvp(fields));

testCases('allows a new event with', allowed, createEvent, {
  'text at the limits': {
    title: 'é'.repeat(TITLE_MAX),
    place: 'é'.repeat(PLACE_MAX),
    notes: 'é'.repeat(NOTES_MAX),
  },
  'the maximum invitee count': { inviteeIds: buildInviteeIds(MEMBERS_MAX) },
  'an all-day schedule': buildAllDayFields('2028-02-29', '2028-03-08'),
});

testCases('denies a new event with', denied, createEvent, {
  'an empty title': { title: '' },
  'an oversized title': { title: 'a'.repeat(TITLE_MAX + 1) },
  'an oversized place': { place: 'a'.repeat(PLACE_MAX + 1) },
  'oversized notes': { notes: 'a'.repeat(NOTES_MAX + 1) },
  'an end before its start': { endsAt: timeAt(999) },
  'numeric times': { startsAt: 1, endsAt: 2 },
  'a non-boolean allDay': { allDay: 'no' },
  'a startDate on a timed schedule': { startDate: '2030-01-01' },
  'an endDate on a timed schedule': { endDate: '2030-01-01' },
  'an endDate before its startDate': buildAllDayFields('2030-01-02', '2030-01-01'),
  'a malformed startDate': buildAllDayFields('2030-01-01', '2030-01-02', { startDate: '2030-01-01x' }),
  'a malformed endDate': buildAllDayFields('2030-01-01', '2030-01-02', { endDate: '2030-01-02x' }),
  'a startsAt that differs from startDate': buildAllDayFields('2030-01-01', '2030-01-01', {
    startsAt: timeAt(0),
  }),
  'an endsAt that differs from endDate': buildAllDayFields('2030-01-01', '2030-01-01', { endsAt: timeAt(0) }),
  'inviteeIds that omit the creator': { inviteeIds: ['member'] },
  'a duplicate invitee': { inviteeIds: ['owner', 'owner'] },
  'a path as an invitee id': { inviteeIds: ['owner', 'a/b'] },
  'a space in an invitee id': { inviteeIds: ['owner', 'a b'] },
  'too many invitees': { inviteeIds: buildInviteeIds(MEMBERS_MAX + 1) },
  'another creatorId': { creatorId: 'member' },
  'a cancelled status': { status: 'cancelled' },
  'the archived flag': { archived: true },
  'a client createdAt': { createdAt: timeAt(0) },
  'a client updatedAt': { updatedAt: timeAt(0) },
  'prefilled rsvps': { rsvps: { member: 'yes' } },
});

testCases('denies an event update with', denied, updateEvent, {
  'an empty title': { title: '' },
  'changed rsvps': { rsvps: { member: 'yes' } },
  'a changed remindAt': { remindAt: timeAt(0) },
  'an unknown status': { status: 'postponed' },
  'a cancellation and a changed title': { status: 'cancelled', title: 'Renamed' },
  'a cancellation and a client updatedAt': { status: 'cancelled', updatedAt: timeAt(0) },
});

test('denies an event id with another member’s prefix', () =>
  denied(owner.set('events/member_1', buildEvent())));

test('denies cancellation by an invitee', () =>
  denied(as('member').update(EVENT_PATH, buildUpdate({ status: 'cancelled' }))));

test('denies editing a cancelled event', () =>
  denied(owner.update('events/owner_cancelled', buildUpdate({ title: 'Renamed' }))));

testCases('denies an RSVP with', denied, writeRsvp, {
  'an unknown answer': { answer: 'perhaps' },
  'another memberId': { memberId: 'owner' },
  'another eventId': { eventId: 'owner_2' },
  'an extra field': { guestCount: 2 },
});

test('denies an RSVP from an uninvited member', () =>
  denied(as('admin').set(`${EVENT_PATH}/rsvps/admin`, buildRsvp({ memberId: 'admin' }))));

test('denies an RSVP at another invitee’s path', () =>
  denied(as('member').set(`${EVENT_PATH}/rsvps/owner`, buildRsvp())));

test('denies an RSVP to a cancelled event', () =>
  denied(as('member').set('events/owner_cancelled/rsvps/member', buildRsvp({ eventId: 'owner_cancelled' }))));

testCases('allows a new task with', allowed, createTask, {
  'a due date': { dueAt: '2030-08-09' },
  'a visible event': { eventId: 'owner_1' },
  'its creator as assignee': { assigneeId: 'owner' },
});

testCases('denies a new task with', denied, createTask, {
  'an empty title': { title: '' },
  'an oversized title': { title: 'a'.repeat(TITLE_MAX + 1) },
  'a timestamp as dueAt': { dueAt: timeAt(0) },
  'a nonexistent due date': { dueAt: '2030-02-30' },
  'a document path as assignee': { assigneeId: 'member/settings/other' },
  'a removed assignee': { assigneeId: 'removed' },
  'an assignee who blocked the creator': { assigneeId: 'admin' },
  'an event that the creator cannot see': { eventId: 'admin_private' },
  'another creatorId': { creatorId: 'member' },
  'a done status': { status: 'done' },
  'the archived flag': { archived: true },
  'a client createdAt': { createdAt: timeAt(0) },
  'a client updatedAt': { updatedAt: timeAt(0) },
  'a completedAt field': { completedAt: SERVER_TIME },
});

testCases('denies a task update with', denied, updateTask, {
  'an empty title': { title: '' },
  'a changed status': { status: 'done' },
  'an event that the creator cannot see': { eventId: 'admin_private' },
});

test('denies a task id with another member’s prefix', () => denied(owner.set('tasks/member_1', buildTask())));

test('allows linking a task to a visible event', () => allowed(updateTask({ eventId: 'owner_1' })));

test('allows editing a task whose event is no longer visible', () =>
  allowed(owner.update('tasks/owner_linked', buildUpdate({ title: 'Renamed' }))));

test('denies a direct status write by the assignee', () =>
  denied(as('member').update(TASK_PATH, buildUpdate({ status: 'done' }))));

test('denies a new event without createEvent', () =>
  denied(restrictedOwner.set('events/owner_2', buildEvent())));

test('denies a new task without createEvent', () =>
  denied(restrictedOwner.set('tasks/owner_2', buildTask())));

test('denies an event edit without createEvent', () =>
  denied(restrictedOwner.update(EVENT_PATH, buildUpdate({ title: 'Renamed' }))));

test('denies a task edit without createEvent', () =>
  denied(restrictedOwner.update(TASK_PATH, buildUpdate({ title: 'Renamed' }))));

test('allows an RSVP without createEvent', () =>
  allowed(restrictedOwner.set(`${EVENT_PATH}/rsvps/owner`, buildRsvp({ memberId: 'owner' }))));

test('allows cancellation without createEvent', async () => {
  await restrictedFamily.seed({ 'events/owner_3': buildEvent() });
  await allowed(restrictedOwner.update('events/owner_3', buildUpdate({ status: 'cancelled' })));
});

testCases('allows listing', allowed, owner.list, {
  'own archived events': queryArchivedEvents('owner'),
  'own events in a range': queryEventsInRange('owner', 0, 5000),
  'own archived tasks': queryArchivedTasks('owner'),
  'own tasks of an event': queryMemberTasksByEvent('owner', 'owner_1'),
});

testCases('denies an admin listing', denied, as('admin').list, {
  'another member’s events': queryCurrentEvents('owner'),
  'another member’s tasks': queryCurrentTasks('owner'),
});
