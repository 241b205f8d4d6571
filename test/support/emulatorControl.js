import './testStack.js';
import express from 'express';
import { expectSuccess } from '../../backend/services/settings.js';
import { stack } from '../../dev/stack/current.js';

// The test runner owns the emulator processes, so a Playwright worker stops and starts them over HTTP.

/** `getBackend` returns a promise of the result of `startBackend`. */
export function createEmulatorRouter(getBackend) {
  const createHandler = (methodName) => async (_request, response) => {
    const backend = await getBackend();
    if (!backend) return response.status(409).send('Another process owns the emulators.');
    await backend[methodName]();
    return response.end();
  };
  return express
    .Router()
    .post('/emulators/stop', createHandler('saveAndStop'))
    .post('/emulators/start', createHandler('startAgain'));
}

async function postJson(url, body = {}) {
  const headers = { authorization: 'Bearer owner', 'content-type': 'application/json' };
  expectSuccess(url, await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) }));
}

export const stopEmulatorsRemotely = () => postJson(`${stack.urls.web}/emulators/stop`);

/** The Auth emulator revokes the sessions of the accounts that it imports, so those of `uids` are restored. */
export async function startEmulatorsRemotely(uids) {
  await postJson(`${stack.urls.web}/emulators/start`);
  const url = `${stack.urls.auth}/identitytoolkit.googleapis.com/v1/projects/${stack.projectId}/accounts:update`;
  await Promise.all(uids.map((localId) => postJson(url, { localId, validSince: '1' })));
}
