import { queryCallById } from '@porchlight/core/queries/calls';
import { playRingback, startAudioSession } from '../../device/calls/audioSession';
import createLocalMedia, { INITIAL_MEDIA_STATE } from '../../device/calls/localMedia';
import { watchOnline } from '../../device/network';
import { logFailure } from '../../utils/log';
import { act } from '../act';
import { selectMe } from '../slices/session';
import getEndCause from './getEndCause';
import startHeartbeat from './heartbeat';
import createMesh from './mesh';

/**
 * Runs this device's part in one call. `request` is `{kind}` with either `callId`, to join, or the input of
 * `call.start`. `onChange` receives the whole state, whose `status` goes from joining to active to ended.
 */
export default function createCallSession({ api, store }, request, onChange) {
  const member = selectMe(store.getState());
  const cleanups = [];
  let state = {
    request,
    status: 'joining',
    call: null,
    peers: {},
    media: INITIAL_MEDIA_STATE,
    iceConfiguration: null,
    isSpeakerOn: request.kind === 'video',
    connectedAt: null,
    endCause: null,
  };
  let seat = null;
  let mesh = null;
  let audioSession = null;
  let stopRingback = null;

  const localMedia = createLocalMedia((media) => {
    setState({ media });
    mesh?.syncInputs();
  });

  const hasEnded = () => state.status === 'ended';
  const getConnectedIds = () =>
    Object.keys(state.peers).filter((id) => state.peers[id].status === 'connected');

  function setState(fields) {
    if (hasEnded()) return;
    state = { ...state, ...fields };
    syncRingback();
    onChange(state);
  }

  function syncRingback() {
    if (state.status === 'active' && state.call.answeredAt === null) {
      stopRingback ??= playRingback();
    } else {
      stopRingback?.();
      stopRingback = null;
    }
  }

  async function releaseSeat() {
    if (!seat) return;
    try {
      await store.dispatch(act('call.leave', seat));
    } catch (error) {
      // After a Refusal (offline, signed out, removed), the server frees the seat when its lease expires.
      if (!error.reason) logFailure('Releasing the call seat')(error);
    }
  }

  /** Releases every resource. `endCause` is the error to show, or null if the member chose to leave. */
  async function endSession(endCause) {
    if (hasEnded()) return;
    setState({ status: 'ended', endCause, peers: {}, media: INITIAL_MEDIA_STATE });
    cleanups.forEach((cleanUp) => cleanUp());
    mesh?.close();
    localMedia.releaseDevices();
    audioSession?.stop();
    await releaseSeat();
  }

  function handleCallSnapshot({ docs: [call] }) {
    const predatesSeat = call?.lastSeatNumber < seat.seatNumber;
    if (predatesSeat) return;
    const endCause = getEndCause(call, selectMe(store.getState()) ?? member, seat.seatNumber);
    if (endCause) return endSession(endCause);
    setState({ call });
    mesh.syncSeats(call.seats);
  }

  function handlePeersChange(peers) {
    const wasConnected = getConnectedIds().length > 0;
    const statuses = Object.values(peers).map(({ status }) => status);
    const isConnected = statuses.includes('connected');
    setState({ peers, connectedAt: state.connectedAt ?? (isConnected ? Date.now() : null) });
    // Losing every peer suggests a network change, which also stalls the Firestore stream that carries signals.
    if (wasConnected && !isConnected && statuses.includes('reconnecting')) {
      api.reconnect().catch(logFailure('Reconnecting to Firestore'));
    }
  }

  function watchNetworkRecovery() {
    let wasOnline = true;
    return watchOnline((isOnline) => {
      if (isOnline && !wasOnline) mesh.restartIce();
      wasOnline = isOnline;
    });
  }

  function connectPeers() {
    mesh = createMesh({
      api,
      member,
      ...seat,
      getInputs: () => ({
        media: state.media,
        participantCount: state.call.participants.length,
        iceConfiguration: state.iceConfiguration,
      }),
      onChange: handlePeersChange,
      onError: endSession,
    });
    mesh.syncSeats(state.call.seats);
    const callListener = api.watch(queryCallById(seat.callId), {
      familyId: member.familyId,
      onData: handleCallSnapshot,
      onError: endSession,
    });
    const stopHeartbeat = startHeartbeat({
      dispatch: store.dispatch,
      seat,
      getConnectedIds,
      onIceConfiguration: (iceConfiguration) => setState({ iceConfiguration }),
      onError: endSession,
    });
    cleanups.push(callListener.stop, stopHeartbeat, watchNetworkRecovery());
  }

  async function acquireSeat() {
    // Nobody is rung until the microphone is known to work.
    await localMedia.enableMicrophone();
    if (hasEnded()) return;
    audioSession = startAudioSession(request.kind);
    // Not awaited, so that an unanswered camera prompt does not delay the audio.
    if (request.kind === 'video') localMedia.enableCamera();
    const action = request.callId ? 'call.join' : 'call.start';
    const { call, seatNumber, iceConfiguration } = await store.dispatch(act(action, request));
    seat = { callId: call.id, seatNumber };
    if (hasEnded()) return releaseSeat();
    setState({ status: 'active', call, iceConfiguration });
    connectPeers();
  }

  return {
    start() {
      onChange(state);
      acquireSeat().catch(endSession);
    },
    leave: () => endSession(null),
    controls: {
      setMuted: localMedia.setMuted,
      setCameraOn: (isOn) => (isOn ? localMedia.enableCamera() : localMedia.disableCamera()),
      switchFacingMode: localMedia.switchFacingMode,
      clearCameraError: localMedia.clearCameraError,
      setSpeakerOn(isSpeakerOn) {
        audioSession.setSpeakerOn(isSpeakerOn);
        setState({ isSpeakerOn });
      },
    },
  };
}
