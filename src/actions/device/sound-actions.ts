import { sum } from 'es-toolkit';
import {
  changeDoNotDisturbMode,
  changeRingerMode,
  verifyChange,
} from '../../device/setting-changes';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineDurationParam, defineNumberParam } from '../params';
import { defineSwitchStateParam, resolveSwitchState } from './device-params';

/** Alternating vibration and pause, in milliseconds. */
const VIBRATION_TIMINGS = {
  short: [150],
  long: [700],
  double: [150, 120, 150],
  heartbeat: [90, 110, 180],
  sos: [120, 100, 120, 100, 120, 300, 400, 100, 400, 100, 400, 300, 120, 100, 120, 100, 120],
};

const setRingerMode = defineAction({
  type: 'setRingerMode',
  icon: 'bell-electric',
  params: {
    mode: defineChoiceParam({ options: ['normal', 'vibrate', 'silent'], defaultValue: 'vibrate' }),
  },
  effects: ['deviceSettings'],
  // Android treats any change into or out of silent as a change of Do Not Disturb.
  permissions: ['doNotDisturb'],
  example: { mode: 'vibrate' },
  executeStep: ({ mode }, context) => changeRingerMode(context, mode),
});

const getRingerMode = defineAction({
  type: 'getRingerMode',
  icon: 'bell-dot',
  params: {},
  effects: ['deviceSettings'],
  output: { type: 'text', defaultName: 'ringerMode', mock: 'normal' },
  suggestedNextTypes: ['evaluateCondition'],
  example: {},
  executeStep: (_params, { deviceSettings }) => deviceSettings.getRingerMode(),
});

const setDoNotDisturb = defineAction({
  type: 'setDoNotDisturb',
  icon: 'circle-minus',
  params: { mode: defineChoiceParam({ options: ['priority', 'alarms', 'silence', 'off'] }) },
  effects: ['deviceSettings', 'privilegedShell'],
  permissions: ['doNotDisturb'],
  example: { mode: 'priority' },
  executeStep: ({ mode }, context) => changeDoNotDisturbMode(context, mode),
});

const vibrateDevice = defineAction({
  type: 'vibrateDevice',
  icon: 'vibrate',
  params: {
    pattern: defineChoiceParam({
      options: ['short', 'long', 'double', 'heartbeat', 'sos', 'custom'],
    }),
    durationSeconds: defineDurationParam({
      defaultValue: 0.5,
      minSeconds: 0.01,
      maxSeconds: 10,
      isVisible: ({ pattern }) => pattern === 'custom',
    }),
    repeatCount: defineNumberParam({ defaultValue: 1, min: 1, max: 50, isInteger: true }),
    pauseSeconds: defineDurationParam({ defaultValue: 0.4, maxSeconds: 10, isAdvanced: true }),
    strengthPercent: defineNumberParam({
      defaultValue: 100,
      min: 1,
      max: 100,
      unitKey: 'unit.percent',
      isAdvanced: true,
    }),
  },
  effects: ['deviceHardware'],
  example: { pattern: 'double' },
  async executeStep(
    { pattern, durationSeconds, repeatCount, pauseSeconds, strengthPercent },
    { deviceHardware, clock },
  ) {
    const patternMs = pattern === 'custom' ? [durationSeconds * 1000] : VIBRATION_TIMINGS[pattern];
    const timingsMs = Array.from({ length: repeatCount }, () => [...patternMs, pauseSeconds * 1000])
      .flat()
      .slice(0, -1);
    await deviceHardware.startVibration(timingsMs, strengthPercent);
    try {
      await clock.sleep(sum(timingsMs));
    } catch (error) {
      await deviceHardware.cancelVibration();
      throw error;
    }
  },
});

const setFlashlight = defineAction({
  type: 'setFlashlight',
  icon: 'flashlight',
  params: { state: defineSwitchStateParam() },
  effects: ['deviceHardware'],
  output: { type: 'bool', defaultName: 'isOn', mock: true },
  suggestedNextTypes: ['waitForDuration'],
  example: { state: 'toggle' },
  getSentenceVariant: ({ state }) => (state === 'toggle' ? 'toggle' : undefined),
  async executeStep({ state }, { deviceHardware, clock }) {
    const isOn = await resolveSwitchState(state, () => deviceHardware.isFlashlightOn());
    await deviceHardware.setFlashlight(isOn);
    await verifyChange(clock, () => deviceHardware.isFlashlightOn(), isOn);
    return isOn;
  },
});

export const soundActions = [
  setRingerMode,
  getRingerMode,
  setDoNotDisturb,
  vibrateDevice,
  setFlashlight,
];
