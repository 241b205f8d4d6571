import { audienceKeyFor } from '@porchlight/core/audience';
import {
  queryAnyAlbumByAudience,
  queryAnyPostByAudience,
  queryHouseholdRequests,
} from '@porchlight/core/queries/admin';
import { refuseUnless } from '@porchlight/core/refusal';
import { getAlertPath, listAlertsBySource } from './alerts.js';
import { prepareHouseholdChannelExit } from './channelMembership.js';
import { hasHouseholdMessages } from './channels.js';
import { writePlans } from './plans.js';

// A Firestore transaction must finish its reads before its first write. Each `prepare…` function therefore performs
// the reads and returns a function that performs the writes.

export const getRequestPath = (memberId) => `householdRequests/${memberId}`;

/** Returns the household. Refuses if it does not exist or is archived. */
export async function requireOpenHousehold({ family }, tx, householdId) {
  const household = await family.get(`households/${householdId}`, tx);
  refuseUnless(household, 'notFound');
  refuseUnless(!household.archived, 'householdArchived');
  return household;
}

/** Returns true if any post, album or message is restricted to the household. */
export async function hasHouseholdContent(ctx, tx, householdId) {
  const audienceKey = audienceKeyFor('household', { householdId });
  const [posts, albums, hasMessages] = await Promise.all([
    ctx.family.list(queryAnyPostByAudience(audienceKey), tx),
    ctx.family.list(queryAnyAlbumByAudience(audienceKey), tx),
    hasHouseholdMessages(ctx, householdId, tx),
  ]);
  return posts.length > 0 || albums.length > 0 || hasMessages;
}

/** Prepares to delete the pending household requests that match `predicate`, and their alerts. */
export async function prepareRequestDeletion(ctx, tx, predicate) {
  const { family } = ctx;
  const requests = (await family.list(queryHouseholdRequests(), tx)).filter(predicate);
  const requestPaths = requests.map((request) => getRequestPath(request.id));
  const alerts = (await Promise.all(requestPaths.map((path) => listAlertsBySource(ctx, path)))).flat();
  const alertPaths = alerts.map(({ memberId, id }) => getAlertPath(memberId, id));
  return () => [...requestPaths, ...alertPaths].forEach((path) => tx.delete(family.ref(path)));
}

/**
 * Prepares to remove `member` from their household's `memberIds` and to delete their pending request. A household
 * with content that becomes empty is archived, and the requests to join it are deleted.
 */
export async function prepareHouseholdExit(ctx, tx, member) {
  const { family } = ctx;
  const household = member.householdId ? await family.get(`households/${member.householdId}`, tx) : null;
  const memberIds = household?.memberIds.filter((id) => id !== member.id);
  const archived = memberIds?.length === 0 && (await hasHouseholdContent(ctx, tx, household.id));
  const deleteRequests = await prepareRequestDeletion(
    ctx,
    tx,
    (request) => request.memberId === member.id || (archived && request.householdId === household.id),
  );
  return () => {
    deleteRequests();
    if (household) tx.update(family.ref(`households/${household.id}`), { memberIds, archived });
  };
}

/** Prepares to set `householdId` on each of `memberIds`, and on the plans that they pay for. */
async function prepareHouseholdIdUpdate(ctx, tx, memberIds, householdId) {
  const { plans } = await ctx.family.get('', tx);
  const isMoved = (plan) => memberIds.includes(plan.payerId);
  const updatedPlans = plans.map((plan) => (isMoved(plan) ? { ...plan, householdId } : plan));
  return () => {
    memberIds.forEach((id) => tx.update(ctx.family.ref(`members/${id}`), { householdId }));
    if (plans.some(isMoved)) writePlans(ctx, tx, updatedPlans);
  };
}

/** Moves `member` into `household`, or out of their current one if `household` is null. */
export async function moveMember(ctx, tx, member, household) {
  const exitHousehold = await prepareHouseholdExit(ctx, tx, member);
  const updateHouseholdId = await prepareHouseholdIdUpdate(ctx, tx, [member.id], household?.id ?? null);
  const exitChannel = await prepareHouseholdChannelExit(ctx, tx, member.householdId, [member.id]);
  exitHousehold();
  exitChannel();
  updateHouseholdId();
  if (household) {
    const memberIds = [...household.memberIds, member.id];
    tx.update(ctx.family.ref(`households/${household.id}`), { memberIds });
  }
}

/** Moves every member out of `household`, then archives it if it has content and deletes it otherwise. */
export async function deleteHousehold(ctx, tx, household) {
  const hasContent = await hasHouseholdContent(ctx, tx, household.id);
  const deleteRequests = await prepareRequestDeletion(
    ctx,
    tx,
    (request) => request.householdId === household.id,
  );
  const updateHouseholdId = await prepareHouseholdIdUpdate(ctx, tx, household.memberIds, null);
  const exitChannel = await prepareHouseholdChannelExit(ctx, tx, household.id, household.memberIds);
  deleteRequests();
  exitChannel();
  updateHouseholdId();
  const householdRef = ctx.family.ref(`households/${household.id}`);
  if (hasContent) tx.update(householdRef, { memberIds: [], archived: true });
  else tx.delete(householdRef);
}
