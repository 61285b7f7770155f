import { UserError } from '../i18n/user-error';
import type { GlobalAction, Stroke } from '../platform/automation-backend';
import type { Point } from '../platform/automation-tree';
import { buildCommand } from './shell-quoting';

/** A longer touch needs `input swipe`, since `input tap` takes no duration. */
const MAX_TAP_DURATION_MS = 150;
const KEYCODE_TAB = 61;
const KEYCODE_ENTER = 66;

export const PASTE_COMMAND = 'input keyevent 279';

/**
 * The dump gets a new file, which is deleted on exit. uiautomator exits with 0 even when it writes
 * nothing, so a fixed name could yield an earlier screen. Android 11 ignores --windows.
 */
export const DUMP_COMMAND = [
  'directory=$(mktemp -d /data/local/tmp/tapwren.XXXXXX) || exit',
  `trap 'rm -rf "$directory"' EXIT`,
  'uiautomator dump --windows "$directory/dump.xml" >&2',
  'cat "$directory/dump.xml"',
].join('\n');

export const GLOBAL_ACTION_COMMANDS: Record<GlobalAction, string> = {
  back: 'input keyevent 4',
  home: 'input keyevent 3',
  recents: 'input keyevent 187',
  notifications: 'cmd statusbar expand-notifications',
  closeNotifications: 'cmd statusbar collapse',
  quickSettings: 'cmd statusbar expand-settings',
  powerMenu: 'input keyevent --longpress 26',
  lockScreen: 'input keyevent 223',
};

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

function listStrokeCommands({ points, durationMs, holdMs = 0 }: Stroke): string[] {
  const [first, ...rest] = points.map(formatPoint);
  const last = rest.at(-1) ?? first;
  if (rest.length === 0 && durationMs + holdMs <= MAX_TAP_DURATION_MS) {
    return [`input tap ${first}`];
  }
  if (rest.length === 0 || (rest.length === 1 && holdMs === 0)) {
    return [`input swipe ${first} ${last} ${Math.round(durationMs + holdMs)}`];
  }
  return [
    `input motionevent DOWN ${first}`,
    `sleep ${holdMs / 1000}`,
    ...rest.map((point) => `input motionevent MOVE ${point}`),
    `input motionevent UP ${last}`,
  ];
}

/** `input` has one finger, so strokes that overlap in time are refused. */
export function buildGestureScript(strokes: Stroke[]): string {
  const commands: string[] = [];
  let endMs = 0;
  for (const stroke of [...strokes].sort((first, second) => first.startMs - second.startMs)) {
    if (stroke.startMs < endMs) {
      throw new UserError('shell.error.multiTouchUnavailable');
    }
    if (stroke.startMs - endMs > MAX_TAP_DURATION_MS) {
      commands.push(`sleep ${(stroke.startMs - endMs) / 1000}`);
    }
    commands.push(...listStrokeCommands(stroke));
    endMs = getStrokeEndMs(stroke);
  }
  return commands.join(' && ');
}

export function getStrokeEndMs({ startMs, durationMs, holdMs = 0 }: Stroke): number {
  return startMs + holdMs + durationMs;
}

export function buildKeyCommand(keyCode: number, isLongPress = false): string {
  return buildCommand(['input', 'keyevent', ...(isLongPress ? ['--longpress'] : []), keyCode]);
}

/** Returns undefined for text that `input text` cannot type: anything beyond ASCII. */
export function buildTypingScript(text: string): string | undefined {
  if (!/^[ -~\n\t]*$/.test(text)) {
    return undefined;
  }
  // `input text` turns %s into a space and has no escape, so such a pair is typed in two parts.
  return text
    .replaceAll('%s', '%\0s')
    .split(/([\n\t])|\0/)
    .filter(Boolean)
    .map((part) =>
      part === '\n' || part === '\t'
        ? buildKeyCommand(part === '\n' ? KEYCODE_ENTER : KEYCODE_TAB)
        : buildCommand(['input', 'text', part]),
    )
    .join(' && ');
}
