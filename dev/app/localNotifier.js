import createNotifier from '@porchlight/mobile/src/services/notifier';
import localNotifications from './localNotifications';
import createPushReceiver from './pushReceiver';

/** Returns a `Notifier` that receives pushes from the dev server and raises them as on-device notifications. */
export default function createLocalNotifier(api) {
  const { presentNotification, ...notifications } = localNotifications;
  return createNotifier(api, { ...notifications, ...createPushReceiver(presentNotification) });
}
