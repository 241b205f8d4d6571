import { isTimedMode } from '@porchlight/core/location';
import { nameOf } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { clockTime, timeAgo } from '../../utils/dates';

const LISTED_NAMES_MAX = 2;

export const formatDistance = (distanceM) =>
  distanceM < 1000
    ? t('location.metres', { value: Math.max(1, Math.round(distanceM)) })
    : t('location.kilometres', { value: Math.round(distanceM / 100) / 10 });

/** Returns the age and accuracy of `fix`. */
export const formatFix = (fix, serverNow) =>
  t('location.fix', { age: timeAgo(fix.capturedAt, serverNow), distance: formatDistance(fix.accuracyM) });

export function formatShareDuration({ mode, endsAt }) {
  if (isTimedMode(mode)) return t('location.until', { time: clockTime(endsAt) });
  return mode === 'always' ? t('location.alwaysStatus') : t('location.mode.whileOpen');
}

export function formatViewerNames({ viewerIds }, membersById) {
  const names = viewerIds
    .slice(0, LISTED_NAMES_MAX)
    .map((id) => nameOf(membersById[id]))
    .join(', ');
  const remainingCount = viewerIds.length - LISTED_NAMES_MAX;
  return remainingCount > 0 ? t('location.namesAndMore', { names, count: remainingCount }) : names;
}
