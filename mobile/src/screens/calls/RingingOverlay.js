import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { RING_TIMEOUT_MS } from '@porchlight/core/calls';
import Button from '../../components/Button';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { selectIsInCall, useCallSelector, useOpenCall } from '../../hooks/useCalls';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { declineCallInvitation } from '../../store/calls/actions';
import CallBackdrop from './CallBackdrop';
import CallControl from './CallControl';
import CallPortrait from './CallPortrait';
import TopmostModal from './TopmostModal';
import { KIND_ICONS } from './callDisplay';
import useMemberNames from './useMemberNames';

export default function RingingOverlay({ call, callerId, onDismiss }) {
  const openCall = useOpenCall();
  const decline = useThunk(declineCallInvitation);
  const isInCall = useCallSelector(selectIsInCall);
  const otherNames = useMemberNames(call.participants.filter((memberId) => memberId !== callerId));
  const title = t(`call.incoming.${call.kind}`);

  // Required here so that the native audio module loads at the first call, not at app start.
  useEffect(
    () => (isInCall ? undefined : require('../../device/calls/audioSession').playRingtone()),
    [isInCall],
  );

  // The server expires the invitation too, but that update does not reach a device that has gone offline.
  const handleTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function acceptWithKind(kind) {
    onDismiss();
    openCall({ callId: call.id, kind });
  }

  function declineAndDismiss() {
    onDismiss();
    decline.run(call.id);
  }

  return (
    <TopmostModal label={title} onRequestClose={onDismiss}>
      <CallBackdrop>
        <CallPortrait memberId={callerId} status={title}>
          {Boolean(call.channelName) && (
            <Txt kind="row" color="violet" center numberOfLines={2}>
              {call.channelName}
            </Txt>
          )}
          {Boolean(otherNames) && (
            <Txt center numberOfLines={3}>
              {t('call.with', { names: otherNames })}
            </Txt>
          )}
          {isInCall && (
            <Txt color="amber" center>
              {t('call.acceptEndsCurrent')}
            </Txt>
          )}
        </CallPortrait>
        <Down center gap={24} style={styles.actions}>
          {call.kind === 'video' && (
            <Button
              small
              look="outline"
              icon="videocam-off"
              title={t('call.acceptAsVoice')}
              onPress={() => acceptWithKind('voice')}
            />
          )}
          <Across style={styles.answers}>
            <CallControl
              size={70}
              icon="call"
              fill="stop"
              isHangUp
              title={t('call.decline')}
              onPress={declineAndDismiss}
            />
            <CallControl
              size={70}
              icon={KIND_ICONS[call.kind]}
              fill="go"
              title={t('call.accept')}
              onPress={() => acceptWithKind(call.kind)}
            />
          </Across>
        </Down>
      </CallBackdrop>
    </TopmostModal>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: 40 },
  answers: { width: '100%', maxWidth: 400, justifyContent: 'space-around' },
});
