import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { cpSync, mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { systemClock } from '../../dev/stand-ins/core/clocks';
import { startLoopbackServer } from '../../test/support/loopback-server';
import { createTestRuntime } from '../../test/support/test-runtime';
import { validateParams } from '../engine/step-validation';
import { listMacroPermissions } from '../library/macro-permissions';
import {
  ALL_TEMPLATES,
  filterTemplates,
  findTemplate,
  getTemplateTexts,
  listInputNames,
} from './template-catalog';
import { buildTemplateDraft, saveTemplateDraft } from './template-macro';

jest.setTimeout(30_000);

let app;

beforeEach(async () => {
  app = await createTestRuntime();
});

const getPhoneState = () => app.platform.simulatedPhone.state.getState();
const getDeviceState = () => app.platform.simulatedDevice.state.getState();
const resolvePath = (name) => path.join(app.filesDirectory, name);
const readText = (name) => readFileSync(resolvePath(name), 'utf8');
const listNotificationTitles = () => getDeviceState().macroNotifications.map(({ title }) => title);

function writeText(name, text = '') {
  mkdirSync(path.dirname(resolvePath(name)), { recursive: true });
  writeFileSync(resolvePath(name), text);
}

function copyFixture(fixtureName, ...names) {
  const fixturePath = path.join(__dirname, '../../test/fixtures/documents', fixtureName);
  names.forEach((name) => cpSync(fixturePath, resolvePath(name)));
}

async function runTemplate(templateId, values = {}) {
  const template = findTemplate(templateId);
  expect(validateParams(template.inputs, values)).toEqual({});
  const macro = await saveTemplateDraft(app.runtime, buildTemplateDraft(template, values), true);
  const { run } = await app.runtime.runs.startRun({ macro }).result;
  expect(run).toMatchObject({ status: 'ok', message: '' });
}

/** Returns each value that a field of the device's state takes from now on. */
function recordDeviceValues(selectValue) {
  const values = [selectValue(getDeviceState())];
  app.platform.simulatedDevice.state.subscribe((state) => {
    if (selectValue(state) !== values.at(-1)) {
      values.push(selectValue(state));
    }
  });
  return values;
}

describe('the catalog', () => {
  test('has a label for every input', () => {
    const unlabelledNames = ALL_TEMPLATES.flatMap((template) =>
      listInputNames(template).filter((name) => !getTemplateTexts(template).params[name]),
    );
    expect(unlabelledNames).toEqual([]);
  });

  test('uses only parameters that the actions have', () => {
    const unknownNames = ALL_TEMPLATES.flatMap((template) =>
      buildTemplateDraft(template, {}).graph.steps.flatMap(({ actionType, params }) =>
        Object.keys(params).filter((name) => !app.runtime.registry.get(actionType).params[name]),
      ),
    );
    expect(new Set(unknownNames)).toEqual(new Set(['outputName', 'onError']));
  });

  test('finds a template by words of its texts', () => {
    expect(filterTemplates(ALL_TEMPLATES, ' PDF merge').map(({ id }) => id)).toEqual(['mergePdfs']);
  });

  test('lists the permissions of a draft', () => {
    const draft = buildTemplateDraft(findTemplate('textMyLocation'), {});
    expect(listMacroPermissions(draft, app.runtime.registry)).toContain('location');
  });

  test('numbers the name of a second copy', async () => {
    const draft = buildTemplateDraft(findTemplate('meetingMode'), {});
    await saveTemplateDraft(app.runtime, draft, true);
    expect((await saveTemplateDraft(app.runtime, draft, true)).name).toBe('Meeting mode (2)');
  });

  test('saves a trigger turned off when a permission is refused', async () => {
    const buildTriggers = () => [{ type: 'boot', config: {} }];
    const draft = buildTemplateDraft({ ...findTemplate('meetingMode'), buildTriggers }, {});
    const { id } = await saveTemplateDraft(app.runtime, draft, false);
    expect(await app.runtime.triggerRepository.listTriggers()).toMatchObject([
      { macroId: id, type: 'boot', enabled: false },
    ]);
  });
});

describe('screen templates', () => {
  test('autoClicker taps the point the chosen number of times', async () => {
    await runTemplate('autoClicker', { point: { x: 5, y: 900 }, tapCount: 3 });
    expect(getPhoneState().gestures).toMatchObject(Array(3).fill({ type: 'tap', x: 5, y: 900 }));
  });

  test('fillFormFromCsv submits each row as it is written', async () => {
    writeText('people.csv', 'Full name,Note\n1.50,a\nОля,b\n');
    const submittedNames = new Set();
    app.platform.simulatedPhone.state.subscribe(
      ({ values }) => values.isSignedUp && submittedNames.add(values.name),
    );
    await runTemplate('fillFormFromCsv', {
      path: 'people.csv',
      app: 'Sign up',
      fields: [{ column: 'Full name', element: 'Name' }],
      submitText: 'Create account',
      nextText: 'Start over',
    });
    expect([...submittedNames]).toEqual(['1.50', 'Оля']);
  });

  test('dismissRecurringDialog taps the button once for one dialog', async () => {
    app.platform.simulatedPhone.launchApp('com.example.orders');
    await app.runAction('tapText', { text: 'Order 2' });
    const values = { dialogText: 'Archive the order', buttonText: 'Cancel', durationSeconds: 10 };
    await runTemplate('dismissRecurringDialog', values);
    expect(getPhoneState().popup).toBeNull();
  });

  test('collectListToCsv writes rows beyond the first screen', async () => {
    app.platform.simulatedPhone.launchApp('com.example.orders');
    await runTemplate('collectListToCsv');
    expect(readText('list.csv')).toContain('Order 60');
  });

  test('signIn types the stored password', async () => {
    await app.runtime.secrets.setSecret('shop', 'correct horse');
    await runTemplate('signIn', {
      app: 'Sign up',
      usernameField: 'Name',
      username: 'ada',
      passwordField: { resourceId: 'password' },
      password: '{{secret.shop}}',
      buttonText: 'Create account',
    });
    expect(getPhoneState().values).toEqual({
      name: 'ada',
      password: 'correct horse',
      isSignedUp: true,
    });
  });

  test('dailyCheckIn taps the button and goes home', async () => {
    await runTemplate('dailyCheckIn', { app: 'Clock', buttonText: 'Start' });
    expect(getPhoneState()).toMatchObject({
      packageName: 'com.example.launcher',
      values: { isTimerRunning: true },
    });
  });

  test('dailyCheckIn gets past a swipe lock', async () => {
    app.platform.simulatedPhone.performGlobalAction('lockScreen');
    await runTemplate('dailyCheckIn', { app: 'Clock', buttonText: 'Start' });
    expect(getPhoneState().values).toEqual({ isTimerRunning: true });
  });

  test('tapImage taps the centre of the image', async () => {
    const { simulatedDisplay, simulatedPhone } = app.platform;
    const showIcon = (x, y) => {
      simulatedDisplay.svgSource = () =>
        `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="800"><rect width="360" height="800" fill="white"/><path transform="translate(${x} ${y})" d="M6 6L42 24L6 42Z"/></svg>`;
    };
    showIcon(0, 0);
    const bounds = { left: 0, top: 0, right: 48, bottom: 48 };
    const screenshot = await simulatedPhone.takeScreenshot();
    const image = await app.runtime.vision.cropToInlineImage(screenshot, bounds);
    showIcon(100, 300);
    await runTemplate('tapImage', { app: 'Clock', image });
    expect(getPhoneState().gestures).toMatchObject([{ type: 'tap', x: 124, y: 324 }]);
  });

  test('autoScroll moves the list', async () => {
    await runTemplate('autoScroll', { app: 'Orders', swipeCount: 2 });
    expect(getPhoneState().scrollOffset).toBeGreaterThan(2000);
  });

  test('logScreenValue appends the value with its time', async () => {
    await runTemplate('logScreenValue', { app: 'Clock', element: { resourceId: 'time' } });
    expect(readText('readings.csv')).toMatch(/time,value\s+\d{4}-.*,09:41/);
  });
});

describe('phone templates', () => {
  test('meetingMode sets vibration and then restores the ringer', async () => {
    const modes = recordDeviceValues(({ ringerMode }) => ringerMode);
    await runTemplate('meetingMode');
    expect(modes).toEqual(['normal', 'vibrate', 'normal']);
  });

  test('bedtimeMode allows only alarms until the morning', async () => {
    const modes = recordDeviceValues(({ doNotDisturbMode }) => doNotDisturbMode);
    await runTemplate('bedtimeMode');
    expect(modes).toEqual(['off', 'alarms', 'off']);
  });

  test('textMyLocation sends a map link', async () => {
    await runTemplate('textMyLocation', { phoneNumber: '+1 202 555 0123' });
    expect(getDeviceState().history.at(-1)).toMatch(/I’m here: https:\/\/www.openstreetmap.org/);
  });

  test.each([
    ['https://example.com/?utm_source=a&id=7&fbclid=b', 'https://example.com/?id=7'],
    ['https://example.com/a?si=1&utm_medium=b#top', 'https://example.com/a#top'],
    ['https://example.com/?psi=1', 'https://example.com/?psi=1'],
  ])('cleanCopiedLink turns %s into %s', async (clipboardText, expected) => {
    await app.runAction('setClipboardText', { text: clipboardText });
    await runTemplate('cleanCopiedLink');
    expect(await app.runAction('getClipboardText')).toBe(expected);
  });

  test('saveClipboardNote appends the copied text', async () => {
    await app.runAction('setClipboardText', { text: 'Buy milk' });
    await runTemplate('saveClipboardNote');
    expect(readText('notes.txt')).toMatch(/\d.*: Buy milk\n$/);
  });

  test('copyOneTimeCode copies the current code', async () => {
    const seed = '{{secret.seed}}';
    await app.runtime.secrets.setSecret('seed', 'JBSWY3DPEHPK3PXP');
    await runTemplate('copyOneTimeCode', { seed });
    expect(await app.runAction('getClipboardText')).toMatch(/^\d{6}$/);
  });
});

describe('file templates', () => {
  const countPages = async (name) => (await app.runAction('getPdfInfo', { path: name })).pageCount;

  test('cleanOldFiles keeps recent files', async () => {
    writeText('Logs/old.txt');
    writeText('Logs/new.txt');
    const now = new Date(app.clock.getEpochMs());
    utimesSync(resolvePath('Logs/old.txt'), 1000, 1000);
    utimesSync(resolvePath('Logs/new.txt'), now, now);
    await runTemplate('cleanOldFiles', { path: 'Logs' });
    expect(readdirSync(resolvePath('Logs'))).toEqual(['new.txt']);
  });

  test('mergePdfs joins every PDF of the directory', async () => {
    copyFixture('report.pdf', 'Bills/a.pdf', 'Bills/b.pdf');
    await runTemplate('mergePdfs', { directory: 'Bills' });
    expect(await countPages('merged.pdf')).toBe(2 * (await countPages('Bills/a.pdf')));
  });

  test('photosToPdf makes a page for each photo', async () => {
    copyFixture('photo.jpg', 'Scans/a.jpg', 'Scans/b.jpeg');
    await runTemplate('photosToPdf', { directory: 'Scans' });
    expect(await countPages('scan.pdf')).toBe(2);
  });

  test('backUpDirectory writes a dated archive', async () => {
    writeText('Notes/a.txt', 'a');
    await runTemplate('backUpDirectory', { directory: 'Notes', destination: 'Backups' });
    expect(readdirSync(resolvePath('Backups'))).toEqual([
      expect.stringMatching(/^backup-\d{4}-\d\d-\d\d\.zip$/),
    ]);
  });

  test('moveMatchingFiles moves only the matches', async () => {
    writeText('Inbox/a.pdf');
    writeText('Inbox/b.txt');
    await runTemplate('moveMatchingFiles', { directory: 'Inbox', destination: 'Papers' });
    expect(readdirSync(resolvePath('Papers'))).toEqual(['a.pdf']);
  });
});

describe('web templates', () => {
  beforeEach(async () => {
    app = await createTestRuntime({ clock: systemClock });
  });

  async function servePage(body, status = 200) {
    const headers = { 'content-type': 'text/html; charset=utf-8' };
    return (await startLoopbackServer(() => ({ status, headers, body }))).url;
  }

  test.each([
    [1300, ['The price has dropped']],
    [1200, []],
  ])('priceWatch with a limit of %d shows %j', async (maxPrice, expected) => {
    const url = await servePage('<span class="price">$1,299.00</span>');
    await runTemplate('priceWatch', { url, maxPrice });
    expect(listNotificationTitles()).toEqual(expected);
  });

  test('wakeComputer sends the magic packet', async () => {
    const host = '127.0.0.1';
    const socket = createSocket('udp4').bind(0, host).unref();
    await once(socket, 'listening');
    const values = { macAddress: '00:00:5E:00:53:01', host, port: socket.address().port };
    const [[packet]] = await Promise.all([
      once(socket, 'message'),
      runTemplate('wakeComputer', values),
    ]);
    socket.close();
    expect(packet.toString('hex')).toBe('ff'.repeat(6) + '00005e005301'.repeat(16));
  });

  test.each([
    [200, []],
    [404, ['The website is down']],
  ])('siteCheck with status %d shows %j', async (status, expected) => {
    await runTemplate('siteCheck', { url: await servePage('', status) });
    expect(listNotificationTitles()).toEqual(expected);
  });

  test('feedAlerts shows each article', async () => {
    const items = ['A', 'B'].map(
      (title) => `<item><title>${title}</title><link>https://example.com/${title}</link></item>`,
    );
    const url = await servePage(`<rss version="2.0"><channel>${items.join('')}</channel></rss>`);
    await runTemplate('feedAlerts', { url });
    expect(listNotificationTitles().sort()).toEqual(['A', 'B']);
  });

  test('webTableToCsv writes the table', async () => {
    const url = await servePage('<table><tr><th>Item<th>Code<tr><td>Чай<td>007</table>');
    await runTemplate('webTableToCsv', { url });
    expect(readText('table.csv')).toMatch(/Item,Code\s+Чай,007/);
  });
});
