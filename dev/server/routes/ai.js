import { Router, json, raw } from 'express';
import { excerpt } from '@porchlight/core/text';

const DEFAULT_TRANSCRIPT = 'What is coming up this week?';
const ERROR_STATUSES = { fail: 500, rateLimit: 429 };
const SUMMARY_LINES_MAX = 6;

/** Returns a reply that depends only on the last message: its first "- " list items, or else its start. */
function buildReply(messages) {
  const prompt = messages.at(-1).content;
  const listItems = [...prompt.matchAll(/^\s*- (.+?)\.?$/gm)].map(([, text]) => text);
  const summary = listItems.slice(0, SUMMARY_LINES_MAX).join('. ') || excerpt(prompt, 300);
  return `In short: ${summary}.`;
}

function parseMultipart({ body, headers }) {
  return new Response(body, { headers: { 'content-type': headers['content-type'] } }).formData();
}

/** A deterministic AI server that records requests and takes a behavior per user; see dev/backend/ai.js. */
export default function createAiRouter() {
  const behaviorsByUser = new Map();
  const requests = [];

  function respondToRequest(request, response, buildBody) {
    requests.push(request);
    const { mode, ...texts } = behaviorsByUser.get(request.user) ?? {};
    if (mode === 'hang') return;
    if (ERROR_STATUSES[mode]) response.sendStatus(ERROR_STATUSES[mode]);
    else response.json(buildBody(mode === 'empty' ? { reply: '', transcript: '' } : texts));
  }

  return Router()
    .post('/chat/completions', json({ limit: '5mb' }), ({ body }, response) =>
      respondToRequest({ type: 'write', ...body }, response, ({ reply = buildReply(body.messages) }) => ({
        choices: [{ message: { role: 'assistant', content: reply } }],
      })),
    )
    .post('/audio/transcriptions', raw({ type: 'multipart/*', limit: '32mb' }), async (request, response) => {
      const { user, file } = Object.fromEntries(await parseMultipart(request));
      respondToRequest(
        { type: 'transcribe', user, contentType: file.type, byteCount: file.size },
        response,
        ({ transcript = DEFAULT_TRANSCRIPT }) => ({ text: transcript }),
      );
    })
    .post('/users/:userId/behavior', json(), ({ params, body }, response) => {
      behaviorsByUser.set(params.userId, body);
      response.end();
    })
    .get('/users/:userId/requests', ({ params }, response) =>
      response.json(requests.filter(({ user }) => user === params.userId)),
    );
}
