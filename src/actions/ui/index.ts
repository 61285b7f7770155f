import type { ActionDefinition } from '../../engine/action-definition';

export const uiActions: ActionDefinition[] = [];
