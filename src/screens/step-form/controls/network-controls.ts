import type { ParamControls } from './param-control';

export const networkControls: ParamControls = {};
