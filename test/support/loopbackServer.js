import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * Starts an HTTP server on loopback for the duration of the test `testContext`. `respond(response)` handles each
 * request. Returns its `url` and the `requests` received, as `{headers, body}`.
 */
export async function startLoopbackServer(testContext, respond) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await buffer(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => {
    server.close();
    server.closeAllConnections();
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

export const respondWithJson = (value) => (response) => response.end(JSON.stringify(value));
export const respondWithStatus = (status) => (response) => response.writeHead(status).end();
