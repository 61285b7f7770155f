export type HttpHeader = [name: string, value: string];

export type MultipartPart =
  | { name: string; text: string }
  | { name: string; fileName: string; mimeType: string; localPath: string };

export type HttpBody =
  | { type: 'text'; text: string }
  | { type: 'file'; localPath: string }
  | { type: 'multipart'; parts: MultipartPart[] };

export interface HttpRequest {
  method: string;
  url: string;
  /** A multipart body sets its own Content-Type. */
  headers: HttpHeader[];
  body?: HttpBody;
  /** Limits the whole exchange; with a file to upload or download, each pause in it instead. */
  timeoutMs: number;
  /** A body with a 2xx status is streamed to this local path instead of bodyText. */
  downloadPath?: string;
  /** The SHA-256 of the one certificate to accept, as `AB:CD:…`, in place of the system's trust. */
  trustedFingerprint?: string;
  /** Decodes the response when its Content-Type names no charset. UTF-8 by default. */
  charset?: string;
}

export interface HttpResponse {
  statusCode: number;
  /** Names are lowercase. */
  headers: HttpHeader[];
  bodyText: string;
}

/** totalBytes is -1 when the server does not announce it. */
export type ProgressListener = (receivedBytes: number, totalBytes: number) => void;

/**
 * One exchange, without redirects, retries or cookies; HttpClient adds those. Rejects with
 * HOST_NOT_FOUND, CONNECTION_FAILED, NETWORK_TIMEOUT, TLS_FAILED or RESPONSE_TOO_LARGE.
 */
export interface HttpTransport {
  sendRequest(
    request: HttpRequest,
    signal?: AbortSignal,
    onProgress?: ProgressListener,
  ): Promise<HttpResponse>;
}

export interface SocketTarget {
  host: string;
  port: number;
  timeoutMs: number;
}

export interface SocketMessage extends SocketTarget {
  payloadHex: string;
  expectsReply: boolean;
}

export interface WebSocketMessage {
  url: string;
  headers: HttpHeader[];
  text: string;
  expectsReply: boolean;
  timeoutMs: number;
}

/** Rejects as HttpTransport does. A reply is empty when none is expected. */
export interface Sockets {
  resolveHostname(host: string): Promise<string[]>;
  isHostReachable(host: string, timeoutMs: number): Promise<boolean>;
  /** Returns hexadecimal digits. The reply ends when the peer closes or pauses for 300 ms. */
  exchangeTcp(message: SocketMessage, signal?: AbortSignal): Promise<string>;
  /** Returns the first datagram, as hexadecimal digits. Broadcast addresses are allowed. */
  exchangeUdp(message: SocketMessage, signal?: AbortSignal): Promise<string>;
  exchangeWebSocket(message: WebSocketMessage, signal?: AbortSignal): Promise<string>;
  /** Reads the SHA-256 of a server's certificate without trusting it or sending it any data. */
  readFingerprint(target: SocketTarget): Promise<string>;
}

export interface PageRenderOptions {
  url: string;
  /** The page is read once this CSS selector matches. */
  readySelector: string;
  /** Further time for scripts after that. */
  settleMs: number;
  timeoutMs: number;
}

export interface PageRenderer {
  /**
   * Returns a page's HTML after its scripts ran. Rejects with CONNECTION_FAILED, TLS_FAILED or
   * NETWORK_TIMEOUT.
   */
  renderHtml(options: PageRenderOptions, signal?: AbortSignal): Promise<string>;
}

export interface NetworkPlatform {
  http: HttpTransport;
  sockets: Sockets;
  pageRenderer: PageRenderer;
}
