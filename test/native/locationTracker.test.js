import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { TIMED_MODES, getInitialEndsAt } from '@porchlight/core/location';
import { Refusal } from '@porchlight/core/refusal';
import { HOUR, MINUTE, SECOND } from '@porchlight/core/time';
import { startShare, stopShares } from '../../mobile/src/store/location/shares';
import startApp from '../../mobile/startApp';
import {
  appStateListeners,
  buildLocation,
  mockLocationActions,
  nativeState,
  resetLocationMocks,
} from './support/location';
import { makeRuntime, member } from './support/runtime';

const listSentLatitudes = (api) => api.write.mock.calls.flatMap(([[write]]) => write.set?.lastLat ?? []);

const listEndedPaths = (api) =>
  api.write.mock.calls.flatMap(([[write]]) => (write.update?.status === 'ended' ? write.path : []));

const listTokenStops = (api) =>
  api.act.mock.calls.flatMap(([name, input]) => (name === 'location.stopWithToken' ? input : []));

const buildTokenStop = (shareId) => ({ shareId, sharerId: 'ann', token: 'stop-token' });

beforeEach(resetLocationMocks);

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

  test('does not request a permission that is already granted', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
    await launchAndShare('h1');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('restarts a watcher that reports an error', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await launchAndShare('h1');
    const [, , handleError] = Location.watchPositionAsync.mock.lastCall;
    handleError('kCLErrorNetwork');
    warnSpy.mockRestore();
    await jest.advanceTimersByTimeAsync(5 * SECOND);
    expect([Location.watchPositionAsync.mock.calls.length, nativeState.watchers.size]).toEqual([2, 1]);
  });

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
