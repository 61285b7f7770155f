import { ImportScreen } from '../../screens/import/ImportScreen';
import type { ScreenMap } from '../route-types';

export type MacrosParamList = {
  /** The review of a document at uri, or of a file's text that arrived another way. */
  Import: { uri: string } | { text: string };
};

export const macrosScreens: ScreenMap<MacrosParamList> = { Import: { component: ImportScreen } };
