import { deepEqual, equal, match } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { test } from 'node:test';
import { HOUR } from '@porchlight/core/time';
import { readObject, writeObject, writeObjectStream } from '../../backend/lib/objects.js';

const CONTENT = Buffer.from('0123456789');
const UPLOAD_TERMS = { bytes: CONTENT.length, contentType: 'video/mp4', seconds: 60 };

const createKey = () => `families/contract/posts/owner_1/${randomUUID()}.video`;

async function putContent({ url, headers }, body = CONTENT) {
  return (await fetch(url, { method: 'PUT', headers, body })).status;
}

const readBody = async (response) => Buffer.from(await response.arrayBuffer());

/** Returns the result of `sign`, called with the clock set back by an hour. */
async function signAnHourAgo(context, sign) {
  context.mock.timers.enable({ apis: ['Date'], now: Date.now() - HOUR });
  try {
    return await sign();
  } finally {
    context.mock.timers.reset();
  }
}

/** Sends the first half of `CONTENT` and drops the connection. */
function putHalfAndDisconnect({ url, headers }) {
  return new Promise((resolve) => {
    const upload = request(url, { method: 'PUT', headers: { ...headers, 'content-length': CONTENT.length } });
    upload.on('error', resolve);
    upload.write(CONTENT.subarray(0, CONTENT.length / 2), () => upload.destroy());
  });
}

/** Defines the tests that every object store must pass. `webOrigin` is an origin that `store` allows through CORS. */
export function testObjectStoreContract(store, webOrigin) {
  async function storeObject(content = CONTENT, contentType = UPLOAD_TERMS.contentType) {
    const key = createKey();
    const upload = await store.signUpload(key, { ...UPLOAD_TERMS, bytes: content.length, contentType });
    equal(await putContent(upload, content), 200);
    return key;
  }

  const signRead = (key, options) => store.signRead(key, { seconds: 60, ...options });

  const ctx = { services: { objects: store } };

  test('the server reads back an object that it wrote', async () => {
    const key = createKey();
    await writeObject(ctx, key, CONTENT, 'application/octet-stream');
    deepEqual(await readObject(ctx, key), CONTENT);
  });

  test('the server reads back an object that it streamed', async () => {
    const key = createKey();
    await writeObjectStream(ctx, key, new Blob([CONTENT]).stream(), UPLOAD_TERMS);
    deepEqual(await readObject(ctx, key), CONTENT);
  });

  test('a signed read returns the uploaded bytes', async () => {
    deepEqual(await readBody(await fetch(await signRead(await storeObject()))), CONTENT);
  });

  test('a range request returns part of the object', async () => {
    const response = await fetch(await signRead(await storeObject()), { headers: { range: 'bytes=2-4' } });
    equal(response.status, 206);
    equal(await response.text(), '234');
  });

  test('sizeOf returns the size of a stored object', async () => {
    equal(await store.sizeOf(await storeObject()), CONTENT.length);
  });

  test('sizeOf returns null for a missing object', async () => {
    equal(await store.sizeOf(createKey()), null);
  });

  test('an upload larger than the signed size is rejected', async () => {
    const upload = await store.signUpload(createKey(), UPLOAD_TERMS);
    equal(await putContent(upload, Buffer.concat([CONTENT, CONTENT])), 403);
  });

  test('an upload with a content type other than the signed one is rejected', async () => {
    const { url, headers } = await store.signUpload(createKey(), UPLOAD_TERMS);
    equal(await putContent({ url, headers: { ...headers, 'content-type': 'text/html' } }), 403);
  });

  test('an object cannot be overwritten', async () => {
    const key = await storeObject();
    equal(await putContent(await store.signUpload(key, UPLOAD_TERMS), Buffer.from('9876543210')), 412);
    deepEqual(await readBody(await fetch(await signRead(key))), CONTENT);
  });

  test('an object cannot be overwritten by omitting the precondition header', async () => {
    const key = await storeObject();
    const { url } = await store.signUpload(key, UPLOAD_TERMS);
    await putContent(
      { url, headers: { 'content-type': UPLOAD_TERMS.contentType } },
      Buffer.from('9876543210'),
    );
    deepEqual(await readBody(await fetch(await signRead(key))), CONTENT);
  });

  test('an interrupted upload can be retried', async () => {
    const key = createKey();
    const upload = await store.signUpload(key, UPLOAD_TERMS);
    await putHalfAndDisconnect(upload);
    equal(await putContent(upload), 200);
    equal(await store.sizeOf(key), CONTENT.length);
  });

  test('an expired upload URL is rejected', async (context) => {
    const upload = await signAnHourAgo(context, () => store.signUpload(createKey(), UPLOAD_TERMS));
    equal(await putContent(upload), 403);
  });

  test('an expired read URL is rejected', async (context) => {
    const key = await storeObject();
    equal((await fetch(await signAnHourAgo(context, () => signRead(key)))).status, 403);
  });

  test('a read without a signature is rejected', async () => {
    const [unsignedUrl] = (await signRead(await storeObject())).split('?');
    equal((await fetch(unsignedUrl)).status, 403);
  });

  test('a signature is valid only for its own key', async () => {
    const [key, otherKey] = await Promise.all([storeObject(), storeObject()]);
    equal((await fetch((await signRead(key)).replace(key, otherKey))).status, 403);
  });

  test('a read URL cannot delete the object', async () => {
    equal((await fetch(await signRead(await storeObject()), { method: 'DELETE' })).status, 403);
  });

  test('remove deletes the object', async () => {
    const key = await storeObject();
    await store.remove(key);
    equal(await store.sizeOf(key), null);
  });

  test('remove resolves for a missing object', async () => {
    equal(await store.remove(createKey()), undefined);
  });

  test('a download keeps a file name with spaces and non-ASCII characters', async () => {
    const response = await fetch(await signRead(await storeObject(), { saveAs: "Rosa's 家族 (1).mp4" }));
    const [, encodedName] = response.headers
      .get('content-disposition')
      .match(/filename\*=UTF-8''([\w%.]+)$/i);
    equal(decodeURIComponent(encodedName), "Rosa's 家族 (1).mp4");
  });

  for (const [fileName, markup] of [
    ['page.html', '<!doctype html><script>document.title = "executed"</script>'],
    [
      'drawing.svg',
      '<svg xmlns="http://www.w3.org/2000/svg"><script>document.title = "executed"</script></svg>',
    ],
  ]) {
    test(`${fileName} is served as an opaque attachment`, async () => {
      const key = await storeObject(Buffer.from(markup), 'application/octet-stream');
      const { headers } = await fetch(await signRead(key, { saveAs: fileName }));
      equal(headers.get('content-type'), 'application/octet-stream');
      match(headers.get('content-disposition'), /^attachment/);
    });
  }

  test('the CORS preflight allows an upload from the web app', async () => {
    const { url, headers } = await store.signUpload(createKey(), UPLOAD_TERMS);
    const response = await fetch(url, {
      method: 'OPTIONS',
      headers: {
        origin: webOrigin,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': Object.keys(headers).join(','),
      },
    });
    equal(response.headers.get('access-control-allow-origin'), webOrigin);
  });
}
