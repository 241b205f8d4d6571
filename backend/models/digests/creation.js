import { DIGEST_RETENTION_MS, buildPlainContent, getNextDigestTime } from '@porchlight/core/digest';
import { buildDigestSections } from '@porchlight/core/digestSections';
import { isActive } from '@porchlight/core/permissions';
import { queryBlocksByMember } from '@porchlight/core/queries/blocks';
import { getMemberTimeZone, loadRecipients } from '../memberSettings.js';
import { listUnreadCounts } from '../unreadCounts.js';
import { DELIVERY_RETRY_MS } from './delivery.js';
import { getDigestSettings, getSchedulePath, syncDigestSchedule } from './schedule.js';

async function loadSections(ctx, recipient, activity, period) {
  const [blocks, unreadCounts] = await Promise.all([
    ctx.family.list(queryBlocksByMember(recipient.member.id)),
    listUnreadCounts(ctx, recipient.member, activity.channels, period),
  ]);
  const blockedIds = blocks.map(({ id }) => id);
  return buildDigestSections(activity, { ...recipient, blockedIds, unreadCounts }, period);
}

/**
 * Stores the plain digest for `schedule` up to `untilMs`, and advances the schedule in the same transaction.
 * Returns the digest's `{id, memberId}`, or null if the period is empty or another sweep has already processed it.
 */
export async function createDigest(ctx, schedule, activity, untilMs) {
  const { db, family, now } = ctx;
  const memberId = schedule.id;
  const [[recipient], { digestFrequency }, timeZone] = await Promise.all([
    loadRecipients(ctx, [memberId]),
    getDigestSettings(ctx, memberId),
    getMemberTimeZone(ctx, memberId),
  ]);
  if (!isActive(recipient.member)) {
    await syncDigestSchedule(ctx, memberId);
    return null;
  }
  const period = { sinceMs: schedule.scannedUntil, untilMs };
  const sections = await loadSections(ctx, { ...recipient, timeZone }, activity, period);

  return db.runTransaction(async (tx) => {
    const schedulePath = getSchedulePath(memberId);
    const currentSchedule = await family.get(schedulePath, tx);
    if (currentSchedule?.scannedUntil !== schedule.scannedUntil) return null;

    const isEmpty = sections.length === 0;
    tx.update(family.ref(schedulePath), {
      dueAt: new Date(getNextDigestTime(digestFrequency, timeZone, now)),
      scannedUntil: new Date(untilMs),
      periodStart: new Date(isEmpty ? schedule.periodStart : untilMs),
    });
    if (isEmpty) return null;

    const id = `${memberId}_${untilMs}`;
    const fields = {
      ...buildPlainContent(sections),
      memberId,
      periodStart: new Date(schedule.periodStart),
      periodEnd: new Date(untilMs),
      retryAt: new Date(now + DELIVERY_RETRY_MS),
      expiresAt: new Date(now + DIGEST_RETENTION_MS),
    };
    tx.create(family.ref(`digests/${id}`), fields);
    return { id, memberId };
  });
}
