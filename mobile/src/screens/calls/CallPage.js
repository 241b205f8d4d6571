import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGoBack } from '../../components/Header';
import { getSessionCallId, useCallSelector } from '../../hooks/useCalls';
import useRuntime from '../../hooks/useRuntime';
import CallBackdrop from './CallBackdrop';
import CallEnded from './CallEnded';
import CallPreview from './CallPreview';
import OngoingCall from './OngoingCall';

/** Shows the call `callId`. The parameter is absent while an outgoing call waits for its id. */
export default function CallPage({ navigation, route }) {
  const { calls } = useRuntime();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const session = useCallSelector((snapshot) => snapshot.session);
  const callId = route.params?.callId;
  const sessionCallId = getSessionCallId(session);
  const showsSession = Boolean(session) && (!callId || callId === sessionCallId);

  // With the id in the URL, a reloaded browser tab offers to rejoin.
  useEffect(() => {
    if (!callId && sessionCallId) navigation.setParams({ callId: sessionCallId });
  }, [callId, navigation, sessionCallId]);

  useEffect(() => {
    if (!isFocused || !showsSession) return undefined;
    calls.setScreenFocused(true);
    return () => calls.setScreenFocused(false);
  }, [calls, isFocused, showsSession]);

  useEffect(() => () => calls.clearEndedSession(), [calls]);

  function leaveAndClose() {
    calls.leaveSession();
    goBack();
  }

  function renderContent() {
    if (!showsSession) return <CallPreview callId={callId} onClose={goBack} />;
    if (session.status === 'ended') return <CallEnded session={session} onClose={goBack} />;
    return <OngoingCall session={session} onMinimize={goBack} onLeave={leaveAndClose} />;
  }

  return <CallBackdrop isFocused={isFocused}>{renderContent()}</CallBackdrop>;
}
