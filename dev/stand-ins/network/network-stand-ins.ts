import type { NetworkPlatform } from '../../../src/platform/network';
import { PlatformError } from '../../../src/platform/platform-error';
import type { StandInEnvironment } from '../environment';

export type NetworkStandIns = NetworkPlatform;

/** Forwards to the host's real network while the simulated device is online. */
export function createNetworkStandIns({ host, conditions }: StandInEnvironment): NetworkStandIns {
  async function callOnline<Result>(call: () => Promise<Result>): Promise<Result> {
    if (!conditions.getState().isOnline) {
      throw new PlatformError('HOST_NOT_FOUND', 'The simulated device is offline.');
    }
    return call();
  }

  return {
    http: {
      sendRequest: (...parameters) => callOnline(() => host.http.sendRequest(...parameters)),
    },
    sockets: {
      resolveHostname: (hostName) => callOnline(() => host.sockets.resolveHostname(hostName)),
      isHostReachable: (...parameters) =>
        callOnline(() => host.sockets.isHostReachable(...parameters)),
      readFingerprint: (target) => callOnline(() => host.sockets.readFingerprint(target)),
      exchangeTcp: (...parameters) => callOnline(() => host.sockets.exchangeTcp(...parameters)),
      exchangeUdp: (...parameters) => callOnline(() => host.sockets.exchangeUdp(...parameters)),
      exchangeWebSocket: (...parameters) =>
        callOnline(() => host.sockets.exchangeWebSocket(...parameters)),
    },
    pageRenderer: {
      renderHtml: (...parameters) => callOnline(() => host.pageRenderer.renderHtml(...parameters)),
    },
  };
}
