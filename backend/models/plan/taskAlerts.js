import { getUtcMidnight } from '@porchlight/core/dateKeys';
import { isTaskDone } from '@porchlight/core/plan/tasks';
import { deleteAlertsBySource, notifyMembers } from '../alerts.js';

const dueDateFormat = new Intl.DateTimeFormat('en-US', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

const formatTitleAndDueDate = ({ title, dueAt }) =>
  dueAt ? `${title} · due ${dueDateFormat.format(getUtcMidnight(dueAt))}` : title;

/** Returns `{actorId, text}` for a change that warrants an alert, or null. */
function describeChange(before, after) {
  if (before?.assigneeId !== after.assigneeId) return { actorId: after.creatorId, text: 'gave you a task' };
  if (before.status !== after.status) {
    return {
      actorId: after.statusChangedBy,
      text: isTaskDone(after) ? 'finished a task' : 'reopened a task',
    };
  }
  if (before.title !== after.title || before.dueAt !== after.dueAt) {
    return { actorId: after.creatorId, text: 'changed your task' };
  }
  return null;
}

/** Sends or deletes the alerts for one write to a task. `changeId` is constant across retries of its trigger. */
export async function notifyTaskChange(ctx, { before, after, changeId }) {
  if (!after) {
    await deleteAlertsBySource(ctx, `tasks/${before.id}`);
    return;
  }
  const change = describeChange(before, after);
  if (!change) return;

  const sourcePath = `tasks/${after.id}`;
  const [current, actor] = await ctx.family.getAll([sourcePath, `members/${change.actorId}`]);
  if (!current || !actor) return;
  // Triggers run out of order, so access is checked against the current document.
  const hasAccess = (memberId) => [current.creatorId, current.assigneeId].includes(memberId);

  if (before && !hasAccess(before.assigneeId))
    await deleteAlertsBySource(ctx, sourcePath, [before.assigneeId]);
  await notifyMembers(ctx, {
    id: `task-changed-${changeId}`,
    kind: 'plan',
    recipientIds: [after.creatorId, after.assigneeId].filter(hasAccess),
    actorId: actor.id,
    title: `${actor.displayName} ${change.text}`,
    body: formatTitleAndDueDate(current),
    link: `/task/${after.id}`,
    sourcePath,
  });
}
