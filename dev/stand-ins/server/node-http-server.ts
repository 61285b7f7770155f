import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { PlatformError } from '../../../src/platform/platform-error';
import type {
  HttpServer,
  RequestHandler,
  ServerLimits,
  ServerResponse,
} from '../../../src/platform/server';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Resolves with null as soon as the body is known to exceed maxBytes. */
function readBody(incoming: IncomingMessage, maxBytes: number): Promise<string | null> {
  return new Promise((resolve) => {
    const chunks: Buffer[] = [];
    let byteCount = 0;
    if (Number(incoming.headers['content-length']) > maxBytes) {
      resolve(null);
    }
    incoming.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        resolve(null);
      } else {
        chunks.push(chunk);
      }
    });
    incoming.on('end', () => resolve(Buffer.concat(chunks).toString()));
  });
}

function createLimitedServer(limits: ServerLimits, handleRequest: RequestHandler): Server {
  const options = {
    maxHeaderSize: limits.maxHeaderBytes,
    headersTimeout: limits.readTimeoutMs,
    requestTimeout: limits.readTimeoutMs,
    connectionsCheckingInterval: 250,
  };
  const server = createServer(options, async (incoming, outgoing) => {
    const body = await readBody(incoming, limits.maxBodyBytes);
    const response: ServerResponse =
      body === null
        ? { status: 413, headers: {}, body: '' }
        : await handleRequest({
            method: incoming.method!,
            target: incoming.url!,
            headers: Object.fromEntries(
              Object.entries(incoming.headersDistinct).map(([name, values]) => [
                name,
                values!.join(', '),
              ]),
            ),
            body,
            clientAddress: LOOPBACK_ADDRESS,
          });
    const headers = { ...response.headers, 'content-length': Buffer.byteLength(response.body) };
    outgoing.writeHead(response.status, headers).end(response.body);
  });
  server.maxConnections = limits.maxConnectionCount;
  return server;
}

/** Always binds loopback, whatever address it is given. */
export function createNodeHttpServer(): HttpServer {
  let server: Server | undefined;

  async function stopServer(): Promise<void> {
    const stoppedServer = server;
    server = undefined;
    if (stoppedServer) {
      stoppedServer.close().closeAllConnections();
      await once(stoppedServer, 'close');
    }
  }

  return {
    stopServer,
    async startServer({ port, limits }, handleRequest) {
      await stopServer();
      const startedServer = createLimitedServer(limits, handleRequest);
      await once(startedServer.listen(port, LOOPBACK_ADDRESS), 'listening').catch(
        (error: NodeJS.ErrnoException) => {
          throw new PlatformError(
            error.code === 'EADDRINUSE' ? 'PORT_IN_USE' : 'BIND_FAILED',
            error.message,
          );
        },
      );
      server = startedServer;
      return (startedServer.address() as AddressInfo).port;
    },
  };
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
