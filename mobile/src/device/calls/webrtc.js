export { MediaStream, RTCPeerConnection, mediaDevices } from 'react-native-webrtc';

/** Stops capture and frees the native tracks. In react-native-webrtc, `track.stop()` only disables a track. */
export const releaseStream = (stream) => stream.release();

/** Returns a function that stops playback. The native audio module plays every enabled remote track. */
export function playRemoteAudio(track) {
  track.enabled = true;
  return () => {
    track.enabled = false;
  };
}
