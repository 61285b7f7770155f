import type { ActionDefinition } from '../../engine/action-definition';

export const ocrImageActions: ActionDefinition[] = [];
