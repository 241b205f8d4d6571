import { FieldValue } from 'firebase-admin/firestore';
import { TICKET_MESSAGES_MAX } from '@porchlight/core/help';
import { refuseUnless } from '@porchlight/core/refusal';

const STATUS_BY_AUTHOR_ROLE = { member: 'open', agent: 'answered' };

/** Appends `message` to a ticket and updates its status. Idempotent per `message.id`. Returns the ticket. */
export function appendTicketMessage({ db, family, now }, ticketId, message) {
  const path = `helpTickets/${ticketId}`;
  return db.runTransaction(async (tx) => {
    const ticket = await family.get(path, tx);
    refuseUnless(ticket, 'notFound');
    if (ticket.messages.some(({ id }) => id === message.id)) return ticket;
    refuseUnless(ticket.messages.length < TICKET_MESSAGES_MAX, 'ticketFull', { limit: TICKET_MESSAGES_MAX });
    tx.update(family.ref(path), {
      messages: FieldValue.arrayUnion({ ...message, sentAt: new Date(now) }),
      status: STATUS_BY_AUTHOR_ROLE[message.authorRole],
      updatedAt: new Date(now),
    });
    return ticket;
  });
}

export async function closeTicket({ family, now }, ticketId) {
  const path = `helpTickets/${ticketId}`;
  refuseUnless(await family.get(path), 'notFound');
  await family.ref(path).update({ status: 'closed', updatedAt: new Date(now) });
}
