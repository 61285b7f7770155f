import type { ScreenMap } from '../route-types';

export type IntegrationsParamList = Record<never, never>;

export const integrationsScreens: ScreenMap<IntegrationsParamList> = {};
