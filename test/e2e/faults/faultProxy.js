import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { stack } from '../../../dev/stack/current.js';

// The stack does not use offset 10 from its web port.
const PROXY_PORT = stack.ports.web + 10;
const STACK_ORIGINS = Object.values(stack.urls);
const CORS_HEADERS = {
  'access-control-allow-origin': stack.urls.web,
  'access-control-allow-credentials': 'true',
};

// Only an outbox entry's commit contains a receipt.
const isCommit = (url, body) => url.pathname.endsWith('/Write/channel') && body.includes('receipts');

/** Ends `response` as a Firestore server does after losing the WebChannel session. */
function rejectSession(response) {
  if (response.headersSent) response.end();
  else response.writeHead(400, CORS_HEADERS).end('Error: Unknown SID');
}

/** Without this request, the emulator keeps the session's listeners and runs their queries on every write. */
async function terminateSession(sessionUrl) {
  const url = new URL(sessionUrl);
  url.searchParams.set('TYPE', 'terminate');
  url.searchParams.set('RID', '1');
  await (await fetch(url, { method: 'POST' })).arrayBuffer();
}

/** The network path from one device to the backend. */
class Connection {
  /** One of 'up', 'dropped', 'unavailable' (HTTP 503), 'losingNextCommit' and 'losingResponses'. */
  state = 'up';
  #openResponses = new Set();
  #sessionUrlsById = new Map();
  #expiredSessionIds = new Set();

  /** Destroys every open response and enters `state`. */
  closeSockets(state) {
    this.state = state;
    this.#openResponses.forEach((response) => response.destroy());
  }

  /** Ends every Firestore session and enters `state`. The SDK then resends its unacknowledged commits. */
  async resetSessions(state) {
    const sessionUrls = [...this.#sessionUrlsById.values()];
    for (const sessionId of this.#sessionUrlsById.keys()) this.#expiredSessionIds.add(sessionId);
    this.#sessionUrlsById.clear();
    this.state = state;
    this.#openResponses.forEach(rejectSession);
    await Promise.all(sessionUrls.map(terminateSession));
  }

  handleRequest(request, body, response) {
    const url = new URL(request.url);
    const sessionId = url.searchParams.get('SID');
    if (sessionId && !this.#expiredSessionIds.has(sessionId)) this.#sessionUrlsById.set(sessionId, url);
    if (this.state === 'dropped') return response.destroy();
    if (this.#expiredSessionIds.has(sessionId)) return rejectSession(response);
    if (this.state === 'unavailable') return response.writeHead(503, CORS_HEADERS).end();
    if (this.state === 'losingNextCommit' && isCommit(url, body)) this.state = 'losingResponses';
    this.#openResponses.add(response);
    response.on('close', () => this.#openResponses.delete(response));
    return forwardRequest(request, body, response, () => this.state === 'losingResponses');
  }
}

function forwardRequest({ url, method, headers }, body, response, isLosingResponses = () => false) {
  const canRespond = () => !isLosingResponses() && !response.writableEnded;
  const upstreamRequest = sendRequest(url, { method, headers, agent: false }, (upstreamResponse) => {
    if (canRespond())
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).flushHeaders();
    upstreamResponse.on('data', (chunk) => canRespond() && response.write(chunk));
    upstreamResponse.on('end', () => canRespond() && response.end());
  });
  upstreamRequest.on('error', () => canRespond() && response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  upstreamRequest.end(body);
}

/**
 * Starts an HTTP proxy that forwards only to this stack. Faults are injected here and not in the emulators, which
 * other journeys share. `addConnection(name)` returns a `connection` and the browser `contextOptions` that use it.
 */
export async function startFaultProxy() {
  const connectionsByUserAgent = new Map();
  const server = createServer(async (request, response) => {
    const origin = URL.parse(request.url)?.origin;
    const [{ value: body }] = await Promise.allSettled([buffer(request)]);
    if (!body || !STACK_ORIGINS.includes(origin)) return response.destroy();
    const connection = origin !== stack.urls.web && connectionsByUserAgent.get(request.headers['user-agent']);
    return connection
      ? connection.handleRequest(request, body, response)
      : forwardRequest(request, body, response);
  });
  await once(server.listen(PROXY_PORT, stack.host), 'listening');

  return {
    addConnection(name) {
      const connection = new Connection();
      const userAgent = `Mozilla/5.0 (${name}) AppleWebKit/537.36 Chrome/140.0.0.0`;
      connectionsByUserAgent.set(userAgent, connection);
      const proxy = { server: `http://${stack.host}:${PROXY_PORT}`, bypass: '<-loopback>' };
      return { connection, contextOptions: { userAgent, proxy } };
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
