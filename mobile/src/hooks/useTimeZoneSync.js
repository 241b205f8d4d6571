import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { saveMemberSettings } from '../store/alerts';
import { logFailure } from '../utils/log';
import useIsForeground from './useIsForeground';
import useMemberSettings from './useMemberSettings';

export const getDeviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/**
 * Stores the device's time zone as the member's. It is compared once per foreground period, so that two open
 * devices in different zones do not overwrite each other in a loop.
 */
export default function useTimeZoneSync() {
  const dispatch = useDispatch();
  const isForeground = useIsForeground();
  const { feed, settings } = useMemberSettings('timeZone', { timeZone: 'UTC' });
  const hasCompared = useRef(false);

  useEffect(() => {
    if (!isForeground) hasCompared.current = false;
    if (!isForeground || hasCompared.current || feed.status !== 'live') return;
    hasCompared.current = true;
    const timeZone = getDeviceTimeZone();
    if (timeZone === settings.timeZone) return;
    dispatch(saveMemberSettings('timeZone', { timeZone })).catch(logFailure('Saving the time zone'));
  }, [dispatch, feed.status, isForeground, settings.timeZone]);
}
