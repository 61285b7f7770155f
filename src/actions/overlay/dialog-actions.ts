import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import { formatDateTime, parseDateTime } from '../../macro/values/date-time';
import type { DialogContent } from '../../overlay/dialog';
import {
  createChoiceField,
  createDateField,
  createNumberField,
  createTextField,
  createTimeField,
} from '../../overlay/dialog-fields';
import { buildPointPrompt } from '../../overlay/panels';
import type { ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDateTimeParam,
  defineListParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineOverlayAction, ignoreEvent, previewDialog } from './define-overlay-action';
import {
  defineDialogParams,
  DETAILS_PARAM,
  listOptionLabels,
  QUESTION_PARAM,
} from './dialog-params';
import { defineAnswerTimeoutParam, defineTitleParam } from './overlay-params';

const showMessageDialog = defineOverlayAction({
  type: 'showMessageDialog',
  icon: 'message-square-text',
  params: {
    title: defineTitleParam(),
    message: defineTextParam({ isMultiline: true, labelKey: 'overlay.param.text' }),
    ...defineDialogParams('confirm'),
  },
  effects: ['prompts'],
  example: { title: 'Backup finished', message: '12 files were copied.' },
  buildPreview: (params) => previewDialog({ ...params, cancelLabel: null }),
  async executeStep(params, { prompts }) {
    await prompts.requireAnswers({ ...params, cancelLabel: null }, params);
  },
});

function describeConfirmation({
  confirmLabel,
  cancelLabel,
  ...texts
}: DialogContent): DialogContent {
  return {
    ...texts,
    confirmLabel: confirmLabel ?? translate('overlay.yes'),
    cancelLabel: cancelLabel ?? translate('overlay.no'),
  };
}

const promptConfirmation = defineOverlayAction({
  type: 'promptConfirmation',
  icon: 'circle-question-mark',
  params: {
    title: QUESTION_PARAM,
    message: DETAILS_PARAM,
    ...defineDialogParams(),
    cancelLabel: makeOptional(defineTextParam({ isAdvanced: true })),
  },
  effects: ['prompts'],
  isCondition: true,
  output: { type: 'bool', defaultName: 'isConfirmed', mock: true },
  example: { title: 'Send the report now?' },
  buildPreview: (params) => previewDialog(describeConfirmation(params)),
  async executeStep(params, { prompts, log }) {
    const outcome = await prompts.showDialog(describeConfirmation(params), params);
    if (outcome === 'timeout') {
      log.addMessage(translate('overlay.error.timeout'));
    }
    return Array.isArray(outcome);
  },
});

const TEXT_PARAMS = {
  title: QUESTION_PARAM,
  keyboard: defineChoiceParam({
    options: ['text', 'multiline', 'password', 'email', 'phone'],
    optionKeyPrefix: 'overlay.fieldType',
  }),
  initialText: defineTextParam({ defaultValue: '', labelKey: 'overlay.param.initialAnswer' }),
  allowsEmpty: defineBooleanParam({ isAdvanced: true, labelKey: 'overlay.param.allowsEmpty' }),
  message: DETAILS_PARAM,
  ...defineDialogParams(),
};

function describeTextPrompt(params: ResolvedParams<typeof TEXT_PARAMS>): DialogContent {
  return {
    ...params,
    fields: [createTextField(params.keyboard, params.initialText, !params.allowsEmpty)],
  };
}

const promptText = defineOverlayAction({
  type: 'promptText',
  icon: 'text-cursor-input',
  params: TEXT_PARAMS,
  effects: ['prompts'],
  output: { type: 'text', defaultName: 'answer', mock: 'Sample answer' },
  example: { title: 'What did you buy?' },
  buildPreview: (params) => previewDialog(describeTextPrompt(params)),
  async executeStep(params, { prompts, run }) {
    const [answer = ''] = await prompts.requireAnswers(describeTextPrompt(params), params);
    if (params.keyboard === 'password') {
      run.registerSecret(convertToText(answer));
    }
    return answer;
  },
});

const NUMBER_PARAMS = {
  title: QUESTION_PARAM,
  initialNumber: makeOptional(defineNumberParam({ labelKey: 'overlay.param.initialAnswer' })),
  isInteger: defineBooleanParam(),
  min: makeOptional(defineNumberParam({ isAdvanced: true })),
  max: makeOptional(defineNumberParam({ isAdvanced: true })),
  message: DETAILS_PARAM,
  ...defineDialogParams(),
};

function describeNumberPrompt(params: ResolvedParams<typeof NUMBER_PARAMS>): DialogContent {
  if ((params.min ?? -Infinity) > (params.max ?? Infinity)) {
    throw new UserError('overlay.error.emptyRange');
  }
  return { ...params, fields: [createNumberField({ ...params, isRequired: true })] };
}

const promptNumber = defineOverlayAction({
  type: 'promptNumber',
  icon: 'hash',
  params: NUMBER_PARAMS,
  effects: ['prompts'],
  output: { type: 'number', defaultName: 'answer', mock: 42 },
  example: { title: 'How much did it cost?' },
  buildPreview: (params) => previewDialog(describeNumberPrompt(params)),
  executeStep: async (params, { prompts }) =>
    (await prompts.requireAnswers(describeNumberPrompt(params), params))[0],
});

const CHOICE_PARAMS = {
  title: QUESTION_PARAM,
  options: defineListParam({ labelKey: 'overlay.param.options' }),
  allowsSeveral: defineBooleanParam(),
  initialOptions: defineListParam({ defaultValue: [], isAdvanced: true }),
  message: DETAILS_PARAM,
  ...defineDialogParams(),
};

function describeChoicePrompt(params: ResolvedParams<typeof CHOICE_PARAMS>): DialogContent {
  const field = createChoiceField({
    labels: listOptionLabels(params.options),
    initialLabels: params.initialOptions.map(convertToText),
    allowsSeveral: params.allowsSeveral,
    isRequired: !params.allowsSeveral,
  });
  return { ...params, fields: [field] };
}

const promptChoice = defineOverlayAction({
  type: 'promptChoice',
  icon: 'list-checks',
  params: CHOICE_PARAMS,
  effects: ['prompts'],
  output: { type: 'any', defaultName: 'choice', mock: 'Work' },
  suggestedNextTypes: ['switchValue'],
  example: { title: 'Where to?', options: ['Home', 'Work', 'Gym'] },
  buildPreview: (params) => previewDialog(describeChoicePrompt(params)),
  async executeStep(params, { prompts }) {
    const [indexes] = (await prompts.requireAnswers(describeChoicePrompt(params), params)) as [
      number[],
    ];
    const chosenOptions = indexes.map((index) => params.options[index]!);
    return params.allowsSeveral ? chosenOptions : chosenOptions[0];
  },
});

const DATE_TIME_PARAMS = {
  title: QUESTION_PARAM,
  mode: defineChoiceParam({ options: ['dateTime', 'date', 'time'] }),
  initialTime: makeOptional(defineDateTimeParam({ labelKey: 'overlay.param.initialAnswer' })),
  message: DETAILS_PARAM,
  ...defineDialogParams(),
};

function describeDateTimePrompt(
  params: ResolvedParams<typeof DATE_TIME_PARAMS>,
  nowMs: number,
  timeZone: string,
): DialogContent {
  const isoText = formatDateTime(params.initialTime?.(timeZone) ?? nowMs, timeZone);
  const dateField = createDateField(isoText.slice(0, 10));
  const timeField = createTimeField(isoText.slice(11, 16));
  const fields = { dateTime: [dateField, timeField], date: [dateField], time: [timeField] };
  return { ...params, fields: fields[params.mode] };
}

const promptDateTime = defineOverlayAction({
  type: 'promptDateTime',
  icon: 'calendar-clock',
  params: DATE_TIME_PARAMS,
  effects: ['prompts'],
  output: { type: 'text', defaultName: 'chosenTime', mock: '2027-01-15T09:30:00+01:00' },
  example: { title: 'When should I remind you?' },
  buildPreview: (params, clock) =>
    previewDialog(describeDateTimePrompt(params, clock.getEpochMs(), clock.getTimeZone())),
  async executeStep(params, { prompts, clock }) {
    const timeZone = clock.getTimeZone();
    const answers = await prompts.requireAnswers(
      describeDateTimePrompt(params, clock.getEpochMs(), timeZone),
      params,
    );
    return params.mode === 'dateTime'
      ? formatDateTime(parseDateTime(answers.join('T'), timeZone), timeZone)
      : answers[0];
  },
});

const promptScreenPoint = defineOverlayAction({
  type: 'promptScreenPoint',
  icon: 'crosshair',
  params: {
    message: defineTextParam({ labelKey: 'overlay.param.text' }),
    timeoutSeconds: defineAnswerTimeoutParam({ defaultValue: 30 }),
  },
  effects: ['prompts'],
  output: { type: 'json', defaultName: 'point', mock: { x: 540, y: 1200 } },
  suggestedNextTypes: ['tapPoint'],
  example: { message: 'Tap the button to repeat' },
  buildPreview: ({ message }) => buildPointPrompt(message, ignoreEvent),
  executeStep: ({ message, timeoutSeconds }, { prompts }) =>
    prompts.requirePoint(message, timeoutSeconds),
});

export const dialogActions = [
  showMessageDialog,
  promptConfirmation,
  promptText,
  promptNumber,
  promptChoice,
  promptDateTime,
  promptScreenPoint,
];
