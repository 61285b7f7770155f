import { defineChoiceParam, defineNumberParam } from '../../actions/params';
import { translate } from '../../i18n/i18n';
import type { HeadphoneState } from '../../platform/device-events';
import { defineTrigger } from '../trigger-definition';

/** The level must leave the threshold by this much before the trigger fires again. */
const BATTERY_HYSTERESIS_PERCENT = 3;

export const CONNECTION_CHANGES = ['connected', 'disconnected'] as const;

/** Returns the state in which the connection existed, when change is what just happened to it. */
function findConnectedState<State>(
  change: (typeof CONNECTION_CHANGES)[number],
  previousState: State | null,
  state: State,
  isConnected: (state: State) => boolean,
): State | null {
  if (previousState === null) {
    return null;
  }
  const [connectedState, otherState] =
    change === 'connected' ? [state, previousState] : [previousState, state];
  return isConnected(connectedState) && !isConnected(otherState) ? connectedState : null;
}

export const bootTrigger = defineTrigger({
  type: 'boot',
  icon: 'power',
  color: 'slate',
  params: {},
  source: 'boot',
  canStartApp: true,
  sample: {},
  example: {},
  createMatcher: () => () => ({ triggerData: {}, causeDetail: translate('triggers.log.boot') }),
});

export const batteryLevelTrigger = defineTrigger({
  type: 'batteryLevel',
  icon: 'battery-low',
  color: 'green',
  params: {
    direction: defineChoiceParam({ options: ['atOrBelow', 'atOrAbove'] }),
    level: defineNumberParam({
      defaultValue: 20,
      min: 1,
      max: 100,
      isInteger: true,
      unitKey: 'unit.percent',
    }),
  },
  source: 'battery',
  sample: { level: 20, isCharging: false, temperatureCelsius: 28.5 },
  example: { direction: 'atOrBelow', level: 20 },
  createMatcher:
    ({ direction, level: threshold }) =>
    ({ level, isCharging, temperatureCelsius }, { detectRisingEdge }) => {
      const distance = direction === 'atOrBelow' ? level - threshold : threshold - level;
      const isWellOutside = distance >= BATTERY_HYSTERESIS_PERCENT || level === 100;
      const isOutside = isWellOutside ? false : null;
      return detectRisingEdge(distance <= 0 || isOutside, false)
        ? {
            triggerData: { level, isCharging, temperatureCelsius },
            causeDetail: translate('triggers.log.battery', { level }),
          }
        : null;
    },
});

export const chargingTrigger = defineTrigger({
  type: 'charging',
  icon: 'plug-zap',
  color: 'green',
  params: {
    change: defineChoiceParam({ options: CONNECTION_CHANGES }),
    powerSource: defineChoiceParam({ options: ['any', 'ac', 'usb', 'wireless'] }),
  },
  source: 'battery',
  sample: { isConnected: true, powerSource: 'ac', level: 64 },
  example: { change: 'connected' },
  createMatcher:
    ({ change, powerSource }) =>
    (battery, { previousPayload }) => {
      const isConnected = change === 'connected';
      const charger = findConnectedState(change, previousPayload, battery, (state) =>
        powerSource === 'any' ? state.powerSource !== 'none' : state.powerSource === powerSource,
      );
      return (
        charger && {
          triggerData: { isConnected, powerSource: charger.powerSource, level: battery.level },
          causeDetail: translate(
            isConnected ? 'triggers.log.chargerConnected' : 'triggers.log.chargerDisconnected',
          ),
        }
      );
    },
});

export const screenStateTrigger = defineTrigger({
  type: 'screenState',
  icon: 'smartphone',
  color: 'blue',
  params: { state: defineChoiceParam({ options: ['on', 'off'] }) },
  source: 'screen',
  sample: { isOn: true, isLocked: true },
  example: { state: 'off' },
  createMatcher:
    ({ state }) =>
    ({ isOn, isLocked }, { previousPayload }) =>
      previousPayload?.isOn === !isOn && isOn === (state === 'on')
        ? {
            triggerData: { isOn, isLocked },
            causeDetail: translate(isOn ? 'triggers.log.screenOn' : 'triggers.log.screenOff'),
          }
        : null,
});

export const unlockTrigger = defineTrigger({
  type: 'unlock',
  icon: 'lock-open',
  color: 'blue',
  params: {},
  source: 'screen',
  sample: {},
  example: {},
  // The keyguard often engages after the screen-off event, so a dark screen counts as locked.
  createMatcher:
    () =>
    (screen, { previousPayload }) =>
      findConnectedState(
        'connected',
        previousPayload,
        screen,
        ({ isOn, isLocked }) => isOn && !isLocked,
      ) && {
        triggerData: {},
        causeDetail: translate('triggers.log.unlock'),
      },
});

export const headphoneTrigger = defineTrigger({
  type: 'headphone',
  icon: 'headphones',
  color: 'pink',
  params: {
    change: defineChoiceParam({ options: CONNECTION_CHANGES }),
    headphoneType: defineChoiceParam({ options: ['any', 'wired', 'bluetooth'] }),
  },
  source: 'headphones',
  sample: { isConnected: true, name: 'Earbuds', headphoneType: 'bluetooth' },
  example: { change: 'connected' },
  createMatcher({ change, headphoneType }) {
    const isConnected = ({ type }: HeadphoneState): boolean =>
      headphoneType === 'any' ? type !== 'none' : type === headphoneType;
    return (state, { previousPayload }) => {
      const headphones = findConnectedState(change, previousPayload, state, isConnected);
      return (
        headphones && {
          triggerData: {
            isConnected: change === 'connected',
            name: headphones.name,
            headphoneType: headphones.type,
          },
          causeDetail: translate(`triggers.log.${change}`, {
            name: translate('triggers.headphones'),
          }),
        }
      );
    };
  },
});
