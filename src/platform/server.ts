import type { Unsubscribe } from './core';
import type { LanTransport } from './lan';

/** The transport refuses a request past a limit itself, with the status named here. */
export interface ServerLimits {
  /** 431 */
  maxHeaderBytes: number;
  /** 413 */
  maxBodyBytes: number;
  /** 503 */
  maxConnectionCount: number;
  maxClientConnectionCount: number;
  /** 408 when a request takes longer to arrive. An idle connection closes after the same time. */
  readTimeoutMs: number;
  /** 504 when the handler takes longer. */
  responseTimeoutMs: number;
}

export interface ServerOptions {
  address: string;
  port: number;
  limits: ServerLimits;
}

export interface ServerRequest {
  method: string;
  /** The path and the query, still percent-encoded. */
  target: string;
  /** By lowercase name. Repeated headers are joined with a comma. */
  headers: Record<string, string>;
  /** Decoded as UTF-8. */
  body: string;
  clientAddress: string;
}

export interface ServerResponse {
  status: number;
  /** Written as they are. The transport adds Content-Length and Connection. */
  headers: Record<string, string>;
  body: string;
}

/** Must not reject. */
export type RequestHandler = (request: ServerRequest) => Promise<ServerResponse>;

export interface HttpServer {
  /** Replaces a running server and resolves with the port. Rejects with PORT_IN_USE or BIND_FAILED. */
  startServer(options: ServerOptions, handleRequest: RequestHandler): Promise<number>;
  stopServer(): Promise<void>;
}

export interface LocalNetwork {
  /** The private IPv4 address on Wi-Fi or Ethernet. Never that of mobile data or a VPN. */
  findAddress(): Promise<string | null>;
  /** Calls listener when the address may have changed. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface ServerPlatform {
  httpServer: HttpServer;
  localNetwork: LocalNetwork;
  lanTransport: LanTransport;
}
