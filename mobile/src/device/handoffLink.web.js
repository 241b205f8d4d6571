// The code is in the URL's fragment, which browsers send to no server.
function takeHandoffLink() {
  const url = new URL(window.location.href);
  const code = new URLSearchParams(url.hash.slice(1)).get('handoff');
  if (!code) return null;
  url.hash = '';
  window.history.replaceState(null, '', url);
  return { code, reloadTarget: () => window.location.replace(url) };
}

/**
 * `{code, reloadTarget()}` if the phone app opened this page, else null. It is evaluated at startup, so the code leaves
 * the address bar and the session history before the navigator reads the URL.
 */
export const handoffLink = takeHandoffLink();
