import { getCalendars } from 'expo-localization';

/** Returns the device's first day of the week, from 0 for Sunday. The native value is 1 for Sunday. */
export const getWeekStart = () => (getCalendars()[0].firstWeekday ?? 1) - 1;
