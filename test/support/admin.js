import { queryAdminLog } from '@porchlight/core/queries/admin';
import { entitlementsOf } from '@porchlight/core/tiers';
import { serverContext } from './world.js';
import { devStore } from '../../dev/backend/receipts.js';

export { devStore };

const openFamily = ({ familyId }) => serverContext({ familyId }).family;

export const getMember = (person) => openFamily(person).get(`members/${person.uid}`);

export async function getEntitlements(person, now = Date.now()) {
  return entitlementsOf(await getMember(person), await openFamily(person).get(), now);
}

export async function listLogEntries(family, type) {
  return (await family.list(queryAdminLog())).filter((entry) => entry.type === type);
}

/** Runs `promises` concurrently and returns the refusal reasons of those that reject. */
export async function collectRefusals(promises) {
  const results = await Promise.allSettled(promises);
  return results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason: error }) => error.reason ?? error);
}

/** Buys a monthly `tier` in the simulated store, submits the receipt as `payer`, and returns the receipt. */
export async function purchasePlan(payer, tier) {
  const { receipt } = await devStore.purchaseTier(payer.uid, tier, 'monthly');
  await payer.act('subscription.submitReceipt', { receipt });
  return receipt;
}
