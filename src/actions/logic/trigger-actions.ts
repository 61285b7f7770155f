import { UserError } from '../../i18n/user-error';
import { formatDateTime } from '../../macro/values/date-time';
import { getNextCronTime, createWeeklyCron } from '../../formats/cron';
import { ALL_TRIGGERS } from '../../triggers/trigger-registry';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDateTimeParam,
  defineDurationParam,
  defineKeyValueParam,
  defineMacroParam,
  defineNumberParam,
  defineTextParam,
  defineTimeOfDayParam,
  makeOptional,
} from '../params';

const scheduleMacro = defineAction({
  type: 'scheduleMacro',
  icon: 'calendar-clock',
  params: {
    macro: defineMacroParam(),
    mode: defineChoiceParam({ options: ['delay', 'time', 'dateTime'] }),
    delaySeconds: defineDurationParam({
      defaultValue: 600,
      minSeconds: 1,
      isVisible: ({ mode }) => mode === 'delay',
    }),
    time: defineTimeOfDayParam({ defaultValue: '08:00', isVisible: ({ mode }) => mode === 'time' }),
    dateTime: defineDateTimeParam({ isVisible: ({ mode }) => mode === 'dateTime' }),
    inputs: defineKeyValueParam(),
    name: makeOptional(defineTextParam({ isAdvanced: true })),
    ifMissed: defineChoiceParam({ options: ['run', 'skip'], isAdvanced: true }),
  },
  effects: ['triggerControl'],
  permissions: ['exactAlarms'],
  output: { type: 'text', defaultName: 'scheduledTime', mock: '2027-01-11T10:10:00+01:00' },
  suggestedNextTypes: ['cancelScheduledMacro'],
  example: { macro: 'Sign in', delaySeconds: 600 },
  getSentenceVariant: ({ mode }) => String(mode),
  async executeStep(
    { macro, mode, delaySeconds, time, dateTime, inputs, name = '', ifMissed },
    { triggerControl, clock },
  ) {
    const nowMs = clock.getEpochMs();
    const timeZone = clock.getTimeZone();
    const epochMs = {
      delay: () => nowMs + delaySeconds * 1000,
      time: () => getNextCronTime(createWeeklyCron(time, []), nowMs, timeZone)!,
      dateTime: () => dateTime(timeZone),
    }[mode]();
    if (epochMs <= nowMs) {
      throw new UserError('triggers.error.timePassed');
    }
    await triggerControl.scheduleMacro(macro, {
      name,
      epochMs,
      inputs: Object.fromEntries(inputs),
      ifMissed,
    });
    return formatDateTime(epochMs, timeZone);
  },
});

const cancelScheduledMacro = defineAction({
  type: 'cancelScheduledMacro',
  icon: 'calendar-x',
  params: { macro: defineMacroParam(), name: makeOptional(defineTextParam({ isAdvanced: true })) },
  effects: ['triggerControl'],
  output: { type: 'number', defaultName: 'cancelledCount', mock: 1 },
  example: { macro: 'Sign in' },
  executeStep: ({ macro, name }, { triggerControl }) =>
    triggerControl.cancelScheduledMacro(macro, name),
});

const setTriggerEnabled = defineAction({
  type: 'setTriggerEnabled',
  icon: 'zap',
  params: {
    macro: defineMacroParam(),
    triggerType: defineChoiceParam({
      options: ['all', ...ALL_TRIGGERS.map(({ type }) => type)],
      optionKeyPrefix: 'cause',
    }),
    isEnabled: defineBooleanParam({ defaultValue: true }),
    position: makeOptional(defineNumberParam({ min: 1, isInteger: true, isAdvanced: true })),
  },
  effects: ['triggerControl'],
  example: { macro: 'Sign in', triggerType: 'schedule', isEnabled: false },
  getSentenceVariant: ({ triggerType }) => String(triggerType),
  async executeStep({ macro, triggerType, position, isEnabled }, { triggerControl }) {
    await triggerControl.setTriggersEnabled(macro, { type: triggerType, position }, isEnabled);
  },
});

export const triggerActions = defineGroup('logic', 'macros', [
  scheduleMacro,
  cancelScheduledMacro,
  setTriggerEnabled,
]);
