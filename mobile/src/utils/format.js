import { intlFormat } from 'date-fns/intlFormat';
import { t } from '../i18n';

const roundToTenth = (value) => Math.round(value * 10) / 10;

/** Formats `byteCount` in decimal MB, GB or TB, with at most one decimal place. */
export function formatStorageSize(byteCount) {
  if (byteCount >= 1e12) return t('storage.terabytes', { size: roundToTenth(byteCount / 1e12) });
  if (byteCount >= 1e9) return t('storage.gigabytes', { size: roundToTenth(byteCount / 1e9) });
  return t('storage.megabytes', { size: roundToTenth(byteCount / 1e6) });
}

/** Formats `timeMs` as a day, month and year in the device's locale and time zone. */
export function formatDate(timeMs) {
  return intlFormat(timeMs, { day: 'numeric', month: 'short', year: 'numeric' });
}
