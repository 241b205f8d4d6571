import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { ticketTextField } from '@porchlight/core/help';
import { refuseUnless } from '@porchlight/core/refusal';
import { excerpt } from '@porchlight/core/text';
import { notifyMembers } from '../models/alerts.js';
import { appendTicketMessage, closeTicket } from '../models/helpTickets.js';
import { closeReport, signReportMedia } from '../models/reports.js';

async function getSupportReport({ family }, reportId) {
  const report = await family.get(`reports/${reportId}`);
  refuseUnless(report?.recipient === 'support', 'notFound');
  return report;
}

export default {
  'support.reply': {
    access: 'agent',
    input: z.object({ ticketId: idField, messageId: idField, text: ticketTextField }),
    async run(ctx, { ticketId, messageId, text }) {
      const authorName = ctx.agent.displayName;
      const message = { id: messageId, authorRole: 'agent', authorName, text };
      const ticket = await appendTicketMessage(ctx, ticketId, message);
      await notifyMembers(ctx, {
        id: `ticket-reply-${messageId}`,
        kind: 'help',
        recipientIds: [ticket.memberId],
        title: `${authorName} answered your question`,
        body: excerpt(text),
        link: `/help/question/${ticketId}`,
        sourcePath: `helpTickets/${ticketId}`,
      });
    },
  },

  'support.closeTicket': {
    access: 'agent',
    input: z.object({ ticketId: idField }),
    run: (ctx, { ticketId }) => closeTicket(ctx, ticketId),
  },

  'support.getReportMedia': {
    access: 'agent',
    input: z.object({ reportId: idField }),
    run: async (ctx, { reportId }) => signReportMedia(ctx, await getSupportReport(ctx, reportId)),
  },

  'support.closeReport': {
    access: 'agent',
    input: z.object({ reportId: idField }),
    run: async (ctx, { reportId }) => closeReport(ctx, await getSupportReport(ctx, reportId)),
  },
};
