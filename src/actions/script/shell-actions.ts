import type { ActionDefinition } from '../../engine/action-definition';

export const shellActions: ActionDefinition[] = [];
