import { AdbSetupScreen } from '../../screens/setup/AdbSetupScreen';
import { SetupScreen } from '../../screens/setup/SetupScreen';
import type { ScreenMap } from '../route-types';

export type SetupParamList = {
  Setup: undefined;
  AdbSetup: undefined;
};

export const setupScreens: ScreenMap<SetupParamList> = {
  Setup: { component: SetupScreen },
  AdbSetup: { component: AdbSetupScreen },
};
