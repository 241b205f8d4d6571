import { deepEqual } from 'node:assert/strict';
import { test } from 'node:test';
import {
  filterPlanByMember,
  groupEntriesByDate,
  listPastEntries,
  listUpcomingEntries,
} from '@porchlight/core/plan/agenda';
import { buildAllDaySchedule } from '@porchlight/core/plan/events';
import { DAY } from '@porchlight/core/time';
import { NOW, buildEvent, buildTask } from './fixtures.js';

const buildPlan = (fields) => ({ events: [], tasks: [], birthdayPersons: [], ...fields });
const getSections = (entries) => entries.map(({ section }) => section);

test('overdue and undated tasks precede dated entries', () => {
  const tasks = [buildTask({ dueAt: '2030-06-21' }), buildTask(), buildTask({ dueAt: '2030-06-14' })];
  const entries = listUpcomingEntries(buildPlan({ events: [buildEvent()], tasks }), NOW);
  deepEqual(getSections(entries), ['overdue', 'undated', '2030-06-20', '2030-06-21']);
});

test('an event in progress is listed under today', () => {
  const plan = buildPlan({ events: [buildEvent(buildAllDaySchedule('2030-06-13', '2030-06-16'))] });
  deepEqual(getSections(listUpcomingEntries(plan, NOW)), ['2030-06-15']);
});

test('a cancelled event moves to the past a week after its cancellation', () => {
  const plan = buildPlan({ events: [buildEvent({ status: 'cancelled', updatedAt: NOW - 8 * DAY })] });
  deepEqual(listUpcomingEntries(plan, NOW), []);
  deepEqual(getSections(listPastEntries(plan, NOW)), ['2030-06-20']);
});

test('the past lists ended events and completed tasks, latest first', () => {
  const events = [buildEvent(), buildEvent(buildAllDaySchedule('2030-06-01', '2030-06-01'))];
  const tasks = [buildTask(), buildTask({ status: 'done', completedAt: NOW - DAY })];
  deepEqual(getSections(listPastEntries(buildPlan({ events, tasks }), NOW)), ['2030-06-14', '2030-06-01']);
});

test('a multi-day event appears on each of its dates within the range', () => {
  const plan = buildPlan({ events: [buildEvent(buildAllDaySchedule('2030-05-30', '2030-06-02'))] });
  const entriesByDate = groupEntriesByDate(plan, { startDate: '2030-06-01', endDate: '2030-06-30' });
  deepEqual(getSections([...entriesByDate.values()].flat()), ['2030-06-01', '2030-06-02']);
});

test('a member’s own plan omits declined and unanswered events', () => {
  const accepted = buildEvent({ rsvps: { ben: 'yes' } });
  const events = [accepted, buildEvent({ rsvps: { ben: 'no' } }), buildEvent()];
  deepEqual(filterPlanByMember(buildPlan({ events }), 'ben').events, [accepted]);
});

test('a member’s own plan omits tasks assigned to others', () => {
  deepEqual(filterPlanByMember(buildPlan({ tasks: [buildTask()] }), 'ann').tasks, []);
});
