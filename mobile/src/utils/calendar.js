import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToKey, formatDateKey } from '@porchlight/core/dateKeys';

// `month` is a 'YYYY-MM' string.

const DAYS_PER_WEEK = 7;

export const getMonthKey = (dateKey) => dateKey.slice(0, 7);

export const addMonthsToKey = (month, monthCount) =>
  getMonthKey(formatDateKey(addMonths(parseISO(month), monthCount)));

export const getMonthRange = (month) => ({
  startDate: `${month}-01`,
  endDate: formatDateKey(endOfMonth(parseISO(month))),
});

/** Returns the weeks that overlap `month`, each as seven date keys. `weekStartsOn` is 0 for Sunday. */
export function listMonthWeeks(month, weekStartsOn) {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToKey(formatDateKey(weekStart), index)),
  );
}
