import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

/** Fills its parent with the video of `stream`. On Android, `isOverlay` draws it above other video surfaces. */
export default function StreamView({ stream, isMirrored = false, isOverlay = false }) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
