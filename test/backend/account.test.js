import { deepEqual, equal, notEqual, ok, rejects } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { FAMILY_PURGE_DELAY_MS, RECENT_SIGN_IN_MS } from '@porchlight/core/account';
import { getPositionPath } from '@porchlight/core/location';
import { queryPurchasesByPayer } from '@porchlight/core/queries/subscription';
import { DAY, HOUR, MINUTE } from '@porchlight/core/time';
import { getAccount, runAccountPurge } from '../support/account.js';
import { collectRefusals, getMember, purchasePlan } from '../support/admin.js';
import { startShare, writePosition } from '../support/location.js';
import { listStoredDocuments, listStoredObjects } from '../support/storedData.js';
import {
  createPerson,
  makeFamily,
  postAs,
  refused,
  scene,
  serverContext,
  stranger,
  sweep,
  waitUntil,
} from '../support/world.js';
import { route } from '../../backend/lib/router.js';
import { DELETION_POLICIES } from '../../backend/models/account/deletionPolicies.js';
import actions from '../../backend/routes/index.js';

const CONFIRMED = { isFamilyDeletionConfirmed: true };
const photo = await scene('lake', 0, 120);

test('every deletion policy has steps, a known source, an expiry within 30 days or a reason', () => {
  const isValid = (policy) =>
    (policy.accountSteps ?? policy.familySteps)?.length > 0 ||
    policy.cascadesFrom in DELETION_POLICIES ||
    policy.expiresInDays <= 30 ||
    Boolean(policy.retainedBecause);
  const invalidKeys = Object.keys(DELETION_POLICIES).filter((key) => !isValid(DELETION_POLICIES[key]));
  deepEqual(invalidKeys, []);
});

describe('in a family with one admin', () => {
  let family, ann, ben, cat, dan;
  before(async () => {
    ({ family, ann, ben, cat, dan } = await makeFamily({ Ann: null, Ben: null, Cat: null, Dan: null }));
  });

  test('deletion refuses an old sign-in', () =>
    refused(
      ben.act('account.delete', {}, { now: Date.now() + RECENT_SIGN_IN_MS + MINUTE }),
      'recentSignInRequired',
    ));

  test('deletion refuses a browser hand-off session', () => {
    const token = { uid: ben.uid, auth_time: ben.authTime, isHandoff: true };
    return refused(
      route(actions, serverContext(), { data: { action: 'account.delete' }, token }),
      'recentSignInRequired',
    );
  });

  test('the sole admin cannot delete their account', () =>
    refused(ann.act('account.delete', CONFIRMED), 'lastAdmin'));

  test('the sole admin cannot leave', () => refused(ann.act('family.leave', CONFIRMED), 'lastAdmin'));

  describe('immediately after a deletion', () => {
    let share;
    before(async () => {
      await purchasePlan(ben, 'plus');
      share = await startShare(ben, [ann]);
      await writePosition(ben, share, { distanceM: 0 });
      await ben.act('account.delete');
    });

    test('the member is marked deleted', async () => equal((await getMember(ben)).status, 'deleted'));

    test('an unexpired token cannot act in the family', () => refused(ben.act('media.usage'), 'notMember'));

    test('an unexpired token cannot create a family', () =>
      refused(ben.act('family.create', { name: 'Again', displayName: 'Ben' }), 'signInAgain'));

    test('the Auth user is deleted', () =>
      rejects(serverContext().auth.getUser(ben.uid), { code: 'auth/user-not-found' }));

    test('the shared position is deleted', async () =>
      equal(await family.get(getPositionPath(share.id)), null));

    test('the family loses the member’s plan', async () => deepEqual((await family.get()).plans, []));

    test('the purchase is unbound', async () =>
      deepEqual(await serverContext().root.list(queryPurchasesByPayer(ben.uid)), []));

    test('the address registers a new account', async () =>
      notEqual((await createPerson('Ben', ben.email)).uid, ben.uid));

    test('a signed-out device learns which of its accounts is deleted', async () => {
      const result = await stranger().act('account.listDeleted', { uids: [ann.uid, ben.uid] });
      deepEqual(result, { deletedUids: [ben.uid] });
    });
  });

  describe('after leaving', () => {
    let post;
    before(async () => {
      post = await postAs(cat, { text: 'Goodbye' });
      await cat.act('family.leave');
    });

    test('the member is marked as having left', async () => equal((await getMember(cat)).status, 'left'));

    test('their post stays', async () => {
      await runAccountPurge(cat, { now: Date.now() + 30 * DAY });
      ok(await family.get(post.path));
    });

    test('they can create another family', async () => {
      notEqual((await cat.act('family.create', { name: 'Cats', displayName: 'Cat' })).familyId, family.id);
    });
  });

  describe('after the object store fails during the purge of a removed member', () => {
    let post;
    before(async () => {
      post = await postAs(dan, { text: 'Hello' });
      await dan.act('dataExport.create');
      await ann.act('member.remove', { memberId: dan.uid });
      await dan.act('account.delete');
      const objects = { remove: () => Promise.reject(new Error('The object store is unavailable.')) };
      await rejects(runAccountPurge(dan, { services: { objects } }));
    });

    test('the steps after the failed one have run', async () => equal(await family.get(post.path), null));

    test('a sweep within the lease skips the account', async () => {
      await runAccountPurge(dan);
      equal((await listStoredObjects(family.id)).length, 1);
    });

    test('a sweep after the lease deletes the remaining data', async () => {
      await runAccountPurge(dan, { now: Date.now() + HOUR });
      deepEqual(await listStoredObjects(family.id), []);
    });

    test('the final pass deletes a document written after the first', async () => {
      const latePost = await postAs(dan, { text: 'Late' });
      await runAccountPurge(dan, { now: Date.now() + 2 * DAY });
      equal(await family.get(latePost.path), null);
    });
  });
});

test('an account that never had a family is purged', async () => {
  const person = await createPerson('Eve');
  await person.act('account.delete');
  await runAccountPurge(person);
  await runAccountPurge(person, { now: Date.now() + 2 * DAY });
  equal(await getAccount(person), null);
});

test('of two admins who delete concurrently, one is refused', async () => {
  const { ann, ben } = await makeFamily({ Ann: null, Ben: null, Cat: null });
  await ann.act('member.setRole', { memberId: ben.uid, role: 'admin' });
  deepEqual(await collectRefusals([ann.act('account.delete'), ben.act('account.delete')]), ['lastAdmin']);
});

test('the last member leaving schedules the purge of the family', async () => {
  const { family, ann } = await makeFamily({ Ann: null });
  const now = Date.now();
  await ann.act('family.leave', CONFIRMED, { now });
  equal((await family.get()).purgeDueAt, now + FAMILY_PURGE_DELAY_MS);
});

describe('the last member', () => {
  let family, ann, invite;
  before(async () => {
    ({ family, ann } = await makeFamily({ Ann: null }));
    invite = await ann.act('invite.create');
    await postAs(ann, { photos: [photo] });
    await ann.act('dataExport.create');
    await ann.act('tree.export');
  });

  test('cannot delete without confirming the deletion of the family', () =>
    refused(ann.act('account.delete'), 'familyDeletionUnconfirmed'));

  test('cannot leave without confirming the deletion of the family', () =>
    refused(ann.act('family.leave'), 'familyDeletionUnconfirmed'));

  describe('after a confirmed deletion', () => {
    before(() => ann.act('account.delete', CONFIRMED));

    test('an open invite is revoked', () =>
      refused(stranger().act('invite.preview', { code: invite.code }), 'inviteRevoked'));

    test('the purge leaves no document or object of the family', async () => {
      await sweep('purgeFamilies', family, { now: Date.now() + FAMILY_PURGE_DELAY_MS });
      // The trigger of the deleted post writes a revocation, which the final pass must delete.
      await waitUntil(async () => equal(await family.count({ from: 'revocations' }), 1));
      await sweep('purgeFamilies', family, { now: Date.now() + 2 * DAY });
      deepEqual(
        [await family.get(), await listStoredDocuments(family.id), await listStoredObjects(family.id)],
        [null, [], []],
      );
    });
  });
});
