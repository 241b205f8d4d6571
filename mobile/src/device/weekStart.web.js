const ISO_SUNDAY = 7;

/** Returns the locale's first day of the week, from 0 for Sunday. Browsers without week data get Sunday. */
export function getWeekStart() {
  const locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? ISO_SUNDAY) % ISO_SUNDAY;
}
