import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import type { EventEmitter } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import type { Sockets } from '../../../src/platform/network';
import { PlatformError } from '../../../src/platform/platform-error';
import { convertNetworkError, createTimeoutError } from './node-errors';

const REPLY_PAUSE_MS = 300;
const ECHO_PORT = 7;

interface Exchange {
  socket: EventEmitter;
  closeSocket(): void;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Settles with the result, an error, the timeout or the abort, and then closes the socket. */
function runExchange(
  { socket, closeSocket, timeoutMs, signal }: Exchange,
  start: (resolve: (result: string) => void) => void,
): Promise<string> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<string>((resolve, reject) => {
    timer = setTimeout(() => reject(createTimeoutError()), timeoutMs);
    signal?.addEventListener('abort', () =>
      reject(new PlatformError('CANCELLED', 'The signal was aborted.')),
    );
    socket.on('error', (error) => reject(convertNetworkError(error)));
    start(resolve);
  }).finally(() => {
    clearTimeout(timer);
    closeSocket();
  });
}

export const nodeSockets: Sockets = {
  async resolveHostname(host) {
    const results = await lookup(host, { all: true }).catch((error) =>
      Promise.reject(convertNetworkError(error)),
    );
    return results.map(({ address }) => address);
  },

  // As the JDK does without ICMP: a host that refuses the echo port has answered.
  isHostReachable: (host, timeoutMs) =>
    nodeSockets
      .exchangeTcp({ host, port: ECHO_PORT, payloadHex: '', expectsReply: false, timeoutMs })
      .then(
        () => true,
        (error: Error) => error.message.includes('ECONNREFUSED'),
      ),

  exchangeTcp({ host, port, payloadHex, expectsReply, timeoutMs }, signal) {
    const socket = net.connect({ host, port });
    return runExchange(
      { socket, closeSocket: () => socket.destroy(), timeoutMs, signal },
      (resolve) => {
        let replyHex = '';
        socket.on('connect', () =>
          socket.write(payloadHex, 'hex', () => expectsReply || resolve('')),
        );
        socket.on('data', (chunk) => {
          replyHex += chunk.toString('hex');
          socket.setTimeout(REPLY_PAUSE_MS);
        });
        ['end', 'timeout'].forEach((eventName) => socket.on(eventName, () => resolve(replyHex)));
      },
    );
  },

  exchangeUdp({ host, port, payloadHex, expectsReply, timeoutMs }, signal) {
    const socket = createSocket(net.isIPv6(host) ? 'udp6' : 'udp4');
    return runExchange(
      { socket, closeSocket: () => socket.close(), timeoutMs, signal },
      (resolve) => {
        socket.on('message', (reply) => resolve(reply.toString('hex')));
        socket.bind(() => {
          socket.setBroadcast(true);
          socket.send(Buffer.from(payloadHex, 'hex'), port, host, (error) =>
            error ? socket.emit('error', error) : expectsReply || resolve(''),
          );
        });
      },
    );
  },

  async exchangeWebSocket({ url, headers, text, expectsReply, timeoutMs }, signal) {
    const { WebSocket } = await import('ws');
    const socket = new WebSocket(url, { headers: Object.fromEntries(headers) });
    return runExchange(
      { socket, closeSocket: () => socket.close(), timeoutMs, signal },
      (resolve) => {
        socket.on('open', () => socket.send(text, () => expectsReply || resolve('')));
        socket.on('message', (reply) => resolve(reply.toString()));
        socket.on('close', () =>
          socket.emit('error', new Error('The peer closed the connection before it replied.')),
        );
      },
    );
  },

  readFingerprint({ host, port, timeoutMs }) {
    const socket = tls.connect({
      host,
      port,
      servername: net.isIP(host) ? undefined : host,
      rejectUnauthorized: false,
    });
    return runExchange({ socket, closeSocket: () => socket.destroy(), timeoutMs }, (resolve) => {
      socket.on('secureConnect', () => resolve(socket.getPeerCertificate().fingerprint256));
    });
  },
};
