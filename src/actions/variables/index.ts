import { variableActions } from './variable-actions';

export const variablesActions = [...variableActions];
