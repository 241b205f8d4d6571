import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import useOpenLink from '../../hooks/useOpenLink';
import usePushRegistration from '../../hooks/usePushRegistration';
import useRuntime from '../../hooks/useRuntime';
import useTimeZoneSync from '../../hooks/useTimeZoneSync';

/** Keeps the push token and time zone registered while a member is signed in, and opens tapped notifications. */
export default function AlertsCompanion() {
  const { notifier, session } = useRuntime();
  const openLink = useOpenLink();
  useTimeZoneSync();
  // Browsers allow the permission prompt only after a user gesture.
  usePushRegistration({ promptOnMount: Platform.OS !== 'web' });

  const handleNotification = useEffectEvent(({ isOpened, link }) => {
    if (isOpened && link) openLink(link);
  });

  useEffect(() => notifier.onReceive((notification) => handleNotification(notification)), [notifier]);
  useEffect(() => session.beforeSignOut(notifier.unregister), [notifier, session]);

  return null;
}
