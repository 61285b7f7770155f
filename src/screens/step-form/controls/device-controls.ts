import type { ParamControls } from './param-control';

export const deviceControls: ParamControls = {};
