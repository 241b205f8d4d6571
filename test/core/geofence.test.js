import { deepEqual, equal, notEqual, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ALERT_DEBOUNCE_MS, applyFix, resolveAlert } from '@porchlight/core/geofence';
import { MINUTE } from '@porchlight/core/time';
import { holds } from '../support/property.js';

const METRES_PER_DEGREE = 111_195;
const PLACE = { lat: 0, lng: 0, radiusM: 100 };
const INSIDE_M = 20;
const OUTSIDE_M = 300;

const buildFix = (minute, distanceM, accuracyM = 15) => ({
  lat: distanceM / METRES_PER_DEGREE,
  lng: 0,
  accuracyM,
  capturedAt: minute * MINUTE,
});

/** Applies `fixes` in order, runs each correction when it is due, and returns the final place and the alerts. */
function simulateFixes(fixes) {
  let place = PLACE;
  const alerts = [];
  function applyChanges(changes) {
    place = { ...place, ...changes };
    if (changes.pendingAlert) alerts.push(changes.pendingAlert);
  }
  function runDueCorrection(now) {
    if (place.correctionDueAt && place.correctionDueAt <= now)
      applyChanges(resolveAlert(place, place.correctionDueAt));
  }
  for (const fix of fixes) {
    runDueCorrection(fix.capturedAt);
    applyChanges(applyFix(place, fix, fix.capturedAt));
  }
  runDueCorrection(Infinity);
  return { place, alerts };
}

const routeArbitrary = fc
  .array(fc.constantFrom(INSIDE_M, OUTSIDE_M), { minLength: 30, maxLength: 90 })
  .map((distances) => distances.map((distanceM, minute) => buildFix(minute, distanceM)));

test('the first fix only sets the baseline', () => {
  const { place, alerts } = simulateFixes([buildFix(0, INSIDE_M)]);
  deepEqual({ lastInside: place.lastInside, alerts }, { lastInside: true, alerts: [] });
});

test('an arrival alerts once', () => {
  const { alerts } = simulateFixes([buildFix(0, OUTSIDE_M), buildFix(1, INSIDE_M), buildFix(30, INSIDE_M)]);
  deepEqual(alerts, [{ isInside: true, createdAt: MINUTE }]);
});

test('a departure alerts', () => {
  deepEqual(simulateFixes([buildFix(0, INSIDE_M), buildFix(1, OUTSIDE_M)]).alerts, [
    { isInside: false, createdAt: MINUTE },
  ]);
});

test('a departure during the debounce is reported when the debounce ends', () => {
  const { alerts } = simulateFixes([buildFix(0, OUTSIDE_M), buildFix(1, INSIDE_M), buildFix(2, OUTSIDE_M)]);
  deepEqual(alerts[1], { isInside: false, createdAt: 11 * MINUTE });
});

test('returning during the debounce cancels the correction', () => {
  const fixes = [OUTSIDE_M, INSIDE_M, OUTSIDE_M, INSIDE_M].map((distanceM, minute) =>
    buildFix(minute, distanceM),
  );
  equal(simulateFixes(fixes).alerts.length, 1);
});

for (const [description, fix, now] of [
  ['out of order', buildFix(4, INSIDE_M), 6 * MINUTE],
  ['delivered late', buildFix(6, INSIDE_M), 17 * MINUTE],
  ['too inaccurate to classify', buildFix(6, INSIDE_M, 150), 6 * MINUTE],
  ['from the approximate permission', buildFix(6, 50_000, 2000), 6 * MINUTE],
]) {
  test(`a fix that is ${description} changes nothing`, () => {
    const { place } = simulateFixes([buildFix(5, OUTSIDE_M)]);
    deepEqual(applyFix(place, fix, now), {});
  });
}

test('enlarging a place around the sharer sets a new baseline without an alert', () => {
  const { place } = simulateFixes([buildFix(0, OUTSIDE_M)]);
  const { lastInside, pendingAlert } = applyFix({ ...place, radiusM: 1000 }, buildFix(1, OUTSIDE_M), MINUTE);
  deepEqual({ lastInside, pendingAlert }, { lastInside: true, pendingAlert: null });
});

test('a stationary phone with noisy fixes never alerts, even on the boundary', () => {
  const noiseArbitrary = fc.record({
    accuracyM: fc.integer({ min: 3, max: 300 }),
    errorPercent: fc.integer({ min: -100, max: 100 }),
  });
  holds(
    fc.property(
      fc.integer({ min: 0, max: 200 }),
      fc.array(noiseArbitrary, { minLength: 200 }),
      (trueDistanceM, noise) => {
        const fixes = noise.map(({ accuracyM, errorPercent }, minute) =>
          buildFix(minute, trueDistanceM + (accuracyM * errorPercent) / 100, accuracyM),
        );
        deepEqual(simulateFixes(fixes).alerts, []);
      },
    ),
  );
});

test('consecutive alerts are at least the debounce apart', () => {
  holds(
    fc.property(routeArbitrary, (fixes) => {
      const { alerts } = simulateFixes(fixes);
      alerts
        .slice(1)
        .forEach((alert, index) => ok(alert.createdAt - alerts[index].createdAt >= ALERT_DEBOUNCE_MS));
    }),
  );
});

test('arrivals and departures alternate', () => {
  holds(
    fc.property(routeArbitrary, (fixes) => {
      const { alerts } = simulateFixes(fixes);
      alerts.slice(1).forEach((alert, index) => notEqual(alert.isInside, alerts[index].isInside));
    }),
  );
});

test('the last alert matches the final position', () => {
  holds(
    fc.property(routeArbitrary, (fixes) => {
      const { place, alerts } = simulateFixes(fixes);
      fc.pre(alerts.length > 0);
      equal(alerts.at(-1).isInside, place.lastInside);
    }),
  );
});
