import {
  compileNotificationFilter,
  foldText,
  type NotificationFilter,
} from '../../device/notification-filter';
import { verifyChange } from '../../device/setting-changes';
import type { StepClock } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import type { StepParams } from '../../macro/macro';
import { createTable } from '../../macro/values/table';
import type { ActiveNotification, NotificationAccess } from '../../platform/device-notifications';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDurationParam,
  defineTextParam,
} from '../params';
import {
  defineNotificationFilterParams,
  describeNotification,
  MOCK_NOTIFICATION,
} from './notification-params';

type Selection = NotificationFilter & { target: 'filter' | 'key' | 'all'; key: string };

const TARGET_OPTIONS = {
  optionKeyPrefix: 'device.notificationTarget',
  labelKey: 'device.param.notificationTarget',
} as const;

const selectionParams = {
  target: defineChoiceParam({ options: ['filter', 'key'], ...TARGET_OPTIONS }),
  ...defineNotificationFilterParams(({ target }) => target === 'filter'),
  key: defineTextParam({
    labelKey: 'device.param.notificationKey',
    isIdentifier: true,
    placeholder: '{{notification.key}}',
    isVisible: ({ target }) => target === 'key',
  }),
};

/** The sentence names the most specific criterion. */
function getSelectionVariant(params: StepParams): string | undefined {
  return params.target === 'all'
    ? 'all'
    : ['key', 'titleText', 'bodyText', 'app'].find(
        (name) => params[name] && (name === 'key') === (params.target === 'key'),
      );
}

async function listNewestFirst(access: NotificationAccess): Promise<ActiveNotification[]> {
  return [...(await access.listNotifications())].sort(
    (left, right) => right.postedEpochMs - left.postedEpochMs,
  );
}

/** A criterion that is missing or that a variable left empty would select unrelated notifications. */
function assertCriteria({ app, titleText, bodyText, pattern }: NotificationFilter): void {
  const criteria = [app, titleText, bodyText, pattern].filter(
    (criterion) => criterion !== undefined,
  );
  if (criteria.length === 0 || criteria.some((criterion) => criterion.trim() === '')) {
    throw new UserError('device.error.emptyNotificationFilter');
  }
}

async function listSelected(
  access: NotificationAccess,
  selection: Selection,
): Promise<ActiveNotification[]> {
  const notifications = await listNewestFirst(access);
  if (selection.target === 'filter') {
    assertCriteria(selection);
    return notifications.filter(compileNotificationFilter(selection));
  }
  return notifications.filter(({ key }) => selection.target === 'all' || key === selection.key);
}

function getNewest(notifications: ActiveNotification[]): ActiveNotification {
  if (!notifications[0]) {
    throw new UserError('device.error.notificationNotFound');
  }
  return notifications[0];
}

/** Applies removeNotification to each, and confirms that they have left the notification shade. */
async function removeNotifications(
  { notificationAccess, clock }: { notificationAccess: NotificationAccess; clock: StepClock },
  notifications: ActiveNotification[],
  removeNotification: (key: string) => Promise<void>,
): Promise<number> {
  for (const { key } of notifications) {
    await removeNotification(key);
  }
  const isRemoved = (active: ActiveNotification): boolean =>
    notifications.some(
      ({ key, postedEpochMs }) => key === active.key && postedEpochMs === active.postedEpochMs,
    );
  await verifyChange(
    clock,
    async () => (await notificationAccess.listNotifications()).some(isRemoved),
    false,
  );
  return notifications.filter(({ isGroupSummary }) => !isGroupSummary).length;
}

const listNotifications = defineAction({
  type: 'listNotifications',
  icon: 'list',
  params: {
    ...defineNotificationFilterParams(),
    includesOngoing: defineBooleanParam({
      labelKey: 'device.param.includesOngoing',
      isAdvanced: true,
    }),
  },
  effects: ['notificationAccess'],
  permissions: ['notificationAccess'],
  output: { type: 'table', defaultName: 'notifications', mock: [MOCK_NOTIFICATION] },
  suggestedNextTypes: ['replyToNotification', 'dismissNotification'],
  example: { app: 'Messages' },
  async executeStep({ includesOngoing, ...filter }, { notificationAccess, clock }) {
    const rows = (await listNewestFirst(notificationAccess))
      .filter(compileNotificationFilter(filter))
      .filter(({ isOngoing }) => includesOngoing || !isOngoing)
      .map((notification) => describeNotification(notification, clock.getTimeZone()));
    return createTable(Object.keys(MOCK_NOTIFICATION), rows);
  },
});

const openNotification = defineAction({
  type: 'openNotification',
  icon: 'bell-dot',
  params: selectionParams,
  effects: ['notificationAccess'],
  permissions: ['notificationAccess'],
  suggestedNextTypes: ['waitForApp', 'waitForText'],
  example: { titleText: 'Delivery' },
  getSentenceVariant: getSelectionVariant,
  executeStep: async (selection, { notificationAccess }) =>
    notificationAccess.openNotification(
      getNewest(await listSelected(notificationAccess, selection)).key,
    ),
});

const dismissNotification = defineAction({
  type: 'dismissNotification',
  icon: 'bell-minus',
  params: {
    ...selectionParams,
    target: defineChoiceParam({ options: ['filter', 'key', 'all'], ...TARGET_OPTIONS }),
  },
  effects: ['notificationAccess'],
  permissions: ['notificationAccess'],
  output: { type: 'number', defaultName: 'dismissedCount', mock: 1 },
  example: { bodyText: 'Special offer' },
  getSentenceVariant: getSelectionVariant,
  async executeStep(selection, context) {
    const selected = await listSelected(context.notificationAccess, selection);
    const clearable = selected.filter(({ isClearable }) => isClearable);
    if (selection.target !== 'all' && selected.length > 0 && clearable.length === 0) {
      throw new UserError('device.error.notificationNotClearable');
    }
    return removeNotifications(context, clearable, (key) =>
      context.notificationAccess.dismissNotification(key),
    );
  },
});

const snoozeNotification = defineAction({
  type: 'snoozeNotification',
  icon: 'alarm-clock-off',
  params: {
    ...selectionParams,
    durationSeconds: defineDurationParam({ defaultValue: 3600, minSeconds: 10 }),
  },
  effects: ['notificationAccess'],
  permissions: ['notificationAccess'],
  output: { type: 'number', defaultName: 'snoozedCount', mock: 1 },
  example: { app: 'Mail', durationSeconds: 3600 },
  getSentenceVariant: getSelectionVariant,
  executeStep: async (params, context) =>
    removeNotifications(context, await listSelected(context.notificationAccess, params), (key) =>
      context.notificationAccess.snoozeNotification(key, params.durationSeconds * 1000),
    ),
});

const tapNotificationAction = defineAction({
  type: 'tapNotificationAction',
  icon: 'square-mouse-pointer',
  params: {
    buttonLabel: defineTextParam({ labelKey: 'device.param.buttonLabel' }),
    ...selectionParams,
  },
  effects: ['notificationAccess'],
  permissions: ['notificationAccess'],
  example: { buttonLabel: 'Mark as read', app: 'Messages' },
  async executeStep(params, { notificationAccess }) {
    const selected = await listSelected(notificationAccess, params);
    const labels = getNewest(selected).actions.map(({ label }) => label);
    for (const { key, actions } of selected) {
      const actionIndex = actions.findIndex(
        ({ label }) => foldText(label) === foldText(params.buttonLabel),
      );
      if (actionIndex >= 0) {
        return notificationAccess.sendAction(key, actionIndex, null);
      }
    }
    throw new UserError(
      labels.length > 0 ? 'device.error.buttonNotFound' : 'device.error.noButtons',
      { label: params.buttonLabel, labels: labels.join(', ') },
    );
  },
});

const replyToNotification = defineAction({
  type: 'replyToNotification',
  icon: 'reply',
  params: { replyText: defineTextParam({ isMultiline: true }), ...selectionParams },
  effects: ['notificationAccess'],
  permissions: ['notificationAccess'],
  risks: ['sendsData'],
  suggestedNextTypes: ['dismissNotification'],
  example: { replyText: 'Driving, I’ll call you back', titleText: 'Anna' },
  async executeStep(params, { notificationAccess }) {
    const selected = await listSelected(notificationAccess, params);
    const newest = getNewest(selected);
    const chats = selected.filter(({ actions }) =>
      actions.some(({ acceptsReply }) => acceptsReply),
    );
    const exactChats = chats.filter(
      ({ title }) => foldText(title) === foldText(params.titleText ?? ''),
    );
    const [chat, ...otherChats] = exactChats.length > 0 ? exactChats : chats;
    if (!chat) {
      throw new UserError('device.error.replyUnsupported', { app: newest.appName });
    }
    // A reply cannot be taken back, so the recipient is never a guess.
    if (otherChats.length > 0) {
      throw new UserError('device.error.replyAmbiguous', {
        titles: [chat, ...otherChats].map(({ title }) => title).join(', '),
      });
    }
    await notificationAccess.sendAction(
      chat.key,
      chat.actions.findIndex(({ acceptsReply }) => acceptsReply),
      params.replyText,
    );
  },
});

export const notificationAccessActions = [
  listNotifications,
  openNotification,
  dismissNotification,
  snoozeNotification,
  tapNotificationAction,
  replyToNotification,
];
