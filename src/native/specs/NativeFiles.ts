import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Implements FileSystem of src/platform/files.ts. Entries, sources and targets travel as JSON. */
export interface Spec extends TurboModule {
  getFilesDirectory(): Promise<string>;
  findEntry(root: string, path: string): Promise<string>;
  listEntries(root: string, path: string): Promise<string>;
  createDirectory(root: string, path: string): Promise<void>;
  deleteEntry(root: string, path: string): Promise<void>;
  tryRename(root: string, sourcePath: string, destinationPath: string): Promise<boolean>;
  copyToLocalFile(requestId: number, root: string, path: string, localPath: string): Promise<void>;
  commitLocalFile(
    requestId: number,
    localPath: string,
    locationJson: string,
    canOverwrite: boolean,
  ): Promise<void>;
  appendLocalFile(localPath: string, root: string, path: string): Promise<void>;
  hashFile(requestId: number, root: string, path: string, algorithm: string): Promise<string>;
  createTemporaryPath(suffix: string): Promise<string>;
  deleteLocalFile(localPath: string): Promise<void>;
  createZip(requestId: number, sourcesJson: string, localPath: string): Promise<void>;
  listZipEntries(localPath: string): Promise<string>;
  extractZip(requestId: number, localPath: string, targetsJson: string): Promise<void>;
  cancelRequest(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenFiles');
