import { HEARTBEAT_INTERVAL_MS, SEAT_LEASE_MS } from '@porchlight/core/calls';
import { Refusal } from '@porchlight/core/refusal';
import { act } from '../act';

const TRANSIENT_REASONS = ['offline', 'unreachable', 'serverError', 'tooFast'];

/**
 * Renews the lease on `seat` (`{callId, seatNumber}`) until the returned function is called. Each response carries a
 * fresh ICE configuration. Calls `onError` if the server refuses, or if neither the server nor any peer has been
 * reachable for a whole lease.
 */
export default function startHeartbeat({ dispatch, seat, getConnectedIds, onIceConfiguration, onError }) {
  let lastContactAt = Date.now();

  async function sendHeartbeat() {
    const connectedIds = getConnectedIds();
    if (connectedIds.length > 0) lastContactAt = Date.now();
    try {
      const input = { ...seat, connectedIds };
      const response = await dispatch(act('call.heartbeat', input, { timeout: HEARTBEAT_INTERVAL_MS }));
      lastContactAt = Date.now();
      onIceConfiguration(response.iceConfiguration);
    } catch (error) {
      if (!TRANSIENT_REASONS.includes(error.reason)) onError(error);
      else if (Date.now() - lastContactAt > SEAT_LEASE_MS) onError(new Refusal('callDisconnected'));
    }
  }

  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
