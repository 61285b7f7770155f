import type { VisionPlatform } from '../../platform/vision';

export function createAndroidVisionPlatform(): VisionPlatform {
  return {};
}
