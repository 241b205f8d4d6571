import { isActive } from '@porchlight/core/permissions';
import { copyPurchasesToFamily } from '../models/plans.js';

export default [
  {
    // A purchase belongs to the account, so it applies to the next family that the payer joins.
    document: 'members/{memberId}',
    async run(ctx, { before, after, params }) {
      if (isActive(after) && !isActive(before)) await copyPurchasesToFamily(ctx, params.memberId);
    },
  },
];
