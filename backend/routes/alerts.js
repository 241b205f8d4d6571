import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { ALERT_BODY_MAX, UNREAD_ALERTS_MAX } from '@porchlight/core/alerts';
import { idField, lineField } from '@porchlight/core/fields';
import { can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { getAlertPath, notifyMembers } from '../models/alerts.js';
import { deletePushTokens, pushToMembers, savePushToken } from '../models/pushTokens.js';

const tokenField = z.string().min(16).max(4096);
const readMarkField = z.object({ id: idField, eventId: z.string().max(1500) });

export default {
  'pushToken.register': {
    access: 'member',
    input: z.object({ token: tokenField, platform: z.enum(['ios', 'android']) }),
    async run(ctx, device) {
      ctx.services.push.assertConfigured();
      await savePushToken(ctx, device);
    },
  },

  // Knowing the token is the authorization, so a device that signed out offline can delete it afterwards.
  'pushToken.unregister': {
    access: 'anyone',
    input: z.object({ token: tokenField }),
    run: (ctx, { token }) => deletePushTokens(ctx, [token]),
  },

  'alert.markRead': {
    access: 'member',
    input: z.object({ marks: z.array(readMarkField).max(UNREAD_ALERTS_MAX) }),
    run: ({ db, family, uid }, { marks }) =>
      db.runTransaction(async (tx) => {
        const paths = marks.map(({ id }) => getAlertPath(uid, id));
        const alerts = await family.getAll(paths, tx);
        for (const [index, { eventId }] of marks.entries()) {
          // A mark that was queued offline must not clear a row that has received a newer event.
          if (alerts[index]?.eventId !== eventId) continue;
          const fields = { readEventId: eventId, unreadCount: 0, pushAt: FieldValue.delete() };
          tx.update(family.ref(paths[index]), fields);
        }
      }),
  },

  // Implements `Notifier.send`. The server sets the title and link, so a sender cannot impersonate anyone.
  'alert.send': {
    access: 'member',
    rate: { limit: 10, minutes: 10 },
    input: z.object({ memberId: idField, body: lineField(ALERT_BODY_MAX) }),
    async run(ctx, { memberId, body }) {
      const { family, member, uid } = ctx;
      const id = family.newId();
      const content = { kind: 'request', title: member.displayName, body };
      if (memberId === uid) {
        await pushToMembers(ctx, [member], { ...content, link: '/alerts', collapseKey: id });
        return;
      }
      refuseUnless(can(member, 'chat'), 'withheld', { permission: 'chat' });
      refuseUnless(can(await family.get(`members/${memberId}`), 'chat'), 'notFound');
      await notifyMembers(ctx, { ...content, id, recipientIds: [memberId], actorId: uid, link: '/alerts' });
    },
  },
};
