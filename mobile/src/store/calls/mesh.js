import createPeer from '../../device/calls/peer';
import { createSignalWriter, watchSignals } from './signalling';

const INITIAL_PEER_STATE = {
  status: 'connecting',
  videoStream: null,
  isMuted: false,
  isCameraOn: false,
  isSpeaking: false,
};

/**
 * Keeps one peer connection per other seat of a call. `seatNumber` is the local member's seat, and the higher seat
 * of each pair makes the offer. `onChange` receives the state of every peer, keyed by member id.
 */
export default function createMesh({ api, member, callId, seatNumber, getInputs, onChange, onError }) {
  const { id: memberId, familyId } = member;
  const entries = new Map();
  // A writer outlives its peer, so that a pending write for a replaced seat cannot overwrite a newer one.
  const signalWriters = {};
  let signals = [];

  function publishState() {
    onChange(Object.fromEntries([...entries].map(([peerId, { state }]) => [peerId, state])));
  }

  function addPeer(peerId, peerSeatNumber) {
    signalWriters[peerId] ??= createSignalWriter(api, {
      familyId,
      callId,
      senderId: memberId,
      recipientId: peerId,
    });
    const entry = { seatNumber: peerSeatNumber, state: INITIAL_PEER_STATE };
    entry.peer = createPeer({
      isOfferer: seatNumber > peerSeatNumber,
      getInputs,
      sendSignal: (signal) =>
        signalWriters[peerId]({ ...signal, senderSeat: seatNumber, recipientSeat: peerSeatNumber }),
      onChange(fields) {
        if (Object.entries(fields).every(([name, value]) => entry.state[name] === value)) return;
        entry.state = { ...entry.state, ...fields };
        publishState();
      },
    });
    entries.set(peerId, entry);
  }

  // A signal can arrive before its sender's seat does, and can be left over from a seat that was replaced.
  function deliverSignals() {
    for (const signal of signals) {
      const entry = entries.get(signal.senderId);
      if (entry && signal.senderSeat === entry.seatNumber && signal.recipientSeat === seatNumber) {
        entry.peer.receiveSignal(signal);
      }
    }
  }

  function syncInputs() {
    entries.forEach(({ peer }) => peer.syncInputs());
  }

  function syncSeats(seats) {
    const previousPeerCount = entries.size;
    for (const [peerId, entry] of entries) {
      if (seats[peerId]?.number === entry.seatNumber) continue;
      entry.peer.close();
      entries.delete(peerId);
    }
    for (const [peerId, seat] of Object.entries(seats)) {
      if (peerId !== memberId && !entries.has(peerId)) addPeer(peerId, seat.number);
    }
    if (entries.size !== previousPeerCount) syncInputs();
    deliverSignals();
    publishState();
  }

  const stopSignals = watchSignals(api, {
    familyId,
    callId,
    recipientId: memberId,
    onError,
    onSignals(latestSignals) {
      signals = latestSignals;
      deliverSignals();
    },
  });

  return {
    syncSeats,
    syncInputs,
    restartIce: () => entries.forEach(({ peer }) => peer.restartIce()),
    close() {
      stopSignals();
      entries.forEach(({ peer }) => peer.close());
      entries.clear();
    },
  };
}
