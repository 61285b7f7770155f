import type { ParamControls } from './param-control';

export const filesControls: ParamControls = {};
