import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { asMe, send } from './act';

/** Marks `alerts` read. The change shows at once, and is queued while offline. */
export const markAlertsRead = asMe((me, alerts) =>
  send({
    lane: 'alerts',
    action: { name: 'alert.markRead', input: { marks: alerts.map(({ id, eventId }) => ({ id, eventId })) } },
    shows: alerts.map(({ id, eventId }) => ({
      path: `members/${me.id}/alerts/${id}`,
      update: { readEventId: eventId },
    })),
  }),
);

/** Merges `fields` into the member's private settings document `name`. */
export const saveMemberSettings = asMe((me, name, fields) => {
  const path = queryMemberSettings(me.id, name).doc;
  return send({ lane: path, writes: [{ path, merge: fields }] });
});
