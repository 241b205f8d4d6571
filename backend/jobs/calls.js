import { queryDueCalls } from '@porchlight/core/queries/calls';
import { runAll } from '../lib/runAll.js';
import { deleteAlertsBySource } from '../models/alerts.js';
import { getCallPath, updateActiveCall } from '../models/calls.js';

/** Expires an active call's seats and invitations, or deletes an ended call whose retention period is over. */
async function processDueCall(ctx, { id, status }) {
  if (status === 'active') {
    await updateActiveCall(ctx, id, (call) => call);
  } else {
    await deleteAlertsBySource(ctx, getCallPath(id));
    await ctx.db.recursiveDelete(ctx.family.ref(getCallPath(id)));
  }
}

export default {
  expireCalls: {
    due: queryDueCalls,
    run: (ctx, dueCalls) => runAll(dueCalls, (call) => processDueCall(ctx, call)),
  },
};
