import { equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  MINUTES_PER_DAY,
  formatMinuteOfDay,
  getQuietHoursEnd,
  isInQuietHours,
  parseMinuteOfDay,
  resolveTimeZone,
} from '@porchlight/core/alerts';
import { summarizePost } from '@porchlight/core/postActivity';
import { holds } from '../support/property.js';

const OVERNIGHT = { ...DEFAULT_NOTIFICATION_SETTINGS, quietHoursEnabled: true };
const anyMinute = fc.integer({ min: 0, max: MINUTES_PER_DAY - 1 });
const anyTimeMs = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });

test('quiet hours are off by default', () => {
  equal(isInQuietHours(DEFAULT_NOTIFICATION_SETTINGS, 'UTC', Date.parse('2027-01-08T23:00Z')), false);
});

test("quiet hours use the member's time zone", () => {
  const timeMs = Date.parse('2027-01-08T18:00Z');
  ok(isInQuietHours(OVERNIGHT, 'Asia/Tokyo', timeMs));
  ok(!isInQuietHours(OVERNIGHT, 'America/Los_Angeles', timeMs));
});

test('swapping the start and end inverts the quiet interval', () => {
  holds(
    fc.property(anyMinute, anyMinute, anyTimeMs, (firstMinute, secondMinute, timeMs) => {
      fc.pre(firstMinute !== secondMinute);
      const isQuiet = (quietStartMinute, quietEndMinute) =>
        isInQuietHours({ ...OVERNIGHT, quietStartMinute, quietEndMinute }, 'Asia/Kathmandu', timeMs);
      return isQuiet(firstMinute, secondMinute) !== isQuiet(secondMinute, firstMinute);
    }),
  );
});

test('quiet hours end at the wall-clock time across a daylight-saving change', () => {
  const endMs = getQuietHoursEnd(OVERNIGHT, 'America/Los_Angeles', Date.parse('2027-03-13T23:00-08:00'));
  equal(endMs, Date.parse('2027-03-14T07:00-07:00'));
});

test('a minute of the day survives formatting and parsing', () => {
  holds(fc.property(anyMinute, (minute) => parseMinuteOfDay(formatMinuteOfDay(minute)) === minute));
});

test('an unknown time zone resolves to UTC', () => {
  equal(resolveTimeZone('Mars/Olympus'), 'UTC');
});

test('a post without text is summarized by its media', () => {
  equal(summarizePost({ kind: 'post', text: '', mediaIds: ['a.image', 'b.image'] }), '2 photos');
});
