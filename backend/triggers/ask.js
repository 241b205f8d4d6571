import { isActive } from '@porchlight/core/permissions';
import { queryAnswersByMember } from '@porchlight/core/queries/ask';
import { deleteAnswers } from '../models/ask/answers.js';
import { redactAnswersByMember, redactAnswersBySource } from '../models/ask/redaction.js';

export default [
  {
    document: 'posts/{postId}',
    async run(ctx, { before, after, params: { postId } }) {
      if (before && before.audienceKey !== after?.audienceKey)
        await redactAnswersBySource(ctx, `posts/${postId}`);
    },
  },
  {
    document: 'events/{eventId}',
    async run(ctx, { before, after, params: { eventId } }) {
      const hasLostInvitee = before?.inviteeIds.some((memberId) => !after?.inviteeIds.includes(memberId));
      if (hasLostInvitee) await redactAnswersBySource(ctx, `events/${eventId}`);
    },
  },
  {
    document: 'tasks/{taskId}',
    async run(ctx, { before, after, params: { taskId } }) {
      if (before && before.assigneeId !== after?.assigneeId)
        await redactAnswersBySource(ctx, `tasks/${taskId}`);
    },
  },
  {
    document: 'members/{memberId}',
    async run(ctx, { before, after, params: { memberId } }) {
      if (!isActive(before)) return;
      if (!isActive(after)) await deleteAnswers(ctx, queryAnswersByMember(memberId));
      else if (before.householdId && before.householdId !== after.householdId)
        await redactAnswersByMember(ctx, memberId);
    },
  },
];
