import {
  queryAccountsDueForPurge,
  queryDueDataExports,
  queryFamiliesDueForPurge,
} from '@porchlight/core/queries/account';
import { runAll } from '../lib/runAll.js';
import { processDueExport } from '../models/account/dataExports.js';
import { purgeAccount, purgeFamily } from '../models/account/purge.js';

export default {
  purgeAccounts: {
    due: queryAccountsDueForPurge,
    run: (ctx, accounts) => runAll(accounts, ({ id }) => purgeAccount(ctx, id)),
  },
  purgeFamilies: { due: queryFamiliesDueForPurge, run: purgeFamily },
  dueDataExports: {
    due: queryDueDataExports,
    run: (ctx, dataExports) => runAll(dataExports, ({ id }) => processDueExport(ctx, id)),
  },
};
