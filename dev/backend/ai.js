import { createAi } from '../../backend/services/ai.js';
import { stack } from '../stack/current.js';
import { getFromDevServer, postToDevServer } from './devServer.js';

/** Returns the production adapter connected to the deterministic AI in dev/server/routes/ai.js. */
export const createAiStandIn = ({ timeoutMs = 10_000 } = {}) =>
  createAi({
    AI_CHAT_URL: `${stack.urls.server}/ai/chat/completions`,
    AI_CHAT_MODEL: 'stand-in',
    AI_TRANSCRIPTION_URL: `${stack.urls.server}/ai/audio/transcriptions`,
    AI_TIMEOUT_MS: timeoutMs,
  });

/**
 * Sets how the stand-in responds to requests for `userId`, in every process of this stack. `behavior` is
 * `{mode, reply, transcript}`: `mode` is 'fail', 'rateLimit', 'hang' or 'empty', and the other two replace the
 * default texts. `{}` restores the defaults.
 */
export const setAiBehavior = (userId, behavior) => postToDevServer(`/ai/users/${userId}/behavior`, behavior);

/**
 * Returns the requests made for `userId`, oldest first: `{type: 'write', messages, …}` or
 * `{type: 'transcribe', contentType, byteCount}`.
 */
export const listAiRequests = (userId) => getFromDevServer(`/ai/users/${userId}/requests`);
