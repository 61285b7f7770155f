import { changeSystemSetting, verifyChange } from '../../device/setting-changes';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineDurationParam, defineNumberParam } from '../params';
import { defineSwitchAction } from './define-switch-action';

const MAX_BRIGHTNESS = 255;
/** Ordered as the constants Surface.ROTATION_0 to ROTATION_270. */
const ROTATIONS = ['portrait', 'landscape', 'reversePortrait', 'reverseLandscape'] as const;
const MAX_SCREEN_HOLD_SECONDS = 86_400;
const TIMED_HOLD_NAME = 'timed';

const getDisplayInfo = defineAction({
  type: 'getDisplayInfo',
  icon: 'smartphone',
  params: {},
  effects: ['deviceStatus', 'deviceSettings', 'deviceEvents'],
  output: {
    type: 'json',
    defaultName: 'display',
    mock: {
      width: 1080,
      height: 2400,
      densityDpi: 420,
      refreshRate: 120,
      rotationDegrees: 0,
      orientation: 'portrait',
      isOn: true,
      isDarkMode: false,
      brightnessPercent: 50,
      isBrightnessAutomatic: true,
      timeoutSeconds: 30,
      fontScalePercent: 100,
    },
  },
  example: {},
  async executeStep(_params, { deviceStatus, deviceSettings, deviceEvents }) {
    const readNumber = async (name: string, defaultValue: number): Promise<number> =>
      Number((await deviceSettings.getSetting('system', name)) ?? defaultValue);
    const display = await deviceStatus.getDisplayInfo();
    return {
      ...display,
      orientation: display.width > display.height ? 'landscape' : 'portrait',
      isOn: (await deviceEvents.getState('screen')).isOn,
      isDarkMode: await deviceSettings.isSwitchOn('darkMode'),
      brightnessPercent: Math.min(
        100,
        Math.round(((await readNumber('screen_brightness', 0)) * 100) / MAX_BRIGHTNESS),
      ),
      isBrightnessAutomatic: (await readNumber('screen_brightness_mode', 0)) === 1,
      timeoutSeconds: (await readNumber('screen_off_timeout', 0)) / 1000,
      fontScalePercent: Math.round((await readNumber('font_scale', 1)) * 100),
    };
  },
});

const setBrightness = defineAction({
  type: 'setBrightness',
  icon: 'sun',
  params: {
    mode: defineChoiceParam({ options: ['level', 'automatic'] }),
    levelPercent: defineNumberParam({
      defaultValue: 50,
      min: 0,
      max: 100,
      unitKey: 'unit.percent',
      isVisible: ({ mode }) => mode !== 'automatic',
    }),
  },
  effects: ['deviceSettings'],
  permissions: ['writeSettings'],
  example: { levelPercent: 30 },
  getSentenceVariant: ({ mode }) => (mode === 'automatic' ? 'automatic' : undefined),
  async executeStep({ mode, levelPercent }, context) {
    await changeSystemSetting(context, 'screen_brightness_mode', mode === 'automatic' ? '1' : '0');
    if (mode === 'level') {
      // 0 turns the backlight off on some phones.
      await changeSystemSetting(
        context,
        'screen_brightness',
        String(Math.max(1, Math.round((levelPercent * MAX_BRIGHTNESS) / 100))),
      );
    }
  },
});

const setScreenTimeout = defineAction({
  type: 'setScreenTimeout',
  icon: 'timer-reset',
  params: {
    durationSeconds: defineDurationParam({ defaultValue: 60, minSeconds: 10, maxSeconds: 86_400 }),
  },
  effects: ['deviceSettings'],
  permissions: ['writeSettings'],
  example: { durationSeconds: 120 },
  executeStep: ({ durationSeconds }, context) =>
    changeSystemSetting(context, 'screen_off_timeout', String(Math.round(durationSeconds * 1000))),
});

const setScreenRotation = defineAction({
  type: 'setScreenRotation',
  icon: 'rotate-cw',
  params: { rotation: defineChoiceParam({ options: ['automatic', ...ROTATIONS] }) },
  effects: ['deviceSettings'],
  permissions: ['writeSettings'],
  example: { rotation: 'landscape' },
  async executeStep({ rotation }, context) {
    await changeSystemSetting(
      context,
      'accelerometer_rotation',
      rotation === 'automatic' ? '1' : '0',
    );
    if (rotation !== 'automatic') {
      await changeSystemSetting(context, 'user_rotation', String(ROTATIONS.indexOf(rotation)));
    }
  },
});

const setFontScale = defineAction({
  type: 'setFontScale',
  icon: 'a-large-small',
  params: {
    scalePercent: defineNumberParam({
      defaultValue: 100,
      min: 50,
      max: 200,
      isInteger: true,
      unitKey: 'unit.percent',
    }),
  },
  effects: ['deviceSettings'],
  permissions: ['writeSettings'],
  example: { scalePercent: 130 },
  // Android writes the value back as a Java float, in which 1 reads "1.0".
  executeStep: ({ scalePercent }, context) =>
    changeSystemSetting(
      context,
      'font_scale',
      (scalePercent / 100).toFixed(scalePercent % 10 === 0 ? 1 : 2),
    ),
});

const setDarkMode = defineSwitchAction('setDarkMode', 'darkMode', {
  icon: 'moon',
  privilege: 'shell',
});

const wakeScreen = defineAction({
  type: 'wakeScreen',
  icon: 'sunrise',
  params: {},
  effects: ['deviceHardware', 'deviceEvents'],
  suggestedNextTypes: ['isScreenLocked', 'keepScreenOn'],
  example: {},
  async executeStep(_params, { deviceHardware, deviceEvents, clock }) {
    await deviceHardware.wakeScreen();
    await verifyChange(clock, async () => (await deviceEvents.getState('screen')).isOn, true);
  },
});

const keepScreenOn = defineAction({
  type: 'keepScreenOn',
  icon: 'eye',
  params: {
    mode: defineChoiceParam({ options: ['untilEnd', 'duration', 'release'] }),
    durationSeconds: defineDurationParam({
      defaultValue: 600,
      minSeconds: 1,
      maxSeconds: MAX_SCREEN_HOLD_SECONDS,
      isVisible: ({ mode }) => mode === 'duration',
    }),
  },
  effects: ['deviceHardware'],
  example: { mode: 'duration', durationSeconds: 600 },
  getSentenceVariant: ({ mode }) => (mode === 'duration' || mode === 'release' ? mode : undefined),
  async executeStep({ mode, durationSeconds }, { deviceHardware, run }) {
    const releaseRunHold = (): Promise<void> => deviceHardware.holdScreenOn(run.record.id, 0);
    if (mode === 'untilEnd') {
      run.getResource('keepScreenOn', () => ({ release: releaseRunHold }));
      await deviceHardware.holdScreenOn(run.record.id, MAX_SCREEN_HOLD_SECONDS * 1000);
    } else if (mode === 'duration') {
      await deviceHardware.holdScreenOn(TIMED_HOLD_NAME, durationSeconds * 1000);
    } else {
      await deviceHardware.holdScreenOn(TIMED_HOLD_NAME, 0);
      await releaseRunHold();
    }
  },
});

const isScreenLocked = defineAction({
  type: 'isScreenLocked',
  icon: 'lock',
  params: {},
  effects: ['deviceEvents'],
  isCondition: true,
  output: { type: 'bool', defaultName: 'isLocked' },
  suggestedNextTypes: ['waitForUnlock', 'wakeScreen'],
  example: {},
  executeStep: async (_params, { deviceEvents }) =>
    (await deviceEvents.getState('screen')).isLocked,
});

export const displayActions = [
  getDisplayInfo,
  setBrightness,
  setScreenTimeout,
  setScreenRotation,
  setFontScale,
  setDarkMode,
  wakeScreen,
  keepScreenOn,
  isScreenLocked,
];
