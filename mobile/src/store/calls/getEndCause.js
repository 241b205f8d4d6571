import { can } from '@porchlight/core/permissions';
import { Refusal } from '@porchlight/core/refusal';

/** Returns null while `member` holds seat `seatNumber` of `call`, and otherwise the Refusal that explains why not. */
export default function getEndCause(call, member, seatNumber) {
  const seat = call?.seats[member.id];
  if (seat) return seat.number === seatNumber ? null : new Refusal('callMoved');
  if (!can(member, 'call')) return new Refusal('withheld', { permission: 'call' });
  if (call?.outcome === 'missed') return new Refusal('callNoAnswer');
  if (call?.outcome === 'declined') return new Refusal('callDeclined');
  return call?.status === 'active' ? new Refusal('callDisconnected') : new Refusal('callEnded');
}
