import { deepEqual, equal, ok } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { DAY } from '@porchlight/core/time';
import { runAccountPurge } from '../support/account.js';
import { createPopulatedAccount } from '../support/populatedAccount.js';
import {
  findPathsContaining,
  getCollectionKey,
  listAuthUsers,
  listStoredDocuments,
  listStoredObjects,
} from '../support/storedData.js';
import { sweep, waitUntil } from '../support/world.js';
import { DELETION_POLICIES } from '../../backend/models/account/deletionPolicies.js';

const TREE_COLLECTIONS = ['persons', 'treeChunks'];
const COLLECTIONS_RETAINING_UID = [
  ...TREE_COLLECTIONS,
  'members',
  'adminLog',
  'albums',
  'relations',
  'channels',
  'channels/messages',
  'alertEvents',
];
const EXPIRY_JOBS = [
  'abandonedUploads',
  'dueImports',
  'expireCalls',
  'expiredRevocations',
  'expiredTreeEdits',
  'expiredTreeExports',
];

let fixture;
let family;
let subject;

before(async () => {
  fixture = await createPopulatedAccount();
  ({ family, subject } = fixture);
});

const listFamilyDocuments = async () => [
  ...(await listStoredDocuments(family.id)),
  ...(await listStoredDocuments(fixture.formerFamily.id)),
];
const excludeCollections = (paths, collectionKeys) =>
  paths.filter((path) => !collectionKeys.includes(getCollectionKey(path)));
const listAbsentCollections = (collectionKeys, paths) => [
  ...new Set(collectionKeys).difference(new Set(paths.map(getCollectionKey))),
];

describe('before the deletion', () => {
  test('every collection with a deletion policy holds a document', () =>
    waitUntil(async () => {
      const rootCollections = await family.ref().firestore.listCollections();
      const paths = [...rootCollections, ...(await listStoredDocuments(family.id))].map(({ path }) => path);
      deepEqual(listAbsentCollections(Object.keys(DELETION_POLICIES), paths), []);
    }));

  test('previews, alerts, digests and reports hold copies of the member’s words', () =>
    waitUntil(async () => {
      const paths = findPathsContaining(await listStoredDocuments(family.id), fixture.marker);
      deepEqual(listAbsentCollections(['channels', 'members/alerts', 'digests', 'reports'], paths), []);
    }));

  test('the object store holds the member’s words', async () => {
    ok(findPathsContaining(await listStoredObjects(family.id), fixture.marker).length > 0);
  });

  test('Auth holds the member’s address', async () => {
    deepEqual(findPathsContaining(await listAuthUsers(), subject.email), [`auth/${subject.uid}`]);
  });
});

describe('two days after the deletion', () => {
  let allRecords;

  before(async () => {
    await subject.act('account.delete');
    await runAccountPurge(subject);
    // Triggers delete the copies asynchronously, so each pass is followed by a wait on the two families.
    await waitUntil(async () => {
      const calls = await family.list({ from: 'calls' });
      ok(calls.every(({ status }) => status === 'ended'));
      const paths = findPathsContaining(await listFamilyDocuments(), fixture.marker);
      // The record of a cancelled import is deleted by one of EXPIRY_JOBS.
      deepEqual(excludeCollections(paths, ['imports']), []);
    });

    const now = Date.now() + 2 * DAY;
    await runAccountPurge(subject, { now });
    await waitUntil(async () => {
      for (const jobName of EXPIRY_JOBS) {
        await Promise.all([sweep(jobName, family, { now }), sweep(jobName, fixture.formerFamily, { now })]);
      }
      const paths = findPathsContaining(await listFamilyDocuments(), subject.uid);
      deepEqual(excludeCollections(paths, COLLECTIONS_RETAINING_UID), []);
    });
    allRecords = (await Promise.all([listStoredDocuments(), listStoredObjects(), listAuthUsers()])).flat();
  });

  test('the member’s words are nowhere in Firestore, Auth or the object store', () => {
    deepEqual(findPathsContaining(allRecords, fixture.marker), []);
  });

  test('the member’s address is nowhere', () => {
    deepEqual(findPathsContaining(allRecords, subject.email), []);
  });

  test('the member’s name is only in the tree and in others’ unexpired answers about it', () => {
    deepEqual(
      excludeCollections(findPathsContaining(allRecords, fixture.name), [...TREE_COLLECTIONS, 'answers']),
      [],
    );
  });

  test('the uid is only a reference in shared documents, and in no object key or Auth record', () => {
    deepEqual(
      excludeCollections(findPathsContaining(allRecords, subject.uid), COLLECTIONS_RETAINING_UID),
      [],
    );
  });

  test('the membership in the former family is marked deleted', async () => {
    equal((await fixture.formerFamily.get(`members/${subject.uid}`)).status, 'deleted');
  });

  test('the used storage equals the size of the remaining objects', async () => {
    const objects = await listStoredObjects(family.id);
    const expectedBytes = objects.reduce((sum, { content }) => sum + content.length, 0);
    equal((await family.get('usage/storage')).usedBytes, expectedBytes);
  });

  test('the tree node stays, without its account link and photo', async () => {
    const { givenName, memberId, photoId } = await family.get(`persons/${fixture.personId}`);
    deepEqual([givenName, memberId ?? null, photoId ?? null], [fixture.name, null, null]);
  });

  test('another member’s post counts only the remaining comment', () =>
    waitUntil(async () => equal((await family.get(fixture.otherPost.path)).commentCount, 1)));

  test('the chat preview shows the last remaining message', async () => {
    equal((await family.get('channels/family')).lastMessage.id, fixture.reply.id);
  });

  test('another member’s album has the count and cover of its remaining item', async () => {
    const { itemCount, coverId } = await family.get(fixture.otherAlbum.path);
    deepEqual([itemCount, coverId], [1, fixture.otherAlbumMediaId]);
  });

  test('an item contributed to the member’s album moves to an album of its owner', async () => {
    const { holder } = await family.get(`media/${fixture.contributedMediaId}`);
    equal((await family.get(holder)).authorId, fixture.ann.uid);
  });

  test('another member’s event keeps its other invitees', async () => {
    deepEqual((await family.get(fixture.otherEvent.path)).inviteeIds, [fixture.ann.uid]);
  });
});
