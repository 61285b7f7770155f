import { changeSwitch } from '../../device/setting-changes';
import type { ActionTraits } from '../../engine/action-definition';
import type { ActionTextKey } from '../../i18n/action-texts';
import type { SwitchName } from '../../platform/device-settings';
import { defineAction, type UngroupedAction } from '../define-action';
import { defineSwitchStateParam, resolveSwitchState } from './device-params';

/** An action that turns a system switch on or off, or toggles it, and returns its new state. */
export function defineSwitchAction(
  type: ActionTextKey,
  name: SwitchName,
  traits: Pick<ActionTraits, 'icon' | 'privilege' | 'permissions' | 'suggestedNextTypes'>,
): UngroupedAction {
  return defineAction({
    ...traits,
    type,
    params: { state: defineSwitchStateParam() },
    effects: ['deviceSettings', 'privilegedShell'],
    output: { type: 'bool', defaultName: 'isOn', mock: true },
    example: { state: 'on' },
    getSentenceVariant: ({ state }) => (state === 'toggle' ? 'toggle' : undefined),
    async executeStep({ state }, context) {
      const isOn = await resolveSwitchState(state, () => context.deviceSettings.isSwitchOn(name));
      await changeSwitch(context, name, isOn);
      return isOn;
    },
  });
}
