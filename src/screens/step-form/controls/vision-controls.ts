import type { ParamControls } from './param-control';

export const visionControls: ParamControls = {};
