import { useState } from 'react';
import ErrorMessage from './ErrorMessage.js';
import { useApi, useRequest } from './hooks.js';
import { STRINGS, formatDateTime } from './strings.js';

const EMPTY_DRAFT = { text: '', messageId: null };

/** Keeps an unsent reply in sessionStorage, so that it survives selecting another ticket or reloading. */
function useReplyDraft(ticketId) {
  const storageKey = `reply-draft/${ticketId}`;
  const [draft, setDraft] = useState(() => JSON.parse(sessionStorage.getItem(storageKey)) ?? EMPTY_DRAFT);

  function setText(text) {
    // The id is stable until the text changes, so a retry after a lost response adds no duplicate.
    const nextDraft = { text, messageId: crypto.randomUUID() };
    sessionStorage.setItem(storageKey, JSON.stringify(nextDraft));
    setDraft(nextDraft);
  }

  return [draft, setText];
}

function TicketMessage({ message }) {
  return (
    <article className={`message ${message.authorRole}`}>
      <p>{message.text}</p>
      <small>
        {message.authorName} · {formatDateTime(message.sentAt)}
      </small>
    </article>
  );
}

export default function TicketDetail({ ticket }) {
  const api = useApi();
  const request = useRequest();
  const { id: ticketId, familyId, memberName, question, createdAt } = ticket;
  const [draft, setText] = useReplyDraft(ticketId);

  function handleSubmit(event) {
    event.preventDefault();
    request.run(async () => {
      await api.callAction('support.reply', { ticketId, ...draft }, familyId);
      setText('');
    });
  }

  const handleClose = () => request.run(() => api.callAction('support.closeTicket', { ticketId }, familyId));

  return (
    <>
      <h2>
        {memberName} <span className={`status ${ticket.status}`}>{STRINGS.status[ticket.status]}</span>
      </h2>
      <TicketMessage
        message={{ authorRole: 'member', authorName: memberName, text: question, sentAt: createdAt }}
      />
      {ticket.messages.map((message) => (
        <TicketMessage key={message.id} message={message} />
      ))}
      <form onSubmit={handleSubmit}>
        <label>
          {STRINGS.reply}
          <textarea
            rows={5}
            value={draft.text}
            readOnly={request.isPending}
            onChange={(event) => setText(event.target.value)}
          />
        </label>
        <ErrorMessage text={request.error} />
        <div className="actions">
          <button className="primary" disabled={request.isPending || !draft.text.trim()}>
            {STRINGS.sendReply}
          </button>
          {ticket.status !== 'closed' && (
            <button type="button" disabled={request.isPending} onClick={handleClose}>
              {STRINGS.closeTicket}
            </button>
          )}
        </div>
      </form>
    </>
  );
}
