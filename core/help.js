import * as z from 'zod';
import { pathField, textField } from './fields.js';

export const TICKET_TEXT_MAX = 4000;
export const TICKET_MESSAGES_MAX = 50;
export const TICKET_STATUSES = ['open', 'answered', 'closed'];

export const ticketTextField = textField(TICKET_TEXT_MAX).min(1, 'required');

export const REPORT_NOTE_MAX = 2000;
export const REPORT_REASONS = ['harassment', 'inappropriate', 'childSafety', 'spam', 'other'];
export const REPORT_RECIPIENTS = ['admins', 'support'];
export const REPORT_STATUSES = ['open', 'closed'];

const REPORT_TARGET_PATTERNS = {
  post: /^posts\/[\w-]+$/,
  comment: /^posts\/[\w-]+\/comments\/[\w-]+$/,
  message: /^channels\/[\w-]+\/messages\/[\w-]+$/,
  member: /^members\/[\w-]+$/,
};

/** Returns 'post', 'comment', 'message' or 'member', or undefined if `targetPath` cannot be reported. */
export const getReportTargetKind = (targetPath) =>
  Object.keys(REPORT_TARGET_PATTERNS).find((kind) => REPORT_TARGET_PATTERNS[kind].test(targetPath));

export const reportSchema = z.object({
  targetPath: pathField.refine(getReportTargetKind),
  recipient: z.enum(REPORT_RECIPIENTS),
  reason: z.enum(REPORT_REASONS, 'reportReasonMissing'),
  note: textField(REPORT_NOTE_MAX),
});
