import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import type { ScreenMap } from '../route-types';

export type SettingsParamList = {
  Licenses: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Licenses: { component: LicensesScreen },
};
