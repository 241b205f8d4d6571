import { isActive, isAdmin } from '@porchlight/core/permissions';
import { queryTreeClaimByMember, queryTreeClaims } from '@porchlight/core/queries/tree';
import { personOf } from '@porchlight/core/tree';
import { useMe, useMembersById } from './useFamily';
import useLive from './useLive';

/** Returns the open claims (`{memberId, personId}`) on persons of `tree`: all for an admin, else the member's own. */
export default function useTreeClaims(tree) {
  const me = useMe();
  const membersById = useMembersById();
  const { docs } = useLive(isAdmin(me) ? queryTreeClaims() : queryTreeClaimByMember(me.id));
  return docs.filter(({ memberId, personId }) => isActive(membersById[memberId]) && personOf(tree, personId));
}
