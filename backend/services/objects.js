import { AwsClient } from 'aws4fetch';
import { expectSuccess, settingsFor } from './settings.js';

const SETTINGS = ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];

// RFC 8187 also reserves ' ( ) and *, which `encodeURIComponent` leaves unescaped.
const encodeHeaderParameter = (value) =>
  encodeURIComponent(value.toWellFormed()).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );

/**
 * The object store, over the S3 protocol:
 * - `signUpload(key, {bytes, contentType, seconds})` gives `{url, headers}` for one PUT of exactly that file.
 * - `signRead(key, {seconds, saveAs})` gives a URL.
 * - `sizeOf(key)` gives its bytes, or null. `remove(key)` is safe to repeat.
 */
export function createObjects(env) {
  function open(key, query = {}) {
    const [bucketUrl, accessKeyId, secretAccessKey] = settingsFor('media', env, SETTINGS);
    const client = new AwsClient({
      accessKeyId,
      secretAccessKey,
      service: 's3',
      region: env.S3_REGION ?? 'us-east-1',
    });
    return { client, url: `${bucketUrl}/${key}?${new URLSearchParams(query)}` };
  }

  async function presign(key, query, request) {
    const { client, url } = open(key, query);
    // Without `allHeaders`, the size and type are left out of the signature and anything could be sent.
    return (await client.sign(url, { ...request, aws: { signQuery: true, allHeaders: true } })).url;
  }

  function send(key, method) {
    const { client, url } = open(key);
    return client.fetch(url, { method });
  }

  return {
    async signUpload(key, { bytes, contentType, seconds }) {
      const headers = { 'content-type': contentType, 'if-none-match': '*' };
      const signed = { ...headers, 'content-length': String(bytes) };
      return {
        url: await presign(key, { 'X-Amz-Expires': seconds }, { method: 'PUT', headers: signed }),
        headers,
      };
    },
    signRead(key, { seconds, saveAs }) {
      const disposition = saveAs && {
        'response-content-disposition': `attachment; filename*=UTF-8''${encodeHeaderParameter(saveAs)}`,
      };
      return presign(key, { 'X-Amz-Expires': seconds, ...disposition }, { method: 'GET' });
    },
    async sizeOf(key) {
      const response = await send(key, 'HEAD');
      return response.status === 404
        ? null
        : Number(expectSuccess('object store', response).headers.get('content-length'));
    },
    async remove(key) {
      expectSuccess('object store', await send(key, 'DELETE'));
    },
  };
}
