// Keeps the app's own files, so that it starts offline. Family data never passes through here.
const SHELL = 'porchlight-shell';

const isOurs = (url) => new URL(url).origin === self.location.origin;
const neverChanges = (url) => /[0-9a-f]{32}/.test(new URL(url).pathname);

async function respond(event) {
  const { request } = event;
  const shell = await caches.open(SHELL);
  // Every address inside the app is the same page.
  const key = request.destination === 'document' ? '/' : request.url;
  const kept = await shell.match(key);
  if (kept && key !== '/' && neverChanges(request.url)) return kept;
  try {
    const response = await fetch(request);
    if (response.status === 200) event.waitUntil(shell.put(key, response.clone()));
    return response;
  } catch (error) {
    if (kept) return kept;
    throw error;
  }
}

/** Takes the files that a page loaded before this worker ran, and drops those of earlier releases. */
async function adopt({ release, urls }) {
  const shell = await caches.open(SHELL);
  const wanted = [new URL('/', self.location).href, ...urls.filter(isOurs)];
  const earlier = await (await shell.match('/.release'))?.text();
  if (earlier && earlier !== release) {
    const stale = (await shell.keys()).filter(({ url }) => !wanted.includes(url));
    await Promise.all(stale.map((request) => shell.delete(request)));
  }
  await Promise.all(wanted.map(async (url) => (await shell.match(url)) ?? shell.add(url)));
  await shell.put('/.release', new Response(release));
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(adopt(event.data)));
self.addEventListener('fetch', (event) => {
  const { method, url, destination } = event.request;
  if (method === 'GET' && isOurs(url) && /^(document|script|style|font|image)$/.test(destination)) {
    event.respondWith(respond(event));
  }
});
