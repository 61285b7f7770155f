import type { LinkingOptions } from '@react-navigation/native';
import type { RootParamList } from './route-types';

/** Addresses that notifications and shortcuts open. A link only shows a screen; it never runs a macro. */
export const linking: LinkingOptions<RootParamList> = {
  prefixes: ['tapwren://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Unlock: 'unlock',
      RunDetail: 'run/:runId',
      Editor: 'macro/:macroId?',
      Permissions: 'permissions',
      Server: 'server',
      PdfPreview: 'pdf',
    },
  },
};
