import { Platform } from 'react-native';
import { newId } from '@porchlight/mobile/src/utils/ids';
import { logFailure } from '@porchlight/mobile/src/utils/log';
import stack from './stack';

// The server knows only the two phone platforms, and the dev server ignores the value.
const PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

/** Replaces the APNs or FCM token with one from which the dev server's pushes reach `onNotification`. */
export default function createPushReceiver(onNotification) {
  const token = newId('dev');
  let receivedCount = 0;
  let abortController = null;

  async function receiveNotifications({ signal }) {
    try {
      while (!signal.aborted) {
        const response = await fetch(`${stack.urls.server}/push/${token}/from/${receivedCount}`, { signal });
        const notifications = await response.json();
        receivedCount += notifications.length;
        await Promise.all(notifications.map(onNotification));
      }
    } catch (error) {
      if (signal.aborted) return;
      // The app registers again when it reconnects or returns to the foreground, which restarts this loop.
      abortController = null;
      logFailure('Receiving pushes from the dev server')(error);
    }
  }

  return {
    async getPushToken() {
      if (!abortController) {
        abortController = new AbortController();
        receiveNotifications(abortController);
      }
      return { token, platform: PLATFORM };
    },
    async releasePushToken() {
      abortController?.abort();
      abortController = null;
    },
  };
}
