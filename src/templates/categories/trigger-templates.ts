import { omitBy } from 'es-toolkit';
import { defineNumberParam, defineTextParam, defineTimeOfDayParam } from '../../actions/params';
import type { ParamDefinition, ParamOptions } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import type { ValueObject } from '../../macro/values/value';
import type { TriggerType } from '../../triggers/trigger-definition';
import { TRIGGER_REGISTRY } from '../../triggers/trigger-registry';
import {
  buildCondition,
  buildStep,
  defineInput,
  defineTemplate,
  type TemplateTrigger,
} from '../template-definition';

/** An input with the control and the validation of the trigger parameter that receives it. */
function defineTriggerInput(
  type: TriggerType,
  paramName: string,
  options: ParamOptions = {},
): ParamDefinition {
  return {
    ...TRIGGER_REGISTRY.get(type)!.configParams[paramName]!,
    isVisible: undefined,
    ...options,
  };
}

function buildTrigger(type: TriggerType, config: ValueObject): TemplateTrigger {
  return { type, config: omitBy(config, (value) => value === null) as ValueObject };
}

const REQUIRED = { isOptional: false };

const quietAtNight = defineTemplate({
  id: 'quietAtNight',
  icon: 'moon',
  color: 'indigo',
  inputs: {
    startTime: defineTimeOfDayParam({ defaultValue: '22:00' }),
    endTime: defineTimeOfDayParam({ defaultValue: '07:00' }),
  },
  buildSteps: ({ startTime, endTime }) => [
    buildStep(
      'isTimeInRange',
      { startTime, endTime },
      {
        then: [buildStep('setDoNotDisturb', { mode: 'priority' })],
        else: [buildStep('setDoNotDisturb', { mode: 'off' })],
      },
    ),
  ],
  // The step reads the clock, so a late run still sets the right mode.
  buildTriggers: ({ startTime, endTime }) =>
    [startTime, endTime].map((time) => buildTrigger('schedule', { time, ifMissed: 'run' })),
});

const dailyReminder = defineTemplate({
  id: 'dailyReminder',
  icon: 'alarm-clock',
  color: 'amber',
  inputs: {
    message: defineTextParam(),
    time: defineTriggerInput('schedule', 'time'),
    days: defineTriggerInput('schedule', 'days'),
  },
  buildSteps: ({ message }) => [buildStep('showNotification', { title: message })],
  buildTriggers: ({ time, days }) => [buildTrigger('schedule', { time, days, ifMissed: 'run' })],
});

const carBluetooth = defineTemplate({
  id: 'carBluetooth',
  icon: 'car',
  color: 'blue',
  inputs: {
    device: defineTriggerInput('bluetooth', 'device', REQUIRED),
    appIdentifier: defineInput('openApp', 'appIdentifier'),
  },
  buildSteps: ({ appIdentifier }) => [buildStep('openApp', { appIdentifier })],
  buildTriggers: ({ device }) => [buildTrigger('bluetooth', { device, deferUntil: 'unlocked' })],
});

const carMode = defineTemplate({
  id: 'carMode',
  icon: 'car-front',
  color: 'orange',
  inputs: {
    device: defineTriggerInput('bluetooth', 'device', REQUIRED),
    volumePercent: defineNumberParam({
      min: 0,
      max: 100,
      defaultValue: 80,
      unitKey: 'unit.percent',
    }),
  },
  buildSteps({ volumePercent }) {
    const snapshotName = translate('template.carMode.snapshotName');
    const parts = ['volumes', 'doNotDisturb'];
    return [
      buildCondition(['{{trigger.isConnected}}', 'isTrue'], {
        then: [
          buildStep('saveDeviceSettings', { snapshotName }),
          buildStep('setVolume', { stream: 'media', percent: volumePercent }),
          buildStep('setDoNotDisturb', { mode: 'priority' }),
        ],
        else: [buildStep('restoreDeviceSettings', { snapshotName, parts })],
      }),
    ];
  },
  // Two runs instead of one that waits, so the restore also follows a restart of the process.
  buildTriggers: ({ device }) =>
    ['connected', 'disconnected'].map((change) => buildTrigger('bluetooth', { device, change })),
});

const lowBattery = defineTemplate({
  id: 'lowBattery',
  icon: 'battery-low',
  color: 'green',
  inputs: {
    level: defineTriggerInput('batteryLevel', 'level'),
    levelPercent: defineInput('setBrightness', 'levelPercent', { defaultValue: 20 }),
  },
  buildSteps: ({ levelPercent }) => [
    buildStep('setBrightness', { levelPercent }),
    buildStep('showNotification', {
      title: translate('template.lowBattery.alert', { level: '{{trigger.level}}' }),
    }),
  ],
  buildTriggers: ({ level }) => [buildTrigger('batteryLevel', { level, onlyPower: 'battery' })],
});

const chargeLimitAlert = defineTemplate({
  id: 'chargeLimitAlert',
  icon: 'battery-full',
  color: 'emerald',
  inputs: { level: defineTriggerInput('batteryLevel', 'level', { defaultValue: 80 }) },
  buildSteps: () => [
    buildStep('showNotification', {
      title: translate('template.chargeLimitAlert.alert', { level: '{{trigger.level}}' }),
    }),
  ],
  buildTriggers: ({ level }) => [
    buildTrigger('batteryLevel', { direction: 'atOrAbove', level, onlyPower: 'charging' }),
  ],
});

const autoReply = defineTemplate({
  id: 'autoReply',
  icon: 'reply',
  color: 'sky',
  inputs: {
    app: defineTriggerInput('notification', 'app', REQUIRED),
    replyText: defineInput('replyToNotification', 'replyText'),
    cooldownSeconds: defineTriggerInput('notification', 'cooldownSeconds', {
      ...REQUIRED,
      defaultValue: 3600,
    }),
  },
  buildSteps: ({ replyText }) => [
    buildCondition(['{{trigger.canReply}}', 'isTrue'], {
      then: [
        buildStep('replyToNotification', { replyText, target: 'key', key: '{{trigger.key}}' }),
      ],
    }),
  ],
  buildTriggers: ({ app, cooldownSeconds }) => [
    buildTrigger('notification', { app, cooldownSeconds, isCooldownPerSender: true }),
  ],
});

const bankNotificationsToCsv = defineTemplate({
  id: 'bankNotificationsToCsv',
  icon: 'landmark',
  color: 'teal',
  inputs: {
    app: defineTriggerInput('notification', 'app', REQUIRED),
    bodyText: defineTriggerInput('notification', 'bodyText'),
    path: defineInput('appendCsvRow', 'path', { defaultValue: 'payments.csv' }),
  },
  buildSteps: ({ path }) => [
    buildStep('appendCsvRow', {
      path,
      row: (['time', 'title', 'text'] as const).map((field) => ({
        key: translate(`template.bankNotificationsToCsv.${field}Column`),
        value: `{{trigger.${field}}}`,
      })),
    }),
  ],
  buildTriggers: ({ app, bodyText }) => [buildTrigger('notification', { app, bodyText })],
});

const placeReminder = defineTemplate({
  id: 'placeReminder',
  icon: 'map-pin',
  color: 'green',
  inputs: {
    message: defineTextParam(),
    coordinates: defineTriggerInput('location', 'coordinates'),
    placeName: defineTriggerInput('location', 'placeName'),
  },
  buildSteps: ({ message }) => [buildStep('showNotification', { title: message })],
  buildTriggers: ({ coordinates, placeName }) => [
    buildTrigger('location', { coordinates, placeName }),
  ],
});

const vibrateAtWork = defineTemplate({
  id: 'vibrateAtWork',
  icon: 'briefcase',
  color: 'slate',
  inputs: { ssid: defineTriggerInput('wifiSsid', 'ssid', REQUIRED) },
  buildSteps: () => [
    buildCondition(['{{trigger.isConnected}}', 'isTrue'], {
      then: [buildStep('setRingerMode', { mode: 'vibrate' })],
      else: [buildStep('setRingerMode', { mode: 'normal' })],
    }),
  ],
  buildTriggers: ({ ssid }) =>
    ['connected', 'disconnected'].map((change) => buildTrigger('wifiSsid', { ssid, change })),
});

export const triggerTemplates = [
  quietAtNight,
  dailyReminder,
  carBluetooth,
  carMode,
  lowBattery,
  chargeLimitAlert,
  autoReply,
  bankNotificationsToCsv,
  placeReminder,
  vibrateAtWork,
];
