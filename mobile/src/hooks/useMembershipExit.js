import { isAdmin } from '@porchlight/core/permissions';
import { useFamily, useMe, useMembers } from './useFamily';
import { useActivePlans } from './useSubscription';

/** Returns the consequences of ending the signed-in user's membership. Every flag is false without a family. */
export default function useMembershipExit() {
  const me = useMe();
  const family = useFamily();
  const members = useMembers();
  const plans = useActivePlans();
  const otherMembers = members.filter(({ id }) => id !== me?.id);
  const isLoaded = Boolean(me && family) && members.length > 0;
  return {
    familyName: family?.name,
    otherMembers,
    isLoading: Boolean(me) && !isLoaded,
    isLastMember: isLoaded && otherMembers.length === 0,
    isHandoverRequired: isLoaded && isAdmin(me) && otherMembers.length > 0 && !otherMembers.some(isAdmin),
    isStorePayer: isLoaded && plans.some(({ payerId, source }) => payerId === me.id && source === 'store'),
  };
}
