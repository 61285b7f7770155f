import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AiParamList } from './routes/ai-routes';
import type { EditorParamList } from './routes/editor-routes';
import type { FilesParamList } from './routes/files-routes';
import type { IntegrationsParamList } from './routes/integrations-routes';
import type { LogsParamList } from './routes/logs-routes';
import type { MacrosParamList } from './routes/macros-routes';
import type { ServerParamList } from './routes/server-routes';
import type { SettingsParamList } from './routes/settings-routes';
import type { SetupParamList } from './routes/setup-routes';
import type { StepFormParamList } from './routes/step-form-routes';
import type { TriggersParamList } from './routes/triggers-routes';
import type { VariablesParamList } from './routes/variables-routes';

export type TabParamList = {
  Macros: undefined;
  Logs: { macroId?: string } | undefined;
  Variables: undefined;
  Integrations: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AiParamList &
  EditorParamList &
  FilesParamList &
  IntegrationsParamList &
  LogsParamList &
  MacrosParamList &
  ServerParamList &
  SettingsParamList &
  SetupParamList &
  StepFormParamList &
  TriggersParamList &
  VariablesParamList;

export type RouteName = keyof RootParamList;

/** Props of the component that a route shows. */
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;

/** The screens of one area, by route name. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & RouteName]?: {
    component: ComponentType<RouteProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};
