import type { ParamControls } from './param-control';

export const integrationsControls: ParamControls = {};
