import { readFileAssets } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FilesPlatform } from '../../platform/files';
import { callCancellable } from '../call-cancellable';
import NativeDocuments from '../specs/NativeDocuments';
import { androidFileSystem } from './android-file-system';
import { AndroidPdfView } from './AndroidPdfView';

const FONT_ASSETS = { regular: 'fonts/Inter_400Regular.ttf', bold: 'fonts/Inter_700Bold.ttf' };

export function createAndroidFilesPlatform(): FilesPlatform {
  return {
    fileSystem: androidFileSystem,
    filePicker: {
      pickDirectory: () => NativeDocuments.pickDirectory(),
      releaseDirectory: (root) => NativeDocuments.releaseDirectory(root),
      pickFile: (mimeTypes, localPath, signal) =>
        callCancellable(
          signal,
          (requestId) => NativeDocuments.pickFile(requestId, mimeTypes.join(','), localPath),
          (requestId) => NativeDocuments.cancelRequest(requestId),
        ),
    },
    pdf: {
      loadFont: async (weight) => fromBase64(await readFileAssets(FONT_ASSETS[weight], 'base64')),
      renderPage: ({ pdfPath, pageIndex, dotsPerInch, imagePath }) =>
        NativeDocuments.renderPdfPage(pdfPath, pageIndex, dotsPerInch, imagePath),
      View: AndroidPdfView,
    },
  };
}
