import { useEffect } from 'react';
import { useMembersFeed } from '../../hooks/useAdmin';
import useRuntime from '../../hooks/useRuntime';
import { logFailure } from '../../utils/log';

/**
 * A denied member list means that this membership or session has ended. The denial can arrive without the snapshot
 * of the member's own document, so this reconnects Firestore to make the session read that document again.
 */
export default function MembershipRecheck() {
  const { api } = useRuntime();
  const isDenied = useMembersFeed().status === 'denied';
  useEffect(() => {
    if (isDenied) api.reconnect().catch(logFailure('Reconnecting after a denied member list'));
  }, [api, isDenied]);
  return null;
}
