import type { ScreenMap } from '../route-types';

export type SetupParamList = {
  Setup: undefined;
};

export const setupScreens: ScreenMap<SetupParamList> = {};
