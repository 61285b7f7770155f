import type { ScreenMap } from '../route-types';

export type VariablesParamList = Record<never, never>;

export const variablesScreens: ScreenMap<VariablesParamList> = {};
