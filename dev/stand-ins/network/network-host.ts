import type { NetworkPlatform } from '../../../src/platform/network';
import type { HostOptions } from '../create-host-stand-ins';
import { chromiumPageRenderer } from './chromium-page-renderer';
import { nodeHttpTransport } from './node-http';
import { nodeSockets } from './node-sockets';

export type NetworkHost = NetworkPlatform;

export function createNetworkHost(_options: HostOptions): NetworkHost {
  return { http: nodeHttpTransport, sockets: nodeSockets, pageRenderer: chromiumPageRenderer };
}
