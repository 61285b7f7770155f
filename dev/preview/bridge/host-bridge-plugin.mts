import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';

const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost):\d+$/;
const PROFILE_ID_PATTERN = /^[0-9a-f-]{36}$/;

/** The Host check stops DNS rebinding, and the Origin check stops every other site. */
function isFromPreviewPage({ headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_HOST_PATTERN.test(headers.host ?? '') && headers.origin === `http://${headers.host}`
  );
}

/**
 * Relays a page's messages to a host process, which starts with the first one. The process ends
 * with the page, as an app's process does, so a reload frees its ports and workers.
 */
function relayToHostProcess(socket: WebSocket, filesDirectory: string): void {
  let hostProcess: ChildProcess | undefined;
  socket.on('message', (data) => {
    hostProcess ??= fork(join(import.meta.dirname, 'host-process.ts'), [filesDirectory], {
      execArgv: ['--import', 'tsx'],
    })
      .on('message', (text) => socket.send(text as string))
      .on('error', () => socket.close())
      .on('exit', () => socket.close());
    hostProcess.send(data.toString());
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => hostProcess?.connected && hostProcess.disconnect());
}

/**
 * Serves the stand-ins that need Node to the preview page. They run shell commands, so only that
 * page may connect. Each browser profile gets a files directory under filesRootDirectory.
 */
export function createHostBridgePlugin(filesRootDirectory: string): Plugin {
  function attachBridge({ middlewares, httpServer }: ViteDevServer | PreviewServer): void {
    const token = randomUUID();
    const socketServer = new WebSocketServer({ noServer: true });
    middlewares.use('/host-bridge/token', (request, response) => {
      const isAllowed = isFromPreviewPage(request);
      response.writeHead(isAllowed ? 200 : 403).end(isAllowed ? token : undefined);
    });
    httpServer?.on('upgrade', (request: IncomingMessage, socket, head) => {
      const { pathname, searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
      if (pathname !== '/host-bridge') {
        return;
      }
      const profileId = searchParams.get('profileId') ?? '';
      if (
        !isFromPreviewPage(request) ||
        searchParams.get('token') !== token ||
        !PROFILE_ID_PATTERN.test(profileId)
      ) {
        socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
        return;
      }
      socketServer.handleUpgrade(request, socket, head, (webSocket) =>
        relayToHostProcess(webSocket, join(filesRootDirectory, profileId)),
      );
    });
  }
  return {
    name: 'tapwren:host-bridge',
    configureServer: attachBridge,
    configurePreviewServer: attachBridge,
  };
}
