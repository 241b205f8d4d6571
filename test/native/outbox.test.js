import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { Refusal } from '@porchlight/core/refusal';
import { saveMemberSettings } from '../../mobile/src/store/alerts';
import { saveRsvp } from '../../mobile/src/store/plan';
import { selectParcels } from '../../mobile/src/store/slices/outbox';
import { sessionChanged } from '../../mobile/src/store/slices/session';
import { makeRuntime, member } from './support/runtime';

async function startRuntime({ online = true } = {}) {
  const runtime = makeRuntime();
  runtime.store.dispatch(sessionChanged({ uid: 'ann', me: member('Ann', { id: 'ann' }), online }));
  await runtime.courier.open('ann');
  return runtime;
}

const buildEntry = (id, lane = 'chat') => ({
  id,
  lane,
  about: { what: 'A message', text: id },
  writes: [{ path: `items/${id}`, set: {} }],
});
const getCommittedIds = ({ api }) => api.commitOnce.mock.calls.map(([entry]) => entry.id);
const getEntries = ({ store }) => selectParcels(store.getState());

function denyCommits({ api }, denialCount) {
  for (let index = 0; index < denialCount; index += 1)
    api.commitOnce.mockRejectedValueOnce(new Refusal('notAllowed'));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('an entry stored in format 1 is sent after a restart', async () => {
  const value = {
    ...buildEntry('first'),
    uid: 'ann',
    familyId: 'f',
    order: 1,
    status: 'waiting',
    refusal: null,
  };
  await AsyncStorage.setItem('porchlight/ann/outbox/first', JSON.stringify({ format: 1, value }));
  const runtime = await startRuntime();
  await jest.runAllTimersAsync();
  expect(getCommittedIds(runtime)).toEqual(['first']);
});

test('entries keep their order when the clock is set back between them', async () => {
  const offlineRuntime = await startRuntime({ online: false });
  await offlineRuntime.courier.send(buildEntry('first'));
  jest.setSystemTime(1000);
  await offlineRuntime.courier.send(buildEntry('second'));
  const runtime = await startRuntime();
  await jest.runAllTimersAsync();
  expect(getCommittedIds(runtime)).toEqual(['first', 'second']);
});

test('a network failure is retried before the next entry of the same queue', async () => {
  const runtime = await startRuntime();
  runtime.api.commitOnce.mockRejectedValueOnce(new Refusal('unreachable'));
  await runtime.courier.send(buildEntry('first'));
  await runtime.courier.send(buildEntry('second'));
  await jest.runAllTimersAsync();
  expect(getCommittedIds(runtime)).toEqual(['first', 'first', 'second']);
});

test('a stalled queue does not delay another queue', async () => {
  const runtime = await startRuntime();
  runtime.api.commitOnce.mockReturnValueOnce(new Promise(() => {}));
  await runtime.courier.send(buildEntry('stalled', 'posts'));
  await runtime.courier.send(buildEntry('message', 'chat'));
  await jest.advanceTimersByTimeAsync(100);
  expect(getEntries(runtime).map(({ id }) => id)).toEqual(['stalled']);
});

test('a refused entry keeps its text and its reason', async () => {
  const runtime = await startRuntime();
  denyCommits(runtime, 2);
  await runtime.courier.send(buildEntry('first'));
  await jest.runAllTimersAsync();
  expect(getEntries(runtime)).toMatchObject([
    { status: 'refused', about: { text: 'first' }, refusal: { reason: 'notAllowed' } },
  ]);
});

test('entries of two tabs keep their order when the clock is set back between them', async () => {
  const firstTab = await startRuntime({ online: false });
  const secondTab = await startRuntime();
  await firstTab.courier.send(buildEntry('first'));
  jest.setSystemTime(1000);
  await secondTab.courier.send(buildEntry('second'));
  await jest.runAllTimersAsync();
  expect(getCommittedIds(secondTab)).toEqual(['first', 'second']);
});

test('an entry that is slow to store is not overtaken by the next one', async () => {
  const runtime = await startRuntime();
  AsyncStorage.setItem.mockImplementationOnce(
    () => new Promise((_, reject) => setTimeout(reject, 100, new Error('SQLITE_FULL'))),
  );
  runtime.courier.send(buildEntry('first'));
  runtime.courier.send(buildEntry('second'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(getCommittedIds(runtime)).toEqual(['first', 'second']);
});

test('a tab that becomes visible sends the entries of a closed tab', async () => {
  const openTab = makeRuntime();
  openTab.session.start();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await jest.runAllTimersAsync();
  const closedTab = await startRuntime({ online: false });
  await closedTab.courier.send(buildEntry('first'));
  handleAppStateChange('active');
  await jest.runAllTimersAsync();
  expect(getCommittedIds(openTab)).toEqual(['first']);
});

test('a temporary server error is retried', async () => {
  const runtime = await startRuntime();
  runtime.api.act.mockRejectedValueOnce(new Refusal('serverError'));
  await runtime.courier.send({ ...buildEntry('first'), action: { name: 'task.setStatus' } });
  await jest.runAllTimersAsync();
  expect(getCommittedIds(runtime)).toEqual(['first']);
});

test('a persistent server error refuses its entry and unblocks the queue', async () => {
  const runtime = await startRuntime();
  runtime.api.act.mockRejectedValue(new Refusal('serverError'));
  await runtime.courier.send({ ...buildEntry('first'), action: { name: 'task.setStatus' } });
  await runtime.courier.send(buildEntry('second'));
  await jest.runAllTimersAsync();
  expect(getEntries(runtime)).toMatchObject([{ id: 'first', refusal: { reason: 'serverError' } }]);
});

test('a refusal that a full device cannot store does not block the queue', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const runtime = await startRuntime({ online: false });
  await runtime.courier.send(buildEntry('first'));
  await runtime.courier.send(buildEntry('second'));
  denyCommits(runtime, 2);
  const storageError = new Error('SQLITE_FULL');
  AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);
  runtime.store.dispatch(sessionChanged({ online: true }));
  await runtime.courier.drainAll();
  await jest.runAllTimersAsync();
  expect(getCommittedIds(runtime)).toContain('second');
});

test('a queue resumes after a storage error', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const runtime = await startRuntime();
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await runtime.courier.send(buildEntry('first'));
  await jest.runAllTimersAsync();
  expect(getEntries(runtime)).toEqual([]);
});

test('an entry that is denied for a revoked session waits for the next sign-in', async () => {
  const runtime = await startRuntime();
  runtime.api.put({ 'members/ann': member('Ann', { validSince: 2 }) });
  runtime.api.commitOnce.mockRejectedValue(new Refusal('notAllowed'));
  await runtime.courier.send(buildEntry('first'));
  await jest.advanceTimersByTimeAsync(100);
  expect(getEntries(runtime)).toMatchObject([{ status: 'waiting' }]);
});

test.each([
  ['an RSVP', saveRsvp({ id: 'ben_1', title: 'Lunch' }, 'yes')],
  ['a setting', saveMemberSettings('digest', { aiDigestConsent: true })],
])('%s is committed with a receipt, so a replay cannot overwrite a newer value', async (_, thunk) => {
  const runtime = await startRuntime();
  await runtime.store.dispatch(thunk);
  await jest.runAllTimersAsync();
  expect(runtime.api.commitOnce).toHaveBeenCalledTimes(1);
});

test('a single denial is retried before the next entry of the same queue', async () => {
  const runtime = await startRuntime();
  denyCommits(runtime, 1);
  await runtime.courier.send(buildEntry('first'));
  await runtime.courier.send(buildEntry('second'));
  await jest.runAllTimersAsync();
  expect(getCommittedIds(runtime)).toEqual(['first', 'first', 'second']);
});
