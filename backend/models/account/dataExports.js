import { EXPORT_RETENTION_DAYS, getDataExportPath } from '@porchlight/core/account';
import { queryMediaByOwner } from '@porchlight/core/queries/account';
import { refuseUnless } from '@porchlight/core/refusal';
import { DAY, MINUTE } from '@porchlight/core/time';
import { deleteAlertsBySource, notifyMembers } from '../alerts.js';
import { writeArchive } from './exportArchive.js';

// `dataExports/{memberId}` is `{exportId, status: preparing | ready | failed, archives: [{bytes}], cursor,
// attemptCount, createdAt, dueAt}`. `dueAt` is the end of the lease while preparing, and otherwise the expiry.

// Exceeds the 540 s function timeout, so two attempts never overlap.
const LEASE_MS = 10 * MINUTE;
const ATTEMPT_COUNT_MAX = 3;
const URL_LIFETIME_SECONDS = 900;
const INLINE_FILE_COUNT_MAX = 100;
const INLINE_BYTES_MAX = 100e6;

const getArchiveKey = (family, exportId, index) =>
  `families/${family.id}/dataExports/${exportId}/${index}.zip`;
const getExpiryDate = (nowMs) => new Date(nowMs + EXPORT_RETENTION_DAYS * DAY);

async function removeArchives({ family, services }, { exportId, archives }) {
  // Includes the index after the last recorded archive, which an interrupted attempt may have stored.
  for (let index = 0; index <= archives.length; index += 1) {
    await services.objects.remove(getArchiveKey(family, exportId, index));
  }
}

/** Calls `write(tx, ref)` and returns true, unless `dataExport` has been deleted or replaced since it was read. */
function writeIfCurrent({ db, family }, dataExport, write) {
  const path = getDataExportPath(dataExport.id);
  return db.runTransaction(async (tx) => {
    const isCurrent = (await family.get(path, tx))?.exportId === dataExport.exportId;
    if (isCurrent) write(tx, family.ref(path));
    return isCurrent;
  });
}

async function discardDataExport(ctx, dataExport) {
  await removeArchives(ctx, dataExport);
  await deleteAlertsBySource(ctx, getDataExportPath(dataExport.id));
  await writeIfCurrent(ctx, dataExport, (tx, ref) => tx.delete(ref));
}

/** Deletes the export of `memberId` and its archives, if there is one. */
export async function deleteDataExport(ctx, memberId) {
  const dataExport = await ctx.family.get(getDataExportPath(memberId));
  if (dataExport) await discardDataExport(ctx, dataExport);
}

/** Builds the next archive of `dataExport`, whose lease the caller holds. Returns true if the export is now ready. */
async function buildNextArchive(ctx, dataExport) {
  const { id: memberId, exportId, archives, cursor } = dataExport;
  const key = getArchiveKey(ctx.family, exportId, archives.length);
  const { bytes, nextCursor } = await writeArchive(ctx, { memberId, key, cursor });
  const isReady = nextCursor === null;
  const isSaved = await writeIfCurrent(ctx, dataExport, (tx, ref) =>
    tx.update(ref, {
      status: isReady ? 'ready' : 'preparing',
      archives: [...archives, { bytes }],
      cursor: nextCursor,
      attemptCount: 0,
      dueAt: isReady ? getExpiryDate(ctx.now) : new Date(ctx.now),
    }),
  );
  if (!isSaved) await removeArchives(ctx, dataExport);
  return isSaved && isReady;
}

async function isSmallExport({ family, uid }) {
  const records = await family.list({ ...queryMediaByOwner(uid), limit: INLINE_FILE_COUNT_MAX + 1 });
  const totalBytes = records.reduce((sum, { bytes }) => sum + bytes, 0);
  return records.length <= INLINE_FILE_COUNT_MAX && totalBytes <= INLINE_BYTES_MAX;
}

/** Starts an export for the caller, unless one is being prepared. A small export is ready when this returns. */
export async function createDataExport(ctx) {
  const { db, family, uid, now } = ctx;
  const path = getDataExportPath(uid);
  const previousExport = await family.get(path);
  if (previousExport && previousExport.status !== 'preparing') await discardDataExport(ctx, previousExport);

  const isInline = await isSmallExport(ctx);
  const fields = {
    exportId: family.newId(),
    status: 'preparing',
    archives: [],
    cursor: null,
    attemptCount: 0,
    createdAt: new Date(now),
    dueAt: new Date(isInline ? now + LEASE_MS : now),
  };
  const isCreated = await db.runTransaction(async (tx) => {
    if (await family.get(path, tx)) return false;
    tx.create(family.ref(path), fields);
    return true;
  });
  if (!isCreated || !isInline) return;

  const dataExport = { id: uid, ...fields };
  try {
    await buildNextArchive(ctx, dataExport);
  } catch (error) {
    await markFailed(ctx, dataExport);
    throw error;
  }
}

function markFailed(ctx, dataExport) {
  return writeIfCurrent(ctx, dataExport, (tx, ref) =>
    tx.update(ref, { status: 'failed', dueAt: getExpiryDate(ctx.now) }),
  );
}

function notifyOwner(ctx, { id: memberId, exportId }, content) {
  return notifyMembers(ctx, {
    ...content,
    id: `data-export-${exportId}`,
    kind: 'help',
    recipientIds: [memberId],
    link: '/settings/download',
    sourcePath: getDataExportPath(memberId),
  });
}

/** Leases the export of `memberId` and returns it, or returns null if it is not due. */
function leaseDueExport({ db, family, now }, memberId) {
  const path = getDataExportPath(memberId);
  return db.runTransaction(async (tx) => {
    const dataExport = await family.get(path, tx);
    if (!dataExport || dataExport.dueAt > now) return null;
    tx.update(family.ref(path), {
      attemptCount: dataExport.attemptCount + 1,
      dueAt: new Date(now + LEASE_MS),
    });
    return dataExport;
  });
}

/** Deletes the export of `memberId` if it has expired, and otherwise builds its next archive. */
export async function processDueExport(ctx, memberId) {
  const dataExport = await leaseDueExport(ctx, memberId);
  if (!dataExport) return;
  if (dataExport.status !== 'preparing') {
    await discardDataExport(ctx, dataExport);
  } else if (dataExport.attemptCount >= ATTEMPT_COUNT_MAX) {
    await markFailed(ctx, dataExport);
    await notifyOwner(ctx, dataExport, {
      title: 'Your download could not be prepared',
      body: 'Please try again.',
    });
  } else if (await buildNextArchive(ctx, dataExport)) {
    const body = `You can save it for the next ${EXPORT_RETENTION_DAYS} days.`;
    await notifyOwner(ctx, dataExport, { title: 'Your download is ready', body });
  }
}

/** Returns `{url, fileName}` for the archive at `index` of the caller's export. */
export async function signArchiveUrl({ family, services, uid }, { index }) {
  const dataExport = await family.get(getDataExportPath(uid));
  refuseUnless(dataExport?.status === 'ready' && index < dataExport.archives.length, 'exportUnavailable');
  const archiveCount = dataExport.archives.length;
  const fileName = archiveCount === 1 ? 'porchlight.zip' : `porchlight-${index + 1}-of-${archiveCount}.zip`;
  const key = getArchiveKey(family, dataExport.exportId, index);
  return {
    url: await services.objects.signRead(key, { seconds: URL_LIFETIME_SECONDS, saveAs: fileName }),
    fileName,
  };
}
