import Clipboard from '@react-native-clipboard/clipboard';
import { captureRef } from 'react-native-view-shot';
import type { LibraryPlatform } from '../../platform/library';
import { createAndroidDocuments } from './android-documents';
import { androidSharing } from './android-sharing';

export function createAndroidLibraryPlatform(): LibraryPlatform {
  return {
    sharing: androidSharing,
    documents: createAndroidDocuments(),
    textCopier: { copyText: (text) => Clipboard.setString(text) },
    viewCapture: {
      async captureView(view) {
        const uri = await captureRef(view as Parameters<typeof captureRef>[0], { format: 'png' });
        return uri.replace(/^file:\/\//, '');
      },
    },
  };
}
