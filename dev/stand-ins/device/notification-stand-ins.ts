import type {
  ActiveNotification,
  MacroNotifications,
  NotificationAccess,
  NotificationContent,
} from '../../../src/platform/device-notifications';
import { PlatformError } from '../../../src/platform/platform-error';
import type { DeviceSimulator } from './device-simulator';

/** Android drops further notifications of an app without an error. */
const MAX_NOTIFICATION_COUNT = 50;
const REMINDER_RETRY_DELAY_MS = 5 * 60_000;

/** Reminders last until the preview reloads. */
export function createMacroNotifications(device: DeviceSimulator): MacroNotifications {
  const { state, environment } = device;

  function postContent(content: NotificationContent): void {
    const others = state.getState().macroNotifications.filter(({ id }) => id !== content.id);
    if (others.length >= MAX_NOTIFICATION_COUNT) {
      return;
    }
    state.setState({ macroNotifications: [content, ...others] });
    device.emitEvent('notification', {
      key: `macro:${content.id}`,
      packageName: 'com.tapwren',
      appName: 'Tapwren',
      title: content.title,
      text: content.text,
      postedEpochMs: environment.clock.getEpochMs(),
      contentEpochMs: environment.clock.getEpochMs(),
      isGroupSummary: false,
      isOwn: true,
      isOwnReply: false,
      isOngoing: content.isOngoing,
      isClearable: !content.isOngoing,
      actions: content.buttons.map(({ label }) => ({ label, acceptsReply: false })),
    });
  }

  function deleteReminder(id: string): void {
    state.setState(({ reminders }) => ({
      reminders: reminders.filter(({ content }) => content.id !== id),
    }));
  }

  function scheduleReminder(content: NotificationContent, epochMs: number): void {
    const reminder = { content, epochMs };
    deleteReminder(content.id);
    state.setState(({ reminders }) => ({ reminders: [...reminders, reminder] }));
    void environment.clock.sleep(epochMs - environment.clock.getEpochMs()).then(() => {
      if (state.getState().reminders.includes(reminder)) {
        deleteReminder(content.id);
        postContent(content);
        if (!state.getState().macroNotifications.includes(content)) {
          scheduleReminder(content, epochMs + REMINDER_RETRY_DELAY_MS);
        }
      }
    });
  }

  return {
    showNotification: async (content) => postContent(content),
    listNotificationIds: async () => state.getState().macroNotifications.map(({ id }) => id),
    scheduleReminder: async (content, epochMs) => scheduleReminder(content, epochMs),
    async cancelNotification(id) {
      deleteReminder(id);
      state.setState(({ macroNotifications }) => ({
        macroNotifications: macroNotifications.filter((content) => content.id !== id),
      }));
    },
    cancelAllNotifications: async () => state.setState({ macroNotifications: [] }),
    takeTaps: async () => device.storedTaps.splice(0),
    subscribeToTaps(listener) {
      device.tapListeners.add(listener);
      return () => device.tapListeners.delete(listener);
    },
  };
}

export function createNotificationAccess(device: DeviceSimulator): NotificationAccess {
  const { state } = device;

  function getNotification(key: string): ActiveNotification {
    const notification = state.getState().notifications.find((candidate) => candidate.key === key);
    if (!notification) {
      throw new PlatformError('NOTIFICATION_GONE', `No notification has the key ${key}.`);
    }
    return notification;
  }

  function removeNotification(key: string, description: string): void {
    device.addHistory(`${description}: ${getNotification(key).title}`);
    device.applyChange({
      notifications: state.getState().notifications.filter((other) => other.key !== key),
    });
  }

  return {
    listNotifications: async () => state.getState().notifications,
    openNotification: async (key) => removeNotification(key, 'Opened'),
    dismissNotification: async (key) => removeNotification(key, 'Dismissed'),
    snoozeNotification: async (key, durationMs) =>
      removeNotification(key, `Snoozed ${durationMs} ms`),
    async sendAction(key, actionIndex, replyText) {
      const notification = getNotification(key);
      device.addHistory(
        `${notification.actions[actionIndex]?.label}: ${replyText ?? notification.title}`,
      );
      if (replyText !== null) {
        device.postNotification({ ...notification, text: replyText, isOwnReply: true });
      }
    },
  };
}
