import { conditionActions } from './condition-actions';
import { errorActions } from './error-actions';
import { loopActions } from './loop-actions';
import { macroActions } from './macro-actions';

export const logicActions = [...conditionActions, ...loopActions, ...errorActions, ...macroActions];
