import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Structured arguments and results are the JSON of the types in platform/vision.ts. */
export interface Spec extends TurboModule {
  readInfo(path: string): Promise<string>;
  renderDrawing(drawingJson: string, outputJson: string): Promise<void>;
  /** A negative threshold keeps the shades of gray. */
  convertToGray(path: string, threshold: number, outputJson: string): Promise<void>;
  findTemplate(areaJson: string, queryJson: string): Promise<string>;
  compareAreas(firstJson: string, secondJson: string, tolerance: number): Promise<string>;
  getAverageColor(areaJson: string): Promise<string>;
  findColor(areaJson: string, color: string, tolerance: number): Promise<string>;
  scanBarcodes(areaJson: string): Promise<string>;
  /** Runs Tesseract. languages has its syntax, such as `rus+eng`. */
  recognizeWords(areaJson: string, languages: string): Promise<string>;
  /** Writes the area to a scratch file for ML Kit, and resolves to its path. */
  exportArea(areaJson: string): Promise<string>;
  deleteExport(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenVision');
