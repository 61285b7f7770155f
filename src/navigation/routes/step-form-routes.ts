import type { ScreenMap } from '../route-types';

export type StepFormParamList = Record<never, never>;

export const stepFormScreens: ScreenMap<StepFormParamList> = {};
