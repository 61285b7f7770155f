import type { Unsubscribe } from './core';

export type NotificationButton = { label: string; macroReference: string };

export type NotificationContent = {
  /** A notification replaces the one with the same id. */
  id: string;
  title: string;
  text: string;
  importance: 'silent' | 'normal' | 'urgent';
  isOngoing: boolean;
  progressPercent: number | null;
  timeoutMs: number | null;
  /** A tap runs this macro, else opens tapUrl, else opens the app. */
  tapMacroReference: string | null;
  tapUrl: string | null;
  buttons: NotificationButton[];
};

export type NotificationTap = NotificationButton & { notificationId: string; epochMs: number };

/** The notifications that macros post. */
export interface MacroNotifications {
  /** Rejects with NOTIFICATIONS_BLOCKED when the user turned off the app's channel. */
  showNotification(content: NotificationContent): Promise<void>;
  /** The ids of the macros' notifications that are showing. */
  listNotificationIds(): Promise<string[]>;
  /**
   * Posts content at epochMs without JavaScript, also after a reboot, and again later if Android's
   * notification limit drops it. Replaces the same id.
   */
  scheduleReminder(content: NotificationContent, epochMs: number): Promise<void>;
  /** Also cancels the pending reminder with that id. */
  cancelNotification(id: string): Promise<void>;
  /** Leaves pending reminders and the app's own notices. */
  cancelAllNotifications(): Promise<void>;
  /** Returns and deletes the stored taps, including those from before JavaScript started. */
  takeTaps(): Promise<NotificationTap[]>;
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export type NotificationAction = { label: string; acceptsReply: boolean };

export type ActiveNotification = {
  /** Android's identity of the notification; an update keeps it. */
  key: string;
  packageName: string;
  appName: string;
  title: string;
  text: string;
  postedEpochMs: number;
  /** The time that the app gives for the content. A repost of the same message keeps it. */
  contentEpochMs: number;
  isGroupSummary: boolean;
  /** Posted by this app. */
  isOwn: boolean;
  /** The newest message of a chat notification is the user's own, as after a reply. */
  isOwnReply: boolean;
  isOngoing: boolean;
  isClearable: boolean;
  actions: NotificationAction[];
};

/**
 * The notifications of all apps. Every call can reject with NOTIFICATION_LISTENER_UNAVAILABLE, and
 * one that sends an intent with NOTIFICATION_GONE.
 */
export interface NotificationAccess {
  listNotifications(): Promise<ActiveNotification[]>;
  /** Also rejects with NOTIFICATION_NOT_TAPPABLE or BACKGROUND_START_BLOCKED. */
  openNotification(key: string): Promise<void>;
  dismissNotification(key: string): Promise<void>;
  snoozeNotification(key: string, durationMs: number): Promise<void>;
  /** replyText fills the action's text input. */
  sendAction(key: string, actionIndex: number, replyText: string | null): Promise<void>;
}
