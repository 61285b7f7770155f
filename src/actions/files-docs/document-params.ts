import { readImageInfo, type ImageInfo } from '../../documents/image-info';
import type { FileReader } from '../../files/file-reader';
import { defineBooleanParam, defineChoiceParam, defineTextParam } from '../params';
import { defineConflictParam, definePathParam } from '../params/path-params';

export const IMAGE_EXTENSIONS = ['png', 'jpg', 'jpeg'];
export const IMAGE_PARAM = definePathParam({
  extensions: IMAGE_EXTENSIONS,
  labelKey: 'documents.param.image',
});
export const TEXT_PARAM = defineTextParam({ isMultiline: true, labelKey: 'files.param.text' });

export const PAGE_SETUP_PARAMS = {
  pageSize: defineChoiceParam({
    options: ['A4', 'Letter', 'A5'],
    isVerbatim: true,
    isAdvanced: true,
    labelKey: 'documents.param.pageSize',
  }),
  isLandscape: defineBooleanParam({ isAdvanced: true, labelKey: 'documents.param.isLandscape' }),
};

export const NEW_DOCUMENT_PARAMS = {
  path: definePathParam({ access: 'write', labelKey: 'files.param.saveAs' }),
  title: defineTextParam({ defaultValue: '', labelKey: 'documents.param.title' }),
  text: TEXT_PARAM,
  ifExists: defineConflictParam(),
  hasMarkers: defineBooleanParam({ isAdvanced: true, labelKey: 'documents.param.hasMarkers' }),
  ...PAGE_SETUP_PARAMS,
};

export async function readImage(
  files: FileReader,
  path: string,
): Promise<{ bytes: Uint8Array; info: ImageInfo; path: string }> {
  const bytes = await files.readBytes(path);
  return { bytes, info: readImageInfo(bytes, path), path };
}
