import { compilePattern } from '../engine/expressions/pattern';
import type { ActiveNotification } from '../platform/device-notifications';

/** Every given criterion must match. Case is ignored. */
export interface NotificationFilter {
  /** A package name or an app's name. */
  app?: string;
  titleText?: string;
  bodyText?: string;
  /** Searched in the title and the text. */
  pattern?: string;
}

export function foldText(text: string): string {
  return text.trim().toLowerCase();
}

type NotificationTexts = Pick<ActiveNotification, 'packageName' | 'appName' | 'title' | 'text'>;

const foldedNotifications = new WeakMap<ActiveNotification, NotificationTexts>();

/** Folds each notification once, however many triggers test it. */
function foldNotification(notification: ActiveNotification): NotificationTexts {
  let texts = foldedNotifications.get(notification);
  if (!texts) {
    const { packageName, appName, title, text } = notification;
    texts = {
      packageName: foldText(packageName),
      appName: foldText(appName),
      title: foldText(title),
      text: foldText(text),
    };
    foldedNotifications.set(notification, texts);
  }
  return texts;
}

/** Throws a UserError for an invalid pattern. A group summary, which repeats its children, never matches. */
export function compileNotificationFilter({
  app,
  titleText = '',
  bodyText = '',
  pattern,
}: NotificationFilter): (notification: ActiveNotification) => boolean {
  const compiledPattern = pattern ? compilePattern(pattern, { ignoreCase: true }) : undefined;
  const [foldedApp, foldedTitle, foldedBody] = [
    foldText(app ?? ''),
    foldText(titleText),
    foldText(bodyText),
  ];
  return (notification) => {
    const { packageName, appName, title, text } = foldNotification(notification);
    return (
      !notification.isGroupSummary &&
      (!app || packageName === foldedApp || appName === foldedApp) &&
      title.includes(foldedTitle) &&
      text.includes(foldedBody) &&
      (!compiledPattern ||
        [notification.title, notification.text].some((part) =>
          compiledPattern.matcher(part).find(),
        ))
    );
  };
}
