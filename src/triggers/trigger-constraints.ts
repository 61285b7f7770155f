import { TZDate } from '@date-fns/tz';
import type { ResolvedParams } from '../actions/define-action';
import { isWithinTimeRange } from '../actions/logic/condition-actions';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineConditionsParam,
  defineDurationParam,
  defineMatchModeParam,
  defineTextParam,
  defineTimeOfDayParam,
  defineWeekdaysParam,
  makeOptional,
  WEEKDAYS,
} from '../actions/params';
import type { DeviceEventHub } from '../device/device-event-hub';
import { translate } from '../i18n/i18n';
import type { ValueObject } from '../macro/values/value';
import type { Clock } from '../platform/core';

/** The "only if" conditions. With their defaults, all of them pass. */
export const CONDITION_PARAMS = {
  hasTimeRange: defineBooleanParam({ labelKey: 'triggers.only.timeRange' }),
  onlyStartTime: defineTimeOfDayParam({
    labelKey: 'triggers.only.startTime',
    defaultValue: '09:00',
    isVisible: ({ hasTimeRange }) => hasTimeRange === true,
  }),
  onlyEndTime: defineTimeOfDayParam({
    labelKey: 'triggers.only.endTime',
    defaultValue: '17:00',
    isVisible: ({ hasTimeRange }) => hasTimeRange === true,
  }),
  onlyDays: defineWeekdaysParam({ labelKey: 'triggers.only.days', defaultValue: [] }),
  onlyPower: defineChoiceParam({
    options: ['any', 'charging', 'battery'],
    labelKey: 'triggers.only.power',
    optionKeyPrefix: 'triggers.only.power',
  }),
  onlyWifi: defineChoiceParam({
    options: ['any', 'connected', 'disconnected'],
    labelKey: 'triggers.only.wifi',
    optionKeyPrefix: 'triggers.only.wifi',
  }),
  onlySsid: makeOptional({
    ...defineTextParam({
      labelKey: 'triggers.only.ssid',
      isVisible: ({ onlyWifi }) => onlyWifi !== 'any',
    }),
    kind: 'wifiName',
  }),
  onlyScreen: defineChoiceParam({
    options: ['any', 'on', 'off', 'unlocked'],
    labelKey: 'triggers.only.screen',
    optionKeyPrefix: 'triggers.only.screen',
  }),
  hasConditions: defineBooleanParam({ labelKey: 'triggers.only.hasConditions' }),
  conditions: makeOptional(
    defineConditionsParam({ isVisible: ({ hasConditions }) => hasConditions === true }),
  ),
  matchMode: defineMatchModeParam(),
};

export const TIMING_PARAMS = {
  cooldownSeconds: makeOptional(defineDurationParam({ labelKey: 'triggers.cooldown' })),
  deferUntil: defineChoiceParam({
    options: ['none', 'unlocked', 'online', 'unlockedAndOnline'],
    labelKey: 'triggers.deferUntil',
    optionKeyPrefix: 'triggers.deferUntil',
  }),
};

export const CONSTRAINT_PARAMS = { ...CONDITION_PARAMS, ...TIMING_PARAMS };
export type Constraints = ResolvedParams<typeof CONSTRAINT_PARAMS>;

type StateReader = Pick<DeviceEventHub, 'getState'>;

function findTimeFailure(
  { hasTimeRange, onlyStartTime, onlyEndTime, onlyDays }: Constraints,
  clock: Clock,
): string | null {
  if (!hasTimeRange && onlyDays.length === 0) {
    return null;
  }
  const now = new TZDate(clock.getEpochMs(), clock.getTimeZone());
  if (onlyDays.length > 0 && !onlyDays.includes(WEEKDAYS[now.getDay()]!)) {
    return translate('triggers.skip.day');
  }
  const time = { hour: now.getHours(), minute: now.getMinutes() };
  return hasTimeRange && !isWithinTimeRange(time, onlyStartTime, onlyEndTime)
    ? translate('triggers.skip.time')
    : null;
}

async function findStateFailure(
  { onlyPower, onlyWifi, onlySsid, onlyScreen }: Constraints,
  device: StateReader,
): Promise<string | null> {
  if (onlyPower !== 'any') {
    const { powerSource } = await device.getState('battery');
    if ((powerSource !== 'none') !== (onlyPower === 'charging')) {
      return translate('triggers.skip.power', {
        state: translate(`triggers.only.power.${onlyPower}`),
      });
    }
  }
  if (onlyWifi !== 'any') {
    const { isWifiConnected, ssid } = await device.getState('network');
    const isConnected = isWifiConnected && (!onlySsid || ssid === onlySsid);
    // A hidden name may be the one in question, so it satisfies neither choice.
    const isNameHidden = isWifiConnected && Boolean(onlySsid) && ssid === null;
    if (isNameHidden || isConnected !== (onlyWifi === 'connected')) {
      return translate('triggers.skip.wifi');
    }
  }
  if (onlyScreen !== 'any') {
    const { isOn, isLocked } = await device.getState('screen');
    if (!{ on: isOn, off: !isOn, unlocked: isOn && !isLocked }[onlyScreen]) {
      return translate('triggers.skip.screen', {
        state: translate(`triggers.only.screen.${onlyScreen}`),
      });
    }
  }
  return null;
}

/** Returns the user's message for the first condition that fails, or null when all pass. */
export async function findConditionFailure(
  constraints: Constraints,
  triggerData: ValueObject,
  clock: Clock,
  device: StateReader,
): Promise<string | null> {
  const { conditions, matchMode } = constraints;
  if (conditions && !conditions(matchMode, { trigger: triggerData })) {
    return translate('triggers.skip.conditions');
  }
  return findTimeFailure(constraints, clock) ?? findStateFailure(constraints, device);
}

/** Counts the conditions, the cooldown and the deferral that are set. */
export function countConstraints(constraints: Constraints): number {
  const { hasTimeRange, onlyDays, onlyPower, onlyWifi, onlyScreen, conditions } = constraints;
  return [
    hasTimeRange,
    onlyDays.length,
    conditions,
    constraints.cooldownSeconds,
    constraints.deferUntil !== 'none',
    ...[onlyPower, onlyWifi, onlyScreen].map((choice) => choice !== 'any'),
  ].filter(Boolean).length;
}

/** The state sources that deferUntil waits on. */
export function listDeferralSources(
  deferUntil: Constraints['deferUntil'],
): ('screen' | 'network')[] {
  const sources = {
    none: [],
    unlocked: ['screen'],
    online: ['network'],
    unlockedAndOnline: ['screen', 'network'],
  } as const;
  return [...sources[deferUntil]];
}

export async function isReadyToRun(
  deferUntil: Constraints['deferUntil'],
  device: StateReader,
): Promise<boolean> {
  const sources = listDeferralSources(deferUntil);
  const screen = sources.includes('screen') ? await device.getState('screen') : null;
  const network = sources.includes('network') ? await device.getState('network') : null;
  return (!screen || (screen.isOn && !screen.isLocked)) && (!network || network.isOnline);
}
