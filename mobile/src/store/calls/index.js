import { explain } from '../../i18n';
import { showToast } from '../slices/toasts';

/**
 * Holds the device's current call, which outlives the call screen. Its state contains live media streams, so it is
 * an external store rather than a Redux slice. The snapshot is `{session, isScreenFocused}`.
 */
export default function createCallStore(runtime) {
  const listeners = new Set();
  let snapshot = { session: null, isScreenFocused: false };
  let callSession = null;

  function updateSnapshot(fields) {
    snapshot = { ...snapshot, ...fields };
    listeners.forEach((listener) => listener());
  }

  function handleSessionChange(state) {
    const endedInBackground = state.endCause && state.call && !snapshot.isScreenFocused;
    if (endedInBackground) runtime.store.dispatch(showToast(explain(state.endCause), 'info'));
    updateSnapshot({ session: { ...state, controls: callSession.controls } });
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setScreenFocused: (isScreenFocused) => updateSnapshot({ isScreenFocused }),

    /** Leaves the current call, if any, then starts or joins the one in `request`; see callSession.js. */
    openSession(request) {
      callSession?.leave();
      // Required here so that the WebRTC native module loads at the first call, not at app start.
      const createCallSession = require('./callSession').default;
      callSession = createCallSession(runtime, request, handleSessionChange);
      callSession.start();
    },
    leaveSession: async () => callSession?.leave(),
    clearEndedSession() {
      if (snapshot.session?.status === 'ended') updateSnapshot({ session: null });
    },
  };
}
