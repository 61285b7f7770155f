import { createElement, useEffect, useState } from 'react';
import type { FileSystem, PdfPlatform } from '../../../src/platform/files';

/** Shows the file in the browser's own PDF viewer, which does not report the current page. */
export function createBrowserPdfView(fileSystem: FileSystem): PdfPlatform['View'] {
  return function BrowserPdfView({ localPath, onPageChange, onError }) {
    const [url, setUrl] = useState<string>();

    useEffect(() => {
      async function loadFile(): Promise<void> {
        const bytes = await fileSystem.readLocalFile(localPath);
        const { PDFDocument } = await import('@cantoo/pdf-lib');
        onPageChange(1, (await PDFDocument.load(bytes)).getPageCount());
        setUrl(URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/pdf' })));
      }
      loadFile().catch(onError);
    }, [localPath, onPageChange, onError]);

    const style = { flex: 1, border: 0 };
    return (
      url && createElement('iframe', { title: 'PDF', src: `${url}#toolbar=0&view=FitH`, style })
    );
  };
}
