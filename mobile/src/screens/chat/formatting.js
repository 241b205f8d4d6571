import { t } from '../../i18n';
import { clockTime, dayName } from '../../utils/dates';

export const formatDayAndTime = (time, now) =>
  t('time.dayAt', { day: dayName(time, now), time: clockTime(time) });

/** Returns the name of the theme colour for text and icons inside a bubble. */
export const getBubbleTextColor = (isOwn) => (isOwn ? 'onFill' : 'onReceived');
