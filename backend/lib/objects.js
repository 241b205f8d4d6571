import { expectSuccess } from '../services/settings.js';

const URL_LIFETIME_SECONDS = 600;

const fetchObject = async ({ services }, key) =>
  fetch(await services.objects.signRead(key, { seconds: URL_LIFETIME_SECONDS }));

/** Returns the content of the object at `key` as a Buffer, or null if it does not exist. */
export async function readObject(ctx, key) {
  const response = await fetchObject(ctx, key);
  if (response.status === 404) return null;
  return Buffer.from(await expectSuccess('object store', response).arrayBuffer());
}

/** Returns a ReadableStream of the object at `key`. Throws if the object does not exist. */
export const openObjectStream = async (ctx, key) =>
  expectSuccess('object store', await fetchObject(ctx, key)).body;

/** Stores `stream`, whose length must equal `bytes`, at `key`. Throws if an object already exists there. */
export async function writeObjectStream({ services }, key, stream, { bytes, contentType }) {
  const terms = { bytes, contentType, seconds: URL_LIFETIME_SECONDS };
  const { url, headers } = await services.objects.signUpload(key, terms);
  const response = await fetch(url, {
    method: 'PUT',
    headers: { ...headers, 'content-length': String(bytes) },
    body: stream,
    duplex: 'half',
    // Without these two options, fetch keeps a copy of the whole body in order to replay it after a redirect.
    redirect: 'error',
    window: null,
  });
  expectSuccess('object store', response);
}

/** Like `writeObjectStream`, for a Uint8Array. */
export const writeObject = (ctx, key, content, contentType) =>
  writeObjectStream(ctx, key, ReadableStream.from([content]), { bytes: content.length, contentType });
