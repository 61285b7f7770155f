import { base64 } from '@scure/base';
import { getArea, getScreenBounds, resolveRegion, type ScreenRegion } from '../automation/geometry';
import type { FileReader } from '../files/file-reader';
import type { Bounds, Size } from '../platform/automation';
import type { Platform } from '../platform/platform';
import type {
  ImageArea,
  ImageInfo,
  Images,
  OcrLanguage,
  TemplateMatch,
  TemplateQuery,
} from '../platform/vision';
import type { SizedImage } from './drawings';
import { withScratchPng } from './inline-images';
import type { TemplateImage } from './template-image';
import { arrangeRows, isCyrillicText, type OcrLine } from './text-layout';

export type LocalImage = SizedImage & ImageInfo;

export interface TemplateSearch extends Pick<TemplateQuery, 'threshold' | 'ignoresColor'> {
  template: TemplateImage;
  region: ScreenRegion | undefined;
}

export function selectArea(image: SizedImage, region?: ScreenRegion): ImageArea {
  const size = { width: image.width, height: image.height };
  return { path: image.path, bounds: region ? resolveRegion(region, size) : getScreenBounds(size) };
}

export function getPixelBounds(x: number, y: number): Bounds {
  return { left: x, top: y, right: x + 1, bottom: y + 1 };
}

function getShortSide({ width, height }: Size): number {
  return Math.min(width, height);
}

/** The `imageReader` effect: analyses screenshots and the user's image files. */
export class ImageReader {
  readonly images: Images;

  constructor(
    private readonly platform: Pick<Platform, 'images' | 'textRecognizer' | 'fileSystem'>,
    private readonly files: FileReader,
  ) {
    this.images = platform.images;
  }

  /** path is a user path. */
  withImage<Result>(
    path: string,
    readImage: (image: LocalImage) => Promise<Result>,
  ): Promise<Result> {
    return this.files.withLocalPath(path, async (localPath) =>
      readImage({ ...(await this.images.readInfo(localPath)), path: localPath }),
    );
  }

  /** A picked template scales with the screen's short side, which a rotation does not change. */
  findTemplate(
    image: SizedImage,
    { template, region, threshold, ignoresColor }: TemplateSearch,
    maxCount = 1,
  ): Promise<TemplateMatch[]> {
    const area = selectArea(image, region);
    const findFile = (templatePath: string, scale = 1): Promise<TemplateMatch[]> =>
      this.images.findTemplate(area, { templatePath, scale, threshold, maxCount, ignoresColor });
    if (typeof template === 'string') {
      return this.files.withLocalPath(template, findFile);
    }
    const { fileSystem } = this.platform;
    return withScratchPng(fileSystem, async (path) => {
      await fileSystem.writeLocalFile(path, base64.decode(template.pngBase64));
      return findFile(path, getShortSide(image) / getShortSide(template.screenSize ?? image));
    });
  }

  /** `auto` reads text without Cyrillic again with the Latin engine, which knows diacritics. */
  async recognizeRows(area: ImageArea, language: OcrLanguage | 'auto'): Promise<OcrLine[][]> {
    const { textRecognizer } = this.platform;
    const words = await textRecognizer.recognizeWords(
      area,
      language === 'auto' ? 'mixed' : language,
    );
    return language === 'auto' && !isCyrillicText(words)
      ? this.recognizeRows(area, 'latin')
      : arrangeRows(words);
  }

  /** Before Android 14 a secure window gives no error, but black pixels between the system bars. */
  async isBlackedOut({ path, width, height }: SizedImage): Promise<boolean> {
    const margin = Math.floor(Math.min(width, height) / 6);
    const bounds = { left: margin, top: margin, right: width - margin, bottom: height - margin };
    return (
      (await this.images.getAverageColor({ path, bounds })) === '#000000' &&
      (await this.images.findColor({ path, bounds }, '#000000', 0))?.pixelCount === getArea(bounds)
    );
  }
}
