import { syncConsents } from '../models/stories/consentState.js';
import { purgeStoriesByMember } from '../models/stories/purge.js';

export default [
  // The manifest is written once per tree edit, merge or import, whatever its size.
  { document: 'tree/{documentId}', run: syncConsents },
  {
    document: 'members/{memberId}',
    async run(ctx, { before, after, params: { memberId } }) {
      if (!before || !after || before.status === after.status) return;
      if (after.status === 'deleted') await purgeStoriesByMember(ctx, memberId);
      else await syncConsents(ctx);
    },
  },
];
