import useBlockedIds from '../../hooks/useBlockedIds';
import { useMe, useMembers } from '../../hooks/useFamily';

/** Returns the active members except the signed-in member and those that they have blocked. */
export default function useOtherMembers() {
  const excludedIds = [useMe().id, ...useBlockedIds()];
  return useMembers().filter(({ id }) => !excludedIds.includes(id));
}
