import { FieldValue } from 'firebase-admin/firestore';
import { buildMergeRevert } from '@porchlight/core/gedcom/merge';
import { DRAFT_STATUSES } from '@porchlight/core/imports';
import {
  queryPersonsByImport,
  queryPersonsByLastMerge,
  queryRelationsByImport,
} from '@porchlight/core/queries/imports';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { splitIntoChunks } from '../../lib/batches.js';
import { logAdminAction } from '../adminActions.js';
import { loadTree, publishTreeChanges, writeTreeDocuments } from '../tree/index.js';
import { readImportJson, removeImportObjects, writeImportJson } from './files.js';
import { getImportPath, getLeaseExpiry, listDocumentIds } from './records.js';
import { buildPlan, listSteps, patchPersons } from './steps.js';

export const ATTEMPTS_MAX = 5;
const REVERTS_PER_TRANSACTION = 500;

async function loadPlan(ctx, record) {
  const storedPlan = await readImportJson(ctx, record.id, 'plan');
  if (storedPlan) return storedPlan;
  const plan = await buildPlan(ctx, record);
  await writeImportJson(ctx, record.id, 'plan', plan);
  return plan;
}

async function runRemainingSteps(ctx, record) {
  refuseUnless(record.isPublished || record.attemptCount <= ATTEMPTS_MAX, 'importInterrupted');
  const plan = await loadPlan(ctx, record);
  const steps = listSteps(ctx, record.id, plan);
  for (let index = record.completedStepCount; index < steps.length; index += 1) {
    await steps[index]({ completedStepCount: index + 1, stepCount: steps.length });
  }
  const batch = ctx.db.batch();
  batch.update(ctx.family.ref(getImportPath(record.id)), { status: 'imported', report: plan.report });
  logAdminAction({ ...ctx, uid: record.startedBy }, batch, 'treeImported');
  await batch.commit();
}

/** Moves the import from `importing` to `imported`, or to `failed` on a refusal before publication. */
async function completeImport(ctx, record) {
  const path = getImportPath(record.id);
  try {
    await runRemainingSteps(ctx, record);
  } catch (error) {
    if (!(error instanceof Refusal) || (await ctx.family.get(path)).isPublished) throw error;
    const { reason, values } = error;
    await ctx.family.ref(path).update({ status: 'failed', failure: { reason, values } });
  }
}

async function revertMerges(ctx, importId) {
  const personIds = await listDocumentIds(ctx, queryPersonsByLastMerge(importId));
  for (const group of splitIntoChunks(personIds, REVERTS_PER_TRANSACTION)) {
    await publishTreeChanges(ctx, async (snapshot, tx) => ({
      persons: await patchPersons(ctx, snapshot, tx, group, buildMergeRevert),
    }));
  }
}

/** Deletes the import's person and relation documents that the published tree does not contain. */
async function deleteUnpublishedDocuments(ctx, importId) {
  async function listUnpublishedIds(entry, publishedRecords) {
    const publishedIds = new Set(publishedRecords.map(({ id }) => id));
    return (await listDocumentIds(ctx, entry)).filter((id) => !publishedIds.has(id));
  }
  const { persons, relations } = await loadTree(ctx);
  await writeTreeDocuments(ctx, {
    deletedPersonIds: await listUnpublishedIds(queryPersonsByImport(importId), persons),
    deletedRelationIds: await listUnpublishedIds(queryRelationsByImport(importId), relations),
  });
}

/** Deletes what a finished import no longer needs, and releases its lease. */
async function cleanUpImport(ctx, { id: importId, status }) {
  const importRef = ctx.family.ref(getImportPath(importId));
  if (status === 'undoing') await revertMerges(ctx, importId);
  if (status === 'undoing' || status === 'failed') await deleteUnpublishedDocuments(ctx, importId);
  await removeImportObjects(ctx, importId);
  if (status === 'cancelled') await importRef.delete();
  else
    await importRef.update({ dueAt: FieldValue.delete(), ...(status === 'undoing' && { status: 'undone' }) });
}

/** Does the outstanding work of an import whose lease the caller holds. After an error, the next sweep retries. */
export async function processImport(ctx, importId) {
  const path = getImportPath(importId);
  try {
    const record = await ctx.family.get(path);
    if (record.status === 'importing') await completeImport(ctx, record);
    await cleanUpImport(ctx, await ctx.family.get(path));
  } catch (error) {
    await ctx.family.ref(path).update({ dueAt: new Date(ctx.now) });
    throw error;
  }
}

/** Takes the lease of a due import and processes it. An import that was never started is cancelled. */
export async function resumeImport(ctx, importId) {
  const { db, family, now } = ctx;
  const path = getImportPath(importId);
  const hasLease = await db.runTransaction(async (tx) => {
    const record = await family.get(path, tx);
    if (!record?.dueAt || record.dueAt > now) return false;
    tx.update(family.ref(path), {
      status: DRAFT_STATUSES.includes(record.status) ? 'cancelled' : record.status,
      attemptCount: FieldValue.increment(1),
      dueAt: getLeaseExpiry(ctx),
    });
    return true;
  });
  if (hasLease) await processImport(ctx, importId);
}
