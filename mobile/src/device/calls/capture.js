import { Refusal } from '@porchlight/core/refusal';
import { mediaDevices } from './webrtc';

// Browsers report a denied permission as NotAllowedError, and react-native-webrtc as SecurityError.
const isPermissionError = (error) => ['NotAllowedError', 'SecurityError'].includes(error.name);

/** Returns a stream with one audio track. Throws a Refusal if the microphone is denied or unavailable. */
export async function captureMicrophone() {
  try {
    return await mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    throw isPermissionError(error)
      ? new Refusal('callMicrophoneDenied')
      : new Refusal('callMicrophoneMissing');
  }
}

/** Returns a stream with one video track. Throws a Refusal if the camera is denied or unavailable. */
export async function captureCamera(facingMode) {
  try {
    return await mediaDevices.getUserMedia({
      video: { facingMode, width: 1280, height: 720, frameRate: 30 },
    });
  } catch (error) {
    throw isPermissionError(error) ? new Refusal('callCameraDenied') : new Refusal('callCameraMissing');
  }
}

/** Returns true if the device has a second camera that `facingMode` can select. Desktop webcams report none. */
export async function hasOppositeCamera(cameraStream) {
  const { facingMode } = cameraStream.getVideoTracks()[0].getSettings();
  const devices = await mediaDevices.enumerateDevices();
  return Boolean(facingMode) && devices.filter(({ kind }) => kind === 'videoinput').length > 1;
}
