import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { UnlockScreen } from '../../screens/unlock/UnlockScreen';
import type { ScreenMap } from '../route-types';

export type SettingsParamList = {
  Licenses: undefined;
  Unlock: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Licenses: { component: LicensesScreen },
  Unlock: { component: UnlockScreen },
};
