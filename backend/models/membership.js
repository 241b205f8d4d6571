import { FieldValue } from 'firebase-admin/firestore';
import { ALL_PERMISSIONS, isActive, isAdmin } from '@porchlight/core/permissions';
import { activeMembers, queryActiveAdmins } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { logAdminAction, runAdminTransaction } from './adminActions.js';
import { prepareHouseholdExit, prepareRequestDeletion } from './households.js';
import { prepareInviteRevocation } from './invites.js';
import { writePlans } from './plans.js';
import { addReviewerToOpenReports } from './reports.js';

/**
 * Makes the caller a member of `ctx.family`. `prepare(tx, formerMember)` does the rest of the same transaction, so
 * that an account is in one family however many requests race.
 */
export async function enrollMember(
  { db, auth, root, family, uid, account, now },
  { displayName, role, invitedAsPersonId = null },
  prepare,
) {
  await db.runTransaction(async (tx) => {
    const { familyId } = await root.get(`accounts/${uid}`, tx);
    refuseUnless(!familyId, 'alreadyInFamily');
    const formerMember = await family.get(`members/${uid}`, tx);
    await prepare(tx, formerMember);
    tx.set(family.ref(`members/${uid}`), {
      familyId: family.id,
      userId: uid,
      displayName,
      photoId: null,
      role,
      invitedAsPersonId,
      householdId: null,
      // Leaving and rejoining must not restore what an admin withheld.
      permissions: formerMember?.permissions ?? ALL_PERMISSIONS,
      status: 'active',
      validSince: account.validSince,
      joinedAt: new Date(now),
      termsAcceptedAt: new Date(now),
    });
    tx.update(root.ref(`accounts/${uid}`), {
      familyId: family.id,
      familyIds: FieldValue.arrayUnion(family.id),
    });
  });
  await auth.setCustomUserClaims(uid, { familyId: family.id });
  return { familyId: family.id };
}

/** Returns the Member document of `memberId`. Refuses unless it is active. */
export async function requireActiveMember({ family }, tx, memberId) {
  const member = await family.get(`members/${memberId}`, tx);
  refuseUnless(isActive(member), 'memberInactive');
  return member;
}

async function hasOtherAdmin({ family }, tx, memberId) {
  const admins = await family.list(queryActiveAdmins(), tx);
  return admins.some((admin) => admin.id !== memberId);
}

/** Sets the role of `memberId`. A demotion also cancels the invites and household requests that they made. */
export function setMemberRole(ctx, memberId, role) {
  return runAdminTransaction(ctx, async (tx) => {
    const member = await requireActiveMember(ctx, tx, memberId);
    if (member.role === role) return;
    if (isAdmin(member)) {
      refuseUnless(await hasOtherAdmin(ctx, tx, memberId), 'lastAdmin');
      const revokeInvites = await prepareInviteRevocation(ctx, tx, (invite) => invite.createdBy === memberId);
      const deleteRequests = await prepareRequestDeletion(
        ctx,
        tx,
        (request) => request.requestedBy === memberId,
      );
      revokeInvites();
      deleteRequests();
    } else {
      await addReviewerToOpenReports(ctx, tx, memberId);
    }
    tx.update(ctx.family.ref(`members/${memberId}`), { role });
    logAdminAction(ctx, tx, role === 'admin' ? 'memberPromoted' : 'memberDemoted', { memberId });
  });
}

/** The transactional part of `endMembership`. It writes to `tx`, so the caller must finish its own reads first. */
export async function deactivateMember(ctx, tx, memberId, status) {
  const { root, family, now } = ctx;
  const member = await requireActiveMember(ctx, tx, memberId);
  if (isAdmin(member) && !(await hasOtherAdmin(ctx, tx, memberId))) {
    const isLastMember = (await family.count(activeMembers(), tx)) === 1;
    refuseUnless(isLastMember, 'lastAdmin');
  }
  // A removed member could rejoin from a new account, so a removal also revokes every code that they could know.
  const isCodeExposed = (invite) => status === 'removed' && (invite.shared || isAdmin(member));
  const isRevoked = (invite) => invite.createdBy === memberId || isCodeExposed(invite);
  const revokeInvites = await prepareInviteRevocation(ctx, tx, isRevoked);
  const deleteRequests = await prepareRequestDeletion(ctx, tx, (request) => request.requestedBy === memberId);
  const exitHousehold = await prepareHouseholdExit(ctx, tx, member);
  const { plans } = await family.get('', tx);
  const remainingPlans = plans.filter((plan) => plan.payerId !== memberId);

  revokeInvites();
  deleteRequests();
  exitHousehold();
  writePlans(ctx, tx, remainingPlans);
  tx.update(family.ref(`members/${memberId}`), {
    status,
    role: 'member',
    householdId: null,
    endedAt: new Date(now),
    ...(status === 'deleted' && { deletedAt: new Date(now) }),
  });
  tx.update(root.ref(`accounts/${memberId}`), { familyId: null });
}

/**
 * Ends the active membership of `memberId` in `ctx.family`, in one transaction. `status` is 'removed' (the caller
 * must be an admin, and the action is logged), 'left' or 'deleted'. Refuses with `lastAdmin` if other members would
 * remain without an admin, and with `memberInactive` if the membership has already ended.
 */
export async function endMembership(ctx, memberId, status) {
  if (status === 'removed') {
    await runAdminTransaction(ctx, async (tx) => {
      await deactivateMember(ctx, tx, memberId, status);
      logAdminAction(ctx, tx, 'memberRemoved', { memberId });
    });
  } else {
    await ctx.db.runTransaction((tx) => deactivateMember(ctx, tx, memberId, status));
  }
  await ctx.auth.setCustomUserClaims(memberId, null);
}
