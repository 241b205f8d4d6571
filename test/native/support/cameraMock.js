import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const RECORDING_URI = 'file:///mock/cache/recording.mov';

let finishRecording;

export const cameraHandle = {
  recordAsync: jest.fn(() => new Promise((resolve) => (finishRecording = resolve))),
  stopRecording: () => finishRecording({ uri: RECORDING_URI }),
};

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => cameraHandle);
  return <View testID="camera" {...props} />;
}
