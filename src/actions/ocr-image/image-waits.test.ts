import { buildStep } from '../../../test/support/test-runtime';
import {
  BLUE,
  createVisionTestRuntime,
  drawIcon,
  drawScreen,
  drawSquare,
  PORTRAIT,
} from '../../../test/support/vision-test-runtime';
import { PlatformError } from '../../platform/platform-error';

let app;
let template;

beforeAll(async () => {
  app = await createVisionTestRuntime();
  template = await app.captureIconTemplate();
});
beforeEach(() => app.platform.simulatedPhone.reset());
afterEach(() => jest.restoreAllMocks());

const visible = drawScreen(drawIcon(100, 300));
const blank = drawScreen('');
const landscape = drawScreen(drawIcon(600, 100), { width: 800, height: 360 });

test('an image is found in the new orientation when the phone rotates during the wait', async () => {
  app.showFrames(blank, landscape);
  expect(await app.runAction('waitForImage', { template })).toMatchObject({
    left: 600,
    width: 48,
  });
});

test('a point saved in portrait fails with a message about orientation after a rotation', async () => {
  app.showFrames(blank, landscape);
  const params = { point: { x: 10, y: 10, screenSize: PORTRAIT }, color: BLUE };
  await expect(app.runAction('waitForPixelColor', params)).rejects.toThrow(/portrait/i);
});

test('a wait without a timeout outlasts timeoutSeconds', async () => {
  app.showFrames(...Array(5).fill(blank), visible);
  expect(
    await app.runAction('waitForImage', { template, hasTimeout: false, timeoutSeconds: 1 }),
  ).toMatchObject({ left: 100 });
});

test('a wait continues after a secure window', async () => {
  app.showFrames(visible);
  jest
    .spyOn(app.platform.simulatedPhone, 'takeScreenshot')
    .mockRejectedValueOnce(new PlatformError('SECURE_WINDOW', ''));
  expect(await app.runAction('waitForImage', { template })).toMatchObject({ left: 100 });
});

test('a wait that ends on a secure window says so', async () => {
  jest
    .spyOn(app.platform.simulatedPhone, 'takeScreenshot')
    .mockRejectedValue(new PlatformError('SECURE_WINDOW', ''));
  await expect(app.runAction('waitForImage', { template })).rejects.toThrow('protects its screen');
});

test('a black screenshot does not count as the image being gone', async () => {
  app.showScreen(drawSquare(0, 0, 800, 'black'));
  await expect(
    app.runAction('waitForImageAbsent', { template, timeoutSeconds: 1 }),
  ).rejects.toThrow('screenshot is black');
});

test('waitForImageAbsent ends when the image goes', async () => {
  app.showFrames(visible, visible, blank);
  const takeScreenshot = jest.spyOn(app.platform.simulatedPhone, 'takeScreenshot');
  await app.runAction('waitForImageAbsent', { template });
  expect(takeScreenshot).toHaveBeenCalledTimes(3);
});

test('a failed waitForPixelColor names the actual colour', async () => {
  app.showFrames(blank);
  const params = { point: { x: 1, y: 1 }, color: BLUE, timeoutSeconds: 1 };
  await expect(app.runAction('waitForPixelColor', params)).rejects.toThrow('#FFFFFF');
});

test('watchImage runs its block once per appearance', async () => {
  app.showFrames(visible, visible, blank, visible);
  const loop = [buildStep('incrementVariable', { variableName: 'count' })];
  const steps = [buildStep('watchImage', { template, durationSeconds: 3 }, { loop })];
  expect((await app.runSteps(steps, { inputs: { count: 0 } })).variables.count).toBe(2);
});
