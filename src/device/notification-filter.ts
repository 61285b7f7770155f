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

/** Throws a UserError for an invalid pattern. A group summary, which repeats its children, never matches. */
export function compileNotificationFilter({
  app,
  titleText = '',
  bodyText = '',
  pattern,
}: NotificationFilter): (notification: ActiveNotification) => boolean {
  const compiledPattern = pattern ? compilePattern(pattern, { ignoreCase: true }) : undefined;
  return ({ packageName, appName, title, text, isGroupSummary }) =>
    !isGroupSummary &&
    (!app || [packageName, appName].map(foldText).includes(foldText(app))) &&
    foldText(title).includes(foldText(titleText)) &&
    foldText(text).includes(foldText(bodyText)) &&
    (!compiledPattern || [title, text].some((part) => compiledPattern.matcher(part).find()));
}
