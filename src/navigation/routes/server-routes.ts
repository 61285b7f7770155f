import { ServerScreen } from '../../screens/server/ServerScreen';
import type { ScreenMap } from '../route-types';

export type ServerParamList = {
  Server: undefined;
};

export const serverScreens: ScreenMap<ServerParamList> = { Server: { component: ServerScreen } };
