import { writeGedcom } from '@porchlight/core/gedcom';
import { HOUR } from '@porchlight/core/time';
import { writeObject } from '../../lib/objects.js';
import { loadFullTree } from './fullTree.js';

const FILE_NAME = 'family-tree.ged';
const URL_LIFETIME_SECONDS = 900;

const getExportKey = (familyId, exportId) => `families/${familyId}/treeExports/${exportId}.ged`;

/** Returns the family's published tree as the bytes of a GEDCOM 5.5.1 file. */
export async function buildGedcomExport(ctx) {
  return writeGedcom(await loadFullTree(ctx));
}

/** Stores a GEDCOM export for one hour. Returns `{url, fileName}` for its download. */
export async function createTreeExport(ctx) {
  const { family, services, now } = ctx;
  const content = await buildGedcomExport(ctx);
  const exportId = family.newId();
  const key = getExportKey(family.id, exportId);
  const url = await services.objects.signRead(key, { seconds: URL_LIFETIME_SECONDS, saveAs: FILE_NAME });
  // The record precedes the object, so that the expiry job finds every object.
  await family.ref(`treeExports/${exportId}`).create({ dueAt: new Date(now + HOUR) });
  await writeObject(ctx, key, content, 'application/octet-stream');
  return { url, fileName: FILE_NAME };
}

export async function deleteTreeExport({ family, services }, exportId) {
  await services.objects.remove(getExportKey(family.id, exportId));
  await family.ref(`treeExports/${exportId}`).delete();
}
