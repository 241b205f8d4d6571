import { syncMemberPerson } from '../models/tree/index.js';

export default [
  {
    document: 'members/{memberId}',
    async run(ctx, { before, after, params: { memberId } }) {
      if (after && before?.status !== after.status) await syncMemberPerson(ctx, memberId);
    },
  },
];
