import { Mutex } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StepContext } from '../engine/step-context';
import { translate } from '../i18n/i18n';
import type { FilePicker, PdfPlatform } from '../platform/files';
import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import { logWarning } from '../runtime/run-alerts';
import { DirectoryGrants } from './directory-grants';
import { FileReader, type FileAccessContext } from './file-reader';
import { FileWriter } from './file-writer';
import { openFilePicker } from './open-file-picker';
import { deleteExpiredFiles } from './temporary-directory';
import { TemporaryFiles } from './temporary-files';
import { getFileName } from './user-path';

export interface FilesEffects {
  fileReader: FileReader;
  /** Has the reader's methods too. */
  fileWriter: FileWriter;
  filePicker: Pick<FilePicker, 'pickFile'>;
  pdfEngine: Pick<PdfPlatform, 'loadFont' | 'renderPage'>;
  pdfViewer: { showPreview(path: string): Promise<void> };
}

export interface FilesFeature extends Feature<FilesEffects> {
  grants: DirectoryGrants;
  /** The latest PDF that a macro asked to show. The navigator opens it. */
  previewRequest: StoreApi<{ path?: string }>;
  /** File access outside a run. Temporary local paths are deleted when accessFiles ends. */
  withFiles<Result>(accessFiles: (files: FileWriter) => Promise<Result>): Promise<Result>;
}

export function createFilesFeature({ platform }: CoreServices): FilesFeature {
  const { fileSystem } = platform;
  const grants = new DirectoryGrants(platform.database, fileSystem);
  const sharedContext = { fileSystem, grants, editMutex: new Mutex() };
  const previewRequest = createStore<{ path?: string }>(() => ({}));

  function createAccessContext({ run, signal }: StepContext): FileAccessContext {
    const temporaryFiles = run.getResource('temporaryFiles', () => new TemporaryFiles(fileSystem));
    return { ...sharedContext, temporaryFiles, signal };
  }

  const withFiles: FilesFeature['withFiles'] = async (accessFiles) => {
    const temporaryFiles = new TemporaryFiles(fileSystem);
    try {
      return await accessFiles(new FileWriter({ ...sharedContext, temporaryFiles }));
    } finally {
      await temporaryFiles.release();
    }
  };

  // Android does not let an app in the background open a screen, so a notification offers it.
  async function showPreview(path: string): Promise<void> {
    if (platform.appLifecycle.isInForeground()) {
      previewRequest.setState({ path });
      return;
    }
    await platform.appAlerts.showAlert({
      id: 'pdfPreview',
      title: getFileName(path),
      text: translate('files.preview.alert'),
      link: `tapwren://pdf?path=${encodeURIComponent(path)}`,
    });
  }

  return {
    grants,
    previewRequest,
    withFiles,
    start() {
      withFiles((files) => deleteExpiredFiles(files, platform.clock.getEpochMs())).catch(
        logWarning,
      );
    },
    effects: {
      fileReader: {
        isReadOnly: true,
        createService: (context) => new FileReader(createAccessContext(context)),
      },
      fileWriter: { createService: (context) => new FileWriter(createAccessContext(context)) },
      filePicker: provideService({
        pickFile: (...request) => openFilePicker(platform, ...request),
      }),
      pdfEngine: provideService(platform.pdf),
      pdfViewer: provideService({ showPreview }),
    },
  };
}
