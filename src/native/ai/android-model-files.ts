import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { ModelFiles } from '../../platform/ai';
import { callCancellable } from '../call-cancellable';
import NativeModelFiles from '../specs/NativeModelFiles';

const MODELS_DIRECTORY = `${DocumentDirectoryPath}/models`;
/** The model in use keeps one name while its replacement is copied to the other. */
const FIRST_PATH = `${MODELS_DIRECTORY}/first.gguf`;
const SECOND_PATH = `${MODELS_DIRECTORY}/second.gguf`;

export const androidModelFiles: ModelFiles = {
  async pickFile() {
    try {
      // GGUF has no MIME type to filter by.
      const [{ uri, name, size }] = await pick();
      return { uri, name: name ?? '', sizeBytes: size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
  async createPath(keptPath) {
    await mkdir(MODELS_DIRECTORY);
    const unusedFiles = (await readDir(MODELS_DIRECTORY)).filter(({ path }) => path !== keptPath);
    await Promise.all(unusedFiles.map(({ path }) => unlink(path)));
    return keptPath === FIRST_PATH ? SECOND_PATH : FIRST_PATH;
  },
  copyFile: (uri, localPath, signal) =>
    callCancellable(
      signal,
      (requestId) => NativeModelFiles.copyDocument(requestId, uri, localPath),
      (requestId) => NativeModelFiles.cancelRequest(requestId),
    ),
  getFileSize: async (localPath) => ((await exists(localPath)) ? (await stat(localPath)).size : 0),
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  async deleteFile(localPath) {
    if (await exists(localPath)) {
      await unlink(localPath);
    }
  },
};
