import type { ParamControls } from './param-control';

export const genericControls: ParamControls = {};
