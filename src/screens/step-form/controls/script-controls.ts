import type { ParamControls } from './param-control';
import { SqlControl } from './SqlControl';
import { CodeControl } from './TextControls';

export const scriptControls: ParamControls = { script: CodeControl, sql: SqlControl };
