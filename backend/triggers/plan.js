import { isDeepStrictEqual } from 'node:util';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { listChangedDetails } from '@porchlight/core/plan/events';
import { queryTasksByEvent } from '@porchlight/core/queries/plan';
import { notifyEventChange } from '../models/plan/eventAlerts.js';
import { scheduleReminder } from '../models/plan/reminders.js';
import { notifyTaskChange } from '../models/plan/taskAlerts.js';

/** Deletes the RSVPs of a deleted event and sets `eventId` to null on its tasks. */
async function deleteEventReferences({ db, family }, eventId) {
  await db.recursiveDelete(family.ref(`events/${eventId}`).collection('rsvps'));
  await db.runTransaction(async (tx) => {
    const tasks = await family.list(queryTasksByEvent(eventId), tx);
    tasks.forEach((task) => tx.update(family.ref(`tasks/${task.id}`), { eventId: null }));
  });
}

/** Returns false if only server-written fields (`rsvps`, `remindAt`, `archived`) differ. */
const isCreatorEdit = (before, after) =>
  listChangedDetails(before, after).length > 0 ||
  before.status !== after.status ||
  !isDeepStrictEqual(before.inviteeIds, after.inviteeIds);

async function handleEventWrite(ctx, { before, after, params, eventId: changeId }) {
  if (before && after && !isCreatorEdit(before, after)) return;
  if (!after) {
    await deleteEventReferences(ctx, params.eventId);
  } else if (!before || listChangedDetails(before, after).includes('time')) {
    await scheduleReminder(ctx, params.eventId);
  }
  await notifyEventChange(ctx, { before, after, changeId });
}

/** Copies the current answer into the event's `rsvps` map, so that a list of events needs no further reads. */
function handleRsvpWrite({ db, family }, { params: { eventId, memberId } }) {
  const eventPath = `events/${eventId}`;
  return db.runTransaction(async (tx) => {
    const [event, rsvp] = await family.getAll([eventPath, `${eventPath}/rsvps/${memberId}`], tx);
    if (!event) return;
    tx.update(family.ref(eventPath), new FieldPath('rsvps', memberId), rsvp?.answer ?? FieldValue.delete());
  });
}

const handleTaskWrite = (ctx, { before, after, eventId: changeId }) =>
  notifyTaskChange(ctx, { before, after, changeId });

export default [
  { document: 'events/{eventId}', run: handleEventWrite },
  { document: 'events/{eventId}/rsvps/{memberId}', run: handleRsvpWrite },
  { document: 'tasks/{taskId}', run: handleTaskWrite },
];
