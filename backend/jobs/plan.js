import {
  queryArchivableEvents,
  queryArchivableTasks,
  queryDueEventReminders,
} from '@porchlight/core/queries/plan';
import { DAY } from '@porchlight/core/time';
import { runAll } from '../lib/runAll.js';
import { sendReminder } from '../models/plan/reminders.js';

// Exceeds every UTC offset, so an all-day event has ended in all time zones before it is archived.
const ARCHIVE_DELAY_MS = DAY;

/** Sets `archived` unless a concurrent write moved or deleted `timeField`. */
function archiveDocument({ db, root, now }, path, timeField) {
  return db.runTransaction(async (tx) => {
    const current = await root.get(path, tx);
    if (current?.[timeField] <= now - ARCHIVE_DELAY_MS) tx.update(root.ref(path), { archived: true });
  });
}

export default {
  sendEventReminders: {
    due: queryDueEventReminders,
    run: (ctx, events) => runAll(events, (event) => sendReminder(ctx, event)),
  },
  archiveEvents: {
    due: (now) => queryArchivableEvents(now - ARCHIVE_DELAY_MS),
    run: (ctx, events) => runAll(events, ({ path }) => archiveDocument(ctx, path, 'endsAt')),
  },
  archiveTasks: {
    due: (now) => queryArchivableTasks(now - ARCHIVE_DELAY_MS),
    run: (ctx, tasks) => runAll(tasks, ({ path }) => archiveDocument(ctx, path, 'completedAt')),
  },
};
