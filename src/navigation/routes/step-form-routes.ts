import type { ScreenMap } from '../route-types';

export type StepFormParamList = {
  ActionPicker: { sessionId: number };
  StepForm: { sessionId: number; actionType: string };
  Permissions: undefined;
};

export const stepFormScreens: ScreenMap<StepFormParamList> = {};
