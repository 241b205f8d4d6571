import {
  queryActiveCallByChannel,
  queryRingingCalls,
  querySignalsByRecipient,
} from '@porchlight/core/queries/calls';

export const CALL_PATH = 'calls/call1';
export const SIGNAL_PATH = `${CALL_PATH}/signals/owner_member`;

export const buildCall = (fields) => ({
  channelId: 'pair',
  status: 'active',
  participants: ['owner', 'member'],
  ringingIds: [],
  invitedIds: [],
  maxParticipants: 4,
  ...fields,
});
export const buildSignal = (fields) => ({
  senderId: 'owner',
  recipientId: 'member',
  payload: '{}',
  ...fields,
});
export const buildChannel = (memberIds) => ({ 'channels/pair': { type: 'group', memberIds } });

const BOTH_ENDS = ['member', 'owner'];

export default [
  {
    name: 'a call, by its channel',
    path: CALL_PATH,
    data: buildCall(),
    given: buildChannel([...BOTH_ENDS, 'removed']),
    change: { maxParticipants: 6 },
    query: () => queryActiveCallByChannel('pair'),
    get: BOTH_ENDS,
    list: BOTH_ENDS,
  },
  {
    name: 'a call that rings a member outside its channel',
    path: CALL_PATH,
    data: buildCall({ participants: ['member'], ringingIds: ['owner'], invitedIds: ['owner', 'removed'] }),
    given: buildChannel(['member']),
    query: () => queryRingingCalls('owner'),
    get: BOTH_ENDS,
    list: ['owner'],
  },
  {
    name: 'a call signal',
    path: SIGNAL_PATH,
    data: buildSignal(),
    given: { [CALL_PATH]: buildCall({ participants: [...BOTH_ENDS, 'admin'] }) },
    query: () => querySignalsByRecipient('call1', 'member'),
    get: BOTH_ENDS,
    list: ['member'],
    create: ['owner'],
    update: ['owner'],
  },
];
