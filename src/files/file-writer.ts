import { UserError } from '../i18n/user-error';
import { APP_FILES_ROOT, type FileLocation } from '../platform/files';
import { FileReader } from './file-reader';
import { getFileName, getParentPath, joinPath, splitFileName } from './user-path';

/** What a write does when its destination exists. `keepBoth` numbers the new file: `a (2).txt`. */
export const CONFLICT_MODES = ['fail', 'overwrite', 'keepBoth'] as const;
export type ConflictMode = (typeof CONFLICT_MODES)[number];

/** Shared storage follows FAT's rules and would change such a name without notice. */
const FAT_RESERVED_PATTERN = /["*:<>?\\|]/;

/** Changes user files. Each write is atomic, creates missing directories and returns the path written. */
export class FileWriter extends FileReader {
  /** Returns the path that a write would use. Call it before long work, to fail early. */
  async resolveDestination(path: string, ifExists: ConflictMode = 'fail'): Promise<string> {
    await this.resolveWritableLocation(path);
    const info = await this.findInfo(path);
    if (!info) {
      return path;
    }
    if (info.isDirectory) {
      throw new UserError('files.error.isDirectory', { path });
    }
    if (ifExists === 'fail') {
      throw new UserError('files.error.exists', { path });
    }
    return ifExists === 'overwrite' ? path : this.findUnusedPath(path);
  }

  /** Moves a file from createTemporaryPath to the user's path. */
  async commitFile(
    localPath: string,
    path: string,
    ifExists: ConflictMode = 'fail',
  ): Promise<string> {
    const { fileSystem, temporaryFiles, signal } = this.context;
    const destinationPath = await this.resolveDestination(path, ifExists);
    const destination = await this.resolveLocation(destinationPath);
    await fileSystem.commitLocalFile(localPath, destination, ifExists === 'overwrite', signal);
    await temporaryFiles.deletePath(localPath);
    return destinationPath;
  }

  async writeBytes(
    path: string,
    bytes: Uint8Array,
    ifExists: ConflictMode = 'fail',
  ): Promise<string> {
    const localPath = await this.createTemporaryPath();
    await this.context.fileSystem.writeLocalFile(localPath, bytes);
    return this.commitFile(localPath, path, ifExists);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const { fileSystem, temporaryFiles } = this.context;
    await this.resolveDestination(path, 'overwrite');
    const localPath = await this.createTemporaryPath();
    await fileSystem.writeLocalFile(localPath, bytes);
    await fileSystem.appendLocalFile(localPath, await this.resolveLocation(path));
    await temporaryFiles.deletePath(localPath);
  }

  async createDirectory(path: string): Promise<void> {
    if ((await this.findInfo(path))?.isDirectory === false) {
      throw new UserError('files.error.notDirectory', { path });
    }
    await this.context.fileSystem.createDirectory(await this.resolveWritableLocation(path));
  }

  /** Deletes a directory with its contents. Refuses a root. */
  async deleteEntry(path: string): Promise<void> {
    await this.context.fileSystem.deleteEntry(await this.resolveNonRootLocation(path));
  }

  async copyFile(sourcePath: string, path: string, ifExists: ConflictMode): Promise<string> {
    await this.resolveDestination(path, ifExists);
    return this.commitFile(await this.copyToTemporaryPath(sourcePath), path, ifExists);
  }

  protected async resolveNonRootLocation(path: string): Promise<FileLocation> {
    const location = await this.resolveLocation(path);
    if (location.path === '') {
      throw new UserError('files.error.isRoot');
    }
    return location;
  }

  protected async resolveWritableLocation(path: string): Promise<FileLocation> {
    const location = await this.resolveLocation(path);
    if (location.root !== APP_FILES_ROOT && FAT_RESERVED_PATTERN.test(location.path)) {
      throw new UserError('files.error.reservedCharacter', { name: getFileName(path) });
    }
    return location;
  }

  private async findUnusedPath(path: string): Promise<string> {
    const { baseName, extension } = splitFileName(path);
    const siblings = await this.listDirectory(getParentPath(path));
    const usedNames = new Set(siblings.map(({ name }) => name.toLowerCase()));
    for (let number = 2; ; number++) {
      const name = `${baseName} (${number})${extension && `.${extension}`}`;
      if (!usedNames.has(name.toLowerCase())) {
        return joinPath(getParentPath(path), name);
      }
    }
  }
}
