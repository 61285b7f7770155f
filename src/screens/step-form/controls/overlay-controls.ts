import type { ParamControls, StepPreviews } from './param-control';

export const overlayControls: ParamControls = {};

export const overlayPreviews: StepPreviews = {};
