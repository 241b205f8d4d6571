import { expectSuccess } from '../backend/services/settings.js';

/** Uploads `content`, the bytes of a GEDCOM file, as `admin`. Returns the import's id. */
export async function uploadGedcomAs(admin, content, fileName = 'family.ged') {
  const { importId, url, headers } = await admin.act('import.create', { fileName, bytes: content.length });
  expectSuccess('object store', await fetch(url, { method: 'PUT', headers, body: content }));
  return importId;
}

/** Uploads and previews `content` as `admin`. Returns the preview with its `importId` and `duplicates`. */
export async function previewGedcomAs(admin, content, fileName) {
  const importId = await uploadGedcomAs(admin, content, fileName);
  const { duplicatesUrl, ...preview } = await admin.act('import.preview', { importId });
  const duplicates = duplicatesUrl ? await (await fetch(duplicatesUrl)).json() : [];
  return { ...preview, importId, duplicates };
}

/** Imports `content` as `admin`, with the accepted `merges`. Returns the import's id. */
export async function importGedcomAs(admin, content, merges = []) {
  const { importId } = await previewGedcomAs(admin, content);
  await admin.act('import.start', { importId, merges });
  return importId;
}
