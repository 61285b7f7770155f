import type { ParamControls } from './param-control';
import { TemplateImageControl } from './TemplateImageControl';

export const visionControls: ParamControls = { templateImage: TemplateImageControl };
