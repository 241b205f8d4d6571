import { deepEqual, equal } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDaysToKey } from '@porchlight/core/dateKeys';
import {
  buildAllDaySchedule,
  canSeeEvent,
  getEventDates,
  getReminderTime,
  groupInviteesByAnswer,
  hasEventEnded,
} from '@porchlight/core/plan/events';
import { canSeeTask, isTaskOverdue } from '@porchlight/core/plan/tasks';
import { holds } from '../../support/property.js';
import { buildEvent, buildMember, buildSchedule, buildTask } from './fixtures.js';

const MEMBERS = [buildMember('ann'), buildMember('ben'), buildMember('cat', { role: 'admin' })];
const getIds = (members) => members.map(({ id }) => id);

test('only the creator and invitees can see an event', () => {
  deepEqual(getIds(MEMBERS.filter((member) => canSeeEvent(buildEvent(), member))), ['ann', 'ben']);
});

test('a removed invitee cannot see an event', () => {
  equal(canSeeEvent(buildEvent(), buildMember('ben', { status: 'removed' })), false);
});

test('only the creator and assignee can see a task', () => {
  deepEqual(getIds(MEMBERS.filter((member) => canSeeTask(buildTask(), member))), ['ann', 'ben']);
});

test('a task becomes overdue on the day after its due date', () => {
  const task = buildTask({ dueAt: '2030-06-15' });
  equal(isTaskOverdue(task, '2030-06-15'), false);
  equal(isTaskOverdue(task, '2030-06-16'), true);
});

test('the date of a timed event depends on the time zone', () => {
  equal(getEventDates(buildEvent(), 'America/Los_Angeles').startDate, '2030-06-20');
  equal(getEventDates(buildEvent(), 'Asia/Tokyo').startDate, '2030-06-21');
});

test('an event that ends at midnight does not occupy the next day', () => {
  const event = buildEvent(buildSchedule('2030-06-20T22:00Z', '2030-06-21T00:00Z'));
  equal(getEventDates(event, 'UTC').endDate, '2030-06-20');
});

test('an all-day event has the same dates in every time zone', () => {
  holds(
    fc.property(
      fc.nat(3650),
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      (dayOffset, timeZone) => {
        const date = addDaysToKey('2027-01-01', dayOffset);
        deepEqual(getEventDates(buildAllDaySchedule(date, date), timeZone), {
          startDate: date,
          endDate: date,
        });
      },
    ),
  );
});

test('an all-day event lasts until local midnight', () => {
  const event = buildAllDaySchedule('2030-06-20', '2030-06-20');
  equal(hasEventEnded(event, Date.parse('2030-06-21T09:59Z'), 'Pacific/Honolulu'), false);
  equal(hasEventEnded(event, Date.parse('2030-06-21T10:00Z'), 'Pacific/Honolulu'), true);
});

test('an all-day reminder is at 09:00 on a daylight-saving transition day', () => {
  const event = buildAllDaySchedule('2030-03-11', '2030-03-11');
  equal(getReminderTime(event, 'America/Los_Angeles'), Date.parse('2030-03-10T09:00-07:00'));
});

test('invitees are grouped by answer, ignoring answers of uninvited members', () => {
  const [ann, ben] = MEMBERS;
  const groups = groupInviteesByAnswer(buildEvent({ rsvps: { cat: 'no' } }), MEMBERS);
  deepEqual(groups, { yes: [ann], maybe: [], no: [], unanswered: [ben] });
});
