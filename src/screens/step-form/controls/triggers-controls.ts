import type { ParamControls } from './param-control';

export const triggersControls: ParamControls = {};
