import { randomBytes } from 'node:crypto';
import { RUNNING_STATUSES } from '@porchlight/core/imports';
import { queryUnfinishedImports } from '@porchlight/core/queries/imports';
import { refuseUnless } from '@porchlight/core/refusal';
import { MINUTE } from '@porchlight/core/time';

// An import's `dueAt` is a lease: the sweep resumes the import once it has passed. It exceeds the functions'
// 540-second timeout, so two workers never run the same import.
const LEASE_MS = 10 * MINUTE;
const ID_SUFFIX_LENGTH = 8;

export const getImportPath = (importId) => `imports/${importId}`;
export const getLeaseExpiry = ({ now }) => new Date(now + LEASE_MS);

// Tree summaries have no `importId`, so the ids of imported records end with a prefix of it.
const getIdSuffix = (importId) => `-${importId.slice(0, ID_SUFFIX_LENGTH)}`;
export const createRecordId = (importId) => randomBytes(9).toString('base64url') + getIdSuffix(importId);
export const isFromImport = (record, importId) => record.id.endsWith(getIdSuffix(importId));

/** Returns the import document. Refuses with `importStatusChanged` unless its status is one of `statuses`. */
export async function requireImport({ family }, importId, statuses, tx) {
  const record = await family.get(getImportPath(importId), tx);
  refuseUnless(statuses.includes(record?.status), 'importStatusChanged');
  return record;
}

/** Sets `fields` on the import, provided that its status is one of `statuses`. */
export function updateImport(ctx, importId, statuses, fields) {
  return ctx.db.runTransaction(async (tx) => {
    await requireImport(ctx, importId, statuses, tx);
    tx.update(ctx.family.ref(getImportPath(importId)), fields);
  });
}

/** Refuses with `importBusy` while an import or undo runs. Imports in review are read too, to serialize their starts. */
export async function requireNoRunningImport({ family }, tx) {
  const records = await family.list(queryUnfinishedImports(), tx);
  refuseUnless(!records.some(({ status }) => RUNNING_STATUSES.includes(status)), 'importBusy');
}

/** Returns the ids of the documents that match the catalogue `entry`, without transferring their fields. */
export async function listDocumentIds({ family }, entry) {
  const { docs } = await family.query(entry).select().get();
  return docs.map(({ id }) => id);
}
