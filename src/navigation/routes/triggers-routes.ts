import { TriggerFormScreen } from '../../screens/triggers/TriggerFormScreen';
import { TriggerHealthScreen } from '../../screens/triggers/TriggerHealthScreen';
import { TriggerPickerScreen } from '../../screens/triggers/TriggerPickerScreen';
import { TriggersScreen } from '../../screens/triggers/TriggersScreen';
import type { Trigger } from '../../macro/macro';
import type { ScreenMap } from '../route-types';

export type TriggersParamList = {
  Triggers: { macroId: string };
  TriggerPicker: { macroId: string };
  TriggerForm: { trigger: Trigger; isNew: boolean };
  TriggerHealth: undefined;
};

export const triggersScreens: ScreenMap<TriggersParamList> = {
  Triggers: { component: TriggersScreen },
  TriggerPicker: { component: TriggerPickerScreen },
  TriggerForm: { component: TriggerFormScreen },
  TriggerHealth: { component: TriggerHealthScreen },
};
