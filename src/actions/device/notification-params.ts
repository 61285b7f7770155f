import type { ParamDefinition, ParamOptions } from '../../engine/param-definition';
import { formatDateTime } from '../../macro/values/date-time';
import type { ValueObject } from '../../macro/values/value';
import type { ActiveNotification } from '../../platform/device-notifications';
import { definePatternParam, defineTextParam, makeOptional } from '../params';
import { defineAppParam } from '../ui/screen-params';

type FilterParams = Record<
  'app' | 'titleText' | 'bodyText' | 'pattern',
  ParamDefinition<string | undefined>
>;

/** The parameters of a NotificationFilter. */
export function defineNotificationFilterParams(
  isVisible?: ParamOptions['isVisible'],
): FilterParams {
  return {
    app: makeOptional(defineAppParam({ isVisible })),
    titleText: makeOptional(defineTextParam({ labelKey: 'device.param.titleText', isVisible })),
    bodyText: makeOptional(defineTextParam({ labelKey: 'device.param.bodyText', isVisible })),
    pattern: makeOptional(
      definePatternParam({ labelKey: 'device.param.pattern', isAdvanced: true, isVisible }),
    ),
  };
}

export const MOCK_NOTIFICATION = {
  appName: 'Chat',
  title: 'Anna',
  text: 'Are you on your way?',
  time: '2027-01-11T10:00:00+01:00',
  packageName: 'com.example.chat',
  buttons: ['Reply', 'Mark as read'],
  canReply: true,
  isOngoing: false,
  key: '0|com.example.chat|1|null|10123',
};

/** The notification as a macro's variable. */
export function describeNotification(
  notification: ActiveNotification,
  timeZone: string,
): ValueObject {
  const { appName, title, text, postedEpochMs, packageName, actions, isOngoing, key } =
    notification;
  return {
    appName,
    title,
    text,
    time: formatDateTime(postedEpochMs, timeZone),
    packageName,
    buttons: actions.map(({ label }) => label),
    canReply: actions.some(({ acceptsReply }) => acceptsReply),
    isOngoing,
    key,
  };
}
