import type { Page } from 'playwright-core';
import { SCREEN_SIZE } from '../../../dev/stand-ins/automation/phone-state';
import type { Point } from './touch';

/** Converts a pixel of the simulated phone to the page, on the phone or on the picker's screenshot. */
export async function locatePixel(
  page: Page,
  surface: 'phone-screen' | 'picker-screenshot',
  pixel: Point,
): Promise<Point> {
  const { x, y, width } = (await page.getByTestId(surface).boundingBox())!;
  const scale = width / SCREEN_SIZE.width;
  return { x: x + pixel.x * scale, y: y + pixel.y * scale };
}

export async function tapPixel(...target: Parameters<typeof locatePixel>): Promise<void> {
  const { x, y } = await locatePixel(...target);
  await target[0].touchscreen.tap(x, y);
}

/** Leaves ADB as the only backend. */
export function switchToAdb(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { platform, runtime } = window.tapwren;
    platform.simulatedAccessibility.setState({ status: 'off' });
    platform.simulatedShell.conditions.setState({ isUsbPortOpen: true });
    await runtime.shell.adb.setUpTransport('usb');
  });
}

export function openPicker(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: /^Pick on screen/ })
    .first()
    .click();
}

/** Opens the form's first picker on a screenshot of the app. */
export async function captureApp(page: Page, appLabel: string): Promise<void> {
  await openPicker(page);
  await page.getByRole('button', { name: 'Choose an app' }).click();
  await page.getByRole('radio', { name: appLabel }).click();
  await page.getByRole('img', { name: 'Screenshot of the app' }).first().waitFor();
}

/** Opens the form's first picker as the overlay, and freezes the app's screen. */
export async function freezeApp(page: Page, packageName: string): Promise<void> {
  await openPicker(page);
  await page.getByRole('button', { name: 'Pick in the app' }).click();
  await page.evaluate(
    (name) => window.tapwren.platform.simulatedPhone.launchApp(name),
    packageName,
  );
  const bar = page.getByRole('group', { name: 'Picker bar' });
  await bar.getByRole('button', { name: 'Pick' }).click();
  await bar.getByRole('button', { name: 'Back' }).waitFor();
}
