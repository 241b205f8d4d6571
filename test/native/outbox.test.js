import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@porchlight/core/refusal';
import { selectParcels } from '../../mobile/src/store/slices/outbox';
import { sessionChanged } from '../../mobile/src/store/slices/session';
import { makeRuntime, member } from './support/runtime';

async function startRuntime({ online = true } = {}) {
  const runtime = makeRuntime();
  runtime.store.dispatch(sessionChanged({ uid: 'ann', me: member('Ann'), online }));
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
  runtime.api.commitOnce.mockRejectedValueOnce(new Refusal('notAllowed'));
  await runtime.courier.send(buildEntry('first'));
  await jest.runAllTimersAsync();
  expect(getEntries(runtime)).toMatchObject([
    { status: 'refused', about: { text: 'first' }, refusal: { reason: 'notAllowed' } },
  ]);
});
