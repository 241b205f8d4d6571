import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchOnline } from '../device/network';
import systemNotifications from '../device/notifications';
import { logFailure } from '../utils/log';

// Stored until the server confirms its deletion, so that an offline sign-out can be completed later.
const TOKEN_STORAGE_KEY = 'porchlight/device/push/token';

/** Returns the `Notifier`. `notifications` has the interface of device/notifications.js. */
export default function createNotifier(api, notifications = systemNotifications) {
  let visibleLink = null;
  notifications.setForegroundFilter(({ link }) => link !== visibleLink);

  async function deleteServerToken(token) {
    await api.act('pushToken.unregister', { token });
    await AsyncStorage.removeItem(TOKEN_STORAGE_KEY);
  }

  /** Drops this device's token on the device and on the server, and dismisses its notifications. */
  async function unregister() {
    const token = await AsyncStorage.getItem(TOKEN_STORAGE_KEY);
    if (!token) return;
    await Promise.all([
      deleteServerToken(token),
      notifications.releasePushToken(),
      notifications.dismissWhere(() => true),
    ]);
  }

  function unregisterIfSignedOut() {
    api.auth
      .uid()
      .then((uid) => (uid ? null : unregister()))
      .catch(logFailure('Dropping the push token'));
  }
  api.auth.watch(unregisterIfSignedOut);
  watchOnline((isOnline) => isOnline && unregisterIfSignedOut());

  return {
    /**
     * Registers this device for the signed-in member of `familyId` if permission is granted, and returns the
     * permission: 'granted', 'denied', 'undetermined' or 'unsupported'. `prompt` allows the system prompt.
     */
    async register({ familyId, prompt = false } = {}) {
      const permission = await notifications.getPermission({ prompt });
      if (permission === 'granted') {
        const device = await notifications.getPushToken();
        await AsyncStorage.setItem(TOKEN_STORAGE_KEY, device.token);
        await api.act('pushToken.register', device, { familyId });
      }
      return permission;
    },

    unregister,

    /** Asks the server to alert `memberId` with `body`, under the signed-in member's name. */
    send: (memberId, { body, familyId }) => api.act('alert.send', { memberId, body }, { familyId }),

    /** Calls `listener` with `{title, body, link, isOpened}` on arrival and on tap. Returns the unsubscribe function. */
    onReceive: (listener) =>
      notifications.addListeners({
        onArrive: (notification) => listener({ ...notification, isOpened: false }),
        onOpen: (notification) => listener({ ...notification, isOpened: true }),
      }),

    /** Dismisses the notifications for `link` and suppresses new ones until the returned function is called. */
    suppressLink(link) {
      visibleLink = link;
      notifications
        .dismissWhere((notification) => notification.link === link)
        .catch(logFailure('Dismissing notifications'));
      return () => {
        if (visibleLink === link) visibleLink = null;
      };
    },
  };
}
