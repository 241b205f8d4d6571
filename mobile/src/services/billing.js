import { Refusal } from '@porchlight/core/refusal';

async function rejectAsUnavailable() {
  throw new Refusal('storeUnavailable');
}

/**
 * `Billing`, the interface to an app store. An entitlement is `{tierId, period, receipt}`; only its `receipt` is sent
 * to the server.
 * - `getOffers()` resolves to `[{tierId, period, price, trialDays}]`. `period` is 'monthly' or 'yearly', `price` is
 *   the store's localized text, and `trialDays` is 0 unless this store account is eligible for a trial.
 * - `purchase(tierId, period)` resolves to the new entitlement.
 * - `restore()` asks the store for this store account's entitlement, and resolves to it or to null.
 * - `currentEntitlement()` resolves to the entitlement known on this device or to null, without any prompt.
 *
 * Failures are the refusals `purchaseCancelled`, `purchaseDeclined` and `storeUnreachable`. No store adapter is
 * installed, so this implementation reports `storeUnavailable`.
 */
export default {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: async () => null,
};
