import { randomUUID } from 'node:crypto';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { DAY } from '@porchlight/core/time';

// A store account is `{subscription, failure}`. `failure` is the refusal that its requests get, or null.

const PRICES = [
  { tierId: 'plus', period: 'monthly', price: '$4.99' },
  { tierId: 'plus', period: 'yearly', price: '$49.99' },
  { tierId: 'ultra', period: 'monthly', price: '$12.99' },
  { tierId: 'ultra', period: 'yearly', price: '$129.99' },
];
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const TRIAL_DAYS = 14;

const getTrialDays = (account, tierId) => (tierId === 'plus' && !account.subscription ? TRIAL_DAYS : 0);

function requireReachable(account) {
  if (account.failure === 'storeUnreachable') throw new Refusal(account.failure);
}

function updateSubscription(account, getChanges) {
  refuseUnless(account.subscription, 'nothingToRestore');
  Object.assign(account.subscription, getChanges(account.subscription));
}

export const STORE_EVENTS = {
  renew: (account) =>
    updateSubscription(account, ({ expiresAt, period }) => ({
      expiresAt: Math.max(expiresAt, Date.now()) + PERIOD_DAYS[period] * DAY,
      revokedAt: null,
      isTrial: false,
      willRenew: true,
    })),
  disableRenewal: (account) => updateSubscription(account, () => ({ willRenew: false })),
  expire: (account) => updateSubscription(account, () => ({ expiresAt: Date.now(), willRenew: false })),
  refund: (account) => updateSubscription(account, () => ({ revokedAt: Date.now(), willRenew: false })),
  approvePurchases: (account) => Object.assign(account, { failure: null }),
  declinePurchases: (account) => Object.assign(account, { failure: 'purchaseDeclined' }),
  cancelPurchases: (account) => Object.assign(account, { failure: 'purchaseCancelled' }),
  disconnect: (account) => Object.assign(account, { failure: 'storeUnreachable' }),
};

export function listOffers(account) {
  requireReachable(account);
  return PRICES.map((offer) => ({ ...offer, trialDays: getTrialDays(account, offer.tierId) }));
}

export function getEntitlement(account) {
  requireReachable(account);
  const { subscription } = account;
  if (!subscription || subscription.revokedAt || subscription.expiresAt <= Date.now()) return null;
  return { tierId: subscription.tier, period: subscription.period, receipt: subscription.receipt };
}

/** Starts or changes the account's subscription. As in a real store, a change keeps the `purchaseId`. */
export function purchaseTier(account, { tierId, period }) {
  if (account.failure) throw new Refusal(account.failure);
  const trialDays = getTrialDays(account, tierId);
  const purchaseId = account.subscription?.purchaseId ?? randomUUID();
  account.subscription = {
    purchaseId,
    receipt: `dev-receipt.${purchaseId}`,
    tier: tierId,
    period,
    expiresAt: Date.now() + (trialDays || PERIOD_DAYS[period]) * DAY,
    revokedAt: null,
    isTrial: trialDays > 0,
    willRenew: true,
  };
  return getEntitlement(account);
}

export function verifyReceipt(accounts, receipt) {
  const account = Object.values(accounts).find(({ subscription }) => subscription?.receipt === receipt);
  refuseUnless(account, 'receiptInvalid');
  requireReachable(account);
  return account.subscription;
}
