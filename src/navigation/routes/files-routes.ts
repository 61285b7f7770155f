import { PdfPreviewScreen } from '../../screens/files/PdfPreviewScreen';
import type { ScreenMap } from '../route-types';

export type FilesParamList = { PdfPreview: { path: string } };

export const filesScreens: ScreenMap<FilesParamList> = {
  PdfPreview: { component: PdfPreviewScreen },
};
