import type { NetworkPlatform } from '../../platform/network';

export function createAndroidNetworkPlatform(): NetworkPlatform {
  return {};
}
