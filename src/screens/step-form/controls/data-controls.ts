import type { ParamControls } from './param-control';

export const dataControls: ParamControls = {};
