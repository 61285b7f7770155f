import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const openServers = new Set();
afterAll(() => openServers.forEach((server) => server.close().closeAllConnections()));

/**
 * Starts an HTTP server on loopback that records its requests. respond receives
 * `{ method, url, headers, body }` and the request's index, and returns `{ status, headers, body }`;
 * an object body is sent as JSON. Returning null leaves the request unanswered.
 */
export async function startLoopbackServer(respond = () => ({})) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method,
      url: incoming.url,
      headers: incoming.headers,
      body: await text(incoming),
    };
    const response = await respond(request, requests.push(request) - 1);
    if (response) {
      const { status = 200, headers = {}, body = '' } = response;
      const isJson = typeof body === 'object' && !Buffer.isBuffer(body);
      outgoing.writeHead(status, {
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      });
      outgoing.end(isJson ? JSON.stringify(body) : body);
    }
  });
  openServers.add(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests, server };
}
