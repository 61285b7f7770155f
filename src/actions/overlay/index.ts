import type { ActionDefinition } from '../../engine/action-definition';
import { defineGroup } from '../define-action';
import { controlActions } from './control-actions';
import type { OverlayAction } from './define-overlay-action';
import { dialogActions } from './dialog-actions';
import { promptForm } from './form-action';
import { highlightRegion, showOverlayCountdown, showToast } from './notice-actions';
import { panelActions } from './panel-actions';

export const overlayActions: (ActionDefinition & Pick<OverlayAction, 'buildPreview'>)[] = [
  ...defineGroup('overlay', 'panels', [
    showToast,
    ...panelActions,
    showOverlayCountdown,
    highlightRegion,
    ...controlActions,
  ]),
  ...defineGroup('overlay', 'dialogs', [...dialogActions, promptForm]),
];
