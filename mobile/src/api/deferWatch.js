const IDLE_TIMEOUT_MS = 2000;
// Safari has no requestIdleCallback.
const FALLBACK_DELAY_MS = 100;

/** Resolves when the JavaScript thread is next idle, or after `IDLE_TIMEOUT_MS`. */
export function waitForIdle() {
  return new Promise((resolve) => {
    if (globalThis.requestIdleCallback) globalThis.requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS });
    else setTimeout(resolve, FALLBACK_DELAY_MS);
  });
}

/** Returns a watch handle at once, and calls `startWatch` when `ready` resolves unless the handle was stopped. */
export function deferWatch(ready, startWatch, onError) {
  let watch = null;
  let isStopped = false;

  function startUnlessStopped() {
    if (!isStopped) watch = startWatch();
  }
  ready.then(startUnlessStopped).catch(onError);

  return {
    more: () => watch?.more(),
    stop() {
      isStopped = true;
      watch?.stop();
    },
  };
}
