import type { ComponentType } from 'react';

/** The root of the app's own user files. Every other root is the id of a granted directory. */
export const APP_FILES_ROOT = 'app';

export interface FileLocation {
  root: string;
  /** Relative to the root, with `/` separators and no `.` or `..` component. Empty for the root. */
  path: string;
}

export interface FileEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DirectoryGrant {
  root: string;
  name: string;
}

export type HashAlgorithm = 'SHA-256' | 'SHA-512' | 'SHA-1' | 'MD5';

export interface ZipSource {
  /** A name that ends with `/` is a directory, whose location is not read. */
  entryName: string;
  location: FileLocation;
}

export interface ZipEntry {
  /** As stored in the archive, so it is untrusted. */
  entryName: string;
  isDirectory: boolean;
  sizeBytes: number;
  compressedSizeBytes: number;
}

/**
 * User files by location, and the app's scratch files by absolute `localPath`. No location leads
 * outside its root, also through a symbolic link. A method that creates something also creates its
 * parent directories. Rejects with FILE_NOT_FOUND, FILE_EXISTS, FILE_OUTSIDE_ROOT,
 * FILE_ACCESS_LOST, FILE_IO_FAILED, ZIP_DAMAGED or ZIP_ENCRYPTED.
 */
export interface FileSystem {
  /** The absolute path of APP_FILES_ROOT. */
  getFilesDirectory(): Promise<string>;
  findEntry(location: FileLocation): Promise<FileEntry | null>;
  /** Omits symbolic links. */
  listEntries(location: FileLocation): Promise<FileEntry[]>;
  createDirectory(location: FileLocation): Promise<void>;
  /** Deletes a directory with its contents. */
  deleteEntry(location: FileLocation): Promise<void>;
  /** Resolves to false, with nothing changed, when the entry must be copied instead. */
  tryRename(source: FileLocation, destination: FileLocation): Promise<boolean>;
  copyToLocalFile(source: FileLocation, localPath: string, signal?: AbortSignal): Promise<void>;
  /** Replaces destination atomically with the local file, which may be gone afterwards. */
  commitLocalFile(
    localPath: string,
    destination: FileLocation,
    canOverwrite: boolean,
    signal?: AbortSignal,
  ): Promise<void>;
  appendLocalFile(localPath: string, destination: FileLocation): Promise<void>;
  /** Resolves to lowercase hexadecimal digits. */
  hashFile(location: FileLocation, algorithm: HashAlgorithm, signal?: AbortSignal): Promise<string>;

  /** The file does not exist yet. suffix is the end of its name, such as `.png`. */
  createTemporaryPath(suffix: string): Promise<string>;
  readLocalFile(localPath: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  writeLocalFile(localPath: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteLocalFile(localPath: string): Promise<void>;

  createZip(sources: ZipSource[], localPath: string, signal?: AbortSignal): Promise<void>;
  listZipEntries(localPath: string): Promise<ZipEntry[]>;
  /** Writes each entry atomically, over any existing file, after it checks its size and CRC. */
  extractZip(localPath: string, targets: ZipSource[], signal?: AbortSignal): Promise<void>;
}

/** The system's pickers. They resolve to null on cancel, and reject with NO_ACTIVITY. */
export interface FilePicker {
  /** The grant survives a restart until releaseDirectory. */
  pickDirectory(): Promise<DirectoryGrant | null>;
  releaseDirectory(root: string): Promise<void>;
  /** Copies the chosen file to localPath and resolves to its display name. */
  pickFile(mimeTypes: string[], localPath: string, signal?: AbortSignal): Promise<string | null>;
}

export interface PageRenderRequest {
  pdfPath: string;
  pageIndex: number;
  dotsPerInch: number;
  /** Its extension, `png` or `jpeg`, selects the format. */
  imagePath: string;
}

export interface PdfViewProps {
  localPath: string;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(error: unknown): void;
}

export interface PdfPlatform {
  /** The TrueType bytes of the app's text font, which has Latin, Greek and Cyrillic glyphs. */
  loadFont(weight: 'regular' | 'bold'): Promise<Uint8Array>;
  renderPage(request: PageRenderRequest): Promise<void>;
  View: ComponentType<PdfViewProps>;
}

export interface FilesPlatform {
  fileSystem: FileSystem;
  filePicker: FilePicker;
  pdf: PdfPlatform;
}
