import * as logger from 'firebase-functions/logger';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { expectSuccess, settingsFor } from './settings.js';

const DEFAULT_TIMEOUT_MS = 45_000;
const DEFAULT_MAX_TOKENS = 700;
const HTTP_TOO_MANY_REQUESTS = 429;

// Transcription servers detect the audio format from the file name.
const AUDIO_EXTENSIONS = { 'audio/mp4': 'm4a', 'audio/webm': 'webm', 'audio/wav': 'wav' };

function convertToRefusal(error) {
  if (error instanceof Refusal) return error;
  // A JSON syntax error quotes the response, which can contain family content.
  logger.error(`AI request failed: ${error instanceof SyntaxError ? 'invalid JSON' : error.message}`);
  return error.name === 'TimeoutError' ? new Refusal('aiTimeout') : new Refusal('aiUnavailable');
}

async function postRequest(env, url, { headers, body }) {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, ...(env.AI_TOKEN && { authorization: `Bearer ${env.AI_TOKEN}` }) },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(Number(env.AI_TIMEOUT_MS) || DEFAULT_TIMEOUT_MS),
    });
    refuseUnless(response.status !== HTTP_TOO_MANY_REQUESTS, 'aiBusy');
    return await expectSuccess('AI server', response).json();
  } catch (error) {
    throw convertToRefusal(error);
  }
}

function requireText(value) {
  const text = typeof value === 'string' ? value.trim() : '';
  refuseUnless(text, 'aiEmpty');
  return text;
}

/**
 * The AI, over the chat-completions and audio-transcriptions protocols of a self-hosted server.
 * - `write({userId, instructions, messages, maxTokens})` takes `[{role: 'user' | 'assistant', content}]`.
 * - `transcribe({userId, audio, contentType})` takes the bytes of an MP4, WebM or WAV recording.
 *
 * `userId` identifies the member for whom the request is made. Both return non-empty text within `AI_TIMEOUT_MS`,
 * or throw the refusal `notSetUp`, `aiBusy`, `aiTimeout`, `aiUnavailable` or `aiEmpty`. The caller checks the
 * member's consent and tier.
 */
export const createAi = (env) => ({
  async write({ userId, instructions, messages, maxTokens = DEFAULT_MAX_TOKENS }) {
    const [url, model] = settingsFor('ai', env, ['AI_CHAT_URL', 'AI_CHAT_MODEL']);
    const reply = await postRequest(env, url, {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        model,
        user: userId,
        max_tokens: maxTokens,
        messages: [{ role: 'system', content: instructions }, ...messages],
      }),
    });
    return requireText(reply?.choices?.[0]?.message?.content);
  },

  async transcribe({ userId, audio, contentType }) {
    const [url] = settingsFor('ai', env, ['AI_TRANSCRIPTION_URL']);
    refuseUnless(Object.hasOwn(AUDIO_EXTENSIONS, contentType), 'badInput');
    const body = new FormData();
    body.set('file', new Blob([audio], { type: contentType }), `audio.${AUDIO_EXTENSIONS[contentType]}`);
    body.set('response_format', 'json');
    body.set('user', userId);
    if (env.AI_TRANSCRIPTION_MODEL) body.set('model', env.AI_TRANSCRIPTION_MODEL);
    return requireText((await postRequest(env, url, { body }))?.text);
  },
});
