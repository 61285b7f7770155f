import type { HttpServer } from '../../../src/platform/server';
import type { HostOptions } from '../create-host-stand-ins';
import { createNodeHttpServer } from './node-http-server';

export interface ServerHost {
  httpServer: HttpServer;
}

export function createServerHost(_options: HostOptions): ServerHost {
  return { httpServer: createNodeHttpServer() };
}
