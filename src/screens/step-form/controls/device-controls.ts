import { LocationControl } from './LocationControl';
import type { ParamControls } from './param-control';

export const deviceControls: ParamControls = { coordinates: LocationControl };
