import type { NetworkPlatform } from '../../../src/platform/network';
import { chromiumPageRenderer } from './chromium-page-renderer';
import { nodeHttpTransport } from './node-http';
import { nodeSockets } from './node-sockets';

export type NetworkHost = NetworkPlatform;

export function createNetworkHost(): NetworkHost {
  return { http: nodeHttpTransport, sockets: nodeSockets, pageRenderer: chromiumPageRenderer };
}
