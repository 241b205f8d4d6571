import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useOnline } from '../../hooks/useSession';
import { syncEntitlement } from '../../store/subscription';
import { logFailure } from '../../utils/log';

/** Submits the device's receipt at launch and on reconnection, which completes an interrupted purchase. */
export default function EntitlementSync() {
  const dispatch = useDispatch();
  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) dispatch(syncEntitlement()).catch(logFailure('Submitting the store receipt'));
  }, [dispatch, isOnline]);
  return null;
}
