import { deepEqual, equal, ok } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  ACTIVE_CHECK_INTERVAL_MS,
  PAID_TIERS,
  buildPlanFields,
  getNextCheckTime,
} from '@porchlight/core/subscription';
import { entitlementsOf } from '@porchlight/core/tiers';
import { DAY } from '@porchlight/core/time';
import { holds } from '../support/property.js';

const NOW = 1000 * DAY;
const ANN = { id: 'ann', householdId: 'north' };

const buildPlan = (fields) => ({
  payerId: 'ann',
  householdId: 'north',
  tier: 'plus',
  expiresAt: NOW + DAY,
  ...fields,
});

function getLimits(member, plans) {
  const { storageBytes, callSize, ai, voice } = entitlementsOf(member, { plans }, NOW);
  return { storageBytes, callSize, ai, voice };
}

const expiryArbitrary = fc.integer({ min: -100, max: 400 }).map((dayOffset) => NOW + dayOffset * DAY);
const plansArbitrary = fc.array(
  fc.record({
    payerId: fc.constantFrom('ann', 'ben', 'cat'),
    householdId: fc.constantFrom('north', 'south', null),
    tier: fc.constantFrom(...PAID_TIERS),
    expiresAt: expiryArbitrary,
  }),
);

test('Free has 5 GB, calls of 4 and no AI', () => {
  deepEqual(getLimits(ANN, []), { storageBytes: 5e9, callSize: 4, ai: false, voice: false });
});

test('Plus has 200 GB, calls of 6 and the AI', () => {
  deepEqual(getLimits(ANN, [buildPlan()]), { storageBytes: 200e9, callSize: 6, ai: true, voice: false });
});

test('Ultra has 2 TB and voice', () => {
  deepEqual(getLimits(ANN, [buildPlan({ tier: 'ultra' })]), {
    storageBytes: 2e12,
    callSize: 6,
    ai: true,
    voice: true,
  });
});

test('another household gets the storage and call size, but not the AI', () => {
  const limits = getLimits({ id: 'ben', householdId: 'south' }, [buildPlan({ tier: 'ultra' })]);
  deepEqual(limits, { storageBytes: 2e12, callSize: 6, ai: false, voice: false });
});

test('a payer with no household does not cover other members with no household', () => {
  equal(getLimits({ id: 'ben', householdId: null }, [buildPlan({ householdId: null })]).ai, false);
});

test('a plan grants nothing from its expiry time', () => {
  deepEqual(getLimits(ANN, [buildPlan({ expiresAt: NOW })]), getLimits(ANN, []));
});

test('planTier equals the family tier for any list of plans', () => {
  holds(
    fc.property(plansArbitrary, (plans) => {
      equal(buildPlanFields(plans, NOW).planTier, entitlementsOf(ANN, { plans }, NOW).familyTier);
    }),
  );
});

test('dropping expired plans changes no entitlement', () => {
  holds(
    fc.property(plansArbitrary, (plans) => {
      deepEqual(getLimits(ANN, buildPlanFields(plans, NOW).plans), getLimits(ANN, plans));
    }),
  );
});

test('an active purchase is checked again within the interval and no later than its expiry', () => {
  holds(
    fc.property(fc.integer({ min: 1, max: DAY }), (remainingMs) => {
      const delayMs = getNextCheckTime(NOW + remainingMs, NOW) - NOW;
      ok(delayMs > 0 && delayMs <= remainingMs && delayMs <= ACTIVE_CHECK_INTERVAL_MS);
    }),
  );
});

test('a recently lapsed purchase is checked daily', () => {
  equal(getNextCheckTime(NOW - 59 * DAY, NOW), NOW + DAY);
});

test('a purchase that lapsed 60 days ago is not checked again', () => {
  equal(getNextCheckTime(NOW - 60 * DAY, NOW), null);
});
