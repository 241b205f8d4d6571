import { SECOND } from '@porchlight/core/time';
import { logFailure } from '../../utils/log';
import createNegotiator from './negotiator';
import { addSenders, updateVideoSender } from './senders';
import watchSpeaking from './watchSpeaking';
import { MediaStream, RTCPeerConnection, playRemoteAudio, releaseStream } from './webrtc';

// A brief disconnection often recovers without an ICE restart.
const FIRST_RESTART_DELAY_MS = 2 * SECOND;
const RESTART_INTERVAL_MS = 10 * SECOND;

/**
 * Connects to one other participant. `getInputs()` returns the current `{media, participantCount,
 * iceConfiguration}`. `onChange` receives changed fields of `{status, videoStream, isMuted, isCameraOn, isSpeaking}`,
 * where `status` is connected, reconnecting or unreachable.
 */
export default function createPeer({ isOfferer, getInputs, sendSignal, onChange }) {
  // react-native-webrtc mutates the configuration that it receives.
  const buildConfiguration = () => ({
    ...structuredClone(getInputs().iceConfiguration),
    bundlePolicy: 'max-bundle',
  });
  const connection = new RTCPeerConnection(buildConfiguration());
  const cleanups = [];
  let queue = Promise.resolve();
  let videoSender = null;
  let negotiation = null;
  let restartTimer = null;
  let hasConnected = false;
  let isClosed = false;

  const negotiator = createNegotiator({
    connection,
    isOfferer,
    prepareDescription() {
      // An ICE restart allocates a new relay address, which needs an unexpired TURN credential.
      if (videoSender) connection.setConfiguration(buildConfiguration());
      else videoSender = addSenders(connection, getInputs().media, isOfferer);
    },
    onLocalState(localState) {
      if (!negotiation) enqueueTask(syncVideoSender);
      negotiation = localState;
      publishSignal();
    },
  });

  /** Runs `task` after all earlier tasks. Closing the connection aborts a running task, which is not a failure. */
  function enqueueTask(task) {
    queue = queue
      .then(() => (isClosed ? undefined : task()))
      .catch((error) => {
        if (!isClosed) logFailure('Updating a peer connection')(error);
      });
  }

  function publishSignal() {
    const { isMuted, cameraStream } = getInputs().media;
    if (!isClosed) sendSignal({ negotiation, isMuted, isCameraOn: Boolean(cameraStream) });
  }

  function syncVideoSender() {
    const { media, participantCount } = getInputs();
    return updateVideoSender(videoSender, media, participantCount);
  }

  function scheduleRestart(delayMs) {
    restartTimer = setTimeout(() => {
      enqueueTask(negotiator.restartIce);
      scheduleRestart(RESTART_INTERVAL_MS);
    }, delayMs);
  }

  function cancelRestart() {
    clearTimeout(restartTimer);
    restartTimer = null;
  }

  function handleConnectionState() {
    if (isClosed) return;
    if (connection.connectionState === 'connected') {
      hasConnected = true;
      cancelRestart();
      onChange({ status: 'connected' });
    } else if (['disconnected', 'failed'].includes(connection.connectionState)) {
      if (restartTimer === null) scheduleRestart(FIRST_RESTART_DELAY_MS);
      onChange({ status: hasConnected ? 'reconnecting' : 'unreachable' });
    }
  }

  function handleRemoteTrack({ track, receiver }) {
    if (isClosed) return;
    if (track.kind === 'audio') {
      cleanups.push(playRemoteAudio(track));
      cleanups.push(watchSpeaking(receiver, (isSpeaking) => onChange({ isSpeaking })));
    } else {
      const videoStream = new MediaStream([track]);
      cleanups.push(() => releaseStream(videoStream));
      onChange({ videoStream });
    }
  }

  connection.addEventListener('connectionstatechange', handleConnectionState);
  connection.addEventListener('track', handleRemoteTrack);
  if (isOfferer) enqueueTask(negotiator.sendOffer);

  return {
    receiveSignal(signal) {
      enqueueTask(() => negotiator.applyRemoteState(signal.negotiation));
      onChange({ isMuted: signal.isMuted === true, isCameraOn: signal.isCameraOn === true });
    },
    /** Applies a change of `media` or `participantCount`. The first negotiation reads both by itself. */
    syncInputs() {
      if (!negotiation) return;
      enqueueTask(syncVideoSender);
      publishSignal();
    },
    restartIce: () => enqueueTask(negotiator.restartIce),
    close() {
      isClosed = true;
      cancelRestart();
      cleanups.forEach((cleanUp) => cleanUp());
      connection.close();
    },
  };
}
