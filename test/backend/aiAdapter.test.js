import { deepEqual, equal, partialDeepStrictEqual, rejects } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createAiStandIn, listAiRequests, setAiBehavior } from '../support/alerts.js';
import { respondWithJson, respondWithStatus, startLoopbackServer } from '../support/loopbackServer.js';
import { createAi } from '../../backend/services/ai.js';

const WRITE_REQUEST = {
  userId: 'ann',
  instructions: 'Be brief.',
  messages: [{ role: 'user', content: 'Hi' }],
};
const TRANSCRIBE_REQUEST = { userId: 'ann', audio: Buffer.from('sound'), contentType: 'audio/mp4' };
const REQUESTS = { write: WRITE_REQUEST, transcribe: TRANSCRIBE_REQUEST };

const respondWithText = (text) => respondWithJson({ text, choices: [{ message: { content: text } }] });

async function connectAdapter(t, respond, env) {
  const { url, requests } = await startLoopbackServer(t, respond);
  const ai = createAi({ AI_CHAT_URL: url, AI_CHAT_MODEL: 'local', AI_TRANSCRIPTION_URL: url, ...env });
  return { ai, requests };
}

describe('the production adapter', () => {
  test('write sends the instructions as the system message', async (t) => {
    const { ai, requests } = await connectAdapter(t, respondWithText('Hello'));
    await ai.write(WRITE_REQUEST);
    partialDeepStrictEqual(JSON.parse(requests[0].body), {
      model: 'local',
      messages: [{ role: 'system', content: 'Be brief.' }, ...WRITE_REQUEST.messages],
    });
  });

  test('transcribe sends the audio as a multipart file', async (t) => {
    const { ai, requests } = await connectAdapter(t, respondWithText('Hello'));
    await ai.transcribe(TRANSCRIBE_REQUEST);
    const [{ body, headers }] = requests;
    const file = (await new Response(body, { headers }).formData()).get('file');
    deepEqual([file.name, await file.text()], ['audio.m4a', 'sound']);
  });

  test('AI_TOKEN is sent as a bearer token', async (t) => {
    const { ai, requests } = await connectAdapter(t, respondWithText('Hello'), { AI_TOKEN: 'secret' });
    await ai.write(WRITE_REQUEST);
    equal(requests[0].headers.authorization, 'Bearer secret');
  });

  const FAILURES = [
    ['a server error', 'aiUnavailable', respondWithStatus(500)],
    ['a rate limit', 'aiBusy', respondWithStatus(429)],
    ['a dropped connection', 'aiUnavailable', (response) => response.destroy()],
    ['invalid JSON', 'aiUnavailable', (response) => response.end('<html>')],
    ['a blank reply', 'aiEmpty', respondWithText(' \n')],
    ['a reply without text', 'aiEmpty', respondWithJson({ choices: [] })],
    ['no response', 'aiTimeout', () => {}, { AI_TIMEOUT_MS: '50' }],
    ['a stalled body', 'aiTimeout', (response) => response.write('{'), { AI_TIMEOUT_MS: '50' }],
  ];

  for (const [method, request] of Object.entries(REQUESTS)) {
    test(`${method} returns the trimmed text`, async (t) => {
      const { ai } = await connectAdapter(t, respondWithText(' Hello\n'));
      equal(await ai[method](request), 'Hello');
    });

    test(`${method} throws notSetUp without settings`, () =>
      rejects(createAi({})[method](request), { reason: 'notSetUp' }));

    for (const [description, reason, respond, env] of FAILURES) {
      test(`${method} throws ${reason} on ${description}`, async (t) => {
        const { ai } = await connectAdapter(t, respond, env);
        await rejects(ai[method](request), { reason });
      });
    }
  }
});

describe('the dev stand-in', () => {
  test('returns the same reply for the same request', async () => {
    const ai = createAiStandIn();
    equal(await ai.write(WRITE_REQUEST), await ai.write(WRITE_REQUEST));
  });

  test('returns the configured transcript', async () => {
    const userId = randomUUID();
    await setAiBehavior(userId, { transcript: 'Who is Rosa?' });
    equal(await createAiStandIn().transcribe({ ...TRANSCRIBE_REQUEST, userId }), 'Who is Rosa?');
  });

  test('records requests per user', async () => {
    const userId = randomUUID();
    await createAiStandIn().transcribe({ ...TRANSCRIBE_REQUEST, userId });
    const expected = [{ type: 'transcribe', user: userId, contentType: 'audio/mp4', byteCount: 5 }];
    deepEqual(await listAiRequests(userId), expected);
  });

  const REASONS_BY_MODE = { fail: 'aiUnavailable', rateLimit: 'aiBusy', empty: 'aiEmpty', hang: 'aiTimeout' };
  for (const [mode, reason] of Object.entries(REASONS_BY_MODE)) {
    test(`throws ${reason} in mode ${mode}`, async () => {
      const userId = randomUUID();
      await setAiBehavior(userId, { mode });
      const ai = createAiStandIn(mode === 'hang' ? { timeoutMs: 50 } : {});
      await rejects(ai.write({ ...WRITE_REQUEST, userId }), { reason });
    });
  }
});
