import { act } from '../act';

export const declineCallInvitation = (callId) => act('call.decline', { callId });
export const inviteToCall = (callId, inviteeIds) => act('call.invite', { callId, inviteeIds });
