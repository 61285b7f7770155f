import type { ActionDefinition } from '../../engine/action-definition';
import { codeActions } from './code-actions';
import { sqlActions } from './sql-actions';

export const scriptActions: ActionDefinition[] = [...codeActions, ...sqlActions];
