import { Across } from '../../components/Layout';
import { CAN_SELECT_SPEAKER } from '../../device/calls/audioSession';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';
import CallControl from './CallControl';

const getToggleFill = (isActive) => (isActive ? 'fill' : 'outline');

export default function CallControlBar({ session: { status, media, isSpeakerOn, controls }, onLeave }) {
  const styles = useStyles();
  const { isMuted, isCameraBusy, canFlipCamera } = media;
  const isCameraOn = Boolean(media.cameraStream);
  return (
    <Across gap={2} style={styles.bar}>
      <CallControl
        icon={isMuted ? 'mic-off' : 'mic'}
        title={isMuted ? t('call.unmute') : t('call.mute')}
        fill={getToggleFill(isMuted)}
        onPress={() => controls.setMuted(!isMuted)}
      />
      <CallControl
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        title={t('call.camera')}
        label={isCameraOn ? t('call.turnCameraOff') : t('call.turnCameraOn')}
        fill={getToggleFill(isCameraOn)}
        disabled={isCameraBusy}
        onPress={() => controls.setCameraOn(!isCameraOn)}
      />
      {canFlipCamera && (
        <CallControl
          icon="camera-reverse"
          title={t('call.flip')}
          label={t('call.flipLabel')}
          disabled={!isCameraOn || isCameraBusy}
          onPress={controls.switchFacingMode}
        />
      )}
      {CAN_SELECT_SPEAKER && (
        <CallControl
          icon={isSpeakerOn ? 'volume-high' : 'volume-low'}
          title={t('call.speaker')}
          label={isSpeakerOn ? t('call.turnSpeakerOff') : t('call.turnSpeakerOn')}
          fill={getToggleFill(isSpeakerOn)}
          disabled={status !== 'active'}
          onPress={() => controls.setSpeakerOn(!isSpeakerOn)}
        />
      )}
      <CallControl
        icon="call"
        fill="stop"
        isHangUp
        title={t('call.leave')}
        label={t('call.leaveLabel')}
        onPress={onLeave}
      />
    </Across>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    width: '96%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'space-evenly',
    marginVertical: 8,
    paddingTop: 14,
    paddingBottom: 10,
    borderRadius: 24,
    backgroundColor: tint(colors.black, 0.45),
  },
}));
