import type { ActionDefinition } from '../../engine/action-definition';
import { appActions } from './app-actions';
import { controlActions } from './control-actions';
import { elementActions } from './element-actions';
import { gestureActions } from './gesture-actions';
import { screenReadingActions } from './screen-reading-actions';
import { textInputActions } from './text-input-actions';

export const uiActions: ActionDefinition[] = [
  ...appActions,
  ...gestureActions,
  ...elementActions,
  ...controlActions,
  ...textInputActions,
  ...screenReadingActions,
];
