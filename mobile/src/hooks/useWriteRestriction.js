import { getOtherMemberId } from '@porchlight/core/chat';
import { can, isActive } from '@porchlight/core/permissions';
import useBlockedIds from './useBlockedIds';
import { useMe, useMember } from './useFamily';

/** Returns why the member cannot write to `channel` ('withheld', 'formerMember' or 'blocked'), or null if they can. */
export default function useWriteRestriction(channel) {
  const me = useMe();
  const blockedIds = useBlockedIds();
  const otherMember = useMember(channel.type === 'direct' ? getOtherMemberId(channel, me.id) : null);
  if (!can(me, 'chat')) return 'withheld';
  if (!otherMember) return null;
  if (!isActive(otherMember)) return 'formerMember';
  return blockedIds.includes(otherMember.id) ? 'blocked' : null;
}
