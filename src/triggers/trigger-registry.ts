import { applyDefaults } from '../engine/param-definition';
import { describeStep } from '../engine/step-sentence';
import { translate } from '../i18n/i18n';
import type { StepParams, Trigger } from '../macro/macro';
import type { SentencePart } from '../macro/sentence';
import type { ValueObject } from '../macro/values/value';
import type { PermissionName } from '../platform/permissions';
import {
  appOpenedTrigger,
  localServerTrigger,
  manualShortcutTrigger,
  notificationTrigger,
  overlayButtonTrigger,
  webhookTrigger,
} from './definitions/app-triggers';
import {
  bluetoothTrigger,
  locationTrigger,
  networkChangeTrigger,
  wifiSsidTrigger,
} from './definitions/connection-triggers';
import {
  batteryLevelTrigger,
  bootTrigger,
  chargingTrigger,
  headphoneTrigger,
  screenStateTrigger,
  unlockTrigger,
} from './definitions/device-triggers';
import { scheduleTrigger } from './definitions/schedule-trigger';
import type { TriggerDefinition } from './trigger-definition';

/** In the picker's order. The heading of group x is the text `triggers.group.x`. */
export const TRIGGER_GROUPS = {
  timeAndPlace: [scheduleTrigger, locationTrigger],
  apps: [notificationTrigger, appOpenedTrigger],
  phone: [batteryLevelTrigger, chargingTrigger, screenStateTrigger, unlockTrigger, bootTrigger],
  connections: [wifiSsidTrigger, networkChangeTrigger, bluetoothTrigger, headphoneTrigger],
  manual: [manualShortcutTrigger, overlayButtonTrigger, localServerTrigger, webhookTrigger],
};

export const ALL_TRIGGERS: TriggerDefinition[] = Object.values(TRIGGER_GROUPS).flat();

export const TRIGGER_REGISTRY: ReadonlyMap<string, TriggerDefinition> = new Map(
  ALL_TRIGGERS.map((definition) => [definition.type, definition]),
);

/** The plain summary: "Weekdays at 08:00". It also describes an unknown type or an invalid config. */
export function describeTrigger({
  type,
  config,
}: Pick<Trigger, 'type' | 'config'>): SentencePart[] {
  const definition = TRIGGER_REGISTRY.get(type);
  if (!definition) {
    return [{ type: 'text', text: translate('triggers.unknownType', { type }) }];
  }
  try {
    return describeStep(definition, { actionType: type, params: config });
  } catch {
    // An imported config can hold a malformed template.
    return [{ type: 'text', text: definition.getTexts().title }];
  }
}

export function listTriggerPermissions(
  { permissions = [], configParams }: TriggerDefinition,
  config: StepParams,
): PermissionName[] {
  const completeConfig = applyDefaults(configParams, config);
  const ownNames = typeof permissions === 'function' ? permissions(completeConfig) : permissions;
  const readsSsid = completeConfig.onlyWifi !== 'any' && Boolean(completeConfig.onlySsid);
  return [
    ...new Set<PermissionName>(
      readsSsid ? [...ownNames, 'location', 'backgroundLocation'] : ownNames,
    ),
  ];
}

export function getTriggerTile(type: string): Pick<TriggerDefinition, 'icon' | 'color'> {
  const { icon = 'zap-off', color = 'slate' } = TRIGGER_REGISTRY.get(type) ?? {};
  return { icon, color };
}

/** Every field of `{{trigger.*}}` that the type provides. */
export function getSampleData({ type, sample }: TriggerDefinition): ValueObject {
  return { type, time: '2027-01-11T08:00:00+01:00', ...sample };
}
