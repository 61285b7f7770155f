import type { Locator, Page } from 'playwright-core';

const MOVE_COUNT = 12;
const FRAME_MS = 16;
const LONG_PRESS_MS = 700;

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(target: Locator | Point): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export interface DragOptions {
  /** How long the finger rests before it moves. */
  holdMs?: number;
  /** False leaves the finger down, for a screenshot during the drag. */
  isReleased?: boolean;
}

/** Drags one finger from source to destination with real touch events. */
export async function dragByTouch(
  page: Page,
  source: Locator | Point,
  destination: Locator | Point,
  { holdMs = 0, isReleased = true }: DragOptions = {},
): Promise<void> {
  const start = await getCenter(source);
  const end = await getCenter(destination);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdMs);
  for (let moveNumber = 1; moveNumber <= MOVE_COUNT; moveNumber++) {
    const fraction = moveNumber / MOVE_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await page.waitForTimeout(FRAME_MS);
  }
  if (isReleased) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}

export function longPress(target: Locator): Promise<void> {
  return target.click({ delay: LONG_PRESS_MS });
}

/** Spreads two fingers around center until they are 200 px apart. */
export async function spreadFingers(page: Page, { x, y }: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let radius = 20; radius <= 100; radius += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - radius, y },
        { id: 1, x: x + radius, y },
      ],
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
