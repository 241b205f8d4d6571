import * as z from 'zod';
import { applyReceipt } from '../models/plans.js';

const RECEIPT_LENGTH_MAX = 100_000;

export default {
  'subscription.submitReceipt': {
    access: 'member',
    input: z.strictObject({ receipt: z.string().min(1).max(RECEIPT_LENGTH_MAX) }),
    rate: { limit: 60, minutes: 60 },
    async run(ctx, { receipt }) {
      const { tier, expiresAt } = await applyReceipt(ctx, ctx.uid, receipt);
      return { tier, isActive: expiresAt > ctx.now };
    },
  },
};
