const GB = 1e9;

export const TIERS = {
  free: { rank: 0, storageBytes: 5 * GB, callSize: 4, ai: false, voice: false },
  plus: { rank: 1, storageBytes: 200 * GB, callSize: 6, ai: true, voice: false },
  ultra: { rank: 2, storageBytes: 2000 * GB, callSize: 6, ai: true, voice: true },
};

const bestTier = (plans) =>
  plans.reduce((best, { tier }) => (TIERS[tier].rank > TIERS[best].rank ? tier : best), 'free');

const covers = (plan, member) =>
  plan.payerId === member.id || (Boolean(plan.householdId) && plan.householdId === member.householdId);

/**
 * What a member has. Storage and call size follow the family's best live plan; the AI and voice follow the
 * payer's household. `family.plans` lists `{payerId, householdId, tier, expiresAt}`.
 */
export function entitlementsOf(member, family, now) {
  const live = (family?.plans ?? []).filter((plan) => plan.expiresAt > now);
  const familyTier = bestTier(live);
  const ownTier = bestTier(live.filter((plan) => covers(plan, member)));
  const { storageBytes, callSize } = TIERS[familyTier];
  const { ai, voice } = TIERS[ownTier];
  return { familyTier, ownTier, storageBytes, callSize, ai, voice };
}
