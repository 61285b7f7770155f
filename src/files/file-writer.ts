import { isEqual } from 'es-toolkit';
import { UserError } from '../i18n/user-error';
import { APP_FILES_ROOT, type FileLocation, type ZipSource } from '../platform/files';
import { FileReader } from './file-reader';
import { getFileName, getParentPath, getRelativePath, joinPath, splitFileName } from './user-path';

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

  /** Moves a file or a directory. A directory is never merged into an existing one. */
  async moveEntry(sourcePath: string, path: string, ifExists: ConflictMode): Promise<string> {
    const { isDirectory } = await this.getInfo(sourcePath);
    const source = await this.resolveNonRootLocation(sourcePath);
    if (isEqual(source, await this.resolveLocation(path))) {
      return path;
    }
    await this.checkIsOutside(sourcePath, path);
    const destinationPath = await this.resolveDestination(path, isDirectory ? 'fail' : ifExists);
    const destination = await this.resolveLocation(destinationPath);
    if (await this.context.fileSystem.tryRename(source, destination)) {
      return destinationPath;
    }
    if (isDirectory) {
      await this.copyDirectory(sourcePath, destinationPath, 'fail');
      await this.deleteEntry(sourcePath);
      return destinationPath;
    }
    // Two paths can name one file, by letter case or through overlapping grants. Deleting the
    // source would then delete the result, so the copy is kept until the result is confirmed.
    const backupPath = await this.copyToTemporaryPath(sourcePath);
    await this.copyFile(sourcePath, destinationPath, ifExists);
    await this.deleteEntry(sourcePath);
    if (!(await this.findInfo(destinationPath))) {
      await this.commitFile(backupPath, destinationPath);
    }
    await this.context.temporaryFiles.deletePath(backupPath);
    return destinationPath;
  }

  /** Merges the contents of sourcePath into path. With `fail`, a conflict stops it before any copy. */
  async copyDirectory(sourcePath: string, path: string, ifExists: ConflictMode): Promise<void> {
    const infos = await this.listDirectory(sourcePath, true);
    await this.checkIsOutside(sourcePath, path);
    const copies = infos.map((info) => ({
      info,
      copyPath: joinPath(path, getRelativePath(sourcePath, info.path)),
    }));
    for (const { copyPath } of copies.filter(({ info }) => !info.isDirectory)) {
      await this.resolveDestination(copyPath, ifExists);
    }
    await this.createDirectory(path);
    for (const { info, copyPath } of copies) {
      this.throwIfAborted();
      await (info.isDirectory
        ? this.createDirectory(copyPath)
        : this.copyFile(info.path, copyPath, ifExists));
    }
  }

  async createZip(
    entries: { entryName: string; path: string }[],
    path: string,
    ifExists: ConflictMode,
  ): Promise<string> {
    await this.resolveDestination(path, ifExists);
    const localPath = await this.createTemporaryPath('zip');
    const sources = await this.resolveZipSources(entries);
    await this.context.fileSystem.createZip(sources, localPath, this.context.signal);
    return this.commitFile(localPath, path, ifExists);
  }

  /** Overwrites each entry's path, so the caller gets them from resolveDestination. */
  async extractZip(path: string, entries: { entryName: string; path: string }[]): Promise<void> {
    const targets = await this.resolveZipSources(entries);
    await this.withLocalPath(path, (localPath) =>
      this.context.fileSystem.extractZip(localPath, targets, this.context.signal),
    );
  }

  /** Runs a read-modify-write while no other run does one. */
  async runExclusively<Result>(editFile: () => Promise<Result>): Promise<Result> {
    await this.context.editMutex.acquire();
    try {
      this.throwIfAborted();
      return await editFile();
    } finally {
      this.context.editMutex.release();
    }
  }

  private async resolveZipSources(
    entries: { entryName: string; path: string }[],
  ): Promise<ZipSource[]> {
    const sources: ZipSource[] = [];
    for (const { entryName, path } of entries) {
      sources.push({ entryName, location: await this.resolveLocation(path) });
    }
    return sources;
  }

  private async checkIsOutside(directoryPath: string, path: string): Promise<void> {
    const directory = await this.resolveLocation(directoryPath);
    const location = await this.resolveLocation(path);
    const prefix = directory.path && `${directory.path}/`;
    if (directory.root === location.root && `${location.path}/`.startsWith(prefix)) {
      throw new UserError('files.error.insideItself', { path: directoryPath });
    }
  }

  private async resolveNonRootLocation(path: string): Promise<FileLocation> {
    const location = await this.resolveLocation(path);
    if (location.path === '') {
      throw new UserError('files.error.isRoot');
    }
    return location;
  }

  private async resolveWritableLocation(path: string): Promise<FileLocation> {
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
