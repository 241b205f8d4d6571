import {
  queryArchivedEvents,
  queryArchivedTasks,
  queryCurrentEvents,
  queryCurrentTasks,
  queryEvent,
  queryMemberTasksByEvent,
  queryTask,
} from '@porchlight/core/queries/plan';
import { useMe } from './useFamily';
import useLive from './useLive';
import { useOnline } from './useSession';

const ARCHIVE_OPTIONS = { pageSize: 30 };

/** Returns the documents of all `feeds` without duplicates. A later feed's copy takes precedence. */
export const mergeFeedDocs = (...feeds) => [
  ...new Map(feeds.flatMap((feed) => feed.docs).map((doc) => [doc.id, doc])).values(),
];

export const useCurrentEvents = () => useLive(queryCurrentEvents(useMe().id));
export const useCurrentTasks = () => useLive(queryCurrentTasks(useMe().id));

function useArchive(buildQuery, isEnabled) {
  const me = useMe();
  return useLive(isEnabled ? buildQuery(me.id) : null, ARCHIVE_OPTIONS);
}

export const useArchivedEvents = (isEnabled) => useArchive(queryArchivedEvents, isEnabled);
export const useArchivedTasks = (isEnabled) => useArchive(queryArchivedTasks, isEnabled);

/**
 * Returns a feed whose `doc` is the document `id`, which may be null. It prefers the list feeds, because they
 * are cached for offline use, and subscribes to the single document only if `currentFeed` lacks it.
 */
function usePlanDocument(id, { currentFeed, buildArchiveQuery, buildDocumentQuery }) {
  const isOnline = useOnline();
  const findDocument = (feed) => feed.docs.find((doc) => doc.id === id);
  const isMissing = Boolean(id) && !findDocument(currentFeed);
  const archiveFeed = useArchive(buildArchiveQuery, isMissing && !isOnline);
  const documentFeed = useLive(isMissing ? buildDocumentQuery(id) : null);
  const sourceFeed = [currentFeed, archiveFeed].find(findDocument) ?? documentFeed;
  return { ...sourceFeed, doc: findDocument(sourceFeed) };
}

export const usePlanEvent = (eventId) =>
  usePlanDocument(eventId, {
    currentFeed: useCurrentEvents(),
    buildArchiveQuery: queryArchivedEvents,
    buildDocumentQuery: queryEvent,
  });

export const usePlanTask = (taskId) =>
  usePlanDocument(taskId, {
    currentFeed: useCurrentTasks(),
    buildArchiveQuery: queryArchivedTasks,
    buildDocumentQuery: queryTask,
  });

/** Returns the tasks of `eventId` that the signed-in member can see, oldest first. */
export function useEventTasks(eventId) {
  const eventTasksFeed = useLive(queryMemberTasksByEvent(useMe().id, eventId));
  return mergeFeedDocs(eventTasksFeed, useCurrentTasks())
    .filter((task) => task.eventId === eventId)
    .sort((a, b) => a.createdAt - b.createdAt);
}
