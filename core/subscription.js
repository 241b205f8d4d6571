import { TIERS } from './tiers.js';
import { DAY, HOUR } from './time.js';

export const PAID_TIERS = ['plus', 'ultra'];
export const BILLING_PERIODS = ['monthly', 'yearly'];

export const ACTIVE_CHECK_INTERVAL_MS = 6 * HOUR;
const LAPSED_CHECK_INTERVAL_MS = DAY;
// The app stores retry a failed renewal payment for up to 60 days.
const BILLING_RETRY_WINDOW_MS = 60 * DAY;

/** Returns the entries of `plans` that have not expired at `now`, highest tier first. */
export function listActivePlans(plans, now) {
  return plans.filter((plan) => plan.expiresAt > now).sort((a, b) => TIERS[b.tier].rank - TIERS[a.tier].rank);
}

/** Returns the family document's `plans`, `planTier` and `planPayerId` fields. Expired plans are omitted. */
export function buildPlanFields(plans, now) {
  const activePlans = listActivePlans(plans, now);
  const [bestPlan] = activePlans;
  return { plans: activePlans, planTier: bestPlan?.tier ?? 'free', planPayerId: bestPlan?.payerId ?? null };
}

/** Returns when to verify a purchase with the store again, or null if it can no longer renew. */
export function getNextCheckTime(expiresAt, now) {
  if (expiresAt > now) return Math.min(expiresAt, now + ACTIVE_CHECK_INTERVAL_MS);
  return now - expiresAt < BILLING_RETRY_WINDOW_MS ? now + LAPSED_CHECK_INTERVAL_MS : null;
}
