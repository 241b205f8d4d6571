import { readGedcom } from '@porchlight/core/gedcom';
import { hasOversizedField } from '@porchlight/core/gedcom/merge';
import { refuseUnless } from '@porchlight/core/refusal';
import { readObject, writeObject } from '../../lib/objects.js';

const OBJECT_NAMES = ['source', 'duplicates', 'merges', 'plan'];

/** Returns the object key of one of an import's `OBJECT_NAMES`. */
export const getImportKey = ({ family }, importId, name) =>
  `families/${family.id}/imports/${importId}/${name}`;

/** Returns the parsed object `name` of the import, or null if it does not exist. */
export async function readImportJson(ctx, importId, name) {
  const content = await readObject(ctx, getImportKey(ctx, importId, name));
  return content && JSON.parse(content);
}

/** Stores `value` as the object `name` of the import, replacing any previous version. */
export async function writeImportJson(ctx, importId, name, value) {
  const key = getImportKey(ctx, importId, name);
  await ctx.services.objects.remove(key);
  await writeObject(ctx, key, Buffer.from(JSON.stringify(value)), 'application/json');
}

export function removeImportObjects(ctx, importId) {
  return Promise.all(
    OBJECT_NAMES.map((name) => ctx.services.objects.remove(getImportKey(ctx, importId, name))),
  );
}

/** Returns the `readGedcom` result for the uploaded file. Refuses a file that is missing or has no persons. */
export async function readSourceFile(ctx, importId, codePage) {
  const bytes = await readObject(ctx, getImportKey(ctx, importId, 'source'));
  refuseUnless(bytes, 'importFileMissing');
  const file = readGedcom(bytes, { codePage });
  refuseUnless(file.persons.length > 0, 'gedcomNobodyFound');
  const count = file.persons.filter(hasOversizedField).length;
  return count > 0 ? { ...file, notices: [...file.notices, { code: 'truncatedText', count }] } : file;
}
