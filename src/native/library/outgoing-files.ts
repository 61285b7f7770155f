import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

// react-native-share's file provider serves the cache directory but not the files directory.
const OUTGOING_DIRECTORY = `${CachesDirectoryPath}/outgoing`;

/** Calls createFile with a path in the cache, and returns that file's URI. */
export async function createOutgoingFile(
  fileName: string,
  createFile: (path: string) => Promise<void>,
): Promise<string> {
  const baseName = fileName.replaceAll('/', '_');
  await mkdir(OUTGOING_DIRECTORY);
  await createFile(`${OUTGOING_DIRECTORY}/${baseName}`);
  return `file://${OUTGOING_DIRECTORY}/${encodeURIComponent(baseName)}`;
}
