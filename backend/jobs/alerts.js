import { FieldValue } from 'firebase-admin/firestore';
import {
  queryDeferredPushes,
  queryExpiredAlertEvents,
  queryExpiredAlerts,
} from '@porchlight/core/queries/alerts';
import { createExpiryJob } from '../lib/batches.js';
import { runAll } from '../lib/runAll.js';
import { getAlertPath } from '../models/alerts.js';
import { pushToMembers } from '../models/pushTokens.js';

/** Clears `pushAt` on those of `alerts` that are still due and returns their count, so overlapping sweeps push once. */
function claimDeferredAlerts({ db, family, now }, alerts) {
  const getPath = ({ memberId, id }) => getAlertPath(memberId, id);
  return db.runTransaction(async (tx) => {
    const currentAlerts = await family.getAll(alerts.map(getPath), tx);
    const dueAlerts = currentAlerts.filter((alert) => alert?.pushAt <= now);
    dueAlerts.forEach((alert) => tx.update(family.ref(getPath(alert)), { pushAt: FieldValue.delete() }));
    return dueAlerts.length;
  });
}

async function pushQuietHoursSummary(ctx, memberId, alerts) {
  const alertCount = await claimDeferredAlerts(ctx, alerts);
  const member = await ctx.family.get(`members/${memberId}`);
  if (alertCount === 0 || !member) return;
  await pushToMembers(ctx, [member], {
    kind: 'digest',
    title: 'During your quiet hours',
    body: alertCount === 1 ? '1 alert is waiting for you.' : `${alertCount} alerts are waiting for you.`,
    link: '/alerts',
    collapseKey: 'quiet-hours',
  });
}

export default {
  deferredPushes: {
    due: queryDeferredPushes,
    run(ctx, dueAlerts) {
      const alertsByMember = Map.groupBy(dueAlerts, ({ memberId }) => memberId);
      return runAll(alertsByMember, ([memberId, alerts]) => pushQuietHoursSummary(ctx, memberId, alerts));
    },
  },
  expiredAlerts: createExpiryJob(queryExpiredAlerts),
  expiredAlertEvents: createExpiryJob(queryExpiredAlertEvents),
};
