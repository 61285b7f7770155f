import type { FilesPlatform } from '../../platform/files';
import { androidFileSystem } from './android-file-system';

export function createAndroidFilesPlatform(): FilesPlatform {
  return { fileSystem: androidFileSystem };
}
