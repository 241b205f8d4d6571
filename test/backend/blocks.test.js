import { deepEqual } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverContext } from '../support/world.js';
import { listBlockedMemberIds } from '../../backend/models/blocks.js';

const ctx = serverContext({ familyId: randomUUID() });
const blockerId = randomUUID();
const blockedId = randomUUID();
await ctx.family.ref(`members/${blockerId}/blocks/${blockedId}`).set({ blockedId });

test('lists a member whom the given member has blocked', async () => {
  deepEqual(await listBlockedMemberIds(ctx, blockerId), new Set([blockedId]));
});

test('lists a member who has blocked the given member', async () => {
  deepEqual(await listBlockedMemberIds(ctx, blockedId), new Set([blockerId]));
});

test('ignores a block in another family', async () => {
  const otherFamilyContext = serverContext({ familyId: randomUUID() });
  deepEqual(await listBlockedMemberIds(otherFamilyContext, blockedId), new Set());
});
