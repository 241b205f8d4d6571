import pMap from 'p-map';
import { FINAL_PURGE_DELAY_MS } from '@porchlight/core/account';
import { queryAllMedia, queryDataExports } from '@porchlight/core/queries/account';
import { plainDocument } from '@porchlight/core/stored';
import { MINUTE } from '@porchlight/core/time';
import { inFamily } from '../../lib/context.js';
import { runAll } from '../../lib/runAll.js';
import { removeAllImportObjects } from '../imports/purge.js';
import { deleteObjects } from '../media.js';
import { deleteDataExport } from './dataExports.js';
import { DELETION_POLICIES } from './deletionPolicies.js';

// Exceeds the sweep's 540 s timeout, so two passes over the same record never overlap.
const LEASE_MS = 10 * MINUTE;

const listSteps = (scope) => Object.values(DELETION_POLICIES).flatMap((policy) => policy[scope] ?? []);

/** Runs `callback` for each of `items` in order. A failure does not skip the rest; all are thrown at the end. */
const runSequentially = (items, callback) => pMap(items, callback, { concurrency: 1, stopOnError: false });

/** Deletes the data of `uid` that is outside any family. */
export const runAccountSteps = (ctx, uid) =>
  runSequentially(listSteps('accountSteps'), (step) => step(inFamily(ctx, null), uid));

async function runFamilySteps(ctx, uid) {
  const isFamilyPurged = !(await ctx.family.get(`members/${uid}`));
  if (isFamilyPurged) return;
  await runSequentially(listSteps('familySteps'), (step) => step(ctx, uid));
}

/**
 * Leases the deleted account or family at `path` and calls `purge(record)`. The first pass schedules the final one,
 * which deletes the record. After an error or a timeout, the pass runs again on the remaining data when the lease ends.
 */
async function runPurgePass({ db, root, now }, path, purge) {
  const record = await db.runTransaction(async (tx) => {
    const current = await root.get(path, tx);
    if (!current || current.purgeDueAt > now) return null;
    tx.update(root.ref(path), { purgeDueAt: new Date(now + LEASE_MS) });
    return current;
  });
  if (!record) return;

  await purge(record);
  if (record.isFirstPassDone) await root.ref(path).delete();
  else
    await root.ref(path).update({ isFirstPassDone: true, purgeDueAt: new Date(now + FINAL_PURGE_DELAY_MS) });
}

export function purgeAccount(ctx, uid) {
  return runPurgePass(ctx, `accounts/${uid}`, async ({ familyIds }) => {
    await runAccountSteps(ctx, uid);
    await runSequentially(familyIds, (familyId) => runFamilySteps(inFamily(ctx, familyId), uid));
  });
}

// The object store cannot be listed, so each object is deleted before the record that holds its key.
async function deleteFamilyObjects(ctx) {
  const { family } = ctx;
  for await (const page of family.pages(queryAllMedia())) {
    await runAll(page, async (snapshot) => {
      await deleteObjects(ctx, plainDocument(snapshot));
      await snapshot.ref.delete();
    });
  }
  await runAll(await family.list(queryDataExports()), ({ id }) => deleteDataExport(ctx, id));
  await removeAllImportObjects(ctx);
}

export function purgeFamily(ctx) {
  const familyRef = ctx.family.ref();
  return runPurgePass(ctx, familyRef.path, async () => {
    await deleteFamilyObjects(ctx);
    for (const collection of await familyRef.listCollections()) await ctx.db.recursiveDelete(collection);
  });
}
