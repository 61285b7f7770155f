import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync, mkdirSync, realpathSync, type Stats } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { zipSync } from 'fflate';
import {
  APP_FILES_ROOT,
  type FileEntry,
  type FileLocation,
  type FileSystem,
} from '../../../src/platform/files';
import { getErrorCode, PlatformError } from '../../../src/platform/platform-error';
import { listArchiveEntries, unzipArchive } from './node-zip';

const ERROR_CODES: Record<string, string> = { ENOENT: 'FILE_NOT_FOUND', EEXIST: 'FILE_EXISTS' };

function createEntry(filePath: string, stats: Stats): FileEntry {
  return {
    name: path.basename(filePath),
    isDirectory: stats.isDirectory(),
    sizeBytes: stats.isDirectory() ? 0 : stats.size,
    modifiedAtMs: Math.floor(stats.mtimeMs),
  };
}

function resolveLinks(filePath: string): string {
  return existsSync(filePath)
    ? realpathSync(filePath)
    : path.join(resolveLinks(path.dirname(filePath)), path.basename(filePath));
}

async function writeAtomically(
  filePath: string,
  canOverwrite: boolean,
  writeFile: (partialPath: string) => Promise<void>,
): Promise<void> {
  const partialPath = path.join(path.dirname(filePath), `.${randomUUID()}.partial`);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(partialPath);
    await (canOverwrite ? fs.rename(partialPath, filePath) : fs.link(partialPath, filePath));
  } finally {
    await fs.rm(partialPath, { force: true });
  }
}

/** Gives Node's errors the codes that FileSystem documents. */
function translateErrors(fileSystem: FileSystem): FileSystem {
  const methods = Object.entries(fileSystem).map(([name, method]) => [
    name,
    (...args: unknown[]) =>
      method(...args).catch((error: Error) => {
        throw error instanceof PlatformError
          ? error
          : new PlatformError(ERROR_CODES[getErrorCode(error)!] ?? 'FILE_IO_FAILED', error.message);
      }),
  ]);
  return Object.fromEntries(methods);
}

/** The root of a granted directory is its absolute path. */
export function createNodeFileSystem(filesDirectory: string, cacheDirectory: string): FileSystem {
  function resolvePath({ root, path: relativePath }: FileLocation): string {
    if (root === APP_FILES_ROOT) {
      mkdirSync(filesDirectory, { recursive: true });
    } else if (!existsSync(root)) {
      throw new PlatformError('FILE_ACCESS_LOST', `The root ${root} does not exist.`);
    }
    const rootPath = realpathSync(root === APP_FILES_ROOT ? filesDirectory : root);
    const filePath = path.join(rootPath, relativePath);
    if (!(resolveLinks(filePath) + path.sep).startsWith(rootPath + path.sep)) {
      throw new PlatformError('FILE_OUTSIDE_ROOT', `${relativePath} is outside its root.`);
    }
    return filePath;
  }

  async function createParent(location: FileLocation): Promise<string> {
    const filePath = resolvePath(location);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    return filePath;
  }

  return translateErrors({
    getFilesDirectory: async () => path.resolve(filesDirectory),
    async findEntry(location) {
      const filePath = resolvePath(location);
      return existsSync(filePath) ? createEntry(filePath, await fs.stat(filePath)) : null;
    },
    async listEntries(location) {
      const directoryPath = resolvePath(location);
      const children = await fs.readdir(directoryPath, { withFileTypes: true });
      return Promise.all(
        children
          .filter((child) => !child.isSymbolicLink())
          .map(async ({ name }) =>
            createEntry(name, await fs.stat(path.join(directoryPath, name))),
          ),
      );
    },
    createDirectory: async (location) =>
      void (await fs.mkdir(resolvePath(location), { recursive: true })),
    deleteEntry: async (location) => fs.rm(resolvePath(location), { recursive: true }),
    async tryRename(source, destination) {
      if (source.root !== destination.root) {
        return false;
      }
      await fs.rename(resolvePath(source), await createParent(destination));
      return true;
    },
    copyToLocalFile: async (source, localPath) => fs.copyFile(resolvePath(source), localPath),
    commitLocalFile: async (localPath, destination, canOverwrite) =>
      writeAtomically(resolvePath(destination), canOverwrite, (partialPath) =>
        fs.copyFile(localPath, partialPath),
      ),
    appendLocalFile: async (localPath, destination) =>
      fs.appendFile(await createParent(destination), await fs.readFile(localPath)),
    async hashFile(location, algorithm, signal) {
      const hash = createHash(algorithm.replace('-', ''));
      await pipeline(createReadStream(resolvePath(location)), hash, { signal });
      return hash.digest('hex');
    },
    async createTemporaryPath(suffix) {
      await fs.mkdir(cacheDirectory, { recursive: true });
      return path.join(cacheDirectory, `${randomUUID()}${suffix}`);
    },
    async readLocalFile(localPath, range) {
      const bounds = range && { start: range.offset, end: range.offset + range.length - 1 };
      return new Uint8Array(await buffer(createReadStream(localPath, bounds)));
    },
    writeLocalFile: (localPath, bytes) => fs.writeFile(localPath, bytes),
    deleteLocalFile: (localPath) => fs.rm(localPath, { force: true }),
    async createZip(sources, localPath) {
      const files: Record<string, Uint8Array> = {};
      for (const { entryName, location } of sources) {
        const isDirectory = entryName.endsWith('/');
        files[entryName] = new Uint8Array(
          isDirectory ? [] : await fs.readFile(resolvePath(location)),
        );
      }
      await fs.writeFile(localPath, zipSync(files));
    },
    listZipEntries: async (localPath) => listArchiveEntries(await fs.readFile(localPath)),
    async extractZip(localPath, targets) {
      const files = unzipArchive(await fs.readFile(localPath), () => true);
      for (const { entryName, location } of targets) {
        await writeAtomically(resolvePath(location), true, (partialPath) =>
          fs.writeFile(partialPath, files[entryName]!),
        );
      }
    },
  });
}
