import type { Mutex } from 'es-toolkit';
import { formatByteSize } from '../i18n/format';
import { UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import {
  APP_FILES_ROOT,
  type FileEntry,
  type FileLocation,
  type FileSystem,
  type HashAlgorithm,
  type ZipEntry,
} from '../platform/files';
import type { DirectoryGrants } from './directory-grants';
import type { TemporaryFiles } from './temporary-files';
import { joinPath, splitFileName } from './user-path';

export interface FileInfo extends FileEntry {
  path: string;
}

export interface FileAccessContext {
  fileSystem: FileSystem;
  grants: DirectoryGrants;
  temporaryFiles: TemporaryFiles;
  /** Shared by all runs, so that two edits of a file cannot lose one of them. */
  editMutex: Mutex;
  signal?: AbortSignal;
}

/**
 * Reads user files. A `path` is a user path (user-path.ts). A `localPath` is an absolute path for a
 * native module; temporary ones are deleted when the run ends.
 */
export class FileReader {
  constructor(protected readonly context: FileAccessContext) {}

  async findInfo(path: string): Promise<FileInfo | null> {
    const entry = await this.context.fileSystem.findEntry(await this.resolveLocation(path));
    return entry && { ...entry, path };
  }

  async getInfo(path: string): Promise<FileInfo> {
    const info = await this.findInfo(path);
    if (!info) {
      throw new UserError('files.error.notFound', { path });
    }
    return info;
  }

  /** Throws unless path is an existing file. */
  async getFileInfo(path: string): Promise<FileInfo> {
    const info = await this.getInfo(path);
    if (info.isDirectory) {
      throw new UserError('files.error.isDirectory', { path });
    }
    return info;
  }

  /** With isRecursive, a directory precedes its contents. */
  async listDirectory(path: string, isRecursive = false): Promise<FileInfo[]> {
    const info = await this.findInfo(path);
    if (!info?.isDirectory) {
      throw new UserError(info ? 'files.error.notDirectory' : 'files.error.directoryNotFound', {
        path,
      });
    }
    const infos: FileInfo[] = [];
    const directoryPaths = [path];
    for (const directoryPath of directoryPaths) {
      this.throwIfAborted();
      const location = await this.resolveLocation(directoryPath);
      for (const entry of await this.context.fileSystem.listEntries(location)) {
        const entryPath = directoryPath === '' ? entry.name : `${directoryPath}/${entry.name}`;
        infos.push({ ...entry, path: entryPath });
        if (isRecursive && entry.isDirectory) {
          directoryPaths.push(entryPath);
        }
      }
    }
    return infos;
  }

  async readBytes(path: string, maxBytes: number = LIMITS.valueBytes): Promise<Uint8Array> {
    if ((await this.getFileInfo(path)).sizeBytes > maxBytes) {
      throw new UserError('files.error.tooLarge', { path, limit: formatByteSize(maxBytes) });
    }
    return this.withLocalPath(path, (localPath) =>
      this.context.fileSystem.readLocalFile(localPath),
    );
  }

  /** Reads up to length bytes of a file of any size. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    return this.withLocalPath(path, (localPath) =>
      this.context.fileSystem.readLocalFile(localPath, { offset, length }),
    );
  }

  /** Returns a local path to read only: the file itself, or a copy from a granted directory. */
  async resolveLocalPath(path: string): Promise<string> {
    const { fileSystem, signal } = this.context;
    await this.getFileInfo(path);
    const location = await this.resolveLocation(path);
    if (location.root === APP_FILES_ROOT) {
      return joinPath(await fileSystem.getFilesDirectory(), location.path);
    }
    const localPath = await this.createTemporaryPath(splitFileName(path).extension);
    await fileSystem.copyToLocalFile(location, localPath, signal);
    return localPath;
  }

  /** As resolveLocalPath, but deletes a copy as soon as readFile ends. */
  async withLocalPath<Result>(
    path: string,
    readFile: (localPath: string) => Promise<Result>,
  ): Promise<Result> {
    const localPath = await this.resolveLocalPath(path);
    try {
      return await readFile(localPath);
    } finally {
      await this.context.temporaryFiles.deletePath(localPath);
    }
  }

  /** Returns a private copy that the caller may change and then commit. */
  async copyToTemporaryPath(path: string): Promise<string> {
    const { fileSystem, signal } = this.context;
    await this.getFileInfo(path);
    const localPath = await this.createTemporaryPath(splitFileName(path).extension);
    await fileSystem.copyToLocalFile(await this.resolveLocation(path), localPath, signal);
    return localPath;
  }

  /** Returns a local path for a native module to write to. extension has no dot. */
  createTemporaryPath(extension?: string): Promise<string> {
    return this.context.temporaryFiles.createPath(extension);
  }

  async hashFile(path: string, algorithm: HashAlgorithm): Promise<string> {
    const { fileSystem, signal } = this.context;
    await this.getFileInfo(path);
    return fileSystem.hashFile(await this.resolveLocation(path), algorithm, signal);
  }

  listZipEntries(path: string): Promise<ZipEntry[]> {
    return this.withLocalPath(path, (localPath) =>
      this.context.fileSystem.listZipEntries(localPath),
    );
  }

  protected resolveLocation(path: string): Promise<FileLocation> {
    return this.context.grants.resolveLocation(path);
  }

  protected throwIfAborted(): void {
    if (this.context.signal?.aborted) {
      throw new UserError('files.error.cancelled');
    }
  }
}
