import { readFile, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import type { Documents } from '../../platform/library';
import { getErrorCode, PlatformError } from '../../platform/platform-error';
import { createOutgoingFile } from './outgoing-files';

/** Resolves with null when the user closes the system's dialog. */
async function awaitDialog<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** A content provider need not report a size, so the document is measured as a local copy. */
async function readDocumentText(uri: string, maxBytes: number): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new PlatformError('DOCUMENT_UNREADABLE', copy.copyError);
  }
  const path = copy.localUri.replace(/^file:\/\//, '');
  try {
    if ((await stat(path)).size > maxBytes) {
      throw new PlatformError('DOCUMENT_TOO_LARGE', `The document exceeds maxBytes=${maxBytes}`);
    }
    return await readFile(path, 'utf8');
  } finally {
    await unlink(path);
  }
}

export function createAndroidDocuments(): Documents {
  return {
    readDocumentText,
    async pickDocument() {
      // No type filter: file managers and messengers label JSON files inconsistently.
      return (await awaitDialog(pick()))?.[0].uri ?? null;
    },
    async saveTextFile({ fileName, mimeType, text }) {
      const uri = await createOutgoingFile(fileName, (path) => writeFile(path, text, 'utf8'));
      const results = await awaitDialog(saveDocuments({ sourceUris: [uri], fileName, mimeType }));
      if (results?.[0].error) {
        throw new PlatformError('DOCUMENT_UNWRITABLE', results[0].error);
      }
      return results !== null;
    },
    subscribeToOpenedDocuments(listener) {
      function reportDocument(uri: string | null | undefined): void {
        if (uri?.startsWith('content://')) {
          listener(uri);
        }
      }
      void Linking.getInitialURL().then(reportDocument);
      const subscription = Linking.addEventListener('url', ({ url }) => reportDocument(url));
      return () => subscription.remove();
    },
  };
}
