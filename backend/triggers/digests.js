import { isActive } from '@porchlight/core/permissions';
import { areQuotesOutdated } from '@porchlight/core/postActivity';
import { queryDigestsByActor, queryDigestsByMember } from '@porchlight/core/queries/digests';
import { deleteDocuments } from '../lib/batches.js';
import { runAll } from '../lib/runAll.js';
import { syncPostResponse } from '../models/digests/postResponses.js';
import { redactDigest, redactInaccessibleItems, revokeSource } from '../models/digests/redaction.js';
import { syncDigestSchedule } from '../models/digests/schedule.js';

const SCHEDULE_SETTINGS = ['digest', 'timeZone'];

const handleCommentChange = (ctx, { params: { postId, commentId } }) =>
  syncPostResponse(ctx, { type: 'comment', postId, sourcePath: `posts/${postId}/comments/${commentId}` });

const handleReactionChange = (ctx, { params: { postId, memberId } }) =>
  syncPostResponse(ctx, { type: 'reaction', postId, sourcePath: `posts/${postId}/reactions/${memberId}` });

async function handlePostChange(ctx, { before, after, params: { postId } }) {
  if (before && areQuotesOutdated(before, after)) await revokeSource(ctx, `posts/${postId}`);
}

async function handleEventChange(ctx, { before, after, params: { eventId } }) {
  const hasLostInvitee = before?.inviteeIds.some((memberId) => !after?.inviteeIds.includes(memberId));
  if (hasLostInvitee) await revokeSource(ctx, `events/${eventId}`);
}

async function handleTaskChange(ctx, { before, after, params: { taskId } }) {
  if (before && before.assigneeId !== after?.assigneeId) await revokeSource(ctx, `tasks/${taskId}`);
}

async function handleStatusChange(ctx, { before, after, params: { memberId } }) {
  if (before?.status === after?.status) return;
  await syncDigestSchedule(ctx, memberId);

  const { db, family } = ctx;
  const member = await family.get(`members/${memberId}`);
  if (isActive(member)) return;
  const ownDigests = await family.list(queryDigestsByMember(memberId));
  const ownDigestRefs = ownDigests.map(({ id }) => family.ref(`digests/${id}`));
  await deleteDocuments(db, ownDigestRefs);
  if (member?.status !== 'deleted') return;
  await runAll(await family.list(queryDigestsByActor(memberId)), ({ id }) =>
    redactDigest(ctx, id, ({ actorId }) => actorId === memberId),
  );
}

async function handleHouseholdChange(ctx, { before, after, params: { memberId } }) {
  if (!before?.householdId || !isActive(after) || before.householdId === after.householdId) return;
  const digests = await ctx.family.list(queryDigestsByMember(memberId));
  await runAll(digests, (digest) => redactInaccessibleItems(ctx, digest, digest.itemIds));
}

async function handleSettingsChange(ctx, { params: { memberId, name } }) {
  if (SCHEDULE_SETTINGS.includes(name)) await syncDigestSchedule(ctx, memberId);
}

export default [
  { document: 'members/{memberId}', run: handleStatusChange },
  { document: 'members/{memberId}', run: handleHouseholdChange },
  { document: 'members/{memberId}/settings/{name}', run: handleSettingsChange },
  { document: 'posts/{postId}', run: handlePostChange },
  { document: 'posts/{postId}/comments/{commentId}', run: handleCommentChange },
  { document: 'posts/{postId}/reactions/{memberId}', run: handleReactionChange },
  { document: 'events/{eventId}', run: handleEventChange },
  { document: 'tasks/{taskId}', run: handleTaskChange },
];
