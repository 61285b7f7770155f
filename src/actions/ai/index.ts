import type { ActionDefinition } from '../../engine/action-definition';
import { agentActions } from './agent-actions';
import { dataActions } from './data-actions';
import { textActions } from './text-actions';

export const aiActions: ActionDefinition[] = [...textActions, ...dataActions, ...agentActions];
