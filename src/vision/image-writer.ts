import type { ConflictMode, FileWriter } from '../files/file-writer';
import { TEMPORARY_DIRECTORY } from '../files/temporary-directory';
import { splitFileName } from '../files/user-path';
import { UserError } from '../i18n/user-error';
import {
  IMAGE_FORMATS,
  type Drawing,
  type ImageFormat,
  type ImageOutput,
  type Images,
} from '../platform/vision';

export const DEFAULT_QUALITY = 92;

export interface ImageDestination {
  /** Without it the image goes to a new temporary file, so that no original is ever replaced. */
  outputPath: string | undefined;
  ifExists: ConflictMode;
  quality?: number;
}

/** Returns undefined for a path without an extension. */
export function getPathFormat(path: string): ImageFormat | undefined {
  const extension = splitFileName(path).extension.toLowerCase().replace('jpg', 'jpeg');
  const format = IMAGE_FORMATS.find((candidate) => candidate === extension);
  if (!format && extension !== '') {
    throw new UserError('vision.error.unknownFormat', { path });
  }
  return format;
}

export function getMimeTypeFormat(mimeType: string): ImageFormat {
  return /jpeg|hei[cf]/.test(mimeType) ? 'jpeg' : mimeType === 'image/webp' ? 'webp' : 'png';
}

/** The `imageWriter` effect. The extension of outputPath selects the format, before defaultFormat. */
export class ImageWriter {
  constructor(
    private readonly images: Images,
    private readonly files: FileWriter,
    private readonly createId: () => string,
  ) {}

  /** Returns the user path written. */
  saveDrawing(
    drawing: Drawing,
    destination: ImageDestination,
    defaultFormat: ImageFormat = 'png',
  ): Promise<string> {
    return this.saveImage(destination, defaultFormat, (output) => {
      // JPEG has no transparency, and would show it as black.
      const fallbackColor = output.format === 'jpeg' ? '#FFFFFF' : null;
      const backgroundColor = drawing.backgroundColor ?? fallbackColor;
      return this.images.renderDrawing({ ...drawing, backgroundColor }, output);
    });
  }

  saveGrayCopy(
    localPath: string,
    threshold: number | null,
    destination: ImageDestination,
  ): Promise<string> {
    return this.saveImage(destination, 'png', (output) =>
      this.images.convertToGray(localPath, threshold, output),
    );
  }

  private async saveImage(
    { outputPath, ifExists, quality = DEFAULT_QUALITY }: ImageDestination,
    defaultFormat: ImageFormat,
    writeImage: (output: ImageOutput) => Promise<void>,
  ): Promise<string> {
    const basePath = outputPath ?? `${TEMPORARY_DIRECTORY}/image-${this.createId()}`;
    const namedFormat = getPathFormat(basePath);
    const format = namedFormat ?? defaultFormat;
    const path = namedFormat ? basePath : `${basePath}.${format.replace('jpeg', 'jpg')}`;
    await this.files.resolveDestination(path, ifExists);
    const localPath = await this.files.createTemporaryPath(format);
    await writeImage({ path: localPath, format, quality });
    return this.files.commitFile(localPath, path, ifExists);
  }
}
