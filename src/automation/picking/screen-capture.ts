import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import type { ScreenBackend, Screenshot, UiTree } from '../../platform/automation';
import { getErrorCode } from '../../platform/platform-error';
import type { CoreServices } from '../../runtime/core-services';
import type { Features } from '../../runtime/features';
import { logWarning } from '../../runtime/run-alerts';
import { OWN_PACKAGE_NAME } from '../../shell/package-manager';
import { PALETTES } from '../../theme/tokens';
import { drawImage } from '../../vision/drawings';
import { hasReadableContent } from '../selector-messages';
import { getVisibleBounds, listVisibleNodes } from '../ui-tree';
import { PICK_SHAPES, type PickKind, type SelectableScreen } from './selection';

export type PickerServices = Pick<
  CoreServices,
  'platform' | 'backgroundService' | 'macroRepository' | 'createId'
> &
  Pick<Features, 'automation' | 'overlay' | 'vision'>;

/** One moment of another app's screen. Pass it to deleteCapture when it is no longer shown. */
export interface ScreenCapture extends SelectableScreen {
  /** A private copy with the password fields covered. null for a protected screen. */
  screenshot: Screenshot | null;
}

export const COUNTDOWN_SECONDS = 5;
/** Covers the opening animation and the first layout of an app. */
const APP_START_MS = 1500;

/** Android shows a protected window as black between the system bars. */
async function isBlackedOut(
  { platform: { images } }: PickerServices,
  { path, width, height }: Screenshot,
): Promise<boolean> {
  const bandHeight = Math.floor(height * 0.35);
  const getBand = (top: number): Parameters<typeof images.getAverageColor>[0] => ({
    path,
    bounds: { left: 0, top, right: width, bottom: top + bandHeight },
  });
  const middle = Math.floor(height / 2);
  const [upper, lower] = [getBand(middle - bandHeight), getBand(middle)];
  // A dark theme can average to black too, but its two halves differ.
  return (
    (await images.getAverageColor(upper)) === PALETTES.dark.scrim &&
    (await images.compareAreas(upper, lower, 0)).changedBounds === null
  );
}

async function findScreenshot(
  services: PickerServices,
  backend: ScreenBackend,
): Promise<Screenshot | null> {
  try {
    const screenshot = await backend.takeScreenshot();
    return (await isBlackedOut(services, screenshot)) ? null : screenshot;
  } catch (error) {
    if (getErrorCode(error) === 'SECURE_WINDOW') {
      return null;
    }
    throw error;
  }
}

async function copyWithoutPasswords(
  { platform }: PickerServices,
  screenshot: Screenshot,
  tree: UiTree | null,
): Promise<Screenshot> {
  const rectangles = tree
    ? listVisibleNodes(tree)
        .filter(({ isPassword }) => isPassword)
        .map((node) => ({ bounds: getVisibleBounds(tree, node), color: PALETTES.light.faint }))
    : [];
  const path = await platform.fileSystem.createTemporaryPath('.png');
  await platform.images.renderDrawing(drawImage(screenshot, { rectangles }), {
    path,
    format: 'png',
    quality: 100,
  });
  return { ...screenshot, path };
}

/** Throws a UserError when what is on the screen does not allow picking kind. */
export async function captureScreen(
  services: PickerServices,
  backend: ScreenBackend,
  kind: PickKind,
): Promise<ScreenCapture> {
  const { isOn, isLocked, size } = await services.platform.screenControl.getState();
  if (isLocked || !isOn) {
    throw new UserError('picker.error.locked');
  }
  const [tree, screenshot] = await services.overlay.windows.runWithoutOverlays(() =>
    Promise.all([backend.readTree(), findScreenshot(services, backend)]),
  );
  if (tree?.packageName === OWN_PACKAGE_NAME) {
    throw new UserError('picker.error.ownApp');
  }
  if (PICK_SHAPES[kind] === 'node' && !hasReadableContent(tree)) {
    throw new UserError('picker.error.noTree');
  }
  if ((kind === 'color' || kind === 'image') && !screenshot) {
    throw new UserError('picker.error.protected');
  }
  return {
    size,
    tree,
    screenshot: screenshot && (await copyWithoutPasswords(services, screenshot, tree)),
  };
}

export function deleteCapture({ platform }: PickerServices, capture?: ScreenCapture): void {
  if (capture?.screenshot) {
    platform.fileSystem.deleteLocalFile(capture.screenshot.path).catch(logWarning);
  }
}

/** Keeps the process running during pick, and brings Tapwren back to the front afterwards. */
export async function runInOtherApp<Result>(
  { backgroundService, automation, platform }: PickerServices,
  pick: () => Promise<Result>,
): Promise<Result> {
  await backgroundService.setHold('picker', translate('picker.serviceText'));
  try {
    return await pick();
  } finally {
    if (!platform.appLifecycle.isInForeground()) {
      await automation.apps.launchApp(OWN_PACKAGE_NAME).catch(logWarning);
    }
    await backgroundService.setHold('picker', null).catch(logWarning);
  }
}

export interface CaptureRequest {
  kind: PickKind;
  /** The app to open first. Without it the user switches apps during a countdown. */
  packageName?: string;
  signal: AbortSignal;
  onCountdown(remainingSeconds: number): void;
}

/** Captures another app through the active backend, then returns to Tapwren. */
export async function captureOtherApp(
  services: PickerServices,
  { kind, packageName, signal, onCountdown }: CaptureRequest,
): Promise<ScreenCapture> {
  const { automation, platform } = services;
  const backend = await automation.getActiveBackend();
  return runInOtherApp(services, async () => {
    if (packageName) {
      await automation.apps.launchApp(packageName);
      await platform.clock.sleep(APP_START_MS, signal);
    } else {
      for (let remainingSeconds = COUNTDOWN_SECONDS; remainingSeconds > 0; remainingSeconds--) {
        onCountdown(remainingSeconds);
        await platform.clock.sleep(1000, signal);
      }
      onCountdown(0);
    }
    return captureScreen(services, backend, kind);
  });
}
