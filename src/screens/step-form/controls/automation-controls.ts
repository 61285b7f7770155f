import { AppControl } from './AppControl';
import { ElementControl } from './ElementControl';
import type { ParamControls } from './param-control';
import { PointControl } from './PointControl';
import { RegionControl } from './RegionControl';

export const automationControls: ParamControls = {
  app: AppControl,
  element: ElementControl,
  point: PointControl,
  region: RegionControl,
};
