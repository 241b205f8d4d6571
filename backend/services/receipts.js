import { Refusal } from '@porchlight/core/refusal';

/**
 * The receipt checker. `verifyReceipt(receipt)` asks the app store for the current state of the subscription behind
 * `receipt`, however old the receipt is, and resolves to:
 * - `purchaseId`: identifies the subscription, and is stable across renewals.
 * - `tier`: 'plus' or 'ultra'.
 * - `period`: 'monthly' or 'yearly'.
 * - `expiresAt`: the end of the paid period, any grace period included, in milliseconds.
 * - `revokedAt`: the time of a refund or revocation in milliseconds, or null.
 * - `isTrial`, `willRenew`: booleans.
 *
 * It rejects with the refusal `receiptInvalid` if the store did not issue the receipt for this app, and with
 * `storeUnreachable` if the store does not respond. No store adapter is installed, so every receipt is refused.
 */
export const createReceipts = () => ({
  async verifyReceipt() {
    throw new Refusal('storeUnavailable');
  },
});
