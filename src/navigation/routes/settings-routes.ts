import type { ScreenMap } from '../route-types';

export type SettingsParamList = {
  Permissions: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {};
