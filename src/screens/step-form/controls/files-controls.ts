import { PathControl, PathListControl } from '../../files/PathControls';
import type { ParamControls } from './param-control';

export const filesControls: ParamControls = { path: PathControl, pathList: PathListControl };
