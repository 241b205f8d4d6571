import { useCallback, useEffect, useRef, useState } from 'react';
import { logFailure } from '../utils/log';
import { useMe } from './useFamily';
import useIsForeground from './useIsForeground';
import useRuntime from './useRuntime';
import { useOnline } from './useSession';

/**
 * Registers the device on mount, on reconnection and on return to the foreground, which also picks up a rotated
 * token or a changed permission. `status` is 'checking', 'failed' (with `error`) or the result of
 * `Notifier.register`. With `promptOnMount`, the first registration may show the system prompt.
 */
export default function usePushRegistration({ promptOnMount = false } = {}) {
  const { notifier } = useRuntime();
  const { familyId } = useMe();
  const isOnline = useOnline();
  const isForeground = useIsForeground();
  const shouldPrompt = useRef(promptOnMount);
  const [registration, setRegistration] = useState({ status: 'checking' });

  const registerDevice = useCallback(
    (prompt) =>
      notifier.register({ familyId, prompt }).then(
        (status) => setRegistration({ status }),
        (error) => {
          logFailure('Registering for push')(error);
          setRegistration({ status: 'failed', error });
        },
      ),
    [familyId, notifier],
  );

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    registerDevice(shouldPrompt.current);
    shouldPrompt.current = false;
  }, [isForeground, isOnline, registerDevice]);

  return { ...registration, requestPermission: () => registerDevice(true) };
}
