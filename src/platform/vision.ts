import type { Bounds, Point, Size } from './automation';

// An image is the absolute path of a local file, so no pixels cross the native boundary and nothing
// has to be released. Coordinates are pixels of the upright image. A colour is `#RRGGBB`.

/** bounds lie inside the image and have an area. Results use the coordinates of the whole image. */
export interface ImageArea {
  path: string;
  bounds: Bounds;
}

export interface ImageInfo extends Size {
  mimeType: string;
}

export const IMAGE_FORMATS = ['png', 'jpeg', 'webp'] as const;
export type ImageFormat = (typeof IMAGE_FORMATS)[number];

export interface ImageOutput {
  path: string;
  format: ImageFormat;
  /** 1 to 100. PNG ignores it. */
  quality: number;
}

/** Maps (x, y) to (a·x + c·y + e, b·x + d·y + f). */
export type Transform = [a: number, b: number, c: number, d: number, e: number, f: number];

export interface ImageLayer {
  path: string;
  /** The image is resampled to this size before transform applies. */
  size: Size;
  transform: Transform;
}

export interface RectangleLayer {
  bounds: Bounds;
  color: string;
}

export interface TextLayer {
  /** One line. */
  text: string;
  /** On the baseline, at the side or centre that alignment names. */
  origin: Point;
  alignment: 'left' | 'center' | 'right';
  fontSize: number;
  color: string;
  outlineColor: string | null;
}

/** Drawn in the order of the fields. A null backgroundColor is transparent. */
export interface Drawing {
  size: Size;
  backgroundColor: string | null;
  images: ImageLayer[];
  rectangles: RectangleLayer[];
  texts: TextLayer[];
}

export interface TemplateQuery {
  templatePath: string;
  /** The template is resampled by this factor first. */
  scale: number;
  /** The lowest similarity that counts as a match, from 0 to 1. */
  threshold: number;
  maxCount: number;
  /** Compares shapes only, so a greyed-out twin matches too. */
  ignoresColor: boolean;
}

export interface TemplateMatch {
  bounds: Bounds;
  similarity: number;
}

export interface ImageDifference {
  /** The fraction of pixels that are the same within the tolerance. */
  similarity: number;
  changedBounds: Bounds | null;
}

export interface ColorMatch {
  /** A pixel of the largest connected patch, near its centre. */
  point: Point;
  bounds: Bounds;
  pixelCount: number;
}

export interface Barcode {
  text: string;
  /** ZXing's name, such as QR_CODE or EAN_13. */
  format: string;
}

/**
 * A tolerance is the largest difference in any channel, from 0 to 255. Rejects with
 * IMAGE_UNREADABLE, IMAGE_TOO_LARGE or FILE_IO_FAILED.
 */
export interface Images {
  readInfo(path: string): Promise<ImageInfo>;
  /** A URI for an `<Image>`. It differs after the file has been replaced. */
  getUri(path: string): Promise<string>;
  renderDrawing(drawing: Drawing, output: ImageOutput): Promise<void>;
  /** With a threshold from 0 to 255, brighter pixels become white and the others black. */
  convertToGray(path: string, threshold: number | null, output: ImageOutput): Promise<void>;
  /** The most similar match is first. Of matches that overlap mostly, only the best is kept. */
  findTemplate(area: ImageArea, query: TemplateQuery): Promise<TemplateMatch[]>;
  /** Both areas have the same size. changedBounds is in the coordinates of first. */
  compareAreas(first: ImageArea, second: ImageArea, tolerance: number): Promise<ImageDifference>;
  getAverageColor(area: ImageArea): Promise<string>;
  findColor(area: ImageArea, color: string, tolerance: number): Promise<ColorMatch | null>;
  scanBarcodes(area: ImageArea): Promise<Barcode[]>;
}

/** `russian` and `ukrainian` include English, and `mixed` is all three. */
export type OcrLanguage = 'latin' | 'russian' | 'ukrainian' | 'mixed';

export interface OcrWord {
  text: string;
  bounds: Bounds;
}

export interface TextRecognizer {
  /** The words are in no particular order. Rejects with OCR_FAILED or a code of Images. */
  recognizeWords(area: ImageArea, language: OcrLanguage): Promise<OcrWord[]>;
}

export interface VisionPlatform {
  images: Images;
  textRecognizer: TextRecognizer;
}
