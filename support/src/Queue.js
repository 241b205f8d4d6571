import { useState } from 'react';
import { REPORT_STATUSES, TICKET_STATUSES } from '@porchlight/core/help';
import { querySupportReports, querySupportTickets } from '@porchlight/core/queries/help';
import { excerpt } from '@porchlight/core/text';
import { useSubscription } from './hooks.js';
import Placeholder from './Placeholder.js';
import { STRINGS, formatDateTime } from './strings.js';

const PAGE_SIZE = 50;

const QUEUE_TYPES = {
  tickets: {
    statuses: TICKET_STATUSES,
    buildQuery: querySupportTickets,
    getTitle: (ticket) => excerpt(ticket.question),
    getSubtitle: (ticket) => `${ticket.memberName} · ${formatDateTime(ticket.updatedAt)}`,
  },
  reports: {
    statuses: REPORT_STATUSES,
    buildQuery: querySupportReports,
    getTitle: (report) => `${STRINGS.reason[report.reason]}: ${STRINGS.targetKind[report.targetKind]}`,
    getSubtitle: (report) => `${report.reporterName} · ${formatDateTime(report.createdAt)}`,
  },
};

function QueueItems({ type, status, selectedPath, onSelect }) {
  const { buildQuery, getTitle, getSubtitle } = QUEUE_TYPES[type];
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entry = { ...buildQuery(status), limit };
  const subscription = useSubscription(entry);
  const items = subscription.data;
  if (!items?.length) return <Placeholder subscription={subscription} emptyText={STRINGS.emptyQueue} />;

  return (
    <div className="queue-items">
      {items.map((item) => {
        const path = `families/${item.familyId}/${entry.from}/${item.id}`;
        return (
          <button
            key={path}
            className="queue-item"
            aria-current={path === selectedPath}
            onClick={() => onSelect(path)}
          >
            <strong>{getTitle(item)}</strong>
            <small>{getSubtitle(item)}</small>
          </button>
        );
      })}
      {items.length === limit && (
        <button onClick={() => setLimit(limit + PAGE_SIZE)}>{STRINGS.showMore}</button>
      )}
    </div>
  );
}

export default function Queue({ selectedPath, onSelect }) {
  const [filter, setFilter] = useState({ type: 'tickets', status: 'open' });
  return (
    <nav className="panel" aria-label={STRINGS.queues}>
      {Object.entries(QUEUE_TYPES).map(([type, { statuses }]) => (
        <fieldset key={type} className="actions">
          <legend>{STRINGS[type]}</legend>
          {statuses.map((status) => (
            <button
              key={status}
              aria-pressed={filter.type === type && filter.status === status}
              onClick={() => setFilter({ type, status })}
            >
              {STRINGS.status[status]}
            </button>
          ))}
        </fieldset>
      ))}
      <QueueItems
        key={`${filter.type}-${filter.status}`}
        {...filter}
        selectedPath={selectedPath}
        onSelect={onSelect}
      />
    </nav>
  );
}
