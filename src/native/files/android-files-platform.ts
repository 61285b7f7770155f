import type { FilesPlatform } from '../../platform/files';

export function createAndroidFilesPlatform(): FilesPlatform {
  return {};
}
