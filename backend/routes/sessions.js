import * as z from 'zod';
import { SECOND } from '@porchlight/core/time';
import { inFamily } from '../lib/context.js';

export default {
  'session.revokeAll': {
    access: 'account',
    input: z.object({}),
    async run(ctx) {
      const { db, auth, root, uid, now } = ctx;
      // `auth_time` has a resolution of one second, so tokens issued within the current second are rejected too.
      const validSince = Math.floor(now / SECOND) + 1;
      await db.runTransaction(async (tx) => {
        const { familyId } = await root.get(`accounts/${uid}`, tx);
        tx.update(root.ref(`accounts/${uid}`), { validSince });
        if (familyId) tx.update(inFamily(ctx, familyId).family.ref(`members/${uid}`), { validSince });
      });
      await auth.revokeRefreshTokens(uid);
    },
  },
};
