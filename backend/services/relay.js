import { createHmac } from 'node:crypto';
import { HOUR, SECOND } from '@porchlight/core/time';
import { settingsFor } from './settings.js';

const CREDENTIAL_LIFETIME_MS = HOUR;

/**
 * TURN relay: `getIceConfiguration(memberId, now)` returns the `RTCConfiguration` fields for one participant, with
 * a time-limited credential in the format of coturn's `use-auth-secret`.
 *
 * Settings: `TURN_URLS` (comma-separated), `TURN_SECRET`, and optionally `TURN_RELAY_ONLY=true`, which hides the
 * participants' IP addresses from each other. Without any of them, only directly reachable devices connect.
 */
export const createRelay = (env) => ({
  getIceConfiguration(memberId, now) {
    const isRelayOnly = env.TURN_RELAY_ONLY === 'true';
    if (!env.TURN_URLS && !isRelayOnly) return { iceServers: [], iceTransportPolicy: 'all' };

    const [urlList, secret] = settingsFor('relay', env, ['TURN_URLS', 'TURN_SECRET']);
    const urls = urlList.split(',').map((url) => url.trim());
    const username = `${Math.floor((now + CREDENTIAL_LIFETIME_MS) / SECOND)}:${memberId}`;
    const credential = createHmac('sha1', secret).update(username).digest('base64');
    return {
      iceServers: [{ urls, username, credential }],
      iceTransportPolicy: isRelayOnly ? 'relay' : 'all',
    };
  },
});
