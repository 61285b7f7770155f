import type { ServerPlatform } from '../../platform/server';

export function createAndroidServerPlatform(): ServerPlatform {
  return {};
}
