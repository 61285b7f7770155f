import type { ScreenMap } from '../route-types';

export type MacrosParamList = Record<never, never>;

export const macrosScreens: ScreenMap<MacrosParamList> = {};
