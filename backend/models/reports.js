import { FieldValue } from 'firebase-admin/firestore';
import { canSee } from '@porchlight/core/audience';
import { getHistoryStart, isChannelMember } from '@porchlight/core/chat';
import { getReportTargetKind } from '@porchlight/core/help';
import { mediaTypeOf } from '@porchlight/core/media';
import { queryOpenAdminReports } from '@porchlight/core/queries/help';
import { refuseUnless } from '@porchlight/core/refusal';
import { notifyMembers } from './alerts.js';
import { objectKey } from './media.js';

const MEDIA_URL_SECONDS = 900;

/**
 * Returns `{reportedMemberId, text, mediaIds}` for the document at `targetPath`.
 * Refuses with 'notFound' if the document does not exist or the caller cannot read it.
 */
export async function readReportTarget({ family, member }, targetPath) {
  const topLevelPath = targetPath.split('/').slice(0, 2).join('/');
  const [target, topLevelDocument] = await family.getAll([targetPath, topLevelPath]);
  refuseUnless(target && topLevelDocument, 'notFound');

  const targetKind = getReportTargetKind(targetPath);
  if (targetKind === 'member') return { reportedMemberId: target.id, text: '', mediaIds: [] };
  if (targetKind === 'message') {
    refuseUnless(isChannelMember(topLevelDocument, member), 'notFound');
    refuseUnless(target.sentAt >= getHistoryStart(topLevelDocument, member.id), 'notFound');
    const mediaIds = target.mediaId ? [target.mediaId] : [];
    return { reportedMemberId: target.senderId, text: target.text ?? '', mediaIds };
  }
  refuseUnless(canSee(topLevelDocument, member), 'notFound');
  return { reportedMemberId: target.authorId, text: target.text, mediaIds: target.mediaIds ?? [] };
}

/** Returns `[{type, url}]` with a short-lived URL for each file of the reported item that has not been deleted. */
export async function signReportMedia({ family, services }, report) {
  const records = await family.getAll(report.mediaIds.map((id) => `media/${id}`));
  const storedIds = records.filter((record) => record?.status === 'stored').map(({ id }) => id);
  refuseUnless(storedIds.length > 0 || records.length === 0, 'reportFilesDeleted');
  const signMedia = async (mediaId) => ({
    type: mediaTypeOf(mediaId),
    url: await services.objects.signRead(objectKey(family, report.targetPath, mediaId), {
      seconds: MEDIA_URL_SECONDS,
    }),
  });
  return Promise.all(storedIds.map(signMedia));
}

/** Adds the new admin `memberId` to the open reports that are not by or about them. Reads, then writes, in `tx`. */
export async function addReviewerToOpenReports({ family }, tx, memberId) {
  for (const { id, reporterId, reportedMemberId } of await family.list(queryOpenAdminReports(), tx)) {
    if (memberId === reporterId || memberId === reportedMemberId) continue;
    tx.update(family.ref(`reports/${id}`), { reviewerIds: FieldValue.arrayUnion(memberId) });
  }
}

/** Marks `report` closed and notifies its reporter. */
export async function closeReport(ctx, report) {
  const path = `reports/${report.id}`;
  await ctx.family.ref(path).update({ status: 'closed' });
  await notifyMembers(ctx, {
    id: `report-closed-${report.id}`,
    kind: 'help',
    recipientIds: [report.reporterId],
    title: 'Your report was reviewed',
    body: 'Thank you for telling us. If it happens again, please report it again.',
    link: '/help',
    sourcePath: path,
  });
}
