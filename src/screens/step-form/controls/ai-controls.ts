import type { ParamControls } from './param-control';

export const aiControls: ParamControls = {};
