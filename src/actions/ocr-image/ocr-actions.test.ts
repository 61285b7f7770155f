import { systemClock } from '../../../dev/stand-ins/core/clocks';
import { createVisionTestRuntime, drawText } from '../../../test/support/vision-test-runtime';

let app;

beforeAll(async () => {
  app = await createVisionTestRuntime({ clock: systemClock });
});
beforeEach(() => app.platform.simulatedPhone.reset());

const receipt = [
  ['Item', 'Price'],
  ['Green tea', '3,50'],
  ['Cake', '12,00'],
]
  .map(
    ([name, price], row) => drawText(name, 40, 60 + row * 50) + drawText(price, 250, 60 + row * 50),
  )
  .join('');
const language = 'latin';

beforeEach(() => app.showScreen(receipt, { width: 360, height: 200 }));

test('Cyrillic is read without choosing a language', async () => {
  app.showScreen(drawText('Додати в кошик', 40, 60), { width: 360, height: 100 });
  expect(await app.runAction('recognizeScreenText')).toBe('Додати в кошик');
});

test('recognizeImageText returns lines with positions', async () => {
  const params = { path: await app.runAction('takeScreenshot'), language, resultType: 'lines' };
  expect((await app.runAction('recognizeImageText', params))[2]).toMatchObject({
    text: 'Green tea',
    left: expect.closeTo(41, -1),
  });
});

test('recognizeNumber reads a decimal comma in its region', async () => {
  const region = { x: 200, y: 80, width: 160, height: 45 };
  expect(await app.runAction('recognizeNumber', { region, language })).toBe(3.5);
});

test('recognizeNumber does not guess among several numbers', async () => {
  await expect(app.runAction('recognizeNumber', { language })).rejects.toThrow('several numbers');
});

test('recognizeTable names the columns after the first row', async () => {
  expect(await app.runAction('recognizeTable', { language })).toEqual([
    { Item: 'Green tea', Price: '3,50' },
    { Item: 'Cake', Price: '12,00' },
  ]);
});

test('findOcrText reports absent text without failing', async () => {
  expect(await app.runAction('findOcrText', { text: 'Coffee' })).toMatchObject({
    isFound: false,
  });
});

test('tapOcrText taps the word', async () => {
  await app.runAction('tapOcrText', { text: 'cake' });
  expect(app.listGestures()).toMatchObject([
    { x: expect.closeTo(68, -1), y: expect.closeTo(151, -1) },
  ]);
});

test('a failed waitForOcrText names the closest text', async () => {
  await expect(
    app.runAction('waitForOcrText', { text: 'Green tee', timeoutSeconds: 1 }),
  ).rejects.toThrow('“Green tea”');
});
