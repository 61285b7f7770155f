import type { LibraryPlatform, SharedFile, TextFile } from '../../../src/platform/library';
import { PlatformError } from '../../../src/platform/platform-error';

/** The user's side of the share sheet, the file picker and the clipboard. */
export interface SimulatedSharing {
  /** What was shared or saved, oldest first. */
  sharedItems: (string | TextFile | SharedFile)[];
  copiedTexts: string[];
  /** The content of the file that the user picks; null cancels the picker. */
  pickedText: string | null;
  /** Delivers a document as another app's "Open with" does. */
  openDocument(text: string): void;
}

export interface LibraryStandIns extends LibraryPlatform {
  simulatedSharing: SimulatedSharing;
}

export function createLibraryStandIns(): LibraryStandIns {
  const listeners = new Set<(uri: string) => void>();
  const createUri = (text: string): string => URL.createObjectURL(new Blob([text]));
  const simulatedSharing: SimulatedSharing = {
    sharedItems: [],
    copiedTexts: [],
    pickedText: null,
    openDocument: (text) => listeners.forEach((listener) => listener(createUri(text))),
  };

  async function recordItem(item: string | TextFile | SharedFile): Promise<void> {
    simulatedSharing.sharedItems.push(item);
  }

  return {
    simulatedSharing,
    sharing: { shareText: recordItem, shareTextFile: recordItem, shareFile: recordItem },
    viewCapture: { captureView: async () => '/captured-view.png' },
    textCopier: { copyText: (text) => void simulatedSharing.copiedTexts.push(text) },
    documents: {
      pickDocument: async () =>
        simulatedSharing.pickedText === null ? null : createUri(simulatedSharing.pickedText),
      async readDocumentText(uri, maxBytes) {
        const blob = await (await fetch(uri)).blob();
        if (blob.size > maxBytes) {
          throw new PlatformError(
            'DOCUMENT_TOO_LARGE',
            `The document exceeds maxBytes=${maxBytes}`,
          );
        }
        return blob.text();
      },
      saveTextFile: (file) => recordItem(file).then(() => true),
      subscribeToOpenedDocuments(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
}
