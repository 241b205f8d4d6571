import { logFailure } from '../utils/log';
import { feedAnswered, feedClosed, feedFailed, feedRecalled } from './slices/live';
import { selectFamilyId } from './slices/session';

const SAVE_AFTER = 250;
const RECONNECT_DELAY_MS = 100;

export const feedKey = (entry, { pageSize = null, cache = true } = {}) =>
  JSON.stringify([entry, pageSize, cache]);

/** Live queries, shared by every screen that asks for the same one. Each shows its cached answer first. */
export default function createFeeds({ api, store: { dispatch, getState }, cache }) {
  const feeds = new Map();
  let reconnectTimer = null;

  // When a commit denies a listener, the emulator withholds that commit from the other listeners until the next one.
  // That could hide the member's own removal, so the client reconnects, once for all denials that arrive together.
  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    const reconnect = () => api.reconnect().catch(logFailure('Reconnecting after a denied listener'));
    reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
  }

  function start(key, feed) {
    const [entry, pageSize, cached] = JSON.parse(key);
    const familyId = selectFamilyId(getState());
    if (!familyId && entry.scope !== 'root') return;

    const onData = (answer) => {
      dispatch(feedAnswered({ key, ...answer }));
      if (!cached) return;
      feed.unsaved = pageSize ? answer.docs.slice(0, 2 * pageSize) : answer.docs;
      feed.timer ??= setTimeout(() => save(key, feed), SAVE_AFTER);
    };
    const onError = ({ reason = 'unexpected' }) => {
      const wasLive = getState().live[key]?.status === 'live';
      if (reason === 'notAllowed' && wasLive) scheduleReconnect();
      stop(feed);
      dispatch(feedFailed({ key, reason }));
      if (reason === 'notAllowed') cache.remove(key);
    };
    const watch = api.watch(entry, { familyId, pageSize, onData, onError });
    feed.watch = watch;
    if (cached)
      cache.read(key).then((docs) => docs && feed.watch === watch && dispatch(feedRecalled({ key, docs })));
  }

  function save(key, feed) {
    if (feed.unsaved) cache.write(key, feed.unsaved);
    clearTimeout(feed.timer);
    Object.assign(feed, { unsaved: null, timer: null });
  }

  function stop(feed) {
    feed.watch?.stop();
    Object.assign(feed, { watch: null, unsaved: null });
  }

  function restart(key) {
    stop(feeds.get(key));
    dispatch(feedClosed(key));
    start(key, feeds.get(key));
  }

  function release(key) {
    const feed = feeds.get(key);
    if (--feed.users > 0) return;
    save(key, feed);
    stop(feed);
    feeds.delete(key);
    dispatch(feedClosed(key));
  }

  return {
    /** Follows a query until the returned function is called. */
    open(key) {
      if (!feeds.has(key)) start(key, feeds.set(key, { users: 0 }).get(key));
      feeds.get(key).users += 1;
      return () => release(key);
    },
    more: (key) => feeds.get(key)?.watch?.more(),
    restart,
    /** Writes the current result of `key` to the cache again, after a wipe. */
    saveAgain(key) {
      const feed = getState().live[key];
      if (['cached', 'live'].includes(feed?.status)) cache.write(key, feed.docs);
    },
    /** Asks the rules again: a listener that has lost access is told only at the next matching write. */
    restartAll: (except = []) => [...feeds.keys()].filter((key) => !except.includes(key)).forEach(restart),
  };
}
