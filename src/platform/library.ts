import type { Unsubscribe } from './core';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface SharedFile {
  /** An absolute path, or the result of captureView. */
  path: string;
  /** The name that the receiving app sees. */
  fileName: string;
  mimeType: string;
}

/** The system share sheet. A dismissed sheet is no error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface ViewCapture {
  /** view is the `current` of a View's ref. Resolves with the path of a temporary PNG file. */
  captureView(view: object): Promise<string>;
}

/** Documents of other apps and of the system's file picker, addressed by URI. */
export interface Documents {
  /** Opens the system's file picker. Resolves with a URI, or null when the user cancels. */
  pickDocument(): Promise<string | null>;
  /** Decodes UTF-8. Rejects with DOCUMENT_TOO_LARGE above maxBytes, or with DOCUMENT_UNREADABLE. */
  readDocumentText(uri: string, maxBytes: number): Promise<string>;
  /** Asks the user where to save. Resolves with false when the user cancels. */
  saveTextFile(file: TextFile): Promise<boolean>;
  /** Reports each document sent through "Open with", also the one that launched the app. */
  subscribeToOpenedDocuments(listener: (uri: string) => void): Unsubscribe;
}

/** For the screens' Copy buttons. Macros reach the clipboard through the device platform. */
export interface TextCopier {
  copyText(text: string): void;
}

export interface LibraryPlatform {
  sharing: Sharing;
  viewCapture: ViewCapture;
  documents: Documents;
  textCopier: TextCopier;
}
