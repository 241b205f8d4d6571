import { deepEqual, equal } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { buildTimedSchedule } from '@porchlight/core/plan/events';
import {
  buildSchedule,
  eventFormSchema,
  getDefaultScheduleValues,
  getScheduleValues,
  moveStartDate,
  moveStartTime,
} from '@porchlight/core/plan/forms';
import { HOUR, MINUTE } from '@porchlight/core/time';
import { holds } from '../../support/property.js';
import { NOW } from './fixtures.js';

const buildValues = (fields) => ({
  title: 'Reunion',
  place: '',
  notes: '',
  inviteeIds: [],
  ...getDefaultScheduleValues('2030-03-10', NOW),
  ...fields,
});

const listErrors = (fields) =>
  eventFormSchema
    .safeParse(buildValues(fields))
    .error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];

const VALIDATION_CASES = [
  ['an end time before the start', { endTime: '11:59' }, ['endTime: endBeforeStart']],
  ['an end date before the start', { endDate: '2030-03-09' }, ['endDate: endBeforeStart']],
  ['a time in a daylight-saving gap', { startTime: '02:30' }, ['startTime: timeSkipped']],
  ['a missing time', { endTime: null }, ['endTime: timeRequired']],
  ['a missing date', { startDate: null }, ['startDate: dateRequired']],
  ['a two-digit year', { startDate: '0030-03-10' }, ['startDate: dateOutOfRange']],
  ['an all-day event without times', { allDay: true, startTime: null, endTime: null }, []],
  [
    'an empty title and an early end',
    { title: ' ', endTime: '11:00' },
    ['title: required', 'endTime: endBeforeStart'],
  ],
];

for (const [description, fields, expected] of VALIDATION_CASES) {
  test(`the event form validates ${description}`, () => deepEqual(listErrors(fields), expected));
}

test('a schedule across a daylight-saving transition has its real duration', () => {
  const { startsAt, endsAt } = buildSchedule(buildValues({ startTime: '01:00', endTime: '04:00' }));
  equal(endsAt - startsAt, 2 * HOUR);
});

test('an unedited schedule keeps its instants, also in the repeated hour', () => {
  holds(
    fc.property(fc.nat(4 * 60), (minuteOffset) => {
      const startsAt = Date.parse('2030-11-03T04:00Z') + minuteOffset * MINUTE;
      const original = buildTimedSchedule(startsAt, startsAt + HOUR);
      deepEqual(buildSchedule(getScheduleValues(original), original), original);
    }),
  );
});

test('the default start for today is the next full hour', () => {
  equal(getDefaultScheduleValues('2030-06-15', NOW + 20 * MINUTE).startTime, '13:00');
});

test('moving the start date preserves the length in days', () => {
  equal(moveStartDate(buildValues({ endDate: '2030-03-12' }), '2030-03-31').endDate, '2030-04-02');
});

test('moving the start time preserves the duration across midnight', () => {
  deepEqual(moveStartTime(buildValues(), '23:30'), {
    startTime: '23:30',
    endDate: '2030-03-11',
    endTime: '00:30',
  });
});

test('clearing the start date leaves the end unchanged', () => {
  deepEqual(moveStartDate(buildValues(), null), { startDate: null });
});
