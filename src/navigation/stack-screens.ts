import type { RootParamList, ScreenMap } from './route-types';
import { aiScreens } from './routes/ai-routes';
import { editorScreens } from './routes/editor-routes';
import { filesScreens } from './routes/files-routes';
import { integrationsScreens } from './routes/integrations-routes';
import { logsScreens } from './routes/logs-routes';
import { macrosScreens } from './routes/macros-routes';
import { serverScreens } from './routes/server-routes';
import { settingsScreens } from './routes/settings-routes';
import { setupScreens } from './routes/setup-routes';
import { stepFormScreens } from './routes/step-form-routes';
import { triggersScreens } from './routes/triggers-routes';
import { variablesScreens } from './routes/variables-routes';

export const stackScreens: ScreenMap<RootParamList> = {
  ...aiScreens,
  ...editorScreens,
  ...filesScreens,
  ...integrationsScreens,
  ...logsScreens,
  ...macrosScreens,
  ...serverScreens,
  ...settingsScreens,
  ...setupScreens,
  ...stepFormScreens,
  ...triggersScreens,
  ...variablesScreens,
};
