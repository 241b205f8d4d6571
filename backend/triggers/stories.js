import { syncConsentsWithTree } from '../models/stories/consentState.js';
import { purgeStoriesByMember } from '../models/stories/purge.js';

export default [
  // The manifest is written once per tree edit, merge or import, whatever its size.
  { document: 'tree/{documentId}', run: syncConsentsWithTree },
  {
    document: 'members/{memberId}',
    async run(ctx, { before, after, params: { memberId } }) {
      if (after?.status === 'deleted' && before?.status !== 'deleted')
        await purgeStoriesByMember(ctx, memberId);
    },
  },
];
