import type { MediaPlatform } from '../../platform/media';

export function createAndroidMediaPlatform(): MediaPlatform {
  return {};
}
