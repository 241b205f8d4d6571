import { useMemo } from 'react';
import { isUnread } from '@porchlight/core/alerts';
import { queryInbox, queryUnreadAlerts } from '@porchlight/core/queries/alerts';
import { useMe } from './useFamily';
import useLive from './useLive';

const INBOX_PAGE_SIZE = 25;

export const useInbox = () => useLive(queryInbox(useMe().id), { pageSize: INBOX_PAGE_SIZE });

/** Returns the `useLive` feed of the member's unread alerts, newest first. */
export function useUnreadAlerts() {
  const feed = useLive(queryUnreadAlerts(useMe().id));
  return useMemo(
    () => ({ ...feed, docs: feed.docs.filter(isUnread).sort((a, b) => b.createdAt - a.createdAt) }),
    [feed],
  );
}
