import type { ParamControls } from './param-control';

export const shellControls: ParamControls = {};
