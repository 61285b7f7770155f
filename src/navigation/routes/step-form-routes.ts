import type { Category } from '../../engine/action-definition';
import { ActionCategoryScreen } from '../../screens/action-picker/ActionCategoryScreen';
import { ActionPickerScreen } from '../../screens/action-picker/ActionPickerScreen';
import { PermissionsScreen } from '../../screens/permissions/PermissionsScreen';
import { StepFormScreen } from '../../screens/step-form/StepFormScreen';
import type { ScreenMap } from '../route-types';

/** useStepEditing opens the routes that take a sessionId. */
export type StepFormParamList = {
  ActionPicker: { sessionId: number };
  ActionCategory: { sessionId: number; category: Category; group?: string };
  StepForm: { sessionId: number; actionType: string };
  Permissions: undefined;
};

export const stepFormScreens: ScreenMap<StepFormParamList> = {
  ActionPicker: { component: ActionPickerScreen },
  ActionCategory: { component: ActionCategoryScreen },
  StepForm: { component: StepFormScreen },
  Permissions: { component: PermissionsScreen },
};
