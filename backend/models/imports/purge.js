import { DRAFT_STATUSES } from '@porchlight/core/imports';
import { queryGroupImportsByMember, queryImports, queryTreeExports } from '@porchlight/core/queries/imports';
import { deleteDocuments } from '../../lib/batches.js';
import { runAll } from '../../lib/runAll.js';
import { removeImportObjects } from './files.js';
import { cancelImport } from './gedcomImport.js';
import { listDocumentIds } from './records.js';
import { deleteTreeExport } from './treeExport.js';

/** Deletes the address lists and the unstarted uploads of `memberId`. Imported persons belong to the family. */
export async function purgeImportsByMember(ctx, memberId) {
  const { docs } = await ctx.family.query(queryGroupImportsByMember(memberId)).select().get();
  const refs = docs.map(({ ref }) => ref);
  await deleteDocuments(ctx.db, refs);
  const drafts = (await ctx.family.list(queryImports())).filter(
    ({ createdBy, status }) => createdBy === memberId && DRAFT_STATUSES.includes(status),
  );
  await runAll(drafts, ({ id }) => cancelImport(ctx, { importId: id }));
}

/** Removes the family's import and export files from the object store. Call it before deleting the family. */
export async function removeAllImportObjects(ctx) {
  await runAll(await listDocumentIds(ctx, queryImports()), (importId) => removeImportObjects(ctx, importId));
  await runAll(await listDocumentIds(ctx, queryTreeExports()), (exportId) => deleteTreeExport(ctx, exportId));
}
