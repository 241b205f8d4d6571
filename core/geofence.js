import { getDistanceM } from './geo.js';
import { MINUTE } from './time.js';

export const ALERT_DEBOUNCE_MS = 10 * MINUTE;
export const FIX_AGE_MAX_MS = 10 * MINUTE;

// The minimum gives hysteresis at the boundary. The maximum excludes the approximate-location permission.
const ACCURACY_MIN_M = 10;
const ACCURACY_MAX_M = 1000;

/**
 * The server-written fields of a saved place before its first fix. `lastAlertAt` is never reset.
 * - `reportedInside`: the state given by the last alert, or by the baseline.
 * - `correctionDueAt`: when to send an alert that the debounce has deferred.
 * - `pendingAlert`: `{isInside, createdAt}` for an alert that is decided but not yet delivered.
 * - `baselineKey`: the geometry that the other fields refer to.
 */
export const INITIAL_GEOFENCE_STATE = {
  lastInside: null,
  lastFixAt: null,
  reportedInside: null,
  correctionDueAt: null,
  pendingAlert: null,
  baselineKey: null,
};

const getBaselineKey = ({ lat, lng, radiusM }) => `${lat},${lng},${radiusM}`;
const hasBaseline = (place) => place.baselineKey === getBaselineKey(place);

/** Returns 'inside', 'outside' or, if the accuracy of `fix` allows either, 'unknown'. */
export function classifyFix(place, fix) {
  if (fix.accuracyM >= ACCURACY_MAX_M) return 'unknown';
  const errorM = Math.max(fix.accuracyM, ACCURACY_MIN_M);
  const distanceM = getDistanceM(place, fix);
  if (distanceM + errorM <= place.radiusM) return 'inside';
  // Accuracy is a 68% confidence radius, and indoor fixes often drift beyond it, so leaving needs twice that.
  return distanceM - 2 * errorM > place.radiusM ? 'outside' : 'unknown';
}

/** Returns the fields to update so that `place` alerts now, defers its alert, or cancels a deferred one. */
export function resolveAlert(place, now) {
  if (!hasBaseline(place) || place.lastInside === place.reportedInside) return { correctionDueAt: null };
  const debounceEndsAt = (place.lastAlertAt ?? -Infinity) + ALERT_DEBOUNCE_MS;
  if (now < debounceEndsAt) return { correctionDueAt: debounceEndsAt };
  return {
    reportedInside: place.lastInside,
    lastAlertAt: now,
    correctionDueAt: null,
    pendingAlert: { isInside: place.lastInside, createdAt: now },
  };
}

/** Returns the fields of `place` to update for `fix`. A late or ambiguous fix updates none. */
export function applyFix(place, fix, now) {
  const isStale = now - fix.capturedAt > FIX_AGE_MAX_MS;
  const isOutOfOrder = hasBaseline(place) && fix.capturedAt <= place.lastFixAt;
  const classification = classifyFix(place, fix);
  if (isStale || isOutOfOrder || classification === 'unknown') return {};

  const observed = { lastInside: classification === 'inside', lastFixAt: fix.capturedAt };
  if (hasBaseline(place)) return { ...observed, ...resolveAlert({ ...place, ...observed }, now) };
  return {
    ...INITIAL_GEOFENCE_STATE,
    ...observed,
    reportedInside: observed.lastInside,
    baselineKey: getBaselineKey(place),
  };
}
