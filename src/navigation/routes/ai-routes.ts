import type { ScreenMap } from '../route-types';

export type AiParamList = {
  Assistant: undefined;
};

export const aiScreens: ScreenMap<AiParamList> = {};
