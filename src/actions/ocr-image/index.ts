import type { ActionDefinition } from '../../engine/action-definition';
import { defineGroup } from '../define-action';
import { editingActions } from './editing-actions';
import { ocrActions } from './ocr-actions';
import { pixelActions } from './pixel-actions';
import { screenshotActions } from './screenshot-actions';
import { templateActions } from './template-actions';

export const ocrImageActions: ActionDefinition[] = [
  ...screenshotActions,
  ...ocrActions,
  ...defineGroup('ocrImage', 'matching', [...templateActions, ...pixelActions]),
  ...editingActions,
];
