import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Refusal } from '@porchlight/core/refusal';

async function requestRecordingPermissions() {
  const camera = await Camera.requestCameraPermissionsAsync();
  return camera.granted && (await Camera.requestMicrophonePermissionsAsync()).granted;
}

/**
 * A camera preview that fills its parent. `onStatusChange` must be stable, and receives 'starting', 'ready', 'denied'
 * or 'unavailable'. `ref` has `record(maxSeconds)`, which resolves to a picker-style asset, and `stop()`.
 */
export default function CameraRecorder({ ref, facing, onStatusChange }) {
  const cameraRef = useRef(null);
  const [hasPermission, setHasPermission] = useState(false);
  useKeepAwake();

  useEffect(() => {
    requestRecordingPermissions().then(
      (isGranted) => (isGranted ? setHasPermission(true) : onStatusChange('denied')),
      () => onStatusChange('unavailable'),
    );
  }, [onStatusChange]);

  useImperativeHandle(ref, () => ({
    async record(maxSeconds) {
      try {
        const { uri } = await cameraRef.current.recordAsync({ maxDuration: maxSeconds });
        return { type: 'video', uri };
      } catch (error) {
        throw new Refusal('videoRecordingFailed', { cause: error.message });
      }
    },
    stop: () => cameraRef.current.stopRecording(),
  }));

  if (!hasPermission) return null;
  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      videoQuality="720p"
      facing={facing}
      onCameraReady={() => onStatusChange('ready')}
      onMountError={() => onStatusChange('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
