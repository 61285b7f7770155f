import type { ParamControls } from './param-control';
import { ShellCommandControl } from './TextControls';

export const shellControls: ParamControls = { shellCommand: ShellCommandControl };
