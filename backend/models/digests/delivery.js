import { FieldValue } from 'firebase-admin/firestore';
import { formatHeadline, formatPlainBody } from '@porchlight/core/digest';
import { isActive } from '@porchlight/core/permissions';
import { DAY, MINUTE } from '@porchlight/core/time';
import { notifyMembers } from '../alerts.js';
import { writeAiBody } from './aiSummary.js';
import { getDigestSettings } from './schedule.js';

// Longer than a sweep can run, so a retry never overlaps the attempt before it.
export const DELIVERY_RETRY_MS = 15 * MINUTE;
const RETRY_WINDOW_MS = DAY;

function formatMailText({ aiWritten, body, sections }, webUrl) {
  const paragraphs = [
    aiWritten ? `${body}\n(Written by AI. It can make mistakes.)` : 'Here is what you missed.',
    formatPlainBody(sections, webUrl),
    `To stop these emails, open ${webUrl}/settings/digest`,
  ];
  return paragraphs.join('\n\n');
}

async function mailDigest({ root, family, services }, digest) {
  const account = await root.get(`accounts/${digest.memberId}`);
  const member = await family.get(`members/${digest.memberId}`);
  if (!isActive(member) || !account?.address?.includes('@')) return;
  const text = formatMailText(digest, services.webUrl());
  await services.mail.send({ to: account.address, subject: 'Your Porchlight digest', text });
}

function announceDigest(ctx, { id, memberId, sections }) {
  return notifyMembers(ctx, {
    id: `digests/${id}`,
    kind: 'digest',
    recipientIds: [memberId],
    title: 'Your family digest is ready',
    body: formatHeadline(sections),
    link: `/digests/${id}`,
    sourcePath: `digests/${id}`,
  });
}

/**
 * Announces and mails a stored digest, after the AI has rewritten it if `allowAi` and the member consents.
 * The digest's `retryAt` is cleared only on success.
 */
export async function deliverDigest(ctx, { id, memberId }, { allowAi }) {
  const path = `digests/${id}`;
  const { aiDigestConsent, emailEnabled } = await getDigestSettings(ctx, memberId);
  let digest = await ctx.family.get(path);
  if (digest && allowAi && aiDigestConsent) {
    await writeAiBody(ctx, digest);
    digest = await ctx.family.get(path);
  }
  if (!digest) return;

  await announceDigest(ctx, digest);
  if (emailEnabled) await mailDigest(ctx, digest);
  await ctx.family.ref(path).update({ retryAt: FieldValue.delete() });
}

/** Delivers a digest whose earlier delivery failed or was interrupted. Retries end after RETRY_WINDOW_MS. */
export async function retryDelivery(ctx, digest) {
  const { db, family, now } = ctx;
  const isClaimed = await db.runTransaction(async (tx) => {
    const path = `digests/${digest.id}`;
    if ((await family.get(path, tx))?.retryAt !== digest.retryAt) return false;
    const isLastAttempt = now - digest.periodEnd > RETRY_WINDOW_MS;
    const retryAt = isLastAttempt ? FieldValue.delete() : new Date(now + DELIVERY_RETRY_MS);
    tx.update(family.ref(path), { retryAt });
    return true;
  });
  if (isClaimed) await deliverDigest(ctx, digest, { allowAi: false });
}
