import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** The system's document pickers and PDF renderer. */
export interface Spec extends TurboModule {
  /** Resolves to `{ root, name }`, or to null on cancel. */
  pickDirectory(): Promise<{ root: string; name: string } | null>;
  releaseDirectory(root: string): Promise<void>;
  pickFile(requestId: number, mimeTypes: string, localPath: string): Promise<string | null>;
  cancelRequest(requestId: number): void;
  /** The extension of imagePath, `png` or `jpeg`, selects the format. */
  renderPdfPage(
    pdfPath: string,
    pageIndex: number,
    dotsPerInch: number,
    imagePath: string,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenDocuments');
