import { LabelsControl } from './LabelsControl';
import type { ParamControls } from './param-control';

export const aiControls: ParamControls = { aiLabels: LabelsControl };
