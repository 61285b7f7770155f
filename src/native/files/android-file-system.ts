import { read, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem } from '../../platform/files';
import { callCancellable } from '../call-cancellable';
import NativeFiles from '../specs/NativeFiles';

function callFiles<Result>(
  signal: AbortSignal | undefined,
  startRequest: (requestId: number) => Promise<Result>,
): Promise<Result> {
  return callCancellable(signal, startRequest, (requestId) => NativeFiles.cancelRequest(requestId));
}

export const androidFileSystem: FileSystem = {
  getFilesDirectory: () => NativeFiles.getFilesDirectory(),
  findEntry: async ({ root, path }) => JSON.parse(await NativeFiles.findEntry(root, path)),
  listEntries: async ({ root, path }) => JSON.parse(await NativeFiles.listEntries(root, path)),
  createDirectory: ({ root, path }) => NativeFiles.createDirectory(root, path),
  deleteEntry: ({ root, path }) => NativeFiles.deleteEntry(root, path),
  tryRename: async (source, destination) =>
    source.root === destination.root &&
    NativeFiles.tryRename(source.root, source.path, destination.path),
  copyToLocalFile: ({ root, path }, localPath, signal) =>
    callFiles(signal, (requestId) => NativeFiles.copyToLocalFile(requestId, root, path, localPath)),
  commitLocalFile: (localPath, destination, canOverwrite, signal) =>
    callFiles(signal, (requestId) =>
      NativeFiles.commitLocalFile(requestId, localPath, JSON.stringify(destination), canOverwrite),
    ),
  appendLocalFile: (localPath, { root, path }) =>
    NativeFiles.appendLocalFile(localPath, root, path),
  hashFile: ({ root, path }, algorithm, signal) =>
    callFiles(signal, (requestId) => NativeFiles.hashFile(requestId, root, path, algorithm)),
  createTemporaryPath: (suffix) => NativeFiles.createTemporaryPath(suffix),
  readLocalFile: async (localPath, range) =>
    fromBase64(
      await (range
        ? read(localPath, range.length, range.offset, 'base64')
        : readFile(localPath, 'base64')),
    ),
  writeLocalFile: (localPath, bytes) => writeFile(localPath, toBase64(bytes), 'base64'),
  deleteLocalFile: (localPath) => NativeFiles.deleteLocalFile(localPath),
  createZip: (sources, localPath, signal) =>
    callFiles(signal, (requestId) =>
      NativeFiles.createZip(requestId, JSON.stringify(sources), localPath),
    ),
  listZipEntries: async (localPath) => JSON.parse(await NativeFiles.listZipEntries(localPath)),
  extractZip: (localPath, targets, signal) =>
    callFiles(signal, (requestId) =>
      NativeFiles.extractZip(requestId, localPath, JSON.stringify(targets)),
    ),
};
