import { FieldValue } from 'firebase-admin/firestore';
import { getReminderTime, getRsvpAnswer, isCancelled } from '@porchlight/core/plan/events';
import { runAll } from '../../lib/runAll.js';
import { getMemberTimeZone } from '../memberSettings.js';
import { sendEventAlert } from './eventAlerts.js';

/** Returns `{memberId, dueAt}` for each invitee. Only an all-day event depends on their time zones. */
const listReminders = (ctx, event) =>
  runAll(event.inviteeIds, async (memberId) => {
    const timeZone = event.allDay ? await getMemberTimeZone(ctx, memberId) : null;
    return { memberId, dueAt: getReminderTime(event, timeZone) };
  });

/** Returns the value of `remindAt` for the first of `reminders` that is due after `afterMs`. */
function getNextRemindAt(reminders, afterMs) {
  const dueTimes = reminders.map(({ dueAt }) => dueAt).filter((dueAt) => dueAt > afterMs);
  return dueTimes.length > 0 ? new Date(Math.min(...dueTimes)) : FieldValue.delete();
}

/** Sets `remindAt` from the event's current schedule, or deletes it if every reminder had passed at the last edit. */
export function scheduleReminder(ctx, eventId) {
  return ctx.db.runTransaction(async (tx) => {
    const event = await ctx.family.get(`events/${eventId}`, tx);
    if (!event) return;
    const remindAt = getNextRemindAt(await listReminders(ctx, event), event.updatedAt);
    tx.update(ctx.family.ref(`events/${eventId}`), { remindAt });
  });
}

/** Moves `remindAt` past `ctx.now`, unless the event was rescheduled after `event` was read. */
function advanceReminder({ db, family, now }, event, reminders) {
  return db.runTransaction(async (tx) => {
    const current = await family.get(`events/${event.id}`, tx);
    if (current?.remindAt !== event.remindAt) return;
    tx.update(family.ref(`events/${event.id}`), { remindAt: getNextRemindAt(reminders, now) });
  });
}

/** Alerts each invitee whose reminder is due and who has not declined, at most once per `event.startsAt`. */
export async function sendReminder(ctx, event) {
  const reminders = await listReminders(ctx, event);
  if (!isCancelled(event) && event.endsAt > ctx.now) {
    const alert = { id: `event-reminder-${event.id}-${event.startsAt}`, title: `Coming up: ${event.title}` };
    const recipientIds = reminders
      .filter(({ memberId, dueAt }) => dueAt <= ctx.now && getRsvpAnswer(event, memberId) !== 'no')
      .map(({ memberId }) => memberId);
    // The creator is the actor so that blocks apply. An actor is never alerted, hence the second call.
    await sendEventAlert(ctx, event, { ...alert, recipientIds });
    if (recipientIds.includes(event.creatorId)) {
      await sendEventAlert(ctx, event, { ...alert, recipientIds: [event.creatorId], actorId: null });
    }
  }
  await advanceReminder(ctx, event, reminders);
}
