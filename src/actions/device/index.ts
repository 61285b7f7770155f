import type { ActionDefinition } from '../../engine/action-definition';
import { defineGroup } from '../define-action';
import { calendarActions } from './calendar-actions';
import { clipboardActions } from './clipboard-actions';
import { clockActions } from './clock-actions';
import { connectivityActions } from './connectivity-actions';
import { displayActions } from './display-actions';
import { locationActions } from './location-actions';
import { messagingActions } from './messaging-actions';
import { notificationAccessActions } from './notification-access-actions';
import { notificationActions } from './notification-actions';
import { settingsActions } from './settings-actions';
import { soundActions } from './sound-actions';
import { statusActions } from './status-actions';

export const deviceActions: ActionDefinition[] = [
  ...defineGroup('device', 'notifications', [...notificationActions, ...notificationAccessActions]),
  ...defineGroup('device', 'communication', [
    ...messagingActions,
    ...calendarActions,
    ...clockActions,
  ]),
  ...defineGroup('device', 'clipboard', clipboardActions),
  ...defineGroup('device', 'display', displayActions),
  ...defineGroup('device', 'sound', soundActions),
  ...defineGroup('device', 'connectivity', connectivityActions),
  ...defineGroup('device', 'status', [...statusActions, ...locationActions, ...settingsActions]),
];
