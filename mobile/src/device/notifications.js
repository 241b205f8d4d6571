import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ALERT_KINDS } from '@porchlight/core/alerts';
import { t } from '../i18n';

const LOW_URGENCY_KINDS = ['wall', 'digest'];

function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertNotification({ request: { content } }) {
  return { title: content.title, body: content.body, link: content.data?.link };
}

function createAndroidChannel(kind) {
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  return Notifications.setNotificationChannelAsync(kind, {
    name: t(`alertKind.${kind}`),
    importance: LOW_URGENCY_KINDS.includes(kind) ? DEFAULT : HIGH,
  });
}

/** The operating system's notifications. Listeners receive `{title, body, link}`. */
export default {
  /** Returns 'granted', 'denied' or 'undetermined'. Shows the system prompt only if `prompt` is true. */
  async getPermission({ prompt }) {
    // Android 13 shows the permission prompt only after a channel exists.
    if (Platform.OS === 'android') await Promise.all(ALERT_KINDS.map(createAndroidChannel));
    const permission = convertPermission(await Notifications.getPermissionsAsync());
    if (permission !== 'undetermined' || !prompt) return permission;
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  /** Returns the APNs or FCM token as `{token, platform}`. */
  async getPushToken() {
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: type };
  },

  releasePushToken: () => Notifications.unregisterForNotificationsAsync(),

  /** Sets the predicate that decides whether a notification is presented while the app is in the foreground. */
  setForegroundFilter(shouldPresent) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isPresented = shouldPresent(convertNotification(notification));
        return {
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        };
      },
    });
  },

  /** Returns a function that removes both listeners. `onOpen` also receives the tap that launched the app. */
  addListeners({ onArrive, onOpen }) {
    function handleResponse({ notification }) {
      Notifications.clearLastNotificationResponse();
      onOpen(convertNotification(notification));
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        onArrive(convertNotification(notification)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  /** Removes the presented notifications for which `predicate` returns true. */
  async dismissWhere(predicate) {
    const presented = await Notifications.getPresentedNotificationsAsync();
    const matching = presented.filter((notification) => predicate(convertNotification(notification)));
    await Promise.all(
      matching.map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },
};
