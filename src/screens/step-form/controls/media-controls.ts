import type { ParamControls } from './param-control';

export const mediaControls: ParamControls = {};
