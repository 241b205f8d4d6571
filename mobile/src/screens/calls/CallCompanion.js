import { useEffect, useState } from 'react';
import { queryRingingCalls } from '@porchlight/core/queries/calls';
import { selectCurrentCallId, useCallSelector } from '../../hooks/useCalls';
import { useMe } from '../../hooks/useFamily';
import useLive from '../../hooks/useLive';
import useRuntime from '../../hooks/useRuntime';
import RingingOverlay from './RingingOverlay';

/** Shows incoming calls over any screen, and leaves the current call when the member's session ends. */
export default function CallCompanion() {
  const { calls, session } = useRuntime();
  const memberId = useMe().id;
  const ringingCalls = useLive(queryRingingCalls(memberId), { cache: false }).docs;
  const currentCallId = useCallSelector(selectCurrentCallId);
  // When two members call each other at once, the pending request joins the call that is ringing.
  const isJoining = useCallSelector((snapshot) => snapshot.session?.status === 'joining');
  const [dismissedKeys, setDismissedKeys] = useState([]);

  useEffect(() => {
    const unregister = session.beforeSignOut(calls.leaveSession);
    return () => {
      unregister();
      calls.leaveSession();
      calls.clearEndedSession();
    };
  }, [calls, session]);

  // A member can be invited to the same call again, with a later expiry.
  const getInvitationKey = (call) => `${call.id}:${call.invitations[memberId].expiresAt}`;
  const call = ringingCalls.find(
    (ringing) => ringing.id !== currentCallId && !dismissedKeys.includes(getInvitationKey(ringing)),
  );
  if (!call || isJoining) return null;

  const invitationKey = getInvitationKey(call);
  return (
    <RingingOverlay
      key={invitationKey}
      call={call}
      callerId={call.invitations[memberId].callerId}
      onDismiss={() => setDismissedKeys((keys) => [...keys, invitationKey])}
    />
  );
}
