import type { ComponentType } from 'react';
import { aiControls } from './ai-controls';
import { automationControls } from './automation-controls';
import { deviceControls } from './device-controls';
import { filesControls } from './files-controls';
import { genericControls } from './generic-controls';
import { networkControls } from './network-controls';
import { overlayControls, overlayPreviews } from './overlay-controls';
import { scriptControls } from './script-controls';
import { shellControls } from './shell-controls';
import { triggersControls } from './triggers-controls';
import { visionControls } from './vision-controls';
import type { ParamControlProps, ParamControls, StepPreviews } from './param-control';

const CONTROLS: ParamControls = {
  ...genericControls,
  ...aiControls,
  ...automationControls,
  ...deviceControls,
  ...filesControls,
  ...networkControls,
  ...overlayControls,
  ...scriptControls,
  ...shellControls,
  ...triggersControls,
  ...visionControls,
};

export const STEP_PREVIEWS: StepPreviews = { ...overlayPreviews };

export function findParamControl(kind: string): ComponentType<ParamControlProps> | undefined {
  // A kind's define function gives its parameters the settings that its control declares.
  return CONTROLS[kind] as ComponentType<ParamControlProps> | undefined;
}
