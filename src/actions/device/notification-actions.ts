import type { DeviceEffects } from '../../device/device-feature';
import { pollUntil } from '../../device/device-waits';
import type { StepContext } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import { createUuid } from '../../macro/uuid';
import { createValueError } from '../../macro/values/conversion';
import type { NotificationContent } from '../../platform/device-notifications';
import { defineAction, type ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDateTimeParam,
  defineDurationParam,
  defineMacroParam,
  defineNumberParam,
  defineRowsParam,
  defineTextParam,
  defineTimeOfDayParam,
  makeOptional,
} from '../params';
import { getNextTimeOfDayMs } from '../wait/time-wait-actions';

const MAX_BUTTON_COUNT = 3;
/** Android cuts a notification's text at this length, and refuses a very large one. */
const MAX_TEXT_LENGTH = 5120;
/** Android shows 24 to 50 notifications of an app, its own notices included, and drops the rest. */
const SAFE_NOTIFICATION_COUNT = 20;
const POSTING_TIMEOUT_MS = 2_000;

const messageParams = {
  title: defineTextParam({ labelKey: 'device.param.title' }),
  text: defineTextParam({ labelKey: 'device.param.text', isMultiline: true, defaultValue: '' }),
};

const behaviorParams = {
  buttons: defineRowsParam({
    labelKey: 'device.param.buttons',
    fields: {
      label: defineTextParam({ labelKey: 'device.param.buttonLabel' }),
      macro: defineMacroParam(),
    },
  }),
  importance: defineChoiceParam({
    options: ['normal', 'silent', 'urgent'],
    optionKeyPrefix: 'device.importance',
    labelKey: 'device.param.importance',
  }),
  tapAction: defineChoiceParam({
    options: ['openApp', 'runMacro', 'openUrl'],
    optionKeyPrefix: 'device.tapAction',
    labelKey: 'device.param.tapAction',
    isAdvanced: true,
  }),
  tapMacro: defineMacroParam({
    isAdvanced: true,
    isVisible: ({ tapAction }) => tapAction === 'runMacro',
  }),
  tapUrl: defineTextParam({
    labelKey: 'device.param.tapUrl',
    isIdentifier: true,
    isAdvanced: true,
    isVisible: ({ tapAction }) => tapAction === 'openUrl',
  }),
  notificationId: makeOptional(
    defineTextParam({
      labelKey: 'device.param.notificationId',
      isIdentifier: true,
      isAdvanced: true,
    }),
  ),
};

async function buildContent(
  params: ResolvedParams<typeof messageParams & typeof behaviorParams>,
  { resolveMacroId, random }: StepContext & Pick<DeviceEffects, 'resolveMacroId'>,
): Promise<NotificationContent> {
  const { tapAction, tapUrl, buttons } = params;
  if (buttons.length > MAX_BUTTON_COUNT) {
    throw new UserError('device.error.tooManyButtons', { limit: MAX_BUTTON_COUNT });
  }
  if (tapAction === 'openUrl' && !/^https?:\/\/\S+$/i.test(tapUrl)) {
    throw createValueError('device.error.notWebAddress', tapUrl);
  }
  return {
    id: params.notificationId || createUuid(random),
    title: params.title.slice(0, MAX_TEXT_LENGTH),
    text: params.text.slice(0, MAX_TEXT_LENGTH),
    importance: params.importance,
    isOngoing: false,
    progressPercent: null,
    timeoutMs: null,
    tapMacroReference: tapAction === 'runMacro' ? await resolveMacroId(params.tapMacro) : null,
    tapUrl: tapAction === 'openUrl' ? tapUrl : null,
    buttons: await Promise.all(
      buttons.map(async ({ label, macro }) => ({
        label,
        macroReference: await resolveMacroId(macro),
      })),
    ),
  };
}

/** Below SAFE_NOTIFICATION_COUNT, a missing notification was dismissed at once, which is no failure. */
async function assertNotDropped(
  id: string,
  { macroNotifications, clock }: StepContext & Pick<DeviceEffects, 'macroNotifications'>,
): Promise<void> {
  const isAccepted = async (): Promise<boolean> => {
    const shownIds = await macroNotifications.listNotificationIds();
    return shownIds.length < SAFE_NOTIFICATION_COUNT || shownIds.includes(id);
  };
  if (!(await pollUntil(clock, POSTING_TIMEOUT_MS, isAccepted))) {
    throw new UserError('device.error.tooManyNotifications');
  }
}

const showNotification = defineAction({
  type: 'showNotification',
  icon: 'bell',
  params: {
    ...messageParams,
    ...behaviorParams,
    isOngoing: defineBooleanParam({ isAdvanced: true }),
    progressPercent: makeOptional(
      defineNumberParam({ min: 0, max: 100, unitKey: 'unit.percent', isAdvanced: true }),
    ),
    lifetimeSeconds: makeOptional(defineDurationParam({ minSeconds: 1, isAdvanced: true })),
  },
  effects: ['macroNotifications', 'resolveMacroId'],
  permissions: ['notifications'],
  output: { type: 'text', defaultName: 'notificationId', mock: 'status' },
  suggestedNextTypes: ['vibrateDevice', 'cancelNotification'],
  example: { title: 'Backup finished', text: '42 photos copied' },
  async executeStep(params, context) {
    const { isOngoing, progressPercent, lifetimeSeconds } = params;
    const content = await buildContent(params, context);
    await context.macroNotifications.showNotification({
      ...content,
      isOngoing,
      progressPercent: progressPercent === undefined ? null : Math.round(progressPercent),
      timeoutMs: lifetimeSeconds === undefined ? null : Math.round(lifetimeSeconds * 1000),
    });
    await assertNotDropped(content.id, context);
    return content.id;
  },
});

const cancelNotification = defineAction({
  type: 'cancelNotification',
  icon: 'bell-off',
  params: {
    target: defineChoiceParam({ options: ['one', 'all'] }),
    notificationId: defineTextParam({
      labelKey: 'device.param.notificationId',
      isIdentifier: true,
      isVisible: ({ target }) => target !== 'all',
    }),
  },
  effects: ['macroNotifications'],
  example: { notificationId: 'status' },
  getSentenceVariant: ({ target }) => (target === 'all' ? 'all' : undefined),
  executeStep: ({ target, notificationId }, { macroNotifications }) =>
    target === 'all'
      ? macroNotifications.cancelAllNotifications()
      : macroNotifications.cancelNotification(notificationId),
});

const createReminder = defineAction({
  type: 'createReminder',
  icon: 'bell-ring',
  params: {
    ...messageParams,
    mode: defineChoiceParam({ options: ['delay', 'timeOfDay', 'dateTime'] }),
    delaySeconds: defineDurationParam({
      defaultValue: 1800,
      minSeconds: 1,
      isVisible: ({ mode }) => mode === 'delay',
    }),
    time: defineTimeOfDayParam({
      defaultValue: '09:00',
      isVisible: ({ mode }) => mode === 'timeOfDay',
    }),
    dateTime: defineDateTimeParam({ isVisible: ({ mode }) => mode === 'dateTime' }),
    ...behaviorParams,
    importance: { ...behaviorParams.importance, defaultValue: 'urgent' },
  },
  effects: ['macroNotifications', 'resolveMacroId'],
  permissions: ['notifications', 'exactAlarms'],
  output: { type: 'text', defaultName: 'reminderId', mock: 'laundry' },
  example: { title: 'Take the laundry out', delaySeconds: 3600 },
  getSentenceVariant: ({ mode }) =>
    mode === 'timeOfDay' || mode === 'dateTime' ? mode : undefined,
  async executeStep(params, context) {
    const { clock, run, macroNotifications } = context;
    const epochMs = {
      delay: () => clock.getEpochMs() + params.delaySeconds * 1000,
      timeOfDay: () => getNextTimeOfDayMs(params.time, clock),
      dateTime: () => params.dateTime(clock.getTimeZone()),
    }[params.mode]();
    if (epochMs <= clock.getEpochMs()) {
      throw new UserError('device.error.reminderInPast');
    }
    const content = await buildContent(params, context);
    // A reminder is stored unencrypted until it is due.
    const storedTexts = [
      content.id,
      content.title,
      content.text,
      content.tapUrl ?? '',
      ...content.buttons.map(({ label }) => label),
    ];
    if (storedTexts.some((text) => run.redactText(text) !== text)) {
      throw new UserError('device.error.secretInReminder');
    }
    await macroNotifications.scheduleReminder(content, epochMs);
    return content.id;
  },
});

export const notificationActions = [showNotification, cancelNotification, createReminder];
