import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { createDataExport, signArchiveUrl } from '../models/account/dataExports.js';
import { deleteAccount, leaveFamily, listDeletedUids } from '../models/account/deletion.js';

const confirmationInput = z.object({ isFamilyDeletionConfirmed: z.boolean().default(false) });

export default {
  'account.delete': { access: 'account', input: confirmationInput, run: deleteAccount },

  // For a device that was offline during a deletion: it holds that account's data, and can no longer authenticate.
  'account.listDeleted': {
    access: 'anyone',
    input: z.object({ uids: z.array(idField).max(100) }),
    rate: { limit: 100, minutes: 60 },
    run: async (ctx, { uids }) => ({ deletedUids: await listDeletedUids(ctx, uids) }),
  },

  'family.leave': { access: 'member', input: confirmationInput, run: leaveFamily },

  'dataExport.create': {
    access: 'member',
    input: z.object({}),
    rate: { limit: 5, minutes: 60 },
    run: createDataExport,
  },

  'dataExport.getUrl': {
    access: 'member',
    input: z.object({ index: z.int().nonnegative() }),
    run: signArchiveUrl,
  },
};
