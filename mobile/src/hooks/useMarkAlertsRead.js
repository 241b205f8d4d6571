import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { markAlertsRead } from '../store/alerts';
import { logFailure } from '../utils/log';
import { useUnreadAlerts } from './useAlerts';
import useIsForeground from './useIsForeground';
import useRuntime from './useRuntime';

/** While the calling screen is visible, marks the alerts that open `link` read and suppresses their banners. */
export default function useMarkAlertsRead(link) {
  const dispatch = useDispatch();
  const { notifier } = useRuntime();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const unreadAlerts = useUnreadAlerts().docs;
  // Prevents a request loop when the server refuses a mark and the alert becomes unread again.
  const markedEventIds = useRef(new Set());

  useEffect(() => (isVisible ? notifier.suppressLink(link) : undefined), [isVisible, link, notifier]);

  useEffect(() => {
    const alerts = unreadAlerts.filter(
      (alert) => alert.link === link && !markedEventIds.current.has(alert.eventId),
    );
    if (!isVisible || alerts.length === 0) return;
    alerts.forEach(({ eventId }) => markedEventIds.current.add(eventId));
    dispatch(markAlertsRead(alerts)).catch(logFailure('Marking alerts read'));
  }, [dispatch, isVisible, link, unreadAlerts]);
}
