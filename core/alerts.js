import { TZDate } from '@date-fns/tz';
import { DAY, MINUTE } from './time.js';

export const DELIVERY_MODES = ['instant', 'digest', 'off'];
// The alert that announces a digest cannot itself wait for a digest.
export const DIGEST_ALERT_MODES = ['instant', 'off'];

const DEFAULT_DELIVERY_MODES = {
  chat: 'instant',
  call: 'instant',
  place: 'instant',
  request: 'instant',
  plan: 'instant',
  wall: 'digest',
  help: 'instant',
  digest: 'instant',
};

export const ALERT_KINDS = Object.keys(DEFAULT_DELIVERY_MODES);
export const ALERT_TITLE_MAX = 160;
export const ALERT_BODY_MAX = 240;
export const ALERT_RETENTION_MS = 30 * DAY;
export const UNREAD_ALERTS_MAX = 100;
export const MINUTES_PER_DAY = DAY / MINUTE;

/** One delivery mode per alert kind, and the quiet hours as minutes after local midnight. */
export const DEFAULT_NOTIFICATION_SETTINGS = {
  ...DEFAULT_DELIVERY_MODES,
  quietHoursEnabled: false,
  quietStartMinute: 22 * 60,
  quietEndMinute: 7 * 60,
};

export const NOTIFICATION_SETTING_NAMES = Object.keys(DEFAULT_NOTIFICATION_SETTINGS);

/** An inbox row can represent several events. It is unread until its latest event has been read. */
export const isUnread = (alert) => alert.readEventId !== alert.eventId;

/** Returns `timeZone` if it is a valid IANA name, and 'UTC' otherwise. */
export function resolveTimeZone(timeZone) {
  const isValid = Boolean(timeZone) && !Number.isNaN(new TZDate(0, timeZone).getHours());
  return isValid ? timeZone : 'UTC';
}

/** Returns true if `timeMs` is in the half-open quiet interval, which may span midnight in `timeZone`. */
export function isInQuietHours({ quietHoursEnabled, quietStartMinute, quietEndMinute }, timeZone, timeMs) {
  if (!quietHoursEnabled) return false;
  const localTime = new TZDate(timeMs, timeZone);
  const minute = localTime.getHours() * 60 + localTime.getMinutes();
  return quietStartMinute <= quietEndMinute
    ? minute >= quietStartMinute && minute < quietEndMinute
    : minute >= quietStartMinute || minute < quietEndMinute;
}

/** Returns the first time after `afterMs` at which the wall clock in `timeZone` reads `minuteOfDay`. */
export function getNextLocalTime(minuteOfDay, timeZone, afterMs) {
  const today = new TZDate(afterMs, timeZone);
  const getTimeOnDay = (dayOffset) =>
    new TZDate(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + dayOffset,
      Math.floor(minuteOfDay / 60),
      minuteOfDay % 60,
      timeZone,
    ).getTime();
  return getTimeOnDay(0) > afterMs ? getTimeOnDay(0) : getTimeOnDay(1);
}

/** Returns the time at which the current quiet hours end, or null if `nowMs` is outside quiet hours. */
export function getQuietHoursEnd(settings, timeZone, nowMs) {
  if (!isInQuietHours(settings, timeZone, nowMs)) return null;
  return getNextLocalTime(settings.quietEndMinute, timeZone, nowMs);
}

/** Converts minutes after midnight to 'HH:mm'. */
export function formatMinuteOfDay(minuteOfDay) {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Converts 'HH:mm' to minutes after midnight. */
export function parseMinuteOfDay(timeKey) {
  const [hours, minutes] = timeKey.split(':').map(Number);
  return hours * 60 + minutes;
}
