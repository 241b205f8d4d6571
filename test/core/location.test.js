import { deepEqual, equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  fitCamera,
  formatCoordinates,
  getDistanceM,
  parseCoordinates,
  projectPoint,
} from '@porchlight/core/geo';
import {
  convertPositionToFix,
  getInitialEndsAt,
  getRenewedEndsAt,
  isShareLive,
  isUpdateDue,
  pickSharePerSharer,
} from '@porchlight/core/location';
import { placeFormSchema } from '@porchlight/core/places';
import { HOUR, MINUTE, SECOND } from '@porchlight/core/time';
import { holds } from '../support/property.js';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -179, max: 179, noNaN: true }),
});

test('the distance from London to Paris is 344 km', () => {
  equal(Math.round(getDistanceM({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }) / 1000), 344);
});

test('a distance across the antimeridian takes the short way', () => {
  equal(Math.round(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })), 111);
});

test('the fitted camera contains every point', () => {
  const sizePx = 300;
  holds(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
      const camera = fitCamera(
        points.map((point) => ({ ...point, radiusM: 0 })),
        sizePx,
      );
      const center = projectPoint(camera, camera.zoom);
      for (const { x, y } of points.map((point) => projectPoint(point, camera.zoom))) {
        ok(Math.max(Math.abs(x - center.x), Math.abs(y - center.y)) <= sizePx / 2 + 1);
      }
    }),
  );
});

test('formatted coordinates parse to within a metre', () => {
  holds(
    fc.property(
      pointArbitrary,
      (point) => getDistanceM(point, parseCoordinates(formatCoordinates(point))) < 1,
    ),
  );
});

for (const [mode, durationMs] of Object.entries({ m15: 15 * MINUTE, h1: HOUR, h8: 8 * HOUR })) {
  test(`a ${mode} share is live for exactly ${durationMs} ms`, () => {
    const share = { status: 'active', endsAt: getInitialEndsAt(mode, 0) };
    deepEqual([isShareLive(share, durationMs - 1), isShareLive(share, durationMs)], [true, false]);
  });
}

test('a position never extends a timed share', () => {
  equal(getRenewedEndsAt({ mode: 'm15', endsAt: 15 * MINUTE }, 14 * MINUTE), null);
});

test('each foreground update renews a whileOpen lease', () => {
  equal(getRenewedEndsAt({ mode: 'whileOpen', endsAt: 2 * MINUTE }, 30 * SECOND), 150 * SECOND);
});

test('a fix is never dated after the server received it', () => {
  equal(convertPositionToFix({ lastAt: HOUR, receivedAt: MINUTE }).capturedAt, MINUTE);
});

for (const { mode, movedM, elapsedMs, expected } of [
  { mode: 'h1', movedM: 150, elapsedMs: SECOND, expected: true },
  { mode: 'h1', movedM: 30, elapsedMs: SECOND, expected: false },
  { mode: 'h1', movedM: 30, elapsedMs: MINUTE, expected: true },
  { mode: 'h1', movedM: 20, elapsedMs: MINUTE, expected: false },
  { mode: 'always', movedM: 5000, elapsedMs: 30 * MINUTE, expected: false },
  { mode: 'always', movedM: 0, elapsedMs: 58 * MINUTE, expected: true },
  { mode: 'whileOpen', movedM: 5000, elapsedMs: HOUR, expected: false },
]) {
  test(`in the background, ${mode} after ${movedM} m and ${elapsedMs} ms is due: ${expected}`, () => {
    const lastUpdate = { fix: { lat: 0, lng: 0 }, sentAt: 0 };
    const fix = { lat: movedM / 111_195, lng: 0 };
    equal(isUpdateDue({ mode, fix, lastUpdate, isForeground: false, now: elapsedMs }), expected);
  });
}

test('a sharer is represented by their live share that updates most often', () => {
  const base = { sharerId: 'ann', status: 'active', endsAt: HOUR };
  const expected = { ...base, mode: 'h1', startedAt: 1 };
  const others = [
    { ...base, mode: 'always', startedAt: 2 },
    { ...base, mode: 'm15', status: 'ended', startedAt: 3 },
  ];
  deepEqual(pickSharePerSharer([...others, expected], 10), [expected]);
});

const VALID_FORM = { name: ' School ', coordinates: '51.5, -0.12', radiusM: '50', watchedMemberId: 'ben' };

test('the place form converts its text fields', () => {
  deepEqual(placeFormSchema.parse(VALID_FORM), {
    name: 'School',
    coordinates: { lat: 51.5, lng: -0.12 },
    radiusM: 50,
    watchedMemberId: 'ben',
  });
});

for (const [fields, expectedReason] of [
  [{ radiusM: '49' }, 'radiusTooSmall'],
  [{ radiusM: '1001' }, 'radiusTooLarge'],
  [{ radiusM: 'wide' }, 'radiusNotWhole'],
  [{ coordinates: '' }, 'pinRequired'],
  [{ coordinates: '91, 0' }, 'pinRequired'],
  [{ watchedMemberId: '' }, 'watchedMemberRequired'],
]) {
  test(`the place form refuses ${JSON.stringify(fields)}`, () => {
    equal(placeFormSchema.safeParse({ ...VALID_FORM, ...fields }).error.issues[0].message, expectedReason);
  });
}
