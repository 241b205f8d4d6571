import { ownedId } from '@porchlight/core/ids';
import { querySignalsByRecipient } from '@porchlight/core/queries/calls';
import { logFailure } from '../../utils/log';

/**
 * Returns a function that stores the latest signal from `senderId` to `recipientId`. Signals produced while a write
 * is in flight are coalesced into the next write.
 */
export function createSignalWriter(api, { familyId, callId, senderId, recipientId }) {
  const path = `calls/${callId}/signals/${ownedId(senderId, recipientId)}`;
  let latestPayload = null;
  let writtenPayload = null;
  let isWriting = false;

  function handleWriteError(error) {
    // The rules deny the write once either end has lost its seat; the call listener then closes the peer.
    if (error.reason !== 'notAllowed') logFailure('Writing a call signal')(error);
  }

  return async function writeSignal(signal) {
    latestPayload = JSON.stringify(signal);
    if (isWriting) return;
    isWriting = true;
    while (writtenPayload !== latestPayload) {
      writtenPayload = latestPayload;
      const set = { senderId, recipientId, payload: writtenPayload };
      await api.write([{ path, set }], familyId).catch(handleWriteError);
    }
    isWriting = false;
  };
}

function parseSignals(documents) {
  return documents.flatMap(({ senderId, payload }) => {
    try {
      return [{ ...JSON.parse(payload), senderId }];
    } catch (error) {
      logFailure(`Parsing the call signal from ${senderId}`)(error);
      return [];
    }
  });
}

/** Calls `onSignals` with every sender's latest signal for `recipientId`. Returns a function that stops listening. */
export function watchSignals(api, { familyId, callId, recipientId, onSignals, onError }) {
  const onData = ({ docs }) => onSignals(parseSignals(docs));
  return api.watch(querySignalsByRecipient(callId, recipientId), { familyId, onData, onError }).stop;
}
