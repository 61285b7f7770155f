import type { LibraryPlatform } from '../../platform/library';

export function createAndroidLibraryPlatform(): LibraryPlatform {
  return {};
}
