import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParamList } from './route-types';

/** Navigates from outside a screen, for example from a result banner. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
