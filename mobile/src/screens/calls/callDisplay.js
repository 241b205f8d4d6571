import { CALL_SIZE_MAX } from '@porchlight/core/calls';
import { HOUR, MINUTE, SECOND } from '@porchlight/core/time';
import { t } from '../../i18n';

export const KIND_ICONS = { voice: 'call', video: 'videocam' };

const padNumber = (value) => String(value).padStart(2, '0');

/** Formats `durationMs` as m:ss, or as h:mm:ss from one hour. */
export function formatCallDuration(durationMs) {
  const hours = Math.floor(durationMs / HOUR);
  const minutes = Math.floor((durationMs % HOUR) / MINUTE);
  const seconds = padNumber(Math.floor((durationMs % MINUTE) / SECOND));
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the upgrade prompt for a family limited to `callSize`, or null if no tier allows larger calls. */
export const getUpgradeText = (callSize) =>
  callSize < CALL_SIZE_MAX ? t('call.upgrade', { limit: callSize, upgradedLimit: CALL_SIZE_MAX }) : null;

/** Returns the text for a participant's connection `status`, or null if it is connected. */
export const getStatusText = (status) => (status === 'connected' ? null : t(`call.status.${status}`));
