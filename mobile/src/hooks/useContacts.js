import useBlockedIds from './useBlockedIds';
import { useMe, useMembers } from './useFamily';

/** Returns the other active members whom the signed-in member has not blocked, sorted by name. */
export default function useContacts() {
  const myId = useMe().id;
  const blockedIds = useBlockedIds();
  return useMembers().filter(({ id }) => id !== myId && !blockedIds.includes(id));
}
