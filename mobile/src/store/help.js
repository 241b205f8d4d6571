import { TICKET_TEXT_MAX } from '@porchlight/core/help';
import { SERVER_TIME } from '@porchlight/core/stored';
import { checkedText } from '@porchlight/core/text';
import { t } from '../i18n';
import { newId } from '../utils/ids';
import { act, asMe, send } from './act';

export const askQuestion = asMe((me, typedText) => {
  const question = checkedText(typedText, TICKET_TEXT_MAX);
  const ticketId = newId(me.id);
  const path = `helpTickets/${ticketId}`;
  const ticket = { memberId: me.id, question, status: 'open', messages: [] };
  return send({
    lane: path,
    about: { what: t('help.unsentQuestion'), text: question },
    action: { name: 'help.ask', input: { ticketId, question } },
    shows: [{ path, create: { ...ticket, createdAt: SERVER_TIME, updatedAt: SERVER_TIME } }],
  });
});

/** `messageId` stays the same across retries of one draft, so a retry after a lost response adds no duplicate. */
export const replyToTicket = (ticketId, { messageId, text }) =>
  act('help.reply', { ticketId, messageId, text: checkedText(text, TICKET_TEXT_MAX) });

export const closeTicket = (ticketId) => act('help.close', { ticketId });

export const createReport = (report) => act('report.create', report);
export const closeReport = (reportId) => act('report.close', { reportId });
export const fetchReportMedia = (reportId) => act('report.getMedia', { reportId });

export const setMemberBlocked = asMe((me, memberId, isBlocked) => {
  const path = `members/${me.id}/blocks/${memberId}`;
  const change = isBlocked ? { set: { blockedId: memberId, createdAt: SERVER_TIME } } : { remove: true };
  return send({ lane: path, about: { what: t('block.unsent') }, writes: [{ path, ...change }] });
});
