import { strFromU8 } from 'fflate';
import { formatByteSize } from '../../i18n/format';
import { UserError } from '../../i18n/user-error';
import type { PickedModelFile } from '../../platform/ai';
import type { Platform } from '../../platform/platform';

const GGUF_MAGIC = 'GGUF';
const PROGRESS_INTERVAL_MS = 250;
/** An estimate for the context cache and the compute buffers, beside the weights. */
const RUNTIME_OVERHEAD_BYTES = 768 * 1024 ** 2;
/** Shares of the phone's memory. Android and the app in front need the rest. */
const COMFORTABLE_MEMORY_SHARE = 0.45;
const MAX_MEMORY_SHARE = 0.7;

export interface ModelFile {
  name: string;
  localPath: string;
  sizeBytes: number;
}

export interface MemoryCheck {
  verdict: 'fits' | 'tight' | 'tooLarge';
  requiredBytes: number;
  totalBytes: number;
}

export interface CopyOptions {
  signal: AbortSignal;
  onProgress(copiedBytes: number): void;
}

export async function checkMemory(platform: Platform, sizeBytes: number): Promise<MemoryCheck> {
  const { totalBytes } = await platform.deviceStatus.getMemoryStatus();
  const requiredBytes = sizeBytes + RUNTIME_OVERHEAD_BYTES;
  const share = requiredBytes / totalBytes;
  const fit = share > COMFORTABLE_MEMORY_SHARE ? 'tight' : 'fits';
  return { verdict: share > MAX_MEMORY_SHARE ? 'tooLarge' : fit, requiredBytes, totalBytes };
}

async function assertFitsInMemory(platform: Platform, sizeBytes: number): Promise<void> {
  const { verdict, requiredBytes, totalBytes } = await checkMemory(platform, sizeBytes);
  if (verdict === 'tooLarge') {
    throw new UserError('ai.memory.tooLarge', {
      required: formatByteSize(requiredBytes),
      total: formatByteSize(totalBytes),
    });
  }
}

async function reportProgress(
  { clock, modelFiles }: Platform,
  localPath: string,
  { signal, onProgress }: CopyOptions,
): Promise<never> {
  for (;;) {
    await clock.sleep(PROGRESS_INTERVAL_MS, signal);
    onProgress(await modelFiles.getFileSize(localPath));
  }
}

/** Copies picked into the app's storage, and leaves nothing behind when it fails. */
export async function copyModelFile(
  platform: Platform,
  picked: PickedModelFile,
  keptPath: string | undefined,
  { signal, onProgress }: CopyOptions,
): Promise<ModelFile> {
  const { modelFiles, fileSystem } = platform;
  const expectedBytes = picked.sizeBytes ?? 0;
  if (!/\.gguf$/i.test(picked.name)) {
    throw new UserError('ai.error.notGguf');
  }
  await assertFitsInMemory(platform, expectedBytes);
  const localPath = await modelFiles.createPath(keptPath);
  if (expectedBytes > (await modelFiles.getFreeBytes())) {
    throw new UserError('ai.error.noStorage', { required: formatByteSize(expectedBytes) });
  }
  const progress = new AbortController();
  try {
    await Promise.race([
      modelFiles.copyFile(picked.uri, localPath, signal),
      reportProgress(platform, localPath, { signal: progress.signal, onProgress }),
    ]);
    const range = { offset: 0, length: GGUF_MAGIC.length };
    if (strFromU8(await fileSystem.readLocalFile(localPath, range)) !== GGUF_MAGIC) {
      throw new UserError('ai.error.notGguf');
    }
    const sizeBytes = await modelFiles.getFileSize(localPath);
    await assertFitsInMemory(platform, sizeBytes);
    return { name: picked.name, localPath, sizeBytes };
  } catch (error) {
    await modelFiles.deleteFile(localPath);
    throw error;
  } finally {
    progress.abort();
  }
}
