import { isActive } from '@porchlight/core/permissions';
import { hasEventEnded, isCancelled, listChangedDetails } from '@porchlight/core/plan/events';
import { runAll } from '../../lib/runAll.js';
import { deleteAlertsBySource, notifyMembers } from '../alerts.js';
import { getMemberTimeZone } from '../memberSettings.js';

const DATE_FORMAT = { weekday: 'short', month: 'short', day: 'numeric' };
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' };
const DETAIL_NAMES = { time: 'time', title: 'name', place: 'place', notes: 'notes' };

function formatStartAndPlace(event, timeZone) {
  const options = event.allDay
    ? { ...DATE_FORMAT, timeZone: 'UTC' }
    : { ...DATE_FORMAT, ...TIME_FORMAT, timeZone };
  const start = new Intl.DateTimeFormat('en-US', options).format(event.startsAt);
  return event.place ? `${start} · ${event.place}` : start;
}

/** Sends an alert about `event` whose body states the start time in each recipient's time zone. */
export async function sendEventAlert(ctx, event, { recipientIds, ...alert }) {
  const timeZones = await runAll(recipientIds, (memberId) => getMemberTimeZone(ctx, memberId));
  const recipientIdsByZone = Map.groupBy(recipientIds, (_, index) => timeZones[index]);
  await runAll(recipientIdsByZone, ([timeZone, memberIds]) =>
    notifyMembers(ctx, {
      kind: 'plan',
      recipientIds: memberIds,
      actorId: event.creatorId,
      body: formatStartAndPlace(event, timeZone),
      link: `/event/${event.id}`,
      sourcePath: `events/${event.id}`,
      ...alert,
    }),
  );
}

async function notifyCancellation(ctx, event, creator) {
  await sendEventAlert(ctx, event, {
    id: `event-cancelled-${event.id}`,
    recipientIds: event.inviteeIds,
    title: `${creator.displayName} cancelled ${event.title}`,
  });
}

/** Alerts added, retained and removed invitees. Triggers run out of order, so each is checked against `current`. */
async function notifyInvitees(ctx, { before, after, current, creator, changeId }) {
  const previousIds = before?.inviteeIds ?? [];
  const currentIds = after.inviteeIds.filter((id) => current.inviteeIds.includes(id));
  const removedIds = previousIds.filter(
    (id) => !after.inviteeIds.includes(id) && !current.inviteeIds.includes(id),
  );
  const changedDetails = before ? listChangedDetails(before, after) : [];

  await sendEventAlert(ctx, current, {
    id: `event-invited-${changeId}`,
    recipientIds: currentIds.filter((id) => !previousIds.includes(id)),
    title: `${creator.displayName} invited you to ${current.title}`,
  });

  if (changedDetails.length > 0) {
    const detailNames = new Intl.ListFormat('en').format(
      changedDetails.map((detail) => DETAIL_NAMES[detail]),
    );
    await sendEventAlert(ctx, current, {
      id: `event-changed-${changeId}`,
      recipientIds: currentIds.filter((id) => previousIds.includes(id)),
      title: `${creator.displayName} changed the ${detailNames} of ${current.title}`,
    });
  }

  if (removedIds.length > 0) {
    // Uses `before`: a removed invitee must not receive details from the edit that removed them.
    await sendEventAlert(ctx, before, {
      id: `event-uninvited-${changeId}`,
      recipientIds: removedIds,
      title: `${before.title} is no longer on your plan`,
      link: '/plan',
    });
  }
}

/** Sends the alerts for one write to an event. `changeId` is constant across retries of that write's trigger. */
export async function notifyEventChange(ctx, { before, after, changeId }) {
  const event = after ?? before;
  const creator = await ctx.family.get(`members/${event.creatorId}`);
  const timeZone = await getMemberTimeZone(ctx, event.creatorId);
  const isInPast = [before, after].every((version) => !version || hasEventEnded(version, ctx.now, timeZone));

  if (isInPast || !isActive(creator)) {
    if (!after) await deleteAlertsBySource(ctx, `events/${event.id}`);
    return;
  }
  // Deleting an upcoming event counts as cancelling it, and its cancellation alert must remain.
  if (!after || isCancelled(after)) {
    await notifyCancellation(ctx, event, creator);
    return;
  }
  const current = await ctx.family.get(`events/${event.id}`);
  if (current && !isCancelled(current))
    await notifyInvitees(ctx, { before, after, current, creator, changeId });
}
