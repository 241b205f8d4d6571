import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import systemNotifications from '@porchlight/mobile/src/device/notifications';

export default {
  ...systemNotifications,
  presentNotification: ({ kind, title, body, link, collapseKey }) =>
    scheduleNotificationAsync({
      identifier: collapseKey,
      content: { title, body, data: { link } },
      trigger: Platform.OS === 'android' ? { channelId: kind } : null,
    }),
};
