import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { FileSystem, PdfPlatform } from '../../../src/platform/files';
import type { HostOptions } from '../create-host-stand-ins';
import { createNodeFileSystem } from './node-file-system';

const FONT_DIRECTORY = path.join(__dirname, '../../../node_modules/@expo-google-fonts/inter');
const FONT_FILES = {
  regular: '400Regular/Inter_400Regular.ttf',
  bold: '700Bold/Inter_700Bold.ttf',
};

export interface FilesHost {
  fileSystem: FileSystem;
  /** Creates a directory of the simulated shared storage and returns its root. */
  sharedStorage: { createDirectory(name: string): Promise<string> };
  pdf: Omit<PdfPlatform, 'View'>;
}

export function createFilesHost({
  filesDirectory,
  cacheDirectory = `${path.resolve(filesDirectory)}-cache`,
}: HostOptions): FilesHost {
  return {
    fileSystem: createNodeFileSystem(filesDirectory, cacheDirectory),
    sharedStorage: {
      async createDirectory(name) {
        const root = path.resolve(`${path.resolve(filesDirectory)}-shared`, name);
        await mkdir(root, { recursive: true });
        return root;
      },
    },
    pdf: {
      loadFont: async (weight) =>
        new Uint8Array(await readFile(path.join(FONT_DIRECTORY, FONT_FILES[weight]))),
      // Poppler stands in for Android's PdfRenderer.
      async renderPage({ pdfPath, pageIndex, dotsPerInch, imagePath }) {
        const format = `-${path.extname(imagePath).slice(1)}`;
        const { stdout } = await promisify(execFile)(
          'pdftoppm',
          [format, '-singlefile', '-f', `${pageIndex + 1}`, '-r', `${dotsPerInch}`, pdfPath],
          { encoding: 'buffer', maxBuffer: Infinity },
        );
        await writeFile(imagePath, stdout);
      },
    },
  };
}
