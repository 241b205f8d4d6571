import { isActive } from '../permissions.js';

export const TASK_STATUSES = ['open', 'done'];

/** A task is visible to its creator and its assignee only, even when it references an event. */
export const canSeeTask = (task, member) =>
  Boolean(task) && isActive(member) && [task.creatorId, task.assigneeId].includes(member.id);

export const isTaskDone = (task) => task.status === 'done';

/** `task.dueAt` is a date key or null, and `today` is the reader's date key. */
export const isTaskOverdue = (task, today) => !isTaskDone(task) && task.dueAt !== null && task.dueAt < today;
