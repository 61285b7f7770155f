import type { StepContext } from '../engine/step-context';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import { DirectoryGrants } from './directory-grants';
import { FileReader, type FileAccessContext } from './file-reader';
import { FileWriter } from './file-writer';
import { TemporaryFiles } from './temporary-files';

export interface FilesEffects {
  fileReader: FileReader;
  /** Has the reader's methods too. */
  fileWriter: FileWriter;
}

export interface FilesFeature extends Feature<FilesEffects> {
  grants: DirectoryGrants;
  /** File access outside a run. Temporary local paths are deleted when accessFiles ends. */
  withFiles<Result>(accessFiles: (files: FileWriter) => Promise<Result>): Promise<Result>;
}

export function createFilesFeature({ platform }: CoreServices, _features: object): FilesFeature {
  const { fileSystem } = platform;
  const grants = new DirectoryGrants(platform.database, fileSystem);

  function createAccessContext({ run, signal }: StepContext): FileAccessContext {
    const temporaryFiles = run.getResource('temporaryFiles', () => new TemporaryFiles(fileSystem));
    return { fileSystem, grants, temporaryFiles, signal };
  }

  return {
    grants,
    async withFiles(accessFiles) {
      const temporaryFiles = new TemporaryFiles(fileSystem);
      try {
        return await accessFiles(new FileWriter({ fileSystem, grants, temporaryFiles }));
      } finally {
        await temporaryFiles.release();
      }
    },
    effects: {
      fileReader: {
        isReadOnly: true,
        createService: (context) => new FileReader(createAccessContext(context)),
      },
      fileWriter: { createService: (context) => new FileWriter(createAccessContext(context)) },
    },
  };
}
