import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { convertPositionToFix, isShareLive } from '@porchlight/core/location';
import {
  queryPositionByShare,
  querySharesBySharer,
  querySharesByViewer,
} from '@porchlight/core/queries/location';
import { feedKey } from '../store/feeds';
import { measureClockOffset } from '../store/location/shares';
import {
  getDeviceDeadline,
  getRunningShares,
  selectClockOffsetMs,
  selectLocationState,
} from '../store/slices/location';
import { logFailure } from '../utils/log';
import useBlockedIds from './useBlockedIds';
import { useCan, useMe } from './useFamily';
import useLive from './useLive';
import useNow from './useNow';
import useRuntime from './useRuntime';
import { useOnline } from './useSession';

const UNCACHED = { cache: false };

/** Returns the server time minus the device time. Requests it only if one of `shares` is active. */
function useClockOffsetMs(shares) {
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const shouldMeasure =
    isOnline && clockOffsetMs === null && shares.some(({ status }) => status === 'active');
  useEffect(() => {
    if (shouldMeasure) dispatch(measureClockOffset()).catch(logFailure('Measuring the server clock offset'));
  }, [dispatch, shouldMeasure]);
  return clockOffsetMs ?? 0;
}

/** Returns the device time, updated every minute and at each of `deadlines`. */
function useNowWithDeadlines(deadlines) {
  const minuteNow = useNow();
  const [reachedDeadline, setReachedDeadline] = useState(0);
  const now = Math.max(minuteNow, reachedDeadline);
  const nextDeadline = Math.min(...deadlines.filter((deadline) => deadline > now));
  // `minuteNow` restarts the timer, which does not advance while the device sleeps.
  useEffect(() => {
    if (!Number.isFinite(nextDeadline)) return undefined;
    const timer = setTimeout(() => setReachedDeadline(nextDeadline), nextDeadline - Date.now());
    return () => clearTimeout(timer);
  }, [nextDeadline, minuteNow]);
  return now;
}

function useShareClock(shares, deviceShares = []) {
  const clockOffsetMs = useClockOffsetMs(shares);
  const deviceNow = useNowWithDeadlines([
    ...shares.map(({ endsAt }) => endsAt - clockOffsetMs),
    ...deviceShares.map(getDeviceDeadline),
  ]);
  return { deviceNow, serverNow: deviceNow + clockOffsetMs };
}

/**
 * Returns the signed-in member's shares as a `feed`, with `liveShares`: those that run on this device or are live
 * on the server, except any that were stopped here.
 */
export function useOwnShares() {
  const { id: myId } = useMe();
  const feed = useLive(querySharesBySharer(myId));
  const locationState = useSelector(selectLocationState);
  const { deviceShares, stoppedIds } = locationState;
  const { deviceNow, serverNow } = useShareClock(feed.docs, deviceShares);

  const runningShares = getRunningShares(locationState, deviceNow)
    .filter(({ sharerId }) => sharerId === myId)
    .map((share) => feed.docs.find(({ id }) => id === share.id) ?? share);
  const localIds = [...stoppedIds, ...deviceShares.map(({ id }) => id)];
  const remoteShares = feed.docs.filter(
    (share) => isShareLive(share, serverNow) && !localIds.includes(share.id),
  );
  return { feed, serverNow, liveShares: [...runningShares, ...remoteShares] };
}

/** Returns the `shares` that have the signed-in member as a viewer, including recently ended ones. */
export function useIncomingShares() {
  const { id: myId } = useMe();
  const blockedIds = useBlockedIds();
  const feed = useLive(useCan('viewLocation') ? querySharesByViewer(myId) : null, UNCACHED);
  const shares = feed.docs.filter(({ sharerId }) => !blockedIds.includes(sharerId));
  const { serverNow } = useShareClock(shares);
  return { feed, serverNow, shares, liveShares: shares.filter((share) => isShareLive(share, serverNow)) };
}

/** Returns the latest fix of a live share, or null. Coordinates are never cached on the device. */
export function useShareFix(shareId) {
  const { doc } = useLive(shareId ? queryPositionByShare(shareId) : null, UNCACHED);
  return doc ? convertPositionToFix(doc) : null;
}

/** Returns the latest fix, with its `sharerId`, of each of `liveShares` that has one. */
export function useShareFixes(liveShares) {
  const { feeds } = useRuntime();
  const serializedIds = JSON.stringify(liveShares.map(({ id }) => id));
  const keys = useMemo(
    () => JSON.parse(serializedIds).map((shareId) => feedKey(queryPositionByShare(shareId), UNCACHED)),
    [serializedIds],
  );
  useEffect(() => {
    const unsubscribes = keys.map((key) => feeds.open(key));
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [feeds, keys]);

  const positions = useSelector((state) => keys.flatMap((key) => state.live[key]?.docs ?? []), shallowEqual);
  return positions.map((position) => ({ ...convertPositionToFix(position), sharerId: position.sharerId }));
}
