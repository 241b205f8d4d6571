import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { ALERT_KINDS } from '@porchlight/core/alerts';
import { buildPlainContent } from '@porchlight/core/digest';
import localNotifications from '../../dev/app/localNotifications';
import createNotifier from '../../mobile/src/services/notifier';
import memoryApi from './support/memoryApi';
import renderApp from './support/renderApp';

const DIGEST_LINK = '/digests/ann_2';
const POST_ITEM = {
  sourcePath: 'posts/ben_1',
  link: '/post/ben_1',
  actorId: 'ben',
  title: 'Ben',
  detail: 'Pears',
  count: 1,
};

const documents = {
  'members/ann/alerts/a': {
    eventId: 'digests/ann_2',
    kind: 'digest',
    delivery: 'instant',
    title: 'Your family digest is ready',
    body: '1 new post',
    link: DIGEST_LINK,
    unreadCount: 1,
    createdAt: 2,
  },
  'digests/ann_2': {
    ...buildPlainContent([{ kind: 'posts', items: [POST_ITEM], omittedCount: 0 }]),
    memberId: 'ann',
    periodStart: 1,
    periodEnd: 2,
  },
  'members/ann/settings/notifications': { quietHoursEnabled: true },
};

const buildNotification = (link) => ({ request: { identifier: link, content: { data: { link } } } });

function createProductionNotifier(uid = 'ann') {
  const api = memoryApi({}, uid);
  return { api, notifier: createNotifier(api) };
}

const waitForSettingsWrite = (api, name, merge) =>
  waitFor(() =>
    expect(api.commitOnce).toHaveBeenCalledWith(
      expect.objectContaining({ writes: [{ path: `members/ann/settings/${name}`, merge }] }),
    ),
  );

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await AsyncStorage.clear();
});

describe('screens', () => {
  test('an inbox row opens its link', async () => {
    await renderApp({ path: 'alerts', documents });
    await fireEvent.press(await screen.findByText('Your family digest is ready'));
    expect(await screen.findByLabelText('Ben, Pears')).toBeOnTheScreen();
  });

  test('opening a digest from the list marks its alert read', async () => {
    const { api } = await renderApp({ path: 'digests', documents });
    await fireEvent.press(await screen.findByText('1 new post'));
    const expected = { marks: [{ id: 'a', eventId: 'digests/ann_2' }] };
    await waitFor(() => expect(api.act).toHaveBeenCalledWith('alert.markRead', expected, expect.anything()));
  });

  test('choosing a delivery mode saves it', async () => {
    const { api } = await renderApp({ path: 'settings/notifications', documents });
    await fireEvent.press(await screen.findByLabelText('Chats, At once'));
    await fireEvent.press(screen.getByText('Off'));
    await waitForSettingsWrite(api, 'notifications', { chat: 'off' });
  });

  test('the AI switch saves consent', async () => {
    const { api } = await renderApp({ path: 'settings/digest' });
    await fireEvent.press(await screen.findByText('Let the AI write my digest'));
    await waitForSettingsWrite(api, 'digest', { aiDigestConsent: true });
  });

  test('a denied permission links to the system settings', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    const { notifier } = createProductionNotifier();
    await renderApp({ path: 'settings/notifications', services: { notifier } });
    await fireEvent.press(await screen.findByLabelText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the notification that launched the app opens its link', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: buildNotification(DIGEST_LINK),
    });
    await renderApp({ documents, services: { notifier: createProductionNotifier().notifier } });
    expect(await screen.findByLabelText('Ben, Pears')).toBeOnTheScreen();
  });
});

describe('the production Notifier', () => {
  test("registers the device's token after the prompt", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    const { api, notifier } = createProductionNotifier();
    await notifier.register({ familyId: 'f', prompt: true });
    const expected = { token: 'device-token', platform: Platform.OS };
    expect(api.act).toHaveBeenCalledWith('pushToken.register', expected, { familyId: 'f' });
  });

  test('does not prompt by default', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    expect(await createProductionNotifier().notifier.register()).toBe('undetermined');
  });

  test('creates one channel per alert kind on Android only', async () => {
    await createProductionNotifier().notifier.register();
    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(Platform.OS === 'android' ? ALERT_KINDS : []);
  });

  test('sends through the server', async () => {
    const { api, notifier } = createProductionNotifier();
    await notifier.send('ben', { body: 'Hi', familyId: 'f' });
    expect(api.act).toHaveBeenCalledWith('alert.send', { memberId: 'ben', body: 'Hi' }, { familyId: 'f' });
  });

  test('suppresses the banner only for the visible link', async () => {
    createProductionNotifier().notifier.suppressLink('/chat/a');
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    const behaviors = await Promise.all(
      ['/chat/a', '/chat/b'].map(buildNotification).map(handleNotification),
    );
    expect(behaviors).toMatchObject([{ shouldShowBanner: false }, { shouldShowBanner: true }]);
  });

  test('completes an offline sign-out at the next start', async () => {
    const { api, notifier } = createProductionNotifier();
    await notifier.register();
    api.act.mockRejectedValue(new Error('Network unavailable.'));
    await expect(notifier.unregister()).rejects.toThrow();

    const restarted = createProductionNotifier(null);
    await waitFor(() =>
      expect(restarted.api.act).toHaveBeenCalledWith('pushToken.unregister', { token: 'device-token' }),
    );
  });
});

test('the dev Notifier raises a push as an on-device notification', async () => {
  await localNotifications.presentNotification({ kind: 'chat', title: 'Ben', body: 'Hi', link: '/chat/a' });
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content).toEqual({ title: 'Ben', body: 'Hi', data: { link: '/chat/a' } });
});
