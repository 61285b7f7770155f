import type { HttpServer } from '../../../src/platform/server';
import { createNodeHttpServer } from './node-http-server';

export interface ServerHost {
  httpServer: HttpServer;
}

export function createServerHost(): ServerHost {
  return { httpServer: createNodeHttpServer() };
}
