import { defineNumberParam, defineTextParam, makeOptional } from '../../actions/params';
import { defineAppParam } from '../../actions/ui/screen-params';
import type { StepOutline } from '../../macro/step-outline';
import type { Value } from '../../macro/values/value';
import {
  buildCondition,
  buildStep,
  defineTemplate,
  type TemplateTrigger,
} from '../template-definition';

const notificationInputs = { app: defineAppParam(), bodyText: makeOptional(defineTextParam()) };
const chatId = makeOptional(defineTextParam({ isIdentifier: true }));
const spreadsheetId = makeOptional(defineTextParam({ isIdentifier: true }));

function buildNotificationTriggers({
  app,
  bodyText,
}: Record<'app' | 'bodyText', Value>): TemplateTrigger[] {
  return [{ type: 'notification', config: { app, ...(bodyText !== null && { bodyText }) } }];
}

const forwardToTelegram = defineTemplate({
  id: 'forwardToTelegram',
  icon: 'send',
  color: 'blue',
  inputs: { ...notificationInputs, chatId },
  buildTriggers: buildNotificationTriggers,
  buildSteps: (inputs) => [
    buildStep('telegram.sendMessage', {
      text: '{{trigger.appName}}: {{trigger.title}}\n{{trigger.text}}',
      chatId: inputs.chatId,
    }),
  ],
});

const paymentsToSheet = defineTemplate({
  id: 'paymentsToSheet',
  icon: 'credit-card',
  color: 'emerald',
  inputs: { ...notificationInputs, spreadsheetId },
  buildTriggers: buildNotificationTriggers,
  buildSteps(inputs) {
    const buildRowStep = (amount: string): StepOutline =>
      buildStep('googleSheets.addRow', {
        values: ['{{trigger.time}}', amount, '{{trigger.title}}', '{{trigger.text}}'],
        spreadsheetId: inputs.spreadsheetId,
      });
    return [
      buildStep('extractNumbers', {
        text: '{{trigger.title}}: {{trigger.text}}',
        isAmountsOnly: true,
        outputName: 'amounts',
      }),
      buildCondition(['{{amounts}}', 'isNotEmpty'], {
        then: [buildRowStep('{{amounts[1]}}')],
        else: [buildRowStep('')],
      }),
    ];
  },
});

const lowBatteryToTelegram = defineTemplate({
  id: 'lowBatteryToTelegram',
  icon: 'battery-low',
  color: 'orange',
  inputs: {
    level: defineNumberParam({
      defaultValue: 15,
      min: 1,
      max: 100,
      isInteger: true,
      unitKey: 'unit.percent',
    }),
    text: defineTextParam({ isMultiline: true }),
    chatId,
  },
  buildTriggers: ({ level }) => [
    { type: 'batteryLevel', config: { direction: 'atOrBelow', level } },
  ],
  buildSteps: (inputs) => [
    buildStep('telegram.sendMessage', { text: inputs.text, chatId: inputs.chatId }),
  ],
});

const locationToSheet = defineTemplate({
  id: 'locationToSheet',
  icon: 'map-pin',
  color: 'teal',
  inputs: { spreadsheetId },
  buildSteps: (inputs) => [
    buildStep('getLocation', { outputName: 'location' }),
    buildStep('getCurrentDate', { outputName: 'time' }),
    buildStep('googleSheets.addRow', {
      values: ['{{time}}', '{{location.latitude}}', '{{location.longitude}}'],
      spreadsheetId: inputs.spreadsheetId,
    }),
  ],
});

export const serviceTemplates = [
  forwardToTelegram,
  paymentsToSheet,
  lowBatteryToTelegram,
  locationToSheet,
];
