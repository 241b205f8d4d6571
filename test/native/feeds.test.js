import { Refusal } from '@porchlight/core/refusal';
import { feedKey } from '../../mobile/src/store/feeds';
import { sessionChanged } from '../../mobile/src/store/slices/session';
import { makeRuntime, member } from './support/runtime';

/** Opens two feeds, and returns the `api` and the `{onData, onError}` of each feed's listener. */
function openFeeds() {
  const { api, feeds, store } = makeRuntime();
  store.dispatch(sessionChanged({ uid: 'ann', me: member('Ann') }));
  jest.spyOn(api, 'reconnect');
  jest.spyOn(api, 'watch').mockImplementation(() => ({ stop() {} }));
  ['posts', 'members'].forEach((from) => feeds.open(feedKey({ from })));
  return { api, listeners: api.watch.mock.calls.map(([, listener]) => listener) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('live feeds that are denied together cause one reconnection', async () => {
  const { api, listeners } = openFeeds();
  listeners.forEach(({ onData }) => onData({ docs: [], hasMore: false }));
  listeners.forEach(({ onError }) => onError(new Refusal('notAllowed')));
  await jest.runAllTimersAsync();
  expect(api.reconnect).toHaveBeenCalledTimes(1);
});

test('a feed that is denied from the start causes no reconnection', async () => {
  const { api, listeners } = openFeeds();
  listeners.forEach(({ onError }) => onError(new Refusal('notAllowed')));
  await jest.runAllTimersAsync();
  expect(api.reconnect).not.toHaveBeenCalled();
});
