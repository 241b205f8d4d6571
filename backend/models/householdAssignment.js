import { refuseUnless } from '@porchlight/core/refusal';
import { logAdminAction, runAdminTransaction } from './adminActions.js';
import { deleteAlertsBySource, notifyMembers } from './alerts.js';
import { getRequestPath, hasHouseholdContent, moveMember, requireOpenHousehold } from './households.js';
import { requireActiveMember } from './membership.js';

// Joining a household exposes its history, so an admin outside it needs the consent of one of its members.
async function isConsentRequired(ctx, tx, household) {
  return !household.memberIds.includes(ctx.uid) && (await hasHouseholdContent(ctx, tx, household.id));
}

/** Stores a request to move `member` into `household`, and returns its creation time. An equal request is kept. */
async function saveRequest(ctx, tx, member, household) {
  const { family, uid, now } = ctx;
  refuseUnless(household.memberIds.length > 0, 'householdArchived');
  const existingRequest = await family.get(getRequestPath(member.id), tx);
  if (existingRequest?.householdId === household.id) return existingRequest.createdAt;
  tx.set(family.ref(getRequestPath(member.id)), {
    memberId: member.id,
    householdId: household.id,
    requestedBy: uid,
    createdAt: new Date(now),
  });
  logAdminAction(ctx, tx, 'moveRequested', { memberId: member.id, name: household.name });
  return now;
}

function notifyHousehold(ctx, { member, household, createdAt }) {
  const body =
    member.id === ctx.uid
      ? `${member.displayName} asks to join ${household.name}.`
      : `${ctx.member.displayName} asks to add ${member.displayName} to ${household.name}.`;
  return notifyMembers(ctx, {
    id: `household-request-${member.id}-${createdAt}`,
    kind: 'request',
    recipientIds: household.memberIds,
    actorId: ctx.uid,
    title: 'A request for your household',
    body,
    link: '/households',
    sourcePath: getRequestPath(member.id),
  });
}

/**
 * Moves `memberId` into `householdId` (null for no household), or stores a request if the move needs consent.
 * Returns `{status: 'moved' | 'requested'}`.
 */
export async function assignHousehold(ctx, { memberId, householdId }) {
  const request = await runAdminTransaction(ctx, async (tx) => {
    const member = await requireActiveMember(ctx, tx, memberId);
    if (member.householdId === householdId) return null;
    if (householdId === null) {
      await moveMember(ctx, tx, member, null);
      logAdminAction(ctx, tx, 'memberUnassigned', { memberId });
      return null;
    }
    const household = await requireOpenHousehold(ctx, tx, householdId);
    if (await isConsentRequired(ctx, tx, household)) {
      return { member, household, createdAt: await saveRequest(ctx, tx, member, household) };
    }
    await moveMember(ctx, tx, member, household);
    logAdminAction(ctx, tx, 'memberAssigned', { memberId, name: household.name });
    return null;
  });
  if (!request) return { status: 'moved' };
  await notifyHousehold(ctx, request);
  return { status: 'requested' };
}

async function requireRequestedHousehold(ctx, tx, memberId) {
  const request = await ctx.family.get(getRequestPath(memberId), tx);
  refuseUnless(request, 'householdRequestClosed');
  return requireOpenHousehold(ctx, tx, request.householdId);
}

/** Accepts or declines the request to move `memberId`. The caller must be in the requested household. */
export async function answerRequest(ctx, { memberId, isAccepted }) {
  await ctx.db.runTransaction(async (tx) => {
    const household = await requireRequestedHousehold(ctx, tx, memberId);
    refuseUnless(household.memberIds.includes(ctx.uid), 'notAllowed');
    if (isAccepted) await moveMember(ctx, tx, await requireActiveMember(ctx, tx, memberId), household);
    else tx.delete(ctx.family.ref(getRequestPath(memberId)));
    logAdminAction(ctx, tx, isAccepted ? 'moveAccepted' : 'moveDeclined', { memberId, name: household.name });
  });
  await deleteAlertsBySource(ctx, getRequestPath(memberId));
}

export async function cancelRequest(ctx, { memberId }) {
  await runAdminTransaction(ctx, async (tx) => {
    const household = await requireRequestedHousehold(ctx, tx, memberId);
    tx.delete(ctx.family.ref(getRequestPath(memberId)));
    logAdminAction(ctx, tx, 'moveCancelled', { memberId, name: household.name });
  });
  await deleteAlertsBySource(ctx, getRequestPath(memberId));
}
