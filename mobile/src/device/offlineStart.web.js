import { logFailure } from '../utils/log';

async function register() {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  await document.fonts.ready;
  const scripts = [...document.querySelectorAll('script[src][defer]')].map(({ src }) => src);
  const assets = performance
    .getEntriesByType('resource')
    .filter((entry) => /^(css|img|link|script)$/.test(entry.initiatorType));
  active.postMessage({ release: scripts.join(), urls: [...scripts, ...assets.map(({ name }) => name)] });
}

/** Has a service worker keep the app's files. Browsers offer one only over HTTPS and on localhost. */
export function keepForOffline() {
  if (navigator.serviceWorker) register().catch(logFailure('Keeping the app for offline use'));
}
