import { RUNNING_STATUSES } from '../imports.js';
import { timeAt } from '../stored.js';
import { dueInAnyFamily } from './parts/filters.js';

export const queryImports = () => ({ from: 'imports', orderBy: [['createdAt', 'desc']] });
export const queryImportById = (importId) => ({ doc: `imports/${importId}` });
export const queryDueImports = (now) => dueInAnyFamily('imports', 'dueAt', now);
export const queryUnfinishedImports = () => ({
  from: 'imports',
  where: [['status', 'in', ['review', ...RUNNING_STATUSES]]],
});

export const queryPersonsByImport = (importId) => ({
  from: 'persons',
  where: [['importId', '==', importId]],
});
export const queryRelationsByImport = (importId) => ({
  from: 'relations',
  where: [['importId', '==', importId]],
});
export const queryPersonsByLastMerge = (importId) => ({
  from: 'persons',
  where: [['lastMergeImportId', '==', importId]],
});
export const queryMergedPersons = () => ({ from: 'persons', where: [['lastMergeImportId', '>', '']] });
export const queryEditedPersons = () => ({ from: 'persons', where: [['editedAt', '>', timeAt(0)]] });
export const queryEditedRelations = () => ({ from: 'relations', where: [['editedAt', '>', timeAt(0)]] });
export const queryAllStories = () => ({ from: 'stories' });

export const queryTreeExports = () => ({ from: 'treeExports' });
export const queryDueTreeExports = (now) => dueInAnyFamily('treeExports', 'dueAt', now);

export const queryGroupImportsByMember = (memberId) => ({
  from: `members/${memberId}/groupImports`,
  orderBy: [['createdAt', 'desc']],
});
export const queryGroupImportById = (memberId, importId) => ({
  doc: `members/${memberId}/groupImports/${importId}`,
});
export const queryDueGroupImports = (now) => dueInAnyFamily('groupImports', 'dueAt', now);
