import { hash, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import { idField } from '@porchlight/core/fields';
import { isOwnedBy } from '@porchlight/core/ids';
import { refuseUnless } from '@porchlight/core/refusal';
import { inFamily } from '../lib/context.js';
import { endShare } from '../models/locationShares.js';

// `timingSafeEqual` needs inputs of equal length.
const hashToken = (token) => hash('sha256', token, 'buffer');

const hasStopToken = (account, token) =>
  Boolean(account?.locationStopToken) &&
  timingSafeEqual(hashToken(account.locationStopToken), hashToken(token));

export default {
  // For a device that signed out before its Stop was delivered. `token` authorizes nothing but ending a share.
  'location.stopWithToken': {
    access: 'anyone',
    input: z.object({ sharerId: idField, shareId: idField, token: z.string().max(100) }),
    async run(ctx, { sharerId, shareId, token }) {
      const account = await ctx.root.get(`accounts/${sharerId}`);
      refuseUnless(hasStopToken(account, token) && isOwnedBy(shareId, sharerId), 'notAllowed');
      if (account.familyId) await endShare(inFamily(ctx, account.familyId), shareId);
    },
  },
};
