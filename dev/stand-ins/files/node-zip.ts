import { unzipSync, type UnzipFileInfo } from 'fflate';
import type { ZipEntry } from '../../../src/platform/files';
import { PlatformError } from '../../../src/platform/platform-error';

export function unzipArchive(
  bytes: Uint8Array,
  filter: (file: UnzipFileInfo) => boolean,
): Record<string, Uint8Array> {
  const hasEncryptionFlag = bytes[0] === 0x50 && bytes[2] === 3 && (bytes[6]! & 1) === 1;
  if (hasEncryptionFlag) {
    throw new PlatformError('ZIP_ENCRYPTED', 'The first entry is encrypted.');
  }
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new PlatformError('ZIP_DAMAGED', (error as Error).message);
  }
}

export function listArchiveEntries(bytes: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  unzipArchive(bytes, ({ name, originalSize, size }) => {
    entries.push({
      entryName: name,
      isDirectory: name.endsWith('/'),
      sizeBytes: originalSize,
      compressedSizeBytes: size,
    });
    return false;
  });
  return entries;
}
