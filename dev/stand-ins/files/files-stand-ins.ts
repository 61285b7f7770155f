import type { FilesPlatform } from '../../../src/platform/files';
import type { StandInEnvironment } from '../environment';
import { createBrowserPdfView } from './browser-pdf-view';

/** What the simulated user chooses in the system pickers. null cancels. */
export interface SimulatedPickerChoices {
  directoryName: string | null;
  file: { name: string; bytes: Uint8Array } | null;
}

export type FilesStandIns = FilesPlatform & { simulatedPickerChoices: SimulatedPickerChoices };

export function createFilesStandIns({ host }: StandInEnvironment): FilesStandIns {
  const choices: SimulatedPickerChoices = {
    directoryName: 'Documents',
    file: { name: 'picked.txt', bytes: new TextEncoder().encode('A picked file') },
  };
  return {
    simulatedPickerChoices: choices,
    fileSystem: host.fileSystem,
    filePicker: {
      async pickDirectory() {
        const name = choices.directoryName;
        return name === null
          ? null
          : { name, root: await host.sharedStorage.createDirectory(name) };
      },
      releaseDirectory: async () => undefined,
      async pickFile(_mimeTypes, localPath) {
        if (choices.file) {
          await host.fileSystem.writeLocalFile(localPath, choices.file.bytes);
        }
        return choices.file?.name ?? null;
      },
    },
    pdf: {
      loadFont: (weight) => host.pdf.loadFont(weight),
      renderPage: (request) => host.pdf.renderPage(request),
      View: createBrowserPdfView(host.fileSystem),
    },
  };
}
