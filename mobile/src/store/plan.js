import { buildSchedule } from '@porchlight/core/plan/forms';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';
import { t } from '../i18n';
import { newId } from '../utils/ids';
import { asMe, send } from './act';

// A single outbox lane guarantees that an event is written before the tasks and RSVPs that reference it.
const enqueueChange = (change) => send({ lane: 'plan', ...change });

/** Queues `fields` as an update of `original`, or as a new document with `initialStatus` if `original` is unset. */
function enqueueSave(me, { collection, original, fields, initialStatus, ...change }) {
  const update = { ...fields, updatedAt: SERVER_TIME };
  const initialFields = { creatorId: me.id, status: initialStatus, archived: false, createdAt: SERVER_TIME };
  const write = original
    ? { path: `${collection}/${original.id}`, update }
    : { path: `${collection}/${newId(me.id)}`, set: { ...update, ...initialFields } };
  return enqueueChange({ ...change, permission: 'createEvent', writes: [write] });
}

/** `values` is the output of `eventFormSchema`. `original` is the edited event, if any. */
export const saveEvent = asMe((me, values, original) => {
  const { title, place, notes } = values;
  const schedule = buildSchedule(values, original);
  return enqueueSave(me, {
    collection: 'events',
    original,
    initialStatus: 'scheduled',
    about: { what: t('unsent.event'), text: [title, place, notes].filter(Boolean).join('\n') },
    fields: {
      title,
      place,
      notes,
      ...schedule,
      startsAt: timeAt(schedule.startsAt),
      endsAt: timeAt(schedule.endsAt),
      inviteeIds: [...new Set([me.id, ...values.inviteeIds])],
      archived: false,
    },
  });
});

export const cancelEvent = (event) =>
  enqueueChange({
    about: { what: t('unsent.eventCancellation'), text: event.title },
    writes: [{ path: `events/${event.id}`, update: { status: 'cancelled', updatedAt: SERVER_TIME } }],
  });

const enqueueDeletion = (path, title) =>
  enqueueChange({ about: { what: t('unsent.removal'), text: title }, writes: [{ path, remove: true }] });

export const deleteEvent = (event) => enqueueDeletion(`events/${event.id}`, event.title);
export const deleteTask = (task) => enqueueDeletion(`tasks/${task.id}`, task.title);

export const saveRsvp = asMe((me, event, answer) => {
  const path = `events/${event.id}/rsvps/${me.id}`;
  return enqueueChange({
    deniedReason: 'rsvpClosed',
    about: { what: t('unsent.rsvp'), text: event.title },
    writes: [{ path, set: { eventId: event.id, memberId: me.id, answer } }],
    shows: [{ path: `events/${event.id}`, update: { rsvps: { [me.id]: answer } } }],
  });
});

/** `values` is the output of `taskFormSchema`. `original` is the edited task, if any. */
export const saveTask = asMe((me, values, original) =>
  enqueueSave(me, {
    collection: 'tasks',
    original,
    initialStatus: 'open',
    deniedReason: 'taskUnassignable',
    about: { what: t('unsent.task'), text: values.title },
    fields: values,
  }),
);

export const setTaskStatus = asMe((me, task, status) => {
  const path = `tasks/${task.id}`;
  return enqueueChange({
    about: { what: t('unsent.taskStatus'), text: task.title },
    action: { name: 'task.setStatus', input: { taskId: task.id, status, receiptId: newId(me.id) } },
    shows: [{ path, update: { status, completedAt: status === 'done' ? SERVER_TIME : null } }],
  });
});
