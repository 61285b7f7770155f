import type { LibraryPlatform, TextFile } from '../../src/platform/library';
import type { StandInPlatform } from '../stand-ins/create-stand-in-platform';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

async function downloadTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  downloadBlob(new Blob([text], { type: mimeType }), fileName);
}

function chooseFile(): Promise<string | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Draws a copy of element, with its computed styles inlined, through an SVG image. */
async function renderElement(element: HTMLElement): Promise<Uint8Array> {
  const copy = element.cloneNode(true) as HTMLElement;
  const copies = [copy, ...copy.querySelectorAll<HTMLElement>('*')];
  [element, ...element.querySelectorAll('*')].forEach((source, index) => {
    const style = getComputedStyle(source);
    for (const name of style) {
      copies[index]!.style.setProperty(name, style.getPropertyValue(name));
    }
  });
  Object.assign(copy.style, { position: 'relative', inset: '0', transform: 'none' });
  const { offsetWidth: width, offsetHeight: height } = element;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(copy)}</foreignObject></svg>`,
  )}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

/** In the preview a share downloads the file, and the picker is the browser's file chooser. */
export function createBrowserSharing({
  documents,
  sharing,
  textCopier,
  fileSystem,
}: StandInPlatform): LibraryPlatform {
  return {
    sharing: {
      ...sharing,
      shareTextFile: downloadTextFile,
      async shareFile({ path, fileName, mimeType }) {
        const bytes = new Uint8Array(await fileSystem.readLocalFile(path));
        downloadBlob(new Blob([bytes], { type: mimeType }), fileName);
      },
    },
    documents: {
      ...documents,
      pickDocument: chooseFile,
      saveTextFile: (file) => downloadTextFile(file).then(() => true),
    },
    textCopier: {
      copyText(text) {
        textCopier.copyText(text);
        navigator.clipboard.writeText(text).catch(console.warn);
      },
    },
    viewCapture: {
      async captureView(view) {
        const path = await fileSystem.createTemporaryPath('.png');
        await fileSystem.writeLocalFile(path, await renderElement(view as HTMLElement));
        return path;
      },
    },
  };
}
