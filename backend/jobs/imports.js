import { queryDueGroupImports, queryDueImports, queryDueTreeExports } from '@porchlight/core/queries/imports';
import { createExpiryJob } from '../lib/batches.js';
import { runAll } from '../lib/runAll.js';
import { deleteTreeExport } from '../models/imports/treeExport.js';
import { resumeImport } from '../models/imports/worker.js';

export default {
  dueImports: {
    due: queryDueImports,
    run: (ctx, imports) => runAll(imports, ({ id }) => resumeImport(ctx, id)),
  },
  expiredTreeExports: {
    due: queryDueTreeExports,
    run: (ctx, treeExports) => runAll(treeExports, ({ id }) => deleteTreeExport(ctx, id)),
  },
  expiredGroupImports: createExpiryJob(queryDueGroupImports),
};
