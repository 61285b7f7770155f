import type { OcrLanguage } from '../platform/vision';

/** ML Kit has no Cyrillic model. The first language of a list is the one that Tesseract tries first. */
export const TESSERACT_LANGUAGES: Record<Exclude<OcrLanguage, 'latin'>, string[]> = {
  russian: ['rus', 'eng'],
  ukrainian: ['ukr', 'eng'],
  mixed: ['ukr', 'rus', 'eng'],
};
