import { queryActiveAdmins } from '@porchlight/core/queries/family';
import { getLinkedMemberIds } from '@porchlight/core/tree/access';
import { getFullName } from '@porchlight/core/tree/person';
import { notifyMembers } from '../alerts.js';

function notifyAboutPerson(ctx, person, { id, recipientIds, body }) {
  return notifyMembers(ctx, {
    id,
    kind: 'request',
    recipientIds,
    actorId: ctx.uid,
    title: 'Family tree',
    body,
    link: `/person/${encodeURIComponent(person.id)}`,
    sourcePath: `persons/${person.id}`,
  });
}

/** Alerts the members ever linked to each person that `personDiffs` (`[{before, after}]`) marks as deceased. */
export async function notifyDeathRecorded(ctx, editId, personDiffs) {
  for (const { before, after } of personDiffs) {
    if (!after?.deceased || before?.deceased || getLinkedMemberIds(after).length === 0) continue;
    await notifyAboutPerson(ctx, after, {
      id: `tree-death-${editId}`,
      recipientIds: getLinkedMemberIds(after),
      body: `${ctx.member.displayName} marked ${getFullName(after)} as having died.`,
    });
  }
}

export function notifyMemberUnlinked(ctx, person) {
  return notifyAboutPerson(ctx, person, {
    id: `tree-unlink-${person.memberId}-${ctx.now}`,
    recipientIds: [person.memberId],
    body: `${ctx.member.displayName} unlinked your account from ${getFullName(person)}.`,
  });
}

export async function notifyClaimRequested(ctx, person) {
  const admins = await ctx.family.list(queryActiveAdmins());
  await notifyAboutPerson(ctx, person, {
    id: `tree-claim-${ctx.uid}-${ctx.now}`,
    recipientIds: admins.map(({ id }) => id),
    body: `${ctx.member.displayName} says they are ${getFullName(person)}. Is that right?`,
  });
}

export function notifyClaimAnswered(ctx, person, { memberId, isApproved }) {
  const answer = isApproved ? 'confirmed' : 'did not confirm';
  return notifyAboutPerson(ctx, person, {
    id: `tree-answer-${memberId}-${ctx.now}`,
    recipientIds: [memberId],
    body: `${ctx.member.displayName} ${answer} that you are ${getFullName(person)}.`,
  });
}
