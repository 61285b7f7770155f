import { get } from 'es-toolkit/compat';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { ValueObject } from '../../../src/macro/values/value';
import type { CloudProviderId } from '../../../src/platform/ai';
import { PROVIDER_FORMATS } from './provider-formats';
import { getReplyText, type ModelReply } from './stand-in-replies';
import { TEST_API_KEY } from './test-api-key';

export interface RecordedRequest {
  /** Starts with the provider's id. */
  path: string;
  headers: IncomingHttpHeaders;
  /** null for a model list. */
  body: ValueObject | null;
}

/** A loopback server that speaks the three providers' protocols and accepts only TEST_API_KEY. */
export interface AiServer {
  getUrl(): Promise<string>;
  /** Replaces the answers to the next completions, and clears the recorded requests. */
  setReplies(replies: ModelReply[]): Promise<void>;
  listRequests(): Promise<RecordedRequest[]>;
}

export interface AiHost {
  aiServer: AiServer;
}

export function createAiHost(): AiHost {
  let replies: ModelReply[] = [];
  let requests: RecordedRequest[] = [];
  let url: Promise<string> | undefined;

  function buildResponse({ path, headers, body }: RecordedRequest): {
    status: number;
    headers?: Record<string, string>;
    body?: unknown;
  } | null {
    const format = PROVIDER_FORMATS[path.split('/')[1] as CloudProviderId];
    if (!format) {
      return { status: 404 };
    }
    const apiKey = headers['x-goog-api-key'] ?? headers.authorization?.replace('Bearer ', '');
    if (apiKey !== TEST_API_KEY) {
      return format.badKey;
    }
    if (body === null) {
      return { status: 200, body: format.models };
    }
    const reply = replies.shift() ?? {};
    if (reply.hangs || reply.response) {
      return reply.response ?? null;
    }
    const replyText = getReplyText(reply, get(body, format.schemaPath) as ValueObject | undefined);
    return { status: 200, body: format.formatCompletion(replyText, reply.stopReason) };
  }

  async function startServer(): Promise<string> {
    const server = createServer(async (incoming, outgoing) => {
      const body = JSON.parse((await text(incoming)) || 'null');
      const request = { path: incoming.url ?? '', headers: incoming.headers, body };
      requests.push(request);
      const response = buildResponse(request);
      if (response) {
        outgoing.writeHead(response.status, { connection: 'close', ...response.headers });
        outgoing.end(
          typeof response.body === 'string' ? response.body : JSON.stringify(response.body),
        );
      }
    });
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  return {
    aiServer: {
      getUrl: () => (url ??= startServer()),
      async setReplies(newReplies) {
        replies = [...newReplies];
        requests = [];
      },
      listRequests: async () => requests,
    },
  };
}
