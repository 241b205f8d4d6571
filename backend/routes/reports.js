import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { getReportTargetKind, reportSchema } from '@porchlight/core/help';
import { queryActiveAdmins } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { notifyMembers } from '../models/alerts.js';
import { closeReport, readReportTarget, signReportMedia } from '../models/reports.js';

/** Returns the ids of the admins who may review a report: all except its subject and its reporter. */
async function listReviewerIds({ family, uid }, reportedMemberId) {
  const admins = await family.list(queryActiveAdmins());
  const reviewerIds = admins.map(({ id }) => id).filter((id) => id !== reportedMemberId && id !== uid);
  refuseUnless(reviewerIds.length > 0, 'noReviewer');
  return reviewerIds;
}

async function getReviewableReport({ family, uid }, reportId) {
  const report = await family.get(`reports/${reportId}`);
  refuseUnless(report?.reviewerIds.includes(uid), 'notFound');
  return report;
}

export default {
  'report.create': {
    access: 'member',
    input: reportSchema,
    rate: { limit: 30, minutes: 60 },
    async run(ctx, input) {
      const { family, member, now } = ctx;
      const target = await readReportTarget(ctx, input.targetPath);
      const reportedMember = await family.get(`members/${target.reportedMemberId}`);
      refuseUnless(reportedMember && reportedMember.id !== member.id, 'notAllowed');
      const reviewerIds = input.recipient === 'admins' ? await listReviewerIds(ctx, reportedMember.id) : [];

      const reportId = family.newId();
      await family.ref(`reports/${reportId}`).create({
        ...input,
        ...target,
        familyId: family.id,
        targetKind: getReportTargetKind(input.targetPath),
        reportedName: reportedMember.displayName,
        reporterId: member.id,
        reporterName: member.displayName,
        reviewerIds,
        status: 'open',
        createdAt: new Date(now),
      });
      await notifyMembers(ctx, {
        id: `report-${reportId}`,
        kind: 'request',
        recipientIds: reviewerIds,
        title: 'A report needs your attention',
        body: 'A member of your family has reported something to its admins.',
        link: '/reports',
        sourcePath: `reports/${reportId}`,
      });
      return { reportId };
    },
  },

  'report.getMedia': {
    access: 'admin',
    input: z.object({ reportId: idField }),
    run: async (ctx, { reportId }) => signReportMedia(ctx, await getReviewableReport(ctx, reportId)),
  },

  'report.close': {
    access: 'admin',
    input: z.object({ reportId: idField }),
    run: async (ctx, { reportId }) => closeReport(ctx, await getReviewableReport(ctx, reportId)),
  },
};
