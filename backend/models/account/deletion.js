import { FAMILY_PURGE_DELAY_MS, RECENT_SIGN_IN_MS } from '@porchlight/core/account';
import { isActive } from '@porchlight/core/permissions';
import { activeMembers } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { SECOND } from '@porchlight/core/time';
import { inFamily } from '../../lib/context.js';
import { endSharesByMember } from '../locationShares.js';
import { deactivateMember } from '../membership.js';
import { runAccountSteps } from './purge.js';

/** Ends the caller's membership in `tx`. For the last member, it also schedules the deletion of the family. */
async function endOwnMembership(ctx, tx, status, { isFamilyDeletionConfirmed }) {
  const { family, uid, now } = ctx;
  const members = await family.list({ ...activeMembers(), limit: 2 }, tx);
  const isLastMember = members.every(({ id }) => id === uid);
  refuseUnless(!isLastMember || isFamilyDeletionConfirmed, 'familyDeletionUnconfirmed');
  await deactivateMember(ctx, tx, uid, status);
  if (isLastMember) {
    tx.update(family.ref(), { deletedAt: new Date(now), purgeDueAt: new Date(now + FAMILY_PURGE_DELAY_MS) });
  }
}

export async function leaveFamily(ctx, confirmation) {
  await ctx.db.runTransaction((tx) => endOwnMembership(ctx, tx, 'left', confirmation));
  await Promise.all([ctx.auth.setCustomUserClaims(ctx.uid, null), endSharesByMember(ctx, ctx.uid)]);
}

/** Ends the caller's access and schedules the purge of their data. Requires a recent sign-in by code or password. */
export async function deleteAccount(ctx, confirmation) {
  const { db, root, uid, now } = ctx;
  // A hand-off session gets a new `auth_time` without any credential being entered.
  const isRecentSignIn = !ctx.isHandoff && now - ctx.authTime * SECOND <= RECENT_SIGN_IN_MS;
  refuseUnless(isRecentSignIn, 'recentSignInRequired');

  const familyId = await db.runTransaction(async (tx) => {
    const account = await root.get(`accounts/${uid}`, tx);
    refuseUnless(isActive(account), 'signInAgain');
    if (account.familyId)
      await endOwnMembership(inFamily(ctx, account.familyId), tx, 'deleted', confirmation);
    // Replacing the document drops `address`, which can then register a new account.
    tx.set(root.ref(`accounts/${uid}`), {
      status: 'deleted',
      familyId: null,
      familyIds: account.familyIds,
      deletedAt: new Date(now),
      purgeDueAt: new Date(now),
    });
    return account.familyId;
  });
  if (familyId) await endSharesByMember(inFamily(ctx, familyId), uid);
  await runAccountSteps(ctx, uid);
}

/** Returns those of `uids` whose account is deleted or already purged. */
export async function listDeletedUids({ root }, uids) {
  const accounts = await root.getAll(uids.map((uid) => `accounts/${uid}`));
  return uids.filter((_, index) => !isActive(accounts[index]));
}
