import { once } from 'node:events';
import { createReadStream, createWriteStream, openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import http, { type ClientRequest, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { TLSSocket } from 'node:tls';
import { TextDecoder } from 'node:util';
import { LIMITS } from '../../../src/macro/limits';
import type {
  HttpBody,
  HttpHeader,
  HttpRequest,
  HttpTransport,
  ProgressListener,
} from '../../../src/platform/network';
import { PlatformError } from '../../../src/platform/platform-error';
import { convertNetworkError, createTimeoutError } from './node-errors';

async function openBody(
  body: HttpBody | undefined,
): Promise<{ stream: Readable; headers: HttpHeader[] }> {
  if (body?.type === 'file') {
    return {
      stream: createReadStream(body.localPath),
      headers: [['Content-Length', String((await stat(body.localPath)).size)]],
    };
  }
  const headers: HttpHeader[] = [];
  let bytes = Buffer.from(body?.type === 'text' ? body.text : '');
  if (body?.type === 'multipart') {
    const form = new FormData();
    for (const part of body.parts) {
      if ('text' in part) {
        form.append(part.name, part.text);
      } else {
        form.append(
          part.name,
          await openAsBlob(part.localPath, { type: part.mimeType }),
          part.fileName,
        );
      }
    }
    const encoded = new Response(form);
    headers.push(['Content-Type', encoded.headers.get('content-type') ?? '']);
    bytes = Buffer.from(await encoded.arrayBuffer());
  }
  return {
    stream: Readable.from([bytes]),
    headers: body ? [...headers, ['Content-Length', String(bytes.length)]] : [],
  };
}

/** Resolves before anything is sent. */
async function verifyFingerprint(outgoing: ClientRequest, fingerprint: string): Promise<void> {
  const [socket] = (await once(outgoing, 'socket')) as [TLSSocket];
  await once(socket, 'secureConnect');
  if (socket.getPeerCertificate().fingerprint256 !== fingerprint) {
    throw new PlatformError('TLS_FAILED', 'The certificate does not match trustedFingerprint.');
  }
}

async function readBody(
  incoming: IncomingMessage,
  request: HttpRequest,
  onProgress?: ProgressListener,
): Promise<string> {
  let receivedBytes = 0;
  if (request.downloadPath && Math.floor((incoming.statusCode ?? 0) / 100) === 2) {
    const written = pipeline(incoming, createWriteStream(request.downloadPath));
    incoming.on('data', (chunk: Buffer) =>
      onProgress?.(
        (receivedBytes += chunk.length),
        Number(incoming.headers['content-length'] ?? -1),
      ),
    );
    await written;
    return '';
  }
  const chunks: Buffer[] = [];
  for await (const chunk of incoming) {
    chunks.push(chunk);
    if ((receivedBytes += chunk.length) > LIMITS.valueBytes) {
      throw new PlatformError('RESPONSE_TOO_LARGE', `The body exceeds ${LIMITS.valueBytes} bytes.`);
    }
  }
  const charset =
    /charset="?([\w-]+)/i.exec(incoming.headers['content-type'] ?? '')?.[1] ?? request.charset;
  return new TextDecoder(charset).decode(Buffer.concat(chunks));
}

export const nodeHttpTransport: HttpTransport = {
  async sendRequest(request, signal, onProgress) {
    const { method, url, timeoutMs } = request;
    const isSecure = url.startsWith('https:');
    const fingerprint = isSecure ? request.trustedFingerprint : undefined;
    const body = await openBody(request.body);
    const outgoing = (isSecure ? https : http).request(url, {
      method,
      signal,
      agent: false,
      timeout: timeoutMs,
      rejectUnauthorized: !fingerprint,
    });
    // Node writes header values as Latin-1; OkHttp writes UTF-8.
    [...request.headers, ...body.headers].forEach(([name, value]) =>
      outgoing.appendHeader(name, Buffer.from(value).toString('latin1')),
    );
    const isTransfer =
      request.downloadPath !== undefined ||
      (request.body !== undefined && request.body.type !== 'text');
    let isTimedOut = false;
    const handleTimeout = (): void => {
      isTimedOut = true;
      outgoing.destroy();
    };
    const timer = isTransfer ? undefined : setTimeout(handleTimeout, timeoutMs);
    outgoing.on('timeout', handleTimeout);
    try {
      const verified = fingerprint ? verifyFingerprint(outgoing, fingerprint) : Promise.resolve();
      const [[incoming]] = (await Promise.all([
        once(outgoing, 'response'),
        verified.then(() => body.stream.pipe(outgoing)),
      ])) as [[IncomingMessage], unknown];
      const headers = Object.entries(incoming.headersDistinct).flatMap(([name, values = []]) =>
        values.map((value): HttpHeader => [name, value]),
      );
      return {
        statusCode: incoming.statusCode ?? 0,
        headers,
        bodyText: await readBody(incoming, request, onProgress),
      };
    } catch (error) {
      throw isTimedOut ? createTimeoutError() : convertNetworkError(error);
    } finally {
      clearTimeout(timer);
      outgoing.on('error', () => undefined).destroy();
    }
  },
};
