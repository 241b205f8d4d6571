import { SERVER_TIME } from '@porchlight/core/stored';
import { MEMBERS, memberRecord } from '../support/harness.js';

export default [
  { path: '/accounts/owner', data: { address: 'owner@example.com' }, get: ['owner'] },
  { path: '/codes/a', data: { tries: 0 } },
  { path: '/rates/a', data: { used: 1 } },
  { path: '', data: { name: 'Ours', planTier: 'free' }, change: { planTier: 'ultra' }, get: MEMBERS },
  {
    path: 'members/owner',
    data: memberRecord('owner'),
    change: { displayName: 'Olive' },
    get: MEMBERS,
    list: MEMBERS,
    update: ['owner'],
  },
  { path: 'members/owner/receipts/owner_1', data: { at: SERVER_TIME }, get: ['owner'], create: ['owner'] },
  { path: 'households/home', data: { name: 'Home', memberIds: ['owner'] }, get: MEMBERS, list: MEMBERS },
  { path: 'invites/a', data: { code: 'ABCD2345' }, get: ['admin'], list: ['admin'] },
];
