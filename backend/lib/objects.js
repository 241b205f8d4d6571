import { expectSuccess } from '../services/settings.js';

const URL_LIFETIME_SECONDS = 600;

/** Returns the content of the object at `key` as a Buffer, or null if it does not exist. */
export async function readObject({ services }, key) {
  const response = await fetch(await services.objects.signRead(key, { seconds: URL_LIFETIME_SECONDS }));
  if (response.status === 404) return null;
  return Buffer.from(await expectSuccess('object store', response).arrayBuffer());
}

/** Stores `content`, a Uint8Array, at `key`. Throws if an object already exists there. */
export async function writeObject({ services }, key, content, contentType) {
  const terms = { bytes: content.length, contentType, seconds: URL_LIFETIME_SECONDS };
  const { url, headers } = await services.objects.signUpload(key, terms);
  expectSuccess('object store', await fetch(url, { method: 'PUT', headers, body: content }));
}
