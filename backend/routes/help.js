import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { ticketTextField } from '@porchlight/core/help';
import { isOwnedBy } from '@porchlight/core/ids';
import { refuseUnless } from '@porchlight/core/refusal';
import { appendTicketMessage, closeTicket } from '../models/helpTickets.js';

const requireOwnTicket = ({ uid }, ticketId) => refuseUnless(isOwnedBy(ticketId, uid), 'notFound');

export default {
  'help.ask': {
    access: 'member',
    input: z.object({ ticketId: idField, question: ticketTextField }),
    rate: { limit: 20, minutes: 60 },
    run(ctx, { ticketId, question }) {
      requireOwnTicket(ctx, ticketId);
      const { db, family, member, now } = ctx;
      const path = `helpTickets/${ticketId}`;
      return db.runTransaction(async (tx) => {
        // The outbox retries, so the ticket may already exist.
        if (await family.get(path, tx)) return;
        tx.create(family.ref(path), {
          familyId: family.id,
          memberId: member.id,
          memberName: member.displayName,
          question,
          status: 'open',
          messages: [],
          createdAt: new Date(now),
          updatedAt: new Date(now),
        });
      });
    },
  },

  'help.reply': {
    access: 'member',
    input: z.object({ ticketId: idField, messageId: idField, text: ticketTextField }),
    async run(ctx, { ticketId, messageId, text }) {
      requireOwnTicket(ctx, ticketId);
      await appendTicketMessage(ctx, ticketId, {
        id: messageId,
        authorRole: 'member',
        authorName: ctx.member.displayName,
        text,
      });
    },
  },

  'help.close': {
    access: 'member',
    input: z.object({ ticketId: idField }),
    run(ctx, { ticketId }) {
      requireOwnTicket(ctx, ticketId);
      return closeTicket(ctx, ticketId);
    },
  },
};
