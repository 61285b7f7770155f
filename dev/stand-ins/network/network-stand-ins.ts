import type { NetworkPlatform } from '../../../src/platform/network';
import type { StandInEnvironment } from '../environment';

export type NetworkStandIns = NetworkPlatform;

export function createNetworkStandIns(
  _environment: StandInEnvironment,
  _standIns: object,
): NetworkStandIns {
  return {};
}
