import type { ActionDefinition } from '../../engine/action-definition';
import { defineGroup } from '../define-action';
import { packageActions } from './administration-package-actions';
import { systemActions } from './administration-system-actions';

export const administrationActions: ActionDefinition[] = defineGroup('device', 'administration', [
  ...packageActions,
  ...systemActions,
]);
