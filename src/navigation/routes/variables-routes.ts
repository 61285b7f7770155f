import { VariableScreen } from '../../screens/variables/VariableScreen';
import type { ScreenMap } from '../route-types';

export type VariablesParamList = {
  /** Without a name, the screen creates a variable. */
  Variable: { name?: string };
};

export const variablesScreens: ScreenMap<VariablesParamList> = {
  Variable: { component: VariableScreen },
};
