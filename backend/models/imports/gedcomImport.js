import { CODE_PAGES } from '@porchlight/core/gedcom';
import { refuseIfTooLarge } from '@porchlight/core/gedcom/limits';
import { buildPreview } from '@porchlight/core/gedcom/preview';
import { DRAFT_STATUSES } from '@porchlight/core/imports';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { excerpt } from '@porchlight/core/text';
import { DAY } from '@porchlight/core/time';
import { runAdminTransaction } from '../adminActions.js';
import { getImportKey, readSourceFile, writeImportJson } from './files.js';
import { loadFullTree } from './fullTree.js';
import {
  getImportPath,
  getLeaseExpiry,
  requireImport,
  requireNoRunningImport,
  updateImport,
} from './records.js';
import { processImport } from './worker.js';

export const DRAFT_LIFETIME_MS = 7 * DAY;
const URL_LIFETIME_SECONDS = 900;

/** Creates an import. Returns `{importId, url, headers}` for the PUT of its file. */
export async function createImport(ctx, { fileName, bytes }) {
  const { family, services, uid, now } = ctx;
  refuseUnless(bytes > 0, 'fileEmpty');
  refuseIfTooLarge(bytes);
  const importId = family.newId();
  const upload = await services.objects.signUpload(getImportKey(ctx, importId, 'source'), {
    bytes,
    contentType: 'application/octet-stream',
    seconds: URL_LIFETIME_SECONDS,
  });
  await family.ref(getImportPath(importId)).create({
    fileName: excerpt(fileName),
    status: 'uploading',
    codePage: null,
    createdBy: uid,
    createdAt: new Date(now),
    dueAt: new Date(now + DRAFT_LIFETIME_MS),
  });
  return { importId, ...upload };
}

async function closeDraft(ctx, importId, fields) {
  await updateImport(ctx, importId, DRAFT_STATUSES, { ...fields, dueAt: getLeaseExpiry(ctx) });
  await processImport(ctx, importId);
}

export const cancelImport = (ctx, { importId }) => closeDraft(ctx, importId, { status: 'cancelled' });

/** Returns `readSourceFile`. If the reader refuses the file, marks the import as failed and rethrows. */
async function validateSourceFile(ctx, importId, codePage) {
  try {
    return await readSourceFile(ctx, importId, codePage);
  } catch (error) {
    const { reason, values } = error;
    // A missing file may still be uploading.
    if (error instanceof Refusal && reason !== 'importFileMissing')
      await closeDraft(ctx, importId, { status: 'failed', failure: { reason, values } });
    throw error;
  }
}

/**
 * Returns the `buildPreview` result for the uploaded file, and stores `codePage` for the import. The duplicates can
 * exceed a function's response limit, so they are served from `duplicatesUrl`.
 */
export async function previewImport(ctx, { importId, ...input }) {
  const record = await requireImport(ctx, importId, DRAFT_STATUSES);
  const codePage = input.codePage ?? record.codePage;
  const file = await validateSourceFile(ctx, importId, codePage);
  const { duplicates, ...preview } = buildPreview(file, await loadFullTree(ctx));
  const dueAt = new Date(ctx.now + DRAFT_LIFETIME_MS);
  await updateImport(ctx, importId, DRAFT_STATUSES, { status: 'review', codePage, dueAt });

  let duplicatesUrl = null;
  if (duplicates.length > 0) {
    await writeImportJson(ctx, importId, 'duplicates', duplicates);
    const key = getImportKey(ctx, importId, 'duplicates');
    duplicatesUrl = await ctx.services.objects.signRead(key, { seconds: URL_LIFETIME_SECONDS });
  }
  return { ...preview, duplicatesUrl, codePages: CODE_PAGES };
}

/** Runs a previewed import with the accepted `merges`. Its outcome is the import document's `status`. */
export async function startImport(ctx, { importId, merges }) {
  await requireImport(ctx, importId, ['review']);
  await writeImportJson(ctx, importId, 'merges', merges);
  await runAdminTransaction(ctx, async (tx) => {
    await requireNoRunningImport(ctx, tx);
    await requireImport(ctx, importId, ['review'], tx);
    tx.update(ctx.family.ref(getImportPath(importId)), {
      status: 'importing',
      startedBy: ctx.uid,
      attemptCount: 1,
      completedStepCount: 0,
      isPublished: false,
      dueAt: getLeaseExpiry(ctx),
    });
  });
  await processImport(ctx, importId);
}
