import { MEMBERS } from '../support/harness.js';

const OWNER = ['owner'];

export default [
  { path: '/purchases/a', data: { payerId: 'owner', tier: 'plus' }, change: { tier: 'ultra' } },
  {
    path: 'householdRequests/member',
    data: { memberId: 'member', householdId: 'home', requestedBy: 'admin' },
    get: MEMBERS,
    list: MEMBERS,
  },
  { path: 'adminLog/a', data: { type: 'inviteCreated', actorId: 'admin' }, get: MEMBERS, list: MEMBERS },
  {
    path: 'members/owner/settings/firstSteps',
    data: { isDismissed: true },
    get: OWNER,
    create: OWNER,
    update: OWNER,
  },
];
