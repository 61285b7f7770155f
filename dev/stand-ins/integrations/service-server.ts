import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { readConnectorId } from '../../../src/integrations/requests/user-agent';
import { createSampleResponse } from './sample-responses';

export interface ReceivedRequest {
  method: string;
  /** The address at the service. */
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** Anything but text is sent as JSON. */
  body?: unknown;
}

/** Returning null leaves the request unanswered. */
export type Responder = (request: ReceivedRequest) => Reply | null | Promise<Reply | null>;

export function replyWithSample({ method, url, headers }: ReceivedRequest): Reply {
  const connectorId = readConnectorId([['user-agent', headers['user-agent'] ?? '']]);
  return createSampleResponse(method, url.split('?')[0]!, connectorId);
}

export const RESPONDERS = {
  ok: replyWithSample,
  unauthorized: () => ({ status: 401, body: { message: 'Unauthorized' } }),
  rateLimited: () => ({
    status: 429,
    headers: { 'retry-after': '2' },
    body: { message: 'Too Many Requests' },
  }),
  timeout: () => null,
} satisfies Record<string, Responder>;

export type ServiceBehavior = keyof typeof RESPONDERS;

export interface ServiceServer {
  /** The address on this server that stands for url. */
  getLoopbackUrl(url: string): string;
  close(): void;
}

/** One loopback server that stands in for every service. It does not keep the process alive. */
export async function startServiceServer(respond: Responder): Promise<ServiceServer> {
  const server = createServer(async (incoming, outgoing) => {
    const reply = await respond({
      method: incoming.method!,
      url: incoming.url!.replace(/^\/(\w+)\//, '$1://'),
      headers: incoming.headers,
      body: await text(incoming),
    });
    if (reply) {
      const { status = 200, headers, body = '' } = reply;
      outgoing
        .writeHead(status, headers)
        .end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  server.on('connection', (socket) => socket.unref());
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    getLoopbackUrl: (url) => `http://127.0.0.1:${port}/${url.replace('://', '/')}`,
    close: () => server.close().closeAllConnections(),
  };
}
