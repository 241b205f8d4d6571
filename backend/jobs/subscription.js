import { queryPurchasesDueForCheck } from '@porchlight/core/queries/subscription';
import { getNextCheckTime } from '@porchlight/core/subscription';
import { MINUTE } from '@porchlight/core/time';
import { runAll } from '../lib/runAll.js';
import { applyReceipt, saveGrant } from '../models/plans.js';

const RETRY_DELAY_MS = 15 * MINUTE;

/** Applies any renewal, upgrade, expiry or refund. If the check fails, the plan is unchanged until the retry. */
async function refreshPurchase(ctx, purchase) {
  try {
    if (purchase.source === 'store') await applyReceipt(ctx, purchase.payerId, purchase.receipt);
    else await saveGrant(ctx, purchase.payerId, purchase);
  } catch (error) {
    const canStillRenew = getNextCheckTime(purchase.expiresAt, ctx.now) !== null;
    const nextCheckAt = canStillRenew ? new Date(ctx.now + RETRY_DELAY_MS) : null;
    await ctx.root.ref(purchase.path).update({ nextCheckAt });
    throw error;
  }
}

export default {
  refreshPurchases: {
    due: queryPurchasesDueForCheck,
    run: (ctx, purchases) => runAll(purchases, (purchase) => refreshPurchase(ctx, purchase)),
  },
};
