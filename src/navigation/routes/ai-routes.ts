import type { CloudProviderId } from '../../platform/ai';
import { AiSettingsScreen } from '../../screens/ai-settings/AiSettingsScreen';
import { CloudProviderScreen } from '../../screens/ai-settings/CloudProviderScreen';
import { LocalModelScreen } from '../../screens/ai-settings/LocalModelScreen';
import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import type { ScreenMap } from '../route-types';

export type AiParamList = {
  Assistant: undefined;
  AiSettings: undefined;
  CloudProvider: { providerId: CloudProviderId };
  LocalModel: undefined;
};

export const aiScreens: ScreenMap<AiParamList> = {
  Assistant: { component: AssistantScreen },
  AiSettings: { component: AiSettingsScreen },
  CloudProvider: { component: CloudProviderScreen },
  LocalModel: { component: LocalModelScreen },
};
