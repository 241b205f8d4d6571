import { configureStore } from '@reduxjs/toolkit';
import createCache from './cache';
import createCallStore from './calls';
import createCourier from './courier';
import createFeeds from './feeds';
import createLocationTracker from './location/tracker';
import createPictures from './pictures';
import createSession from './session';
import appearance from './slices/appearance';
import live from './slices/live';
import location from './slices/location';
import outbox from './slices/outbox';
import session from './slices/session';
import toasts from './slices/toasts';
import treeEdits from './slices/treeEdits';
import createTreeStore from './treeStore';

/** The services that an entry handed in, with the Redux store and the parts that keep it filled. */
export default function createRuntime(services) {
  const runtime = { ...services };
  runtime.store = configureStore({
    reducer: { appearance, live, location, outbox, session, toasts, treeEdits },
    // Both checks walk the whole state on every action, which a large family would feel.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: runtime }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  runtime.cache = createCache();
  runtime.calls = createCallStore(runtime);
  runtime.pictures = createPictures(runtime);
  runtime.feeds = createFeeds(runtime);
  runtime.treeStore = createTreeStore(runtime);
  runtime.courier = createCourier(runtime);
  runtime.session = createSession(runtime);
  runtime.locationTracker = createLocationTracker(runtime);
  return runtime;
}
