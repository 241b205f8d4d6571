import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { queryActiveCallByChannel } from '@porchlight/core/queries/calls';
import { refuseUnless } from '@porchlight/core/refusal';
import { useCan } from './useFamily';
import useLive from './useLive';
import useRuntime from './useRuntime';
import { useOnline } from './useSession';
import useTask from './useTask';

/** Returns `selector(snapshot)` of the call store, and re-renders when that value changes. */
export function useCallSelector(selector) {
  const { calls } = useRuntime();
  return useSyncExternalStore(calls.subscribe, () => selector(calls.getSnapshot()));
}

export const getSessionCallId = (session) => session?.call?.id ?? session?.request.callId;
export const selectIsInCall = ({ session }) => Boolean(session) && session.status !== 'ended';
export const selectCurrentCallId = (snapshot) =>
  selectIsInCall(snapshot) ? getSessionCallId(snapshot.session) : undefined;

/** Returns the call that is running in the channel, or undefined. */
export const useActiveCall = (channelId) =>
  useLive(channelId ? queryActiveCallByChannel(channelId) : null, { cache: false }).doc;

/**
 * Returns a function that starts or joins the call in `request` and opens the call screen. It shows a toast instead
 * if the member is offline or lacks the `call` permission.
 */
export function useOpenCall() {
  const { calls } = useRuntime();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const canCall = useCan('call');

  return useTask((request) => {
    const isCurrentCall = request.callId && request.callId === selectCurrentCallId(calls.getSnapshot());
    if (!isCurrentCall) {
      refuseUnless(canCall, 'withheld', { permission: 'call' });
      refuseUnless(isOnline, 'callOffline');
      calls.openSession(request);
    }
    navigation.navigate('Call', { callId: request.callId }, { pop: true });
  }).run;
}
