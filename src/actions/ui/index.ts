import type { ActionDefinition } from '../../engine/action-definition';
import { appActions } from './app-actions';
import { controlActions } from './control-actions';
import { elementActions } from './element-actions';
import { gestureActions } from './gesture-actions';
import { intentActions } from './intent-actions';
import { linkActions } from './link-actions';
import { listActions } from './list-actions';
import { navigationActions } from './navigation-actions';
import { copyActions, screenReadingActions } from './screen-reading-actions';
import { textInputActions } from './text-input-actions';

export const uiActions: ActionDefinition[] = [
  ...appActions,
  ...linkActions,
  ...intentActions,
  ...gestureActions,
  ...elementActions,
  ...controlActions,
  ...textInputActions,
  ...copyActions,
  ...navigationActions,
  ...screenReadingActions,
  ...listActions,
];
