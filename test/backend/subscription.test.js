import { deepEqual, equal, ok, rejects } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { execaNode } from 'execa';
import { ACTIVE_CHECK_INTERVAL_MS } from '@porchlight/core/subscription';
import { DAY } from '@porchlight/core/time';
import { collectRefusals, devStore, getEntitlements, purchasePlan } from '../support/admin.js';
import { makeFamily, postAs, refused, scene, serverContext, sweep, waitUntil } from '../support/world.js';
import jobs from '../../backend/jobs/subscription.js';
import { runJob } from '../../backend/lib/sweep.js';
import { createServices } from '../../backend/services/index.js';
import { inProject } from '../../scripts/paths.js';
import { runPlanCommand } from '../../scripts/planCommands.js';

const submitReceipt = (person, receipt, options) =>
  person.act('subscription.submitReceipt', { receipt }, options);

/** Runs the refresh job at `now`, for the due purchases of `payer` only. */
function refreshPurchases(payer, now) {
  const { due, run } = jobs.refreshPurchases;
  return runJob(serverContext({ now }), {
    due,
    run: (ctx, purchases) =>
      run(
        ctx,
        purchases.filter((purchase) => purchase.payerId === payer.uid),
      ),
  });
}

/** Creates a family whose only member, Ann, has a Plus plan in its 14-day trial. */
async function createPaidFamily() {
  const fixture = await makeFamily({ Ann: null });
  return { ...fixture, receipt: await purchasePlan(fixture.ann, 'plus') };
}

describe('a Plus purchase', () => {
  let ann, ben, cat, family, receipt;
  before(async () => {
    ({ ann, ben, cat, family } = await makeFamily({ Ann: 'north', Ben: 'south', Cat: 'south' }));
    receipt = await purchasePlan(ben, 'plus');
  });

  test('sets planTier and planPayerId', async () => {
    const { planTier, planPayerId } = await family.get();
    deepEqual([planTier, planPayerId], ['plus', ben.uid]);
  });
  test("raises the whole family's quota", async () =>
    equal((await ann.act('media.usage')).quotaBytes, 200e9));
  test("gives the AI to the payer's household", async () => equal((await getEntitlements(cat)).ai, true));
  test('gives no AI to another household', async () => equal((await getEntitlements(ann)).ai, false));
  test('keeps the receipt off the family document', async () =>
    ok(!JSON.stringify(await family.get()).includes(receipt)));
  test('cannot be claimed by a second account', () =>
    refused(submitReceipt(ann, receipt), 'purchaseOwnedByOther'));

  test('yields one plan when submitted again', async () => {
    await submitReceipt(ben, receipt);
    equal((await family.get()).plans.length, 1);
  });

  test('is refused by the production backend', () =>
    refused(submitReceipt(ben, receipt, { services: createServices({}) }), 'storeUnavailable'));
  test('is refused if the request names a tier', () =>
    refused(ben.act('subscription.submitReceipt', { receipt, tier: 'ultra' }), 'badInput'));
  test('is refused if the receipt is altered', () =>
    refused(submitReceipt(ben, `${receipt}0`), 'receiptInvalid'));

  describe('after the payer moves household', () => {
    before(() => ann.act('household.assign', { memberId: ben.uid, householdId: 'north' }));

    test('covers the new household', async () => equal((await getEntitlements(ann)).ai, true));
    test('no longer covers the old household', async () => equal((await getEntitlements(cat)).ai, false));
  });

  describe('after the payer leaves', () => {
    before(() => ann.act('member.remove', { memberId: ben.uid }));

    test('no longer covers the family', async () => equal((await getEntitlements(ann)).familyTier, 'free'));
    test("covers the payer's next family", async () => {
      Object.assign(ben, await ben.act('family.create', { name: 'Next', displayName: 'Ben' }));
      await waitUntil(async () => equal((await getEntitlements(ben)).ownTier, 'plus'));
    });
  });
});

describe('two payers', () => {
  let ann, ben, family;
  before(async () => {
    ({ ann, ben, family } = await makeFamily({ Ann: 'north', Ben: 'south' }));
    await Promise.all([purchasePlan(ann, 'plus'), purchasePlan(ben, 'ultra')]);
  });

  test('give the family the higher tier', async () => equal((await family.get()).planTier, 'ultra'));
  test('keep their own household tier', async () => equal((await getEntitlements(ann)).ownTier, 'plus'));

  test('leave the other plan in force when one is refunded', async () => {
    await devStore.applyEvent(ben.uid, 'refund');
    await refreshPurchases(ben, Date.now() + ACTIVE_CHECK_INTERVAL_MS);
    equal((await family.get()).planTier, 'plus');
  });

  test('who race for one receipt yield one owner', async () => {
    const { receipt } = await devStore.purchaseTier(family.id, 'plus', 'monthly');
    const refusals = await collectRefusals([submitReceipt(ann, receipt), submitReceipt(ben, receipt)]);
    deepEqual(refusals, ['purchaseOwnedByOther']);
  });
});

describe('the subscription lifecycle', { concurrency: true }, () => {
  test('an upgrade replaces the plan', async () => {
    const { ann, family } = await createPaidFamily();
    await purchasePlan(ann, 'ultra');
    deepEqual(
      (await family.get()).plans.map((plan) => plan.tier),
      ['ultra'],
    );
  });

  test('a renewal extends the plan without the app', async () => {
    const { ann } = await createPaidFamily();
    await devStore.applyEvent(ann.uid, 'renew');
    await refreshPurchases(ann, Date.now() + 14 * DAY);
    equal((await getEntitlements(ann, Date.now() + 40 * DAY)).ownTier, 'plus');
  });

  test('an expiry resets planTier', async () => {
    const { ann, family } = await createPaidFamily();
    await devStore.applyEvent(ann.uid, 'expire');
    await refreshPurchases(ann, Date.now() + 14 * DAY);
    equal((await family.get()).planTier, 'free');
  });

  test('a refunded receipt grants nothing when submitted again', async () => {
    const { ann, receipt } = await createPaidFamily();
    await devStore.applyEvent(ann.uid, 'refund');
    await submitReceipt(ann, receipt);
    equal((await getEntitlements(ann)).ownTier, 'free');
  });

  test('an unreachable store leaves the plan unchanged', async () => {
    const { ann, family } = await createPaidFamily();
    await devStore.applyEvent(ann.uid, 'disconnect');
    await rejects(refreshPurchases(ann, Date.now() + DAY));
    equal((await family.get()).planTier, 'plus');
  });

  test('an older verification does not overwrite a newer one', async () => {
    const { ann, family, receipt } = await createPaidFamily();
    const staleResult = await devStore.verifyReceipt(receipt);
    await purchasePlan(ann, 'ultra');
    const services = { receipts: { verifyReceipt: async () => staleResult } };
    await submitReceipt(ann, receipt, { services, now: Date.now() - DAY });
    equal((await family.get()).planTier, 'ultra');
  });
});

describe('storage after a lapse, with more than the Free quota in use', () => {
  let ann, family, post, reservedFile;
  const buildFile = (bytes) => ({
    id: `${ann.newId()}.image`,
    holder: `posts/${ann.newId()}`,
    contentType: 'image/jpeg',
    bytes,
  });
  const getUsedBytes = async () => (await ann.act('media.usage')).usedBytes;

  before(async () => {
    let receipt;
    ({ ann, family, receipt } = await createPaidFamily());
    await family.ref('usage/storage').update({ usedBytes: 6e9 });
    post = await postAs(ann, { photos: [await scene('lake')] });
    reservedFile = buildFile(1000);
    await ann.act('media.reserve', reservedFile);
    await devStore.applyEvent(ann.uid, 'expire');
    await submitReceipt(ann, receipt);
  });

  test('refuses a new upload', () => refused(ann.act('media.reserve', buildFile(1)), 'storageFull'));

  test('keeps existing media readable', async () => {
    const { urls } = await ann.act('media.urls', { files: [{ holder: post.path, name: post.mediaIds[0] }] });
    equal((await fetch(urls[0])).status, 200);
  });

  test('releases the space of an abandoned upload', async () => {
    const expected = (await getUsedBytes()) - reservedFile.bytes;
    await sweep('abandonedUploads', family, { now: Date.now() + 2 * DAY });
    equal(await getUsedBytes(), expected);
  });

  test('releases the space of deleted media', async () => {
    const { id, bytes, thumbBytes } = await family.get(`media/${post.mediaIds[0]}`);
    const expected = (await getUsedBytes()) - bytes - thumbBytes;
    await ann.act('media.remove', { id });
    equal(await getUsedBytes(), expected);
  });
});

describe("the operator's command", () => {
  let ann;
  before(async () => {
    ({ ann } = await makeFamily({ Ann: null }));
  });

  test('grants a plan', async () => {
    await execaNode(inProject('scripts/managePlans.js'), ['grant', ann.email, 'ultra', '30'], {
      nodeOptions: [],
    });
    equal((await getEntitlements(ann)).ownTier, 'ultra');
  });

  test('ends a granted plan', async () => {
    await runPlanCommand(['grant', ann.email, 'plus', '1']);
    await runPlanCommand(['end', ann.email]);
    equal((await getEntitlements(ann)).ownTier, 'free');
  });

  test('rejects an unknown address', () =>
    rejects(runPlanCommand(['grant', 'unknown@example.com', 'plus', '30']), /No active account/));
  test('rejects an unknown tier', () =>
    rejects(runPlanCommand(['grant', ann.email, 'gold', '30']), /got "gold"/));
  test('rejects a day count of zero', () =>
    rejects(runPlanCommand(['grant', ann.email, 'plus', '0']), /got "0"/));
});
