import type { ScreenMap } from '../route-types';

export type TriggersParamList = {
  Triggers: { macroId: string };
};

export const triggersScreens: ScreenMap<TriggersParamList> = {};
