import { FieldValue } from 'firebase-admin/firestore';
import { getReminderTime, getRsvpAnswer, isCancelled } from '@porchlight/core/plan/events';
import { getMemberTimeZone } from '../memberSettings.js';
import { sendEventAlert } from './eventAlerts.js';

const loadReminderTime = async (ctx, event) =>
  getReminderTime(event, await getMemberTimeZone(ctx, event.creatorId));

/** Sets `remindAt` from the event's current schedule, or deletes it if that time had passed at the last edit. */
export function scheduleReminder(ctx, eventId) {
  return ctx.db.runTransaction(async (tx) => {
    const event = await ctx.family.get(`events/${eventId}`, tx);
    if (!event) return;
    const reminderTime = await loadReminderTime(ctx, event);
    const remindAt = reminderTime > event.updatedAt ? new Date(reminderTime) : FieldValue.delete();
    tx.update(ctx.family.ref(`events/${eventId}`), { remindAt });
  });
}

/** Deletes `remindAt` unless the event was rescheduled after `event` was read. */
function clearReminder({ db, family }, event) {
  return db.runTransaction(async (tx) => {
    const current = await family.get(`events/${event.id}`, tx);
    if (current?.remindAt !== event.remindAt) return;
    tx.update(family.ref(`events/${event.id}`), { remindAt: FieldValue.delete() });
  });
}

/** Alerts each invitee who has not declined, then clears `remindAt`. Idempotent per `event.remindAt`. */
export async function sendReminder(ctx, event) {
  if (!isCancelled(event) && event.endsAt > ctx.now) {
    const alert = { id: `event-reminder-${event.id}-${event.remindAt}`, title: `Coming up: ${event.title}` };
    const recipientIds = event.inviteeIds.filter((memberId) => getRsvpAnswer(event, memberId) !== 'no');
    // The creator is the actor so that blocks apply. An actor is never alerted, hence the second call.
    await sendEventAlert(ctx, event, { ...alert, recipientIds });
    if (recipientIds.includes(event.creatorId)) {
      await sendEventAlert(ctx, event, { ...alert, recipientIds: [event.creatorId], actorId: null });
    }
  }
  await clearReminder(ctx, event);
}
