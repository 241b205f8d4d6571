import { useMemo } from 'react';
import { formatDateKey, getUtcMidnight } from '@porchlight/core/dateKeys';
import {
  filterPlanByMember,
  groupEntriesByDate,
  listPastEntries,
  listUpcomingEntries,
} from '@porchlight/core/plan/agenda';
import { findBirthdayPersons } from '@porchlight/core/plan/birthdays';
import { getEventDates } from '@porchlight/core/plan/events';
import { queryEventsInRange } from '@porchlight/core/queries/plan';
import { DAY } from '@porchlight/core/time';
import { getMonthRange } from '../utils/calendar';
import useBlockedIds from './useBlockedIds';
import { useMe, useMembers } from './useFamily';
import useLive from './useLive';
import {
  mergeFeedDocs,
  useArchivedEvents,
  useArchivedTasks,
  useCurrentEvents,
  useCurrentTasks,
} from './usePlan';
import useTree from './useTree';

const STATUS_PRIORITY = ['failed', 'denied', 'loading', 'cached', 'live'];

/** Returns one feed state for several `feeds`: the least complete status, with combined paging and retry. */
function combineFeeds(feeds) {
  const status = STATUS_PRIORITY.find((candidate) => feeds.some((feed) => feed.status === candidate));
  return {
    status,
    reason: feeds.find((feed) => feed.reason)?.reason,
    hasMore: feeds.some((feed) => feed.hasMore),
    loadMore: () => feeds.filter((feed) => feed.hasMore).forEach((feed) => feed.loadMore()),
    retry: () => feeds.forEach((feed) => feed.retry()),
  };
}

/** Returns the earliest date key down to which both paged feeds are loaded, or '' if both are complete. */
function getPagingCutoff(eventsFeed, tasksFeed) {
  const lastEvent = eventsFeed.hasMore && eventsFeed.docs.at(-1);
  const lastTask = tasksFeed.hasMore && tasksFeed.docs.at(-1);
  const eventCutoff = lastEvent ? getEventDates(lastEvent).startDate : '';
  const taskCutoff = lastTask?.completedAt ? formatDateKey(lastTask.completedAt) : '';
  return eventCutoff > taskCutoff ? eventCutoff : taskCutoff;
}

function useBirthdayPersons(today) {
  const { tree } = useTree();
  const viewerId = useMe().id;
  const members = useMembers();
  return useMemo(() => {
    const activeMemberIds = members.map((member) => member.id);
    return tree ? findBirthdayPersons(tree, { viewerId, activeMemberIds, today }) : [];
  }, [members, today, tree, viewerId]);
}

/** Subscribes to the events of a month that has begun. Later months contain no archived events. */
function useMonthEvents({ startDate, endDate }, today) {
  // One day of padding on each side covers every UTC offset.
  const query = queryEventsInRange(
    useMe().id,
    getUtcMidnight(startDate) - DAY,
    getUtcMidnight(endDate) + 2 * DAY,
  );
  return useLive(startDate <= today ? query : null);
}

/**
 * Returns the Plan tab's data: the `entries` and `feed` state of `view` ('upcoming', 'mine' or 'past'), and
 * `entriesByDate` for the calendar `month` ('YYYY-MM'). A `selectedDate` in `month` limits `entries` to it.
 */
export default function useAgenda({ view, month, selectedDate, now }) {
  const memberId = useMe().id;
  const today = formatDateKey(now);
  const isPastView = view === 'past';
  const monthRange = useMemo(() => getMonthRange(month), [month]);
  const blockedIds = useBlockedIds();
  const birthdayPersons = useBirthdayPersons(today);
  const currentEvents = useCurrentEvents();
  const currentTasks = useCurrentTasks();
  const monthEvents = useMonthEvents(monthRange, today);
  const archivedEvents = useArchivedEvents(isPastView);
  const archivedTasks = useArchivedTasks(isPastView);

  const plan = useMemo(() => {
    const isUnblocked = (doc) => !blockedIds.includes(doc.creatorId);
    // Unarchived documents in a cached month can be stale; `currentEvents` is their only source.
    const archivedMonthEvents = { docs: monthEvents.docs.filter((event) => event.archived) };
    const fullPlan = {
      events: mergeFeedDocs(archivedMonthEvents, archivedEvents, currentEvents).filter(isUnblocked),
      tasks: mergeFeedDocs(archivedTasks, currentTasks).filter(isUnblocked),
      birthdayPersons,
    };
    return view === 'mine' ? filterPlanByMember(fullPlan, memberId) : fullPlan;
  }, [
    archivedEvents,
    archivedTasks,
    birthdayPersons,
    blockedIds,
    currentEvents,
    currentTasks,
    memberId,
    monthEvents,
    view,
  ]);

  const entriesByDate = useMemo(() => groupEntriesByDate(plan, monthRange), [monthRange, plan]);

  const viewEntries = useMemo(() => {
    if (!isPastView) return listUpcomingEntries(plan, now);
    const cutoffDate = getPagingCutoff(archivedEvents, archivedTasks);
    return listPastEntries(plan, now).filter((entry) => entry.section >= cutoffDate);
  }, [archivedEvents, archivedTasks, isPastView, now, plan]);

  const viewFeeds = isPastView ? [archivedEvents, archivedTasks] : [currentEvents, currentTasks];
  const isPastDateSelected = selectedDate !== null && selectedDate < today;
  return {
    entries: selectedDate ? entriesByDate.get(selectedDate) : viewEntries,
    entriesByDate,
    feed: combineFeeds(isPastDateSelected ? [...viewFeeds, monthEvents] : viewFeeds),
  };
}
