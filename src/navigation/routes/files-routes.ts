import type { ScreenMap } from '../route-types';

export type FilesParamList = Record<never, never>;

export const filesScreens: ScreenMap<FilesParamList> = {};
