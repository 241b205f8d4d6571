import { captureCamera, captureMicrophone, hasOppositeCamera } from './capture';
import { releaseStream } from './webrtc';

export const INITIAL_MEDIA_STATE = {
  microphoneStream: null,
  isMuted: false,
  cameraStream: null,
  cameraError: null,
  facingMode: 'user',
  canFlipCamera: false,
  isCameraBusy: false,
};

/** Owns the microphone and camera for one call. `onChange` receives the whole state after each change. */
export default function createLocalMedia(onChange) {
  let state = INITIAL_MEDIA_STATE;
  let isReleased = false;

  function setState(fields) {
    state = { ...state, ...fields };
    if (!isReleased) onChange(state);
  }

  function setMuted(isMuted) {
    for (const track of state.microphoneStream?.getAudioTracks() ?? []) track.enabled = !isMuted;
    setState({ isMuted });
  }

  async function enableMicrophone() {
    const microphoneStream = await captureMicrophone();
    // The call can end while a permission prompt is open.
    if (isReleased) return releaseStream(microphoneStream);
    setState({ microphoneStream });
    setMuted(state.isMuted);
  }

  function disableCamera() {
    const { cameraStream } = state;
    if (!cameraStream) return;
    setState({ cameraStream: null });
    releaseStream(cameraStream);
  }

  /** Never rejects: a failure is stored in `cameraError`, and the call continues as voice. */
  async function enableCamera(facingMode = state.facingMode) {
    if (state.isCameraBusy || isReleased) return;
    // Phones cannot open two cameras at once.
    disableCamera();
    setState({ isCameraBusy: true, cameraError: null });
    try {
      const cameraStream = await captureCamera(facingMode);
      if (isReleased) return releaseStream(cameraStream);
      setState({ cameraStream, facingMode });
      setState({ canFlipCamera: await hasOppositeCamera(cameraStream), isCameraBusy: false });
    } catch (cameraError) {
      setState({ cameraError, isCameraBusy: false });
    }
  }

  function releaseDevices() {
    isReleased = true;
    disableCamera();
    if (state.microphoneStream) releaseStream(state.microphoneStream);
  }

  return {
    enableMicrophone,
    setMuted,
    enableCamera,
    disableCamera,
    switchFacingMode: () => enableCamera(state.facingMode === 'user' ? 'environment' : 'user'),
    clearCameraError: () => setState({ cameraError: null }),
    releaseDevices,
  };
}
