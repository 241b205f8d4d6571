import { getDistanceM } from './geo.js';
import { DAY, HOUR, MINUTE, SECOND } from './time.js';

const DURATION_MS_BY_MODE = { m15: 15 * MINUTE, h1: HOUR, h8: 8 * HOUR };

// An open-ended share is a lease that each position renews, so it expires if its device stops reporting.
const LEASE_MS_BY_MODE = { whileOpen: 2 * MINUTE, always: 7 * DAY };

export const TIMED_MODES = Object.keys(DURATION_MS_BY_MODE);
export const SHARE_MODES = [...TIMED_MODES, ...Object.keys(LEASE_MS_BY_MODE)];

export const ACTIVE_SHARES_MAX = 10;
export const ENDED_SHARE_RETENTION_MS = DAY;
export const FOREGROUND_INTERVAL_MS = 30 * SECOND;
// Half the smallest place radius, so that a sharer who stops inside a place sends a fix from inside it.
export const SIGNIFICANT_CHANGE_M = 25;
export const POSITION_ACCURACY_MAX_M = 1_000_000;

// A fast-moving sharer sends at most once per gap or per distance, whichever comes first.
const MOVEMENT_MIN_GAP_MS = 10 * SECOND;
const FAST_MOVEMENT_M = 100;

// Under an hour, because the operating system can deliver an hourly fix early.
const HOURLY_UPDATE_MIN_GAP_MS = 50 * MINUTE;

export const getSharePath = (shareId) => `locationShares/${shareId}`;
export const getPositionPath = (shareId) => `locationPositions/${shareId}`;

export const isTimedMode = (mode) => TIMED_MODES.includes(mode);

export const getInitialEndsAt = (mode, startedAt) =>
  startedAt + (DURATION_MS_BY_MODE[mode] ?? LEASE_MS_BY_MODE[mode]);

/** Returns the new `endsAt` of a lease after a position at `receivedAt`, or null if no write is needed. */
export function getRenewedEndsAt({ mode, endsAt }, receivedAt) {
  if (isTimedMode(mode)) return null;
  const leaseMs = LEASE_MS_BY_MODE[mode];
  const renewedEndsAt = receivedAt + leaseMs;
  return renewedEndsAt - endsAt >= leaseMs / 10 ? renewedEndsAt : null;
}

/** Returns false from `endsAt` onward, even if no job has updated `status` yet. */
export const isShareLive = (share, serverNow) => share?.status === 'active' && serverNow < share.endsAt;

/** Converts a position document to a fix. `receivedAt` caps `capturedAt`, in case the device clock is ahead. */
export const convertPositionToFix = ({ lastLat, lastLng, lastAt, accuracyM, receivedAt }) => ({
  lat: lastLat,
  lng: lastLng,
  accuracyM,
  capturedAt: Math.min(lastAt, receivedAt),
});

/**
 * Returns true if a new `fix` must be sent now, apart from the foreground timer.
 * `lastUpdate` is the share's previous `{fix, sentAt}`, if any.
 */
export function isUpdateDue({ mode, fix, lastUpdate, isForeground, now }) {
  if (mode === 'whileOpen' && !isForeground) return false;
  if (!lastUpdate || now - lastUpdate.sentAt >= HOURLY_UPDATE_MIN_GAP_MS) return true;
  if (mode === 'always' && !isForeground) return false;
  const thresholdM = now - lastUpdate.sentAt >= MOVEMENT_MIN_GAP_MS ? SIGNIFICANT_CHANGE_M : FAST_MOVEMENT_M;
  return getDistanceM(lastUpdate.fix, fix) >= thresholdM;
}

/** Returns one share per sharer, preferring a live one, then one that updates often, then the newest. */
export function pickSharePerSharer(shares, serverNow) {
  const getRank = (share) => {
    if (!isShareLive(share, serverNow)) return 2;
    return share.mode === 'always' ? 1 : 0;
  };
  const ranked = [...shares].sort((a, b) => getRank(a) - getRank(b) || b.startedAt - a.startedAt);
  return ranked.filter((share) => share === ranked.find(({ sharerId }) => sharerId === share.sharerId));
}
