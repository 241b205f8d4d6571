import useBlockedIds from './useBlockedIds';
import { useMembers } from './useFamily';

/** Returns the active members, including the signed-in member, except those that the latter has blocked. */
export default function useSelectableMembers() {
  const blockedIds = useBlockedIds();
  return useMembers().filter((member) => !blockedIds.includes(member.id));
}
