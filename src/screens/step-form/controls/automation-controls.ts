import type { ParamControls } from './param-control';

export const automationControls: ParamControls = {};
