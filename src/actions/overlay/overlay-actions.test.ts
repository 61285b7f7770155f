import { writeFileSync } from 'node:fs';
import { createOverlayTestRuntime } from '../../../test/support/overlay-test-runtime';
import { buildStep } from '../../../test/support/test-runtime';
import { separateArcFlags } from '../../native/overlay/icon-paths';

let phone;
beforeEach(async () => {
  phone = await createOverlayTestRuntime();
});

const WIDE_ROW = Object.fromEntries([...'abcdefghijklm'].map((name) => [name, 1]));
const PANEL = { title: 'Meter', buttons: [{ label: 'Save' }] };
const waitUntilEmpty = () => phone.waitUntil(() => phone.listWindows().length === 0);
const denyOverlays = () =>
  phone.environment.conditions.setState({ permissionStatuses: { overlay: 'denied' } });

describe('panels', () => {
  test.each([
    ['showToast', { text: 'Saved' }, 'Saved'],
    ['showOverlayButton', { label: 'Go' }, 'Go'],
    ['showOverlayPanel', PANEL, 'Save'],
    ['showOverlayMenu', { title: 'M', items: [{ label: 'Work' }] }, 'Work'],
    ['showOverlayProgress', { title: 'P', percent: 40, lifetime: 'untilClosed' }, '40%'],
    ['showOverlayCountdown', { durationSeconds: 90, waitsForEnd: false }, '01:30'],
    ['showOverlayTable', { table: Array(52).fill({ item: 'Tea' }) }, 'and 2 more rows'],
    ['showOverlayWebPage', { url: 'https://example.com/a' }, 'example.com'],
    ['showOverlayImage', { path: 'a.png', title: 'Ticket' }, 'Ticket'],
  ])('%s shows its content', async (actionType, params, text) => {
    writeFileSync(`${phone.filesDirectory}/a.png`, '');
    await phone.runAction(actionType, params);
    expect(phone.overlays.listTexts()).toContain(text);
  });

  test.each([
    ['showOverlayButton', { label: 'Go', macro: 'Missing' }, 'Missing'],
    ['showOverlayPanel', { title: 'T', buttons: Array(7).fill({ label: 'B' }) }, 'up to 6'],
    ['showOverlayMenu', { title: 'M', items: Array(51).fill({ label: 'A' }) }, 'up to 50'],
    ['showOverlayTable', { table: [WIDE_ROW] }, 'up to 12 columns'],
    ['showOverlayWebPage', { url: 'file:///data/a.html' }, 'http'],
    ['showOverlayImage', { path: 'missing.png' }, 'missing.png'],
    ['highlightRegion', { region: { x: 5000, y: 0, width: 9, height: 9 } }, 'screen'],
    ['moveOverlay', { overlayName: 'hud' }, 'No overlay named'],
    ['updateOverlay', { text: 'x', failsWhenClosed: true }, 'is closed'],
    ['waitForOverlayTap', {}, 'is closed'],
    ['promptChoice', { title: 'Q', options: [] }, 'nothing to choose'],
    ['promptNumber', { title: 'Q', min: 2, max: 1 }, 'Swap them'],
    ['promptForm', { title: 'Q', fields: [{ label: 'A' }, { label: 'A' }] }, 'Two fields'],
  ])('%s explains bad input', async (actionType, params, message) => {
    await expect(phone.runAction(actionType, params)).rejects.toThrow(message);
  });

  test.each([
    ['showOverlayPanel', PANEL],
    ['showOverlayProgress', { title: 'P' }],
    ['showMessageDialog', { message: 'Q' }],
  ])('%s needs the overlay permission', async (actionType, params) => {
    denyOverlays();
    await expect(phone.runAction(actionType, params)).rejects.toThrow('over other apps');
  });

  test('a toast that Android would hide fails', async () => {
    phone.environment.conditions.setState({
      isAppInForeground: false,
      permissionStatuses: { overlay: 'denied', notifications: 'denied' },
    });
    await expect(phone.runAction('showToast', { text: 'Saved' })).rejects.toThrow('Android hides');
  });

  test('hiding an overlay that is not shown leaves the others', async () => {
    await phone.runAction('showOverlayPanel', PANEL);
    await phone.runAction('hideOverlay', { overlayName: 'hud' });
    expect(phone.listWindows()).toHaveLength(1);
  });

  test("a toast falls back to Android's own without the permission", async () => {
    denyOverlays();
    await phone.runAction('showToast', { text: 'Saved' });
    expect(phone.overlays.state.getState().systemToasts).toEqual(['Saved']);
  });

  test('a highlight disappears after its duration', async () => {
    await phone.runAction('highlightRegion', { region: { x: 1, y: 2, width: 9, height: 9 } });
    expect(phone.listWindows()[0].placement.bounds).toEqual({
      left: 1,
      top: 2,
      right: 10,
      bottom: 11,
    });
    await phone.clock.advanceTime(2000);
    await waitUntilEmpty();
  });

  test('a button runs its macro', async () => {
    await phone.saveMacro([buildStep('showToast', { text: 'From {{trigger.label}}' })], 'Target');
    await phone.runAction('showOverlayButton', { label: 'Go', macro: 'Target' });
    phone.overlays.tapControl('Go');
    await phone.waitForText('From Go');
    expect(phone.listWindows()).toHaveLength(2);
  });

  test('a dragged overlay returns to where it was dropped', async () => {
    const params = { ...PANEL, overlayName: 'hud' };
    await phone.runAction('showOverlayPanel', params);
    phone.listWindows()[0].placement.onMove({ x: 0.2, y: 0.7 });
    await phone.runAction('hideOverlay', { target: 'all' });
    await phone.runAction('showOverlayPanel', params);
    expect(phone.listWindows()[0].placement.position).toEqual({ x: 0.2, y: 0.7 });
  });

  test('update and move address the overlay shown last', async () => {
    await phone.runSteps([
      buildStep('showOverlayPanel', PANEL),
      buildStep('updateOverlay', { text: 'New' }),
      buildStep('moveOverlay', { position: 'left' }),
    ]);
    expect(phone.overlays.listTexts()).toEqual(['Meter', 'New', 'Save']);
    expect(phone.listWindows()[0].placement.position).toEqual({ x: 0, y: 0.5 });
  });

  test('progress closes with its run', async () => {
    await phone.runAction('showOverlayProgress', { title: 'P' });
    expect(phone.listWindows()).toEqual([]);
  });

  test('a tap before the wait step is not lost', async () => {
    const result = phone.runSteps([
      buildStep('showOverlayPanel', PANEL),
      buildStep('showMessageDialog', { message: 'Hold' }),
      buildStep('waitForOverlayTap', { outputName: 'label' }),
    ]);
    await phone.waitForText('Hold');
    phone.overlays.tapControl('Save');
    phone.overlays.tapControl('OK');
    expect((await result).variables.label).toBe('Save');
  });

  test('closing a countdown cancels its step', async () => {
    const { result } = await phone.startStep('showOverlayCountdown', {}, '00:10');
    phone.overlays.tapControl('Close');
    expect((await result).run.message).toContain('cancelled');
  });

  test("an overlay is out of the way during the macro's tap", async () => {
    await phone.runAction('showOverlayPanel', PANEL);
    const getPoints = () => phone.overlays.state.getState().exclusion.points;
    const tap = phone.runAction('tapPoint', { point: { x: 100, y: 900 } });
    await phone.waitUntil(() => getPoints().length > 0);
    expect(phone.platform.simulatedPhone.state.getState().gestures).toEqual([]);
    await phone.clock.advanceTime(1000);
    await tap;
    expect(getPoints()).toEqual([]);
  });
});

describe('dialogs', () => {
  test.each([
    ['promptConfirmation', {}, {}, ['Yes'], true],
    ['promptConfirmation', {}, {}, ['No'], false],
    ['promptText', {}, { Q: 'Milk' }, ['OK'], 'Milk'],
    ['promptNumber', {}, { Q: '-3,5' }, ['OK'], -3.5],
    ['promptChoice', { options: ['A', 'B'] }, {}, ['A', 'B', 'OK'], 'B'],
    [
      'promptChoice',
      { options: ['A', 'B'], allowsSeveral: true },
      {},
      ['B', 'A', 'OK'],
      ['A', 'B'],
    ],
    [
      'promptDateTime',
      {},
      { Hour: '7', Minute: '5' },
      ['January 20, 2027', 'OK'],
      '2027-01-20T07:05:00+01:00',
    ],
    [
      'promptForm',
      {
        fields: [
          { label: 'N', type: 'number' },
          { label: 'Paid', type: 'checkbox' },
        ],
      },
      { N: '2' },
      ['Paid', 'OK'],
      { N: 2, Paid: true },
    ],
  ])('%s returns the answer (case %#)', async (actionType, params, texts, taps, expected) => {
    const { result } = await phone.startStep(actionType, { title: 'Q', ...params }, 'Q');
    Object.entries(texts).forEach(([label, text]) => phone.overlays.enterText(label, text));
    taps.forEach((label) => phone.overlays.tapControl(label));
    expect((await result).variables.output).toEqual(expected);
  });

  test('promptScreenPoint returns the tapped point', async () => {
    const { result } = await phone.startStep('promptScreenPoint', { message: 'Q' }, 'Q');
    phone.listWindows()[0].placement.onTapPoint({ x: 5, y: 6 });
    expect((await result).variables.output).toEqual({ x: 5, y: 6 });
  });

  test('an invalid answer keeps the dialog open with its error', async () => {
    await phone.startStep('promptNumber', { title: 'Q' }, 'Q');
    phone.overlays.tapControl('OK');
    await phone.waitForText('Enter a number.');
    expect(phone.listWindows()).toHaveLength(1);
  });

  test.each([
    ['cancelled', () => phone.overlays.tapControl('Cancel')],
    ['timeout', () => phone.clock.advanceTime(120_000)],
  ])('the else block receives the reason %s', async (reason, refuse) => {
    const blocks = {
      else: [buildStep('setVariable', { variableName: 'reason', value: '{{error.reason}}' })],
    };
    const { result } = await phone.startStep('promptText', { title: 'Q' }, 'Q', blocks);
    await refuse();
    expect((await result).variables.reason).toBe(reason);
  });

  test.each([
    ['promptText', { title: 'Q' }],
    ['promptDateTime', { title: 'Q' }],
    ['promptScreenPoint', { message: 'Q' }],
  ])('%s fails without an answer', async (actionType, params) => {
    const { result } = await phone.startStep(actionType, params, 'Q');
    await phone.clock.advanceTime(120_000);
    expect((await result).run.message).toContain('Nobody answered');
  });

  test('a confirmation without an answer counts as No', async () => {
    const { result } = await phone.startStep('promptConfirmation', { title: 'Q' }, 'Q');
    await phone.clock.advanceTime(120_000);
    expect((await result).variables.output).toBe(false);
  });

  test('Stop closes a dialog', async () => {
    await phone.startStep('promptText', { title: 'Q' }, 'Q');
    await phone.runtime.runs.stopAllRuns();
    await waitUntilEmpty();
    expect(phone.listWindows()).toEqual([]);
  });

  test('a password stays out of the log', async () => {
    const { result } = await phone.startStep(
      'promptText',
      { title: 'Q', keyboard: 'password' },
      'Q',
    );
    phone.overlays.enterText('Q', 'hunter22');
    phone.overlays.tapControl('OK');
    expect(JSON.stringify(await result)).not.toContain('hunter22');
  });
});

test('the floating control steps a debug run while another app is in front', async () => {
  const step = buildStep('setVariable', { variableName: 'a', value: 1 });
  const result = phone.runSteps([step, step], { isDebug: true });
  phone.environment.conditions.setState({ isAppInForeground: false });
  await phone.waitForText('Paused at step 1');
  phone.overlays.tapControl('Step');
  await phone.waitForText('Paused at step 2');
  phone.overlays.tapControl('Continue');
  await waitUntilEmpty();
  expect((await result).run.status).toBe('ok');
});

test("an icon's arc flags are separated for Android's parser", () => {
  expect(separateArcFlags('M1 1a2 2 0 01.5-3z')).toBe('M1 1a 2 2 0 0 1 .5 -3z');
});
