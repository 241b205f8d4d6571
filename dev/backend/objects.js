import { createHmac } from 'node:crypto';
import { expectSuccess } from '../../backend/services/settings.js';
import { stack } from '../stack/current.js';

const signatureOf = (grant) => createHmac('sha256', stack.projectId).update(grant).digest('hex');

function urlFor(method, key, { seconds = 60, ...terms } = {}) {
  const grant = Buffer.from(
    JSON.stringify({ method, key, until: Date.now() + seconds * 1000, ...terms }),
  ).toString('base64url');
  return `${stack.urls.server}/objects/${key}?grant=${grant}&signature=${signatureOf(grant)}`;
}

/** What a URL's query allows, or null when it is forged or has expired. */
export function readGrant({ grant = '', signature }) {
  if (signature !== signatureOf(grant)) return null;
  const terms = JSON.parse(Buffer.from(grant, 'base64url'));
  return terms.until > Date.now() ? terms : null;
}

/** The object store, on the dev server's disk. */
export const objectsStandIn = () => ({
  signUpload: async (key, terms) => ({
    url: urlFor('PUT', key, terms),
    headers: { 'content-type': terms.contentType },
  }),
  signRead: async (key, terms) => urlFor('GET', key, terms),
  async sizeOf(key) {
    const response = await fetch(urlFor('GET', key), { method: 'HEAD' });
    return response.ok ? Number(response.headers.get('content-length')) : null;
  },
  async remove(key) {
    expectSuccess('dev server', await fetch(urlFor('DELETE', key), { method: 'DELETE' }));
  },
});
