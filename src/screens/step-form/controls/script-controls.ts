import type { ParamControls } from './param-control';

export const scriptControls: ParamControls = {};
