import type { ParamControls } from './param-control';
import { ScriptControl } from './ScriptControl';
import { SqlControl } from './SqlControl';

export const scriptControls: ParamControls = { script: ScriptControl, sql: SqlControl };
