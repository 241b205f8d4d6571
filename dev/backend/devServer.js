import { expectSuccess } from '../../backend/services/settings.js';
import { stack } from '../stack/current.js';

/** Returns the JSON that the dev server serves at `path`. */
export async function getFromDevServer(path) {
  return expectSuccess('dev server', await fetch(stack.urls.server + path)).json();
}

/** Posts `value` as JSON to `path` on the dev server. */
export async function postToDevServer(path, value) {
  const response = await fetch(stack.urls.server + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(value),
  });
  expectSuccess('dev server', response);
}
