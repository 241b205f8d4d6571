import '../../support/testStack.js';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  and,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  or,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { ALL_PERMISSIONS } from '@porchlight/core/permissions';
import { fullPath } from '@porchlight/core/queries/parts/paths';
import { mapTimes } from '@porchlight/core/stored';
import { stack } from '../../../dev/stack/current.js';
import { assembleRules } from '../../../scripts/rules.js';
import { createMutantDetector } from '../../mutation/detector.js';

export { assertFails as denied, assertSucceeds as allowed } from '@firebase/rules-unit-testing';

setLogLevel('silent');

// A project of its own, so that no trigger runs on these documents.
const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const { rules, runRequest } = process.env.MUTATE_RULES
  ? await createMutantDetector(projectId)
  : { rules: await assembleRules(), runRequest: ({ send }) => send() };
const environment = await initializeTestEnvironment({
  projectId,
  firestore: { host: stack.host, port: stack.ports.firestore, rules },
});
after(() => environment.cleanup());

export const SIGNED_IN_AT = 1000;

/** Each one's uid is its name. `owner` and `removed` are in the household `home`; `member` and `admin` in `away`. */
export const EVERYONE = ['signedOut', 'otherFamily', 'removed', 'member', 'owner', 'admin'];
export const MEMBERS = ['member', 'owner', 'admin'];

export const memberRecord = (id, fields) => ({
  userId: id,
  displayName: id,
  photoId: null,
  role: ['admin', 'removed', 'otherFamily'].includes(id) ? 'admin' : 'member',
  householdId: ['member', 'admin'].includes(id) ? 'away' : 'home',
  permissions: ALL_PERMISSIONS,
  status: id === 'removed' ? 'removed' : 'active',
  validSince: 0,
  ...fields,
});

const stored = (data) => mapTimes(data, (time) => (time === 'server' ? serverTimestamp() : new Date(time)));
const toFilter = (filter) => (filter.or ? or(...filter.or.map(toFilter)) : where(...stored(filter)));

const connections = new Map();
function connectionOf(uid, claims) {
  const key = JSON.stringify([uid, claims]);
  if (!connections.has(key)) {
    const context =
      uid === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid, { auth_time: SIGNED_IN_AT, ...claims });
    connections.set(key, context.firestore());
  }
  return connections.get(key);
}

/** A new family with the usual members and these documents. Paths are inside the family unless they begin with "/". */
export async function familyWith(documents = {}) {
  const familyId = randomUUID();
  const refTo = (db, path) => doc(db, path.startsWith('/') ? path : fullPath({ doc: path }, familyId));

  /** Writes as the server does; null deletes. */
  const seed = (byPath) =>
    environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      Object.entries(byPath).forEach(([path, data]) =>
        data ? batch.set(refTo(db, path), stored(data)) : batch.delete(refTo(db, path)),
      );
      return batch.commit();
    });

  function as(uid, claims) {
    const db = connectionOf(uid, claims);
    const sendRequest = (method, paths, send) =>
      runRequest({ uid, method, paths: paths.map((path) => refTo(db, path).path), send });
    return {
      get: (path) => sendRequest('get', [path], () => getDocFromServer(refTo(db, path))),
      set: (path, data) => sendRequest('set', [path], () => setDoc(refTo(db, path), stored(data))),
      update: (path, data) => sendRequest('update', [path], () => updateDoc(refTo(db, path), stored(data))),
      remove: (path) => sendRequest('delete', [path], () => deleteDoc(refTo(db, path))),
      /** Sets several documents in one batch. */
      setAll: (byPath) =>
        sendRequest('set', Object.keys(byPath), () =>
          Object.entries(byPath)
            .reduce((batch, [path, data]) => batch.set(refTo(db, path), stored(data)), writeBatch(db))
            .commit(),
        ),
      /** Runs a catalogue entry. */
      list({ where: filters = [], orderBy: orders = [], ...entry }) {
        const path = fullPath(entry, familyId);
        const source = entry.scope === 'group' ? collectionGroup(db, entry.from) : collection(db, path);
        const target = query(
          source,
          and(...filters.map(toFilter)),
          ...orders.map((order) => orderBy(...order)),
        );
        return sendRequest('list', [`/${path}/anyId`], () => getDocsFromServer(target));
      },
    };
  }

  await seed({
    '': { name: 'The Lamplighters' },
    '/families/other/members/otherFamily': memberRecord('otherFamily'),
    ...Object.fromEntries([...MEMBERS, 'removed'].map((id) => [`members/${id}`, memberRecord(id)])),
    ...documents,
  });
  const withhold = (uid, permission) =>
    seed({
      [`members/${uid}`]: memberRecord(uid, { permissions: { ...ALL_PERMISSIONS, [permission]: false } }),
    });
  return { familyId, as, seed, withhold };
}
