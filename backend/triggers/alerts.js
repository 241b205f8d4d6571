import { isActive } from '@porchlight/core/permissions';
import { queryAlertsByActor } from '@porchlight/core/queries/alerts';
import { deleteAlerts } from '../models/alerts.js';
import { deleteRevokedPushTokens } from '../models/pushTokens.js';

async function handleMemberChange(ctx, { before, after, params: { memberId } }) {
  const isUnchanged = before?.status === after?.status && before?.validSince === after?.validSince;
  if (!before || isUnchanged) return;
  await deleteRevokedPushTokens(ctx, memberId);

  const { db, family } = ctx;
  const member = await family.get(`members/${memberId}`);
  if (isActive(member)) return;
  await db.recursiveDelete(family.ref(`members/${memberId}`).collection('alerts'));
  if (member?.status === 'deleted') {
    await deleteAlerts(ctx, await family.list(queryAlertsByActor(family.id, memberId)));
  }
}

export default [{ document: 'members/{memberId}', run: handleMemberChange }];
