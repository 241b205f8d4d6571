import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { readGrant } from '../../backend/objects.js';

async function put(request, response, { file, bytes, contentType }) {
  const { headers } = request;
  if (Number(headers['content-length']) !== bytes || headers['content-type'] !== contentType)
    return response.sendStatus(403);
  const partial = `${file}.${randomUUID()}`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partial));
    if (existsSync(file)) return response.sendStatus(412);
    await writeFile(`${file}.type`, contentType);
    await rename(partial, file);
    return response.end();
  } catch (error) {
    // ECONNRESET means that the client disconnected mid-upload, so there is nobody to respond to.
    if (error.code !== 'ECONNRESET') throw error;
    return response.destroy();
  } finally {
    await rm(partial, { force: true });
  }
}

async function get(_, response, { file, saveAs }) {
  if (!existsSync(file)) return response.sendStatus(404);
  if (saveAs) response.attachment(saveAs);
  response.set({
    'content-type': await readFile(`${file}.type`, 'utf8'),
    'x-content-type-options': 'nosniff',
  });
  return response.sendFile(file, { dotfiles: 'allow' });
}

async function remove(_, response, { file }) {
  await Promise.all([file, `${file}.type`].map((path) => rm(path, { force: true })));
  response.end();
}

/** A disk folder behind signed URLs. */
export default function objects({ dataFolder }) {
  const granted = (method, handle) => (request, response) => {
    const grant = readGrant(request.query);
    if (grant?.method !== method || `/${grant.key}` !== request.path) return response.sendStatus(403);
    return handle(request, response, { ...grant, file: join(dataFolder, 'objects', grant.key) });
  };
  return Router()
    .put('/*key', granted('PUT', put))
    .get('/*key', granted('GET', get))
    .delete('/*key', granted('DELETE', remove));
}
