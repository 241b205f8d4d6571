import { readableKeys } from '../../audience.js';
import { timeAt } from '../../stored.js';

/** The filter that the rules can prove for anything with an audience. */
export const visibleTo = (member) => ({
  or: [
    ['audienceKey', 'in', readableKeys(member)],
    ['authorId', '==', member.id],
  ],
});

/** What a job sweeps: documents of every family whose time has come. */
export const dueInAnyFamily = (from, field, now) => ({
  scope: 'group',
  from,
  where: [[field, '<=', timeAt(now)]],
  orderBy: [[field, 'asc']],
});
