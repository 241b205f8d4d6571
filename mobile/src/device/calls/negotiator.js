/**
 * Runs offer/answer negotiation on `connection`. Only the side with `isOfferer` creates offers, so offers never
 * collide. Each side publishes its whole state, `{revision, sdp, candidates, needsRestart}`, through `onLocalState`,
 * so a repeated or skipped update is harmless. `revision` counts offers.
 *
 * The caller must not run two of the returned functions concurrently.
 */
export default function createNegotiator({ connection, isOfferer, prepareDescription, onLocalState }) {
  let local = { revision: 0, sdp: null, candidates: [], needsRestart: false };
  let remoteRevision = 0;
  let remoteCandidateCount = 0;

  function updateLocalState(fields) {
    local = { ...local, ...fields };
    if (local.sdp) onLocalState(local);
  }

  async function createLocalDescription(revision) {
    await prepareDescription();
    // Reset first: react-native-webrtc can emit candidates before setLocalDescription resolves.
    updateLocalState({ revision, sdp: null, candidates: [], needsRestart: false });
    await connection.setLocalDescription();
    updateLocalState({ sdp: connection.localDescription.sdp });
  }

  const sendOffer = () => createLocalDescription(local.revision + 1);

  async function restartIce() {
    if (!isOfferer) return updateLocalState({ needsRestart: true });
    connection.restartIce();
    await sendOffer();
  }

  async function applyRemoteState({ revision, sdp, candidates, needsRestart }) {
    if (revision < local.revision) return;
    if (revision > remoteRevision) {
      await connection.setRemoteDescription({ type: isOfferer ? 'answer' : 'offer', sdp });
      remoteRevision = revision;
      remoteCandidateCount = 0;
      if (!isOfferer) await createLocalDescription(revision);
    }
    if (isOfferer && needsRestart) return restartIce();
    const addedCandidates = candidates.slice(remoteCandidateCount);
    remoteCandidateCount += addedCandidates.length;
    await Promise.all(addedCandidates.map((candidate) => connection.addIceCandidate(candidate)));
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) updateLocalState({ candidates: [...local.candidates, candidate.toJSON()] });
  });

  return { sendOffer, restartIce, applyRemoteState };
}
