import { hash } from 'node:crypto';
import { isActive } from '@porchlight/core/permissions';
import { queryPurchasesByPayer } from '@porchlight/core/queries/subscription';
import { refuseUnless } from '@porchlight/core/refusal';
import { buildPlanFields, getNextCheckTime } from '@porchlight/core/subscription';
import { inFamily } from '../lib/context.js';

// A purchase (`purchases/{id}`) belongs to an account and is private to the server. A plan is its copy, without the
// receipt, in the `plans` array of the payer's current family.

function buildPlan({ id, payerId, source, tier, period, expiresAt, isTrial, willRenew }, payer) {
  return { id, payerId, source, tier, period, expiresAt, isTrial, willRenew, householdId: payer.householdId };
}

export function writePlans({ family, now }, tx, plans) {
  tx.update(family.ref(), buildPlanFields(plans, now));
}

async function upsertPlan(ctx, tx, purchase) {
  const [{ plans }, payer] = await ctx.family.getAll(['', `members/${purchase.payerId}`], tx);
  const otherPlans = plans.filter((plan) => plan.id !== purchase.id);
  writePlans(ctx, tx, [...otherPlans, buildPlan(purchase, payer)]);
}

/** Stores `purchase` and updates the payer's family. Refuses if its id is bound to another account. */
function savePurchase(ctx, purchase) {
  const { db, root, now } = ctx;
  const { id, ...fields } = purchase;
  return db.runTransaction(async (tx) => {
    const [stored, account] = await root.getAll([`purchases/${id}`, `accounts/${purchase.payerId}`], tx);
    refuseUnless(!stored || stored.payerId === purchase.payerId, 'purchaseOwnedByOther');
    // Verifications can overlap; an older result must not overwrite a newer one.
    const isStale = stored?.checkedAt > now;
    if (isStale || !isActive(account)) return;
    if (account.familyId) await upsertPlan(inFamily(ctx, account.familyId), tx, purchase);
    tx.set(root.ref(`purchases/${id}`), {
      ...fields,
      expiresAt: new Date(purchase.expiresAt),
      checkedAt: new Date(now),
    });
  });
}

/** Verifies `receipt` with the store, saves its current state for `payerId`, and returns the purchase. */
export async function applyReceipt(ctx, payerId, receipt) {
  const verified = await ctx.services.receipts.verifyReceipt(receipt);
  const expiresAt = verified.revokedAt ? Math.min(verified.revokedAt, ctx.now) : verified.expiresAt;
  const nextCheckTime = getNextCheckTime(expiresAt, ctx.now);
  const purchase = {
    id: hash('sha256', verified.purchaseId),
    payerId,
    source: 'store',
    receipt,
    tier: verified.tier,
    period: verified.period,
    expiresAt,
    isTrial: verified.isTrial,
    willRenew: verified.willRenew,
    nextCheckAt: nextCheckTime === null ? null : new Date(nextCheckTime),
  };
  await savePurchase(ctx, purchase);
  return purchase;
}

export const getGrantId = (payerId) => `operator_${payerId}`;

/** Sets the plan that the operator grants to `payerId`. An `expiresAt` at or before `ctx.now` ends it. */
export function saveGrant(ctx, payerId, { tier, expiresAt }) {
  return savePurchase(ctx, {
    id: getGrantId(payerId),
    payerId,
    source: 'operator',
    tier,
    period: null,
    expiresAt,
    isTrial: false,
    willRenew: false,
    nextCheckAt: expiresAt > ctx.now ? new Date(expiresAt) : null,
  });
}

/** Copies the purchases of `payerId` into `ctx.family`, if the payer is an active member of it. */
export async function copyPurchasesToFamily(ctx, payerId) {
  const { db, root, family } = ctx;
  for (const { id } of await root.list(queryPurchasesByPayer(payerId))) {
    await db.runTransaction(async (tx) => {
      const purchase = await root.get(`purchases/${id}`, tx);
      const payer = await family.get(`members/${payerId}`, tx);
      if (purchase && isActive(payer)) await upsertPlan(ctx, tx, purchase);
    });
  }
}
