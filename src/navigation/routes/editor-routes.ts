import type { ScreenMap } from '../route-types';

export type EditorParamList = {
  Editor: { macroId?: string } | undefined;
};

export const editorScreens: ScreenMap<EditorParamList> = {};
