import { expectSuccess } from '../services/settings.js';

const URL_LIFETIME_SECONDS = 600;

/** Returns a ReadableStream of the object at `key`. Throws if the object does not exist. */
export async function openObjectStream({ services }, key) {
  const url = await services.objects.signRead(key, { seconds: URL_LIFETIME_SECONDS });
  return expectSuccess('object store', await fetch(url)).body;
}

/** Stores `stream`, whose length must equal `bytes`, at `key`. Throws if an object already exists there. */
export async function writeObjectStream({ services }, key, stream, { bytes, contentType }) {
  const { url, headers } = await services.objects.signUpload(key, {
    bytes,
    contentType,
    seconds: URL_LIFETIME_SECONDS,
  });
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
