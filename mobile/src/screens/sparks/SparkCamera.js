import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { SPARK_SECONDS_MAX } from '@porchlight/core/video';
import AttachProgress from '../../components/AttachProgress';
import { useGoBack } from '../../components/Header';
import IconButton from '../../components/IconButton';
import { Across } from '../../components/Layout';
import Tap from '../../components/Tap';
import CameraRecorder from '../../device/CameraRecorder';
import useTask from '../../hooks/useTask';
import { t } from '../../i18n';
import { PILL, themed } from '../../theme';
import CameraUnavailable from './CameraUnavailable';
import RecordingTimer from './RecordingTimer';
import VideoScreenLayout from './VideoScreenLayout';

const SIDE_BUTTON_PROPS = { color: 'onFill', fill: 'scrim', size: 50, iconSize: 26 };

/** Records or picks a video and passes it to `attach`, the result of `useAttach`. */
export default function SparkCamera({ attach }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const recorderRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [status, setStatus] = useState('starting');

  const recording = useTask(async () => {
    const asset = await recorderRef.current.record(SPARK_SECONDS_MAX);
    attach.run({ assets: [asset] });
  });
  const isRecording = recording.busy;
  const isIdle = !isRecording && !attach.busy;
  const pickVideo = () => attach.run({ maxSeconds: SPARK_SECONDS_MAX });

  function handleShutter() {
    if (isRecording) recorderRef.current.stop();
    else recording.run();
  }

  if (status === 'denied' || status === 'unavailable') {
    return (
      <CameraUnavailable
        isDenied={status === 'denied'}
        attach={attach}
        onPickVideo={pickVideo}
        onRetry={() => setStatus('starting')}
      />
    );
  }

  const topBar = (
    <>
      <IconButton
        icon="close"
        color="onFill"
        fill="scrim"
        size={40}
        label={t('common.close')}
        onPress={goBack}
      />
      <RecordingTimer key={isRecording} isRunning={isRecording} />
    </>
  );

  const bottomBar = (
    <>
      <AttachProgress attach={attach} />
      <Across style={styles.controls}>
        <IconButton
          {...SIDE_BUTTON_PROPS}
          icon="images"
          label={t('sparkCamera.library')}
          disabled={!isIdle}
          onPress={pickVideo}
        />
        <Tap
          label={isRecording ? t('sparkCamera.stop') : t('sparkCamera.start')}
          disabled={status !== 'ready' || attach.busy}
          onPress={handleShutter}
          style={styles.shutter}
        >
          <View style={isRecording ? styles.stopIcon : styles.recordIcon} />
        </Tap>
        <IconButton
          {...SIDE_BUTTON_PROPS}
          icon="camera-reverse"
          label={t('sparkCamera.flip')}
          disabled={!isIdle}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Across>
    </>
  );

  return (
    <VideoScreenLayout topBar={topBar} bottomBar={bottomBar}>
      {isFocused && <CameraRecorder ref={recorderRef} facing={facing} onStatusChange={setStatus} />}
    </VideoScreenLayout>
  );
}

const useStyles = themed((colors) => ({
  controls: { justifyContent: 'space-evenly' },
  shutter: {
    width: 80,
    height: 80,
    alignItems: 'center',
    borderRadius: PILL,
    borderWidth: 4,
    borderColor: colors.onFill,
  },
  recordIcon: { width: 62, height: 62, borderRadius: PILL, backgroundColor: colors.stop },
  stopIcon: { width: 30, height: 30, borderRadius: 6, backgroundColor: colors.stop },
}));
