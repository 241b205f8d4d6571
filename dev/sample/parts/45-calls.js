import { MINUTE, SECOND } from '@porchlight/core/time';

const TALK_DURATION_MS = 18 * MINUTE + 42 * SECOND;

/** Ends the call that `response` (of `call.start`) describes. The backend then records it in the thread. */
const hangUpCall = (caller, { call, seatNumber }) =>
  caller.act('call.leave', { callId: call.id, seatNumber });

/** Gives Elena a finished video call with Rosa, and a missed voice call from Tomás. */
export default async function seedCalls({ ctx, people: { elena, rosa, tomas } }) {
  const earlier = { now: ctx.now - TALK_DURATION_MS };
  const answered = await elena.act('call.start', { kind: 'video', memberId: rosa.uid }, earlier);
  await rosa.act('call.join', { callId: answered.call.id }, earlier);
  await hangUpCall(elena, answered);

  await hangUpCall(tomas, await tomas.act('call.start', { kind: 'voice', memberId: elena.uid }));
}
