import { allMembers } from '@porchlight/core/queries/family';
import FeedState from '../../components/FeedState';
import useLive from '../../hooks/useLive';
import useMembershipExit from '../../hooks/useMembershipExit';
import AdminHandover from './AdminHandover';

/** Renders `children` once the members have loaded and the family would not be left without an admin. */
export default function MembershipExitGuard({ children }) {
  const { isLoading, isHandoverRequired, otherMembers } = useMembershipExit();
  const membersFeed = useLive(isLoading ? allMembers() : null);
  if (isLoading) return <FeedState feed={membersFeed}>{null}</FeedState>;
  if (isHandoverRequired) return <AdminHandover candidates={otherMembers} />;
  return children;
}
