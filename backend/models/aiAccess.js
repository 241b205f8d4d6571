import { DAILY_LIMITS } from '@porchlight/core/ask/limits';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { entitlementsOf } from '@porchlight/core/tiers';
import { withinRate } from '../lib/rates.js';

const MINUTES_PER_HOUR = 60;

/** Returns the caller's entitlements. Refuses with `aiPlanRequired` unless Plus or Ultra covers the caller. */
export async function requireAiPlan({ family, member, now }) {
  const entitlements = entitlementsOf(member, await family.get(''), now);
  refuseUnless(entitlements.ai, 'aiPlanRequired');
  return entitlements;
}

/** Runs `sendRequest` unless the caller has reached `DAILY_LIMITS[requestKind]`. A failed request also counts. */
export async function runWithinDailyLimit(ctx, requestKind, sendRequest) {
  const rate = { limit: DAILY_LIMITS[requestKind], minutes: 24 * MINUTES_PER_HOUR };
  try {
    return await withinRate(ctx, `ai.${requestKind} ${ctx.uid}`, rate, sendRequest);
  } catch (error) {
    if (error.reason !== 'tooFast') throw error;
    const hourCount = Math.ceil(error.values.count / MINUTES_PER_HOUR);
    throw new Refusal('aiDailyLimit', { limit: rate.limit, count: hourCount });
  }
}
