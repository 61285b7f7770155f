import { DebuggerScreen } from '../../screens/debugger/DebuggerScreen';
import { EditorScreen } from '../../screens/editor/EditorScreen';
import type { ScreenMap } from '../route-types';

export type EditorParamList = {
  /** Without macroId, a new macro. stepId opens the form of that step. */
  Editor: { macroId?: string; stepId?: string } | undefined;
  Debugger: { macroId: string };
};

export const editorScreens: ScreenMap<EditorParamList> = {
  Editor: { component: EditorScreen },
  Debugger: { component: DebuggerScreen },
};
