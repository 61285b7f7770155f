import type { OverlayPlatform } from '../../platform/overlay';

export function createAndroidOverlayPlatform(): OverlayPlatform {
  return {};
}
