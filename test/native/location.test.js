import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { TIMED_MODES, getInitialEndsAt } from '@porchlight/core/location';
import { Refusal } from '@porchlight/core/refusal';
import { HOUR, MINUTE, SECOND } from '@porchlight/core/time';
import LiveLocationSheet from '../../mobile/src/screens/location/LiveLocationSheet';
import YandexMap from '../../mobile/src/services/map/YandexMap';
import { startShare, stopShares } from '../../mobile/src/store/location/shares';
import startApp from '../../mobile/startApp';
import renderApp from './support/renderApp';
import { makeRuntime, member } from './support/runtime';

const { mockState: nativeState } = jest.requireMock('expo-location');
const { mockPostMessage } = jest.requireMock('react-native-webview');
const appStateListeners = new Set();

const buildLocation = (latitude, timestamp = Date.now()) => ({
  coords: { latitude, longitude: 0, accuracy: 15 },
  timestamp,
});

const listSentLatitudes = (api) => api.write.mock.calls.flatMap(([[write]]) => write.set?.lastLat ?? []);

const listEndedPaths = (api) =>
  api.write.mock.calls.flatMap(([[write]]) => (write.update?.status === 'ended' ? write.path : []));

const listTokenStops = (api) =>
  api.act.mock.calls.flatMap(([name, input]) => (name === 'location.stopWithToken' ? input : []));

const buildTokenStop = (shareId) => ({ shareId, sharerId: 'ann', token: 'stop-token' });

/** Makes `api` answer the location actions, with a server clock that is `clockOffsetMs` ahead of the device. */
function mockLocationActions(api, clockOffsetMs = 0) {
  let shareCount = 0;
  api.act.mockImplementation(async (name, input) => {
    const now = Date.now() + clockOffsetMs;
    if (!name.startsWith('location.start')) return { now };
    shareCount += 1;
    return {
      ...input,
      id: `ann_${shareCount}`,
      sharerId: 'ann',
      status: 'active',
      startedAt: now,
      endsAt: getInitialEndsAt(input.mode, now),
    };
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  nativeState.watchers.clear();
  nativeState.taskOptions = null;
  NetInfo.fetch.mockResolvedValue({ isConnected: true });
  AppState.currentState = 'active';
  appStateListeners.clear();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

describe('the tracker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });

  const flushPromises = () => jest.advanceTimersByTimeAsync(0);

  async function setAppState(state) {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
    await flushPromises();
  }

  async function setConnected(isConnected) {
    NetInfo.fetch.mockResolvedValue({ isConnected });
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
    await flushPromises();
  }

  async function emitForegroundLocation(location) {
    nativeState.watchers.forEach((callback) => callback(location));
    await flushPromises();
  }

  async function launchInForeground(clockOffsetMs) {
    const runtime = makeRuntime();
    mockLocationActions(runtime.api, clockOffsetMs);
    runtime.session.start();
    await flushPromises();
    const detach = runtime.locationTracker.attachMember({ id: 'ann', familyId: 'f' });
    await flushPromises();
    return { ...runtime, detach };
  }

  async function launchAndShare(mode, clockOffsetMs) {
    const runtime = await launchInForeground(clockOffsetMs);
    await runtime.store.dispatch(startShare({ mode, viewerIds: ['ben'] }));
    return runtime;
  }

  function killProcess() {
    jest.clearAllTimers();
    nativeState.watchers.clear();
    appStateListeners.clear();
  }

  async function relaunchSignedOut() {
    killProcess();
    const runtime = makeRuntime({ uid: null });
    runtime.session.start();
    await flushPromises();
    return runtime;
  }

  /** Starts a new process without mounting the UI, as the operating system does for the background task. */
  function relaunchHeadless(options) {
    killProcess();
    AppState.currentState = 'background';
    const services = makeRuntime(options);
    startApp(services);
    const [, executeTask] = TaskManager.defineTask.mock.lastCall;
    return {
      api: services.api,
      runTask: (...locations) => executeTask({ data: { locations }, error: null }),
    };
  }

  test('no location API is used before a share starts', async () => {
    await launchInForeground();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('in the foreground, small movements are sent every 30 seconds', async () => {
    const { api } = await launchAndShare('h1');
    for (const latitude of [1, 1.0001, 1.0002]) await emitForegroundLocation(buildLocation(latitude));
    await jest.advanceTimersByTimeAsync(30 * SECOND);
    expect(listSentLatitudes(api)).toEqual([1, 1.0002]);
  });

  test('a cached fix from before the share is not sent', async () => {
    const { api } = await launchAndShare('h1');
    await emitForegroundLocation(buildLocation(1, Date.now() - HOUR));
    expect(listSentLatitudes(api)).toEqual([]);
  });

  test('several shares use one watcher', async () => {
    const { api, store } = await launchAndShare('h1');
    await store.dispatch(startShare({ mode: 'whileOpen', viewerIds: ['ben'] }));
    await emitForegroundLocation(buildLocation(1));
    expect(listSentLatitudes(api)).toEqual([1, 1]);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test.each([...TIMED_MODES, 'always'])('%s registers the task with the system indicator', async (mode) => {
    await launchAndShare(mode);
    expect(nativeState.taskOptions).toMatchObject({
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'You are sharing your location' },
    });
  });

  describe.each(TIMED_MODES)('%s', (mode) => {
    test('does not request the background permission', async () => {
      await launchAndShare(mode);
      expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    });

    test('the task sends only significant changes', async () => {
      await launchAndShare(mode);
      const { api, runTask } = relaunchHeadless();
      for (const latitude of [1, 1.0001, 1.01]) await runTask(buildLocation(latitude));
      expect(listSentLatitudes(api)).toEqual([1, 1.01]);
    });

    test('after sleeping past the server’s end time, the task unregisters without sending', async () => {
      await launchAndShare(mode, 3 * HOUR);
      const { api, runTask } = relaunchHeadless();
      jest.setSystemTime(getInitialEndsAt(mode, Date.now()));
      await runTask(buildLocation(1));
      expect(listSentLatitudes(api)).toEqual([]);
      expect(nativeState.taskOptions).toBeNull();
    });
  });

  describe('whileOpen', () => {
    test('registers no task', async () => {
      await launchAndShare('whileOpen');
      expect(nativeState.taskOptions).toBeNull();
    });

    test('ends when the app enters the background', async () => {
      const { api } = await launchAndShare('whileOpen');
      await setAppState('background');
      expect(listEndedPaths(api)).toEqual(['locationShares/ann_1']);
      expect(nativeState.watchers.size).toBe(0);
    });

    test('survives the inactive state of a system dialog', async () => {
      await launchAndShare('whileOpen');
      await setAppState('inactive');
      expect(nativeState.watchers.size).toBe(1);
    });

    test('gets nothing from the task after the process is killed', async () => {
      await launchAndShare('whileOpen');
      const { api, runTask } = relaunchHeadless();
      await runTask(buildLocation(1));
      expect(listSentLatitudes(api)).toEqual([]);
    });

    test('is ended by the next launch after the process is killed', async () => {
      await launchAndShare('whileOpen');
      killProcess();
      const { api } = await launchInForeground();
      expect(listEndedPaths(api)).toContain('locationShares/ann_1');
    });
  });

  describe('always', () => {
    const hourlyOptions = Platform.OS === 'ios' ? { deferredUpdatesInterval: HOUR } : { timeInterval: HOUR };

    test('the task sends at most hourly', async () => {
      await launchAndShare('always');
      const { api, runTask } = relaunchHeadless();
      for (const latitude of [1, 2, 3]) {
        await runTask(buildLocation(latitude));
        jest.setSystemTime(Date.now() + 30 * MINUTE);
      }
      expect(listSentLatitudes(api)).toEqual([1, 3]);
    });

    test('the task sends only the newest fix of a batch', async () => {
      await launchAndShare('always');
      const { api, runTask } = relaunchHeadless();
      await runTask(buildLocation(1, Date.now() - SECOND), buildLocation(2));
      expect(listSentLatitudes(api)).toEqual([2]);
    });

    test('the task returns to hourly options when a timed share expires in the background', async () => {
      const { store } = await launchAndShare('always');
      await store.dispatch(startShare({ mode: 'm15', viewerIds: ['ben'] }));
      await setAppState('background');
      await jest.advanceTimersByTimeAsync(15 * MINUTE);
      expect(nativeState.taskOptions).toMatchObject(hourlyOptions);
      expect(nativeState.taskOptions.foregroundService).toBeUndefined();
    });

    test('creates no share without the background permission', async () => {
      Location.requestBackgroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
      const { api, store } = await launchInForeground();
      await expect(store.dispatch(startShare({ mode: 'always', viewerIds: ['ben'] }))).rejects.toThrow(
        'backgroundLocationDenied',
      );
      expect(api.act).not.toHaveBeenCalled();
    });
  });

  test('the task unregisters when the server denies its write', async () => {
    await launchAndShare('always');
    const { api, runTask } = relaunchHeadless();
    api.write.mockRejectedValue(new Refusal('notAllowed'));
    await runTask(buildLocation(1));
    expect(nativeState.taskOptions).toBeNull();
  });

  test('the task unregisters when nobody is signed in', async () => {
    await launchAndShare('always');
    await relaunchHeadless({ uid: null }).runTask(buildLocation(1));
    expect(nativeState.taskOptions).toBeNull();
  });

  test('an offline Stop turns the sensors off at once', async () => {
    const { store } = await launchAndShare('h1');
    await setConnected(false);
    await store.dispatch(stopShares(['ann_1']));
    expect(nativeState).toEqual({ watchers: new Set(), taskOptions: null });
  });

  test('an offline Stop is honoured by a task in a new process', async () => {
    const { store } = await launchAndShare('h1');
    await setConnected(false);
    await store.dispatch(stopShares(['ann_1']));
    NetInfo.fetch.mockResolvedValue({ isConnected: true });
    const { api, runTask } = relaunchHeadless();
    await runTask(buildLocation(1));
    expect(listSentLatitudes(api)).toEqual([]);
  });

  test('a position waiting behind a slow write is dropped by Stop', async () => {
    const { api, store } = await launchAndShare('h1');
    api.write.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, SECOND)));
    await emitForegroundLocation(buildLocation(1));
    await emitForegroundLocation(buildLocation(2));
    await store.dispatch(stopShares(['ann_1']));
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(listSentLatitudes(api)).toEqual([1]);
  });

  test('a Stop on another device turns the sensors off', async () => {
    const { api } = await launchAndShare('h1');
    api.put({ 'locationShares/ann_1': { sharerId: 'ann', status: 'ended' } });
    await flushPromises();
    expect(nativeState).toEqual({ watchers: new Set(), taskOptions: null });
  });

  test('signing out ends the share', async () => {
    const { api, session } = await launchAndShare('always');
    await session.signOut();
    expect(listTokenStops(api)).toEqual([buildTokenStop('ann_1')]);
    expect(nativeState.taskOptions).toBeNull();
  });

  test('after an offline sign-out, the next launch ends the share without a sign-in', async () => {
    const { session } = await launchAndShare('always');
    await setConnected(false);
    await session.signOut();
    const { api } = await relaunchSignedOut();
    expect(listTokenStops(api)).toEqual([buildTokenStop('ann_1')]);
  });

  test('an offline Stop of another device’s share survives an offline sign-out', async () => {
    const { api, session, store } = await launchInForeground();
    await setConnected(false);
    await store.dispatch(stopShares(['ann_remote']));
    await session.signOut();
    await setConnected(true);
    expect(listTokenStops(api)).toEqual([buildTokenStop('ann_remote')]);
  });

  test('a Stop that fails during sign-out is retried until it succeeds', async () => {
    const { api, session } = await launchAndShare('always');
    api.act.mockRejectedValueOnce(new Refusal('unreachable'));
    await session.signOut();
    await jest.advanceTimersByTimeAsync(5 * MINUTE);
    expect(listTokenStops(api)).toHaveLength(2);
  });

  test('after a failed sign-out everywhere, a Stop on another device still turns the sensors off', async () => {
    const { api, session, store } = await launchInForeground();
    const revokeSessions = () => Promise.reject(new Refusal('unreachable'));
    await expect(session.signOut({ revokeSessions })).rejects.toThrow('unreachable');
    await store.dispatch(startShare({ mode: 'h1', viewerIds: ['ben'] }));
    api.put({ 'locationShares/ann_1': { sharerId: 'ann', status: 'ended' } });
    await flushPromises();
    expect(nativeState).toEqual({ watchers: new Set(), taskOptions: null });
  });

  test('removal from the family turns the sensors off', async () => {
    const { api, detach } = await launchAndShare('always');
    api.put({ 'members/ann': member('Ann', { status: 'removed' }) });
    await flushPromises();
    detach();
    await flushPromises();
    expect(nativeState).toEqual({ watchers: new Set(), taskOptions: null });
  });

  test('the task stays registered when Android destroys the activity', async () => {
    const { detach } = await launchAndShare('h8');
    detach();
    await flushPromises();
    expect(nativeState.taskOptions).not.toBeNull();
  });
});

describe('the screens', () => {
  async function submitShareSheet(modeLabel) {
    const { api } = await renderApp({ path: 'location' });
    mockLocationActions(api);
    await fireEvent.press(await screen.findByRole('button', { name: 'Share my location' }));
    await fireEvent.press(screen.getByLabelText(modeLabel));
    await fireEvent.press(await screen.findByLabelText('Ben'));
    await fireEvent.press(screen.getByLabelText('Start sharing'));
  }

  test('Always shows the disclosure before any permission prompt', async () => {
    await submitShareSheet(/^Always/);
    expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await fireEvent.press(screen.getByLabelText('Agree and continue'));
    expect(await screen.findByText('You are sharing your location')).toBeOnTheScreen();
  });

  test('a denied permission links to the system settings', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await submitShareSheet('1 hour');
    await fireEvent.press(await screen.findByLabelText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('without a map, the list shows each position’s age and accuracy', async () => {
    const lastAt = Date.now() - 5.5 * MINUTE;
    const { api } = await renderApp({ path: 'location' });
    mockLocationActions(api);
    expect(await screen.findByText(/The map is not set up/)).toBeOnTheScreen();
    await act(async () =>
      api.put({
        'locationShares/ben_1': {
          sharerId: 'ben',
          viewerIds: ['ann'],
          mode: 'always',
          status: 'active',
          startedAt: lastAt,
          endsAt: lastAt + HOUR,
        },
        'locationPositions/ben_1': {
          sharerId: 'ben',
          lastLat: 1,
          lastLng: 2,
          accuracyM: 40,
          lastAt,
          receivedAt: lastAt,
        },
      }),
    );
    expect(await screen.findByText(/5 min ago · within 40 m/)).toBeOnTheScreen();
  });

  test('the chat sheet reports the id of the share that it starts', async () => {
    const { api, store, locationTracker } = await renderApp({ path: 'places' });
    mockLocationActions(api);
    await screen.findByLabelText('Add a place');
    const onStarted = jest.fn();
    await render(
      <Provider store={store}>
        <NavigationContainer>
          <LiveLocationSheet channel={{ id: 'family' }} onStarted={onStarted} onClose={jest.fn()} />
        </NavigationContainer>
      </Provider>,
    );
    await fireEvent.press(screen.getByLabelText('Start sharing'));
    await waitFor(() => expect(onStarted).toHaveBeenCalledWith('ann_1'));
    // Clears the share's 15-minute timer, which would keep the process alive.
    await act(() => locationTracker.stopShares({ id: 'ann' }, ['ann_1']));
  });

  test('a chat bubble shows an expired share as stopped before any job has run', async () => {
    const documents = {
      'channels/family': { type: 'group', name: null, memberIds: ['ann', 'ben'] },
      'channels/family/messages/ben_2': {
        channelId: 'family',
        senderId: 'ben',
        text: '',
        sentAt: 1000,
        locationShareId: 'ben_1',
      },
    };
    const { api } = await renderApp({ path: 'chat/family', documents });
    mockLocationActions(api);
    const expiredShare = { sharerId: 'ben', viewerIds: ['ann'], mode: 'm15', status: 'active', endsAt: 2000 };
    await act(async () => api.put({ 'locationShares/ben_1': expiredShare }));
    expect(await screen.findByText('Stopped sharing')).toBeOnTheScreen();
  });

  test('a place can be saved at the device’s position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(buildLocation(51.5));
    const { api } = await renderApp({ path: 'places' });
    await fireEvent.press(await screen.findByLabelText('Add a place'));
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Home');
    await fireEvent.press(screen.getByLabelText('Where I am now'));
    await screen.findByDisplayValue('51.50000, 0.00000');
    await fireEvent.press(screen.getByLabelText('Ben'));
    await fireEvent.press(screen.getByLabelText('Save place'));
    await waitFor(() => expect(api.commitOnce).toHaveBeenCalled());
    expect(api.commitOnce.mock.lastCall[0].writes[0].set).toEqual({
      ownerId: 'ann',
      watchedMemberId: 'ben',
      name: 'Home',
      lat: 51.5,
      lng: 0,
      radiusM: 200,
    });
  });
});

describe('the map WebView', () => {
  const pins = [{ id: 'ben', kind: 'member', lat: 1, lng: 2, radiusM: 15, label: 'Ben' }];

  async function renderMap(props) {
    await render(
      <YandexMap
        url="https://map.example/?apikey=key"
        pins={pins}
        camera={{ lat: 1, lng: 2, zoom: 15 }}
        {...props}
      />,
    );
    return screen.getByLabelText('Map');
  }

  test('receives the pins once the page is ready', async () => {
    await fireEvent(await renderMap(), 'message', { nativeEvent: { data: '{"type":"ready"}' } });
    expect(JSON.parse(mockPostMessage.mock.lastCall[0]).pins).toEqual(pins);
  });

  test('opens another origin in the browser instead', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const { props } = await renderMap();
    expect(props.onShouldStartLoadWithRequest({ url: 'https://terms.example/', isTopFrame: true })).toBe(
      false,
    );
    expect(Linking.openURL).toHaveBeenCalledWith('https://terms.example/');
  });

  test('reports a load failure', async () => {
    const onError = jest.fn();
    await fireEvent(await renderMap({ onError }), 'error', { nativeEvent: { description: 'offline' } });
    expect(onError).toHaveBeenCalledWith(new Error('The map WebView failed: offline.'));
  });
});
