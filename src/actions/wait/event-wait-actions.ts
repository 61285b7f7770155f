import { isEqual } from 'es-toolkit';
import { compileNotificationFilter } from '../../device/notification-filter';
import type { StepClock } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import type { Value } from '../../macro/values/value';
import { copyValue } from '../../macro/values/value-copy';
import type { NetworkState } from '../../platform/device-events';
import { defineAction, defineGroup } from '../define-action';
import { assertLocationOn, MOCK_NETWORK } from '../device/connectivity-actions';
import {
  defineNotificationFilterParams,
  describeNotification,
  MOCK_NOTIFICATION,
} from '../device/notification-params';
import { MOCK_BATTERY } from '../device/status-actions';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineConditionsParam,
  defineDurationParam,
  defineMatchModeParam,
  defineNumberParam,
  defineTextParam,
  defineVariableNameParam,
  formatSeconds,
  makeOptional,
} from '../params';

/** Left empty, the step waits without limit. */
const timeoutParam = makeOptional(
  defineDurationParam({ labelKey: 'param.timeout', minSeconds: 1 }),
);

const NETWORK_TESTS = {
  online: ({ isOnline }) => isOnline,
  wifi: ({ isWifiConnected }) => isWifiConnected,
  mobile: ({ type }) => type === 'mobile',
  unmetered: ({ isOnline, isMetered }) => isOnline && !isMetered,
  vpn: ({ isVpn }) => isVpn,
  offline: ({ isOnline }) => !isOnline,
} satisfies Record<string, (network: NetworkState) => boolean>;

function createTimeoutError(timeoutSeconds = 0): UserError {
  return new UserError('device.error.waitTimedOut', { duration: formatSeconds(timeoutSeconds) });
}

/** Fails the step when wait returns null, its sign of a timeout. */
async function requireEvent<Result>(
  timeoutSeconds: number | undefined,
  wait: (timeoutMs?: number) => Promise<Result | null>,
): Promise<Result> {
  const result = await wait(timeoutSeconds && timeoutSeconds * 1000);
  if (result === null) {
    throw createTimeoutError(timeoutSeconds);
  }
  return result;
}

/** Returns a function that gives the time left, and fails the step once there is none. */
function startDeadline(
  clock: StepClock,
  timeoutSeconds: number | undefined,
): () => number | undefined {
  const startMs = clock.getElapsedMs();
  return () => {
    const remainingMs = timeoutSeconds && startMs + timeoutSeconds * 1000 - clock.getElapsedMs();
    if (remainingMs !== undefined && remainingMs <= 0) {
      throw createTimeoutError(timeoutSeconds);
    }
    return remainingMs;
  };
}

const waitForNotification = defineAction({
  type: 'waitForNotification',
  icon: 'bell-ring',
  params: {
    ...defineNotificationFilterParams(),
    timeoutSeconds: timeoutParam,
    includesOngoing: defineBooleanParam({
      labelKey: 'device.param.includesOngoing',
      isAdvanced: true,
    }),
  },
  effects: ['deviceEvents'],
  permissions: ['notificationAccess'],
  output: { type: 'json', defaultName: 'notification', mock: MOCK_NOTIFICATION },
  suggestedNextTypes: ['replyToNotification', 'openNotification', 'dismissNotification'],
  example: { app: 'Messages', timeoutSeconds: 120 },
  getSentenceVariant: (params) => ['titleText', 'bodyText', 'app'].find((name) => params[name]),
  async executeStep({ timeoutSeconds, includesOngoing, ...filter }, { deviceEvents, clock }) {
    const matchesFilter = compileNotificationFilter(filter);
    const notification = await requireEvent(timeoutSeconds, (timeoutMs) =>
      deviceEvents.waitForEvent(
        'notification',
        (posted) =>
          !posted.isOwn &&
          !posted.isOwnReply &&
          (includesOngoing || !posted.isOngoing) &&
          matchesFilter(posted),
        timeoutMs,
      ),
    );
    return describeNotification(notification, clock.getTimeZone());
  },
});

const waitForNetwork = defineAction({
  type: 'waitForNetwork',
  icon: 'wifi',
  params: {
    state: defineChoiceParam({
      options: ['online', 'wifi', 'mobile', 'unmetered', 'vpn', 'offline'],
    }),
    ssid: makeOptional(
      defineTextParam({
        labelKey: 'device.param.ssid',
        isVisible: ({ state }) => state === 'wifi',
      }),
    ),
    timeoutSeconds: timeoutParam,
  },
  effects: ['deviceEvents', 'deviceSettings'],
  permissions: ({ state, ssid }) =>
    state === 'wifi' && ssid ? ['location', 'backgroundLocation'] : [],
  output: { type: 'json', defaultName: 'network', mock: MOCK_NETWORK },
  suggestedNextTypes: ['showNotification'],
  example: { state: 'online', timeoutSeconds: 300 },
  getSentenceVariant: ({ state, ssid }) => (state === 'wifi' && ssid ? 'ssid' : undefined),
  async executeStep({ state, ssid, timeoutSeconds }, { deviceEvents, deviceSettings }) {
    if (ssid) {
      await assertLocationOn(deviceSettings);
    }
    return requireEvent(timeoutSeconds, (timeoutMs) =>
      deviceEvents.waitForEvent(
        'network',
        (network) => NETWORK_TESTS[state](network) && (!ssid || network.ssid === ssid),
        timeoutMs,
      ),
    );
  },
});

const waitForUnlock = defineAction({
  type: 'waitForUnlock',
  icon: 'lock-open',
  params: { timeoutSeconds: timeoutParam },
  effects: ['deviceEvents'],
  suggestedNextTypes: ['openApp'],
  example: { timeoutSeconds: 3600 },
  async executeStep({ timeoutSeconds }, { deviceEvents }) {
    await requireEvent(timeoutSeconds, (timeoutMs) =>
      deviceEvents.waitForEvent('screen', ({ isOn, isLocked }) => isOn && !isLocked, timeoutMs),
    );
  },
});

const waitForCharger = defineAction({
  type: 'waitForCharger',
  icon: 'plug-zap',
  params: {
    state: defineChoiceParam({ options: ['connected', 'disconnected', 'level'] }),
    levelPercent: defineNumberParam({
      defaultValue: 80,
      min: 1,
      max: 100,
      unitKey: 'unit.percent',
      isVisible: ({ state }) => state === 'level',
    }),
    timeoutSeconds: timeoutParam,
  },
  effects: ['deviceEvents'],
  output: { type: 'json', defaultName: 'battery', mock: MOCK_BATTERY },
  suggestedNextTypes: ['showNotification'],
  example: { state: 'connected', timeoutSeconds: 3600 },
  getSentenceVariant: ({ state }) =>
    state === 'disconnected' || state === 'level' ? state : undefined,
  executeStep: ({ state, levelPercent, timeoutSeconds }, { deviceEvents }) =>
    requireEvent(timeoutSeconds, (timeoutMs) =>
      deviceEvents.waitForEvent(
        'battery',
        ({ level, powerSource }) =>
          state === 'level'
            ? level >= levelPercent
            : (powerSource !== 'none') === (state === 'connected'),
        timeoutMs,
      ),
    ),
});

const waitForCondition = defineAction({
  type: 'waitForCondition',
  icon: 'circle-pause',
  params: {
    conditions: defineConditionsParam(),
    matchMode: defineMatchModeParam(),
    timeoutSeconds: timeoutParam,
    intervalSeconds: defineDurationParam({ defaultValue: 60, minSeconds: 1, isAdvanced: true }),
  },
  effects: ['globalChanges'],
  example: {
    conditions: [{ leftOperand: 'ready', operator: 'equals', rightOperand: 'ready' }],
    timeoutSeconds: 600,
  },
  async executeStep(
    { conditions, matchMode, timeoutSeconds, intervalSeconds },
    { globalChanges, clock },
  ) {
    const getRemainingMs = startDeadline(clock, timeoutSeconds);
    // Tested at each write, so that a value that is soon overwritten still ends the wait.
    const isMet = (): boolean => conditions(matchMode);
    let hasMatched = isMet();
    while (!hasMatched) {
      const waitMs = Math.min(intervalSeconds * 1000, getRemainingMs() ?? Infinity);
      hasMatched = (await globalChanges.waitForWrite(isMet, waitMs)) !== null || isMet();
    }
  },
});

const waitForGlobalChange = defineAction({
  type: 'waitForGlobalChange',
  icon: 'variable',
  params: {
    variableName: defineVariableNameParam({ access: 'inspect' }),
    timeoutSeconds: timeoutParam,
  },
  effects: ['globalChanges'],
  output: { type: 'any', defaultName: 'newValue', mock: 'New value' },
  suggestedNextTypes: ['evaluateCondition'],
  example: { variableName: 'mode', timeoutSeconds: 600 },
  async executeStep({ variableName, timeoutSeconds }, { globalChanges }) {
    const readValue = (): Value => globalChanges.findGlobal(variableName) ?? null;
    // A copy, because a list is changed in place.
    const initialValue = copyValue(readValue());
    await requireEvent(timeoutSeconds, (timeoutMs) =>
      globalChanges.waitForWrite(
        (name) => name === variableName && !isEqual(readValue(), initialValue),
        timeoutMs,
      ),
    );
    return readValue();
  },
});

export const eventWaitActions = defineGroup('wait', 'events', [
  waitForNotification,
  waitForNetwork,
  waitForUnlock,
  waitForCharger,
  waitForCondition,
  waitForGlobalChange,
]);
