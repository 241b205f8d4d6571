import { equal } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { getTakenDateTimestamp, sanitizeTakenAt } from '@porchlight/core/albums';
import { holds } from '../support/property.js';

const NOW = Date.parse('2027-01-08T12:00Z');

for (const date of [
  '0001-01-01',
  '1899-11-30',
  '1901-01-01',
  '1904-01-01',
  '1969-12-31T19:00Z',
  '1980-01-01',
  '2000-01-01T00:03Z',
  '2036-02-07',
]) {
  test(`the camera date ${date} is discarded`, () => equal(sanitizeTakenAt(Date.parse(date), NOW), null));
}

for (const date of ['1962-06-16', '2019-01-01T00:01Z', '2027-01-09T01:00Z']) {
  test(`the camera date ${date} is kept`, () =>
    equal(sanitizeTakenAt(Date.parse(date), NOW), Date.parse(date)));
}

test('a corrected year sorts within that year', () => {
  const sortsInYear = (year) => new Date(getTakenDateTimestamp(String(year), NOW)).getUTCFullYear() === year;
  holds(fc.property(fc.integer({ min: 1826, max: 2027 }), sortsInYear));
});

test('a corrected day sorts at noon UTC', () => {
  equal(getTakenDateTimestamp('1962-06-16', NOW), Date.parse('1962-06-16T12:00Z'));
});

for (const takenDate of ['0062', '1700', '2028', '1962-02-30', 'soon']) {
  test(`the corrected date ${takenDate} is invalid`, () =>
    equal(getTakenDateTimestamp(takenDate, NOW), null));
}
