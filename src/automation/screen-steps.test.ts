import { createFixedTree, createRectangle } from '../../dev/stand-ins/automation/fixed-trees';
import { systemClock } from '../../dev/stand-ins/core/clocks';
import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { PlatformError } from '../platform/platform-error';
import { buildSelector } from './selector-builder';
import { resolveSelector } from './selector-matching';

let app;
let phone;

beforeAll(async () => {
  app = await createTestRuntime();
  phone = app.platform.simulatedPhone;
});

beforeEach(() => {
  phone.reset();
  app.platform.simulatedAccessibility.setState({ status: 'bound' });
});

const createLabel = (text, top = 100, fields = {}) => ({
  text,
  bounds: createRectangle(100, top, 300, top + 100),
  ...fields,
});
const showNodes = (nodes, size?) => (phone.treeSource = () => createFixedTree(nodes, size));
const listTaps = () => phone.state.getState().gestures.map(({ x, y }) => [x, y]);
const tapText = (text, params = {}) =>
  app.runAction('tapText', { text, timeoutSeconds: 2, ...params });

describe('finding the target', () => {
  test('a label that is not clickable is tapped at its own centre', async () => {
    showNodes(
      [
        { isClickable: true, bounds: createRectangle(128, 580, 2400, 760) },
        { parentIndex: 1, text: 'Network & internet', bounds: createRectangle(330, 604, 783, 676) },
      ],
      { width: 2400, height: 1080 },
    );
    await tapText('Network & internet');
    expect(listTaps()).toEqual([[556, 640]]);
  });

  test('a clickable ancestor that is the whole page is not the target', async () => {
    showNodes([
      { isClickable: true },
      { parentIndex: 1, text: 'Card 1', bounds: createRectangle(120, 520, 250, 576) },
    ]);
    await tapText('Card 1');
    expect(listTaps()).toEqual([[185, 548]]);
  });

  test('a node without area is never tapped', async () => {
    showNodes([createLabel('Card 1'), { text: 'Card 8', bounds: createRectangle(0, 0, 0, 0) }]);
    await expect(tapText('Card 8')).rejects.toThrow('timed out');
    expect(listTaps()).toEqual([]);
  });

  test('the visible twin of a node with inverted bounds is chosen', async () => {
    showNodes([
      { text: 'Next', bounds: createRectangle(100, 900, 300, 50) },
      createLabel('Next', 1000),
    ]);
    await tapText('Next');
    expect(listTaps()).toEqual([[200, 1050]]);
  });

  test.each([
    ['Next', 'Ne\u200Bxt'],
    ['Wi-Fi', 'Wi\u2011Fi'],
    ['9:41 AM', '9:41\u202FAM'],
    ['Sign in', 'SIGN\u00A0IN'],
  ])('%s matches a text that only looks the same', async (query, text) => {
    showNodes([createLabel(text)]);
    await tapText(query, { matchMode: 'exact' });
    expect(listTaps()).toHaveLength(1);
  });

  test('an exact match wins over an earlier partial one', async () => {
    showNodes([createLabel('Screen off timeout'), createLabel('Off', 500)]);
    await tapText('Off');
    expect(listTaps()).toEqual([[200, 550]]);
  });

  test('part of a word is no match by default', async () => {
    showNodes([createLabel('Facebook')]);
    await expect(tapText('OK')).rejects.toThrow('timed out');
  });

  test('a search result wins over the same text in the search box', async () => {
    showNodes([createLabel('Ada', 100, { isEditable: true }), createLabel('Ada Lovelace', 500)]);
    await tapText('Ada');
    expect(listTaps()).toEqual([[200, 550]]);
  });

  test('a variable is literal in a regular expression', async () => {
    showNodes([createLabel('1x5'), createLabel('1.5', 500)]);
    await app.runAction('tapText', { text: '^{{price}}$', matchMode: 'regex' }, { price: '1.5' });
    expect(listTaps()).toEqual([[200, 550]]);
  });

  test('a moving target is tapped where it comes to rest', async () => {
    const positions = [2000, 1700, 1500];
    phone.treeSource = () =>
      createFixedTree([createLabel('Next', (positions.shift() ?? 1500) - 50)]);
    await tapText('Next');
    expect(listTaps()).toEqual([[200, 1500]]);
  });

  test('a screen that does not react gets exactly one tap', async () => {
    showNodes([createLabel('Next')]);
    await app.runSteps([
      buildStep('tapText', { text: 'Next' }),
      buildStep('waitForDuration', { durationSeconds: 1 }),
    ]);
    expect(listTaps()).toHaveLength(1);
  });

  test('the keyboard is hidden before a target under it is tapped', async () => {
    phone.launchApp('com.example.signup');
    phone.state.setState({ values: { name: 'Ada' }, focusedId: 'name', isKeyboardVisible: true });
    await tapText('Create account');
    expect(phone.state.getState().values).toEqual({ name: 'Ada', isSignedUp: true });
  });

  test('a failure names the closest text', async () => {
    showNodes([createLabel('Settings'), createLabel('Check out now', 500)]);
    await expect(tapText('Checkout')).rejects.toThrow('“Check out now”');
  });

  test('an app without a tree has its own message', async () => {
    showNodes([]);
    await expect(tapText('Play')).rejects.toThrow('does not expose');
  });
});

describe('picked selectors', () => {
  const createSettings = (names) =>
    names.flatMap((name, index) => [
      createLabel(name, 200 * index),
      {
        text: 'Off',
        resourceId: 'android:id/summary',
        bounds: createRectangle(800, 200 * index, 900, 200 * index + 100),
      },
    ]);

  test('each node of a screen with repeated texts is found again', () => {
    const tree = createFixedTree(
      createSettings(['Dark mode', 'Eye comfort', 'Rotation', 'Ambient']),
    );
    expect(tree.nodes.map((node) => resolveSelector(tree, buildSelector(tree, node)).node)).toEqual(
      tree.nodes,
    );
  });

  test('a repeated text follows its label when the rows are reordered', async () => {
    const tree = createFixedTree(createSettings(['Dark mode', 'Rotation']));
    showNodes(createSettings(['Rotation', 'Ambient', 'Dark mode']));
    await app.runAction('tapElement', { element: buildSelector(tree, tree.nodes[2]) });
    expect(listTaps()).toEqual([[850, 450]]);
  });

  const pickedTree = createFixedTree([createLabel('Pay', 100, { resourceId: 'app:id/pay' })]);
  const element = buildSelector(pickedTree, pickedTree.nodes[1]);

  test.each([
    [{ text: 'Pay', resourceId: 'app:id/checkout' }, 'alternative 2 of 3: text “Pay”'],
    [{ text: 'Buy', resourceId: 'app:id/pay' }, 'alternative 3 of 3: id pay'],
  ])('the log names the alternative that survives an update to %j', async (fields, message) => {
    showNodes([createLabel('', 100, fields)]);
    const { log } = await app.runSteps([buildStep('tapElement', { element })]);
    expect(log.entries[0].message).toContain(message);
  });

  test('an ambiguous fallback fails without a tap', async () => {
    showNodes([createLabel('Pay'), createLabel('Pay', 500)]);
    await expect(app.runAction('tapElement', { element })).rejects.toThrow('does not guess');
    expect(listTaps()).toEqual([]);
  });
});

describe('points', () => {
  const point = { x: 540, y: 1200, screenSize: { width: 1080, height: 2400 } };

  test('a picked point scales to another screen size', async () => {
    phone.state.setState({ screenSize: { width: 720, height: 1600 } });
    await app.runAction('tapPoint', { point });
    expect(listTaps()).toEqual([[360, 800]]);
  });

  test('a point picked in portrait fails in landscape', async () => {
    phone.state.setState({ screenSize: { width: 2400, height: 1080 } });
    await expect(app.runAction('tapPoint', { point })).rejects.toThrow('orientation');
  });

  test('a dry run logs the tap and does not make it', async () => {
    const { log } = await app.runSteps([buildStep('tapPoint', { point })], { isDry: true });
    expect([log.entries[0].message, listTaps()]).toEqual(['simulated tap at 540, 1200', []]);
  });
});

describe('waits', () => {
  test('a wait times out after its timeout', async () => {
    const { log } = await app.runSteps([
      buildStep('waitForText', { text: 'Done', timeoutSeconds: 2 }),
    ]);
    expect(log.entries[0]).toMatchObject({
      durationMs: 2000,
      message: expect.stringContaining('timed out'),
    });
  });

  test.each([
    ['waitForText', { text: 'Done' }],
    ['waitForElement', { element: 'Done' }],
  ])('%s runs its else block after the default timeout of 10 s', async (actionType, params) => {
    const elseStep = buildStep('setVariable', { variableName: 'branch', value: 'else' });
    const { variables, log } = await app.runSteps([
      buildStep(actionType, params, { else: [elseStep] }),
    ]);
    expect(log.entries[0].durationMs).toBe(10_000);
    expect(variables.branch).toBe('else');
  });

  test('a change event ends a wait before the next poll', async () => {
    const result = app.runSteps([buildStep('waitForText', { text: 'Timer ready' })]);
    const unsubscribe = phone.state.subscribe(() => {
      unsubscribe();
      void app.clock.sleep(120).then(() => phone.launchApp('com.example.clock'));
    });
    expect((await result).log.entries[0].durationMs).toBe(120);
  });

  test('polling continues while the screen cannot be read', async () => {
    const trees = [null, null, createFixedTree([createLabel('Done')])];
    phone.treeSource = () => trees.shift();
    expect(await app.runAction('waitForText', { text: 'Done' })).toBe('Done');
  });

  test('an unreadable screen does not count as an absence', async () => {
    phone.treeSource = () => null;
    await expect(app.runAction('waitForTextAbsent', { text: 'Loading' })).rejects.toThrow(
      'timed out',
    );
  });
});

describe('the screen session', () => {
  const tapStep = (x) => buildStep('tapPoint', { point: { x, y: 1000 } });
  const waitStep = (durationSeconds) => buildStep('waitForDuration', { durationSeconds });

  test('a service that is switched on but not bound is no backend', async () => {
    app.platform.simulatedAccessibility.setState({ status: 'unbound' });
    await expect(tapText('Clock')).rejects.toThrow('No execution backend available');
  });

  test('a sleeping screen is woken', async () => {
    phone.state.setState({ isOn: false });
    await tapText('Clock');
    expect(phone.state.getState().isOn).toBe(true);
  });

  test('a locked screen has its own message', async () => {
    phone.state.setState({ isLocked: true });
    await expect(tapText('Clock')).rejects.toThrow('The phone is locked');
  });

  test('the display and the Stop button are released after a failure', async () => {
    await app.runSteps([buildStep('tapText', { text: 'Missing' })]);
    expect(phone.state.getState()).toMatchObject({ isKeptOn: false, stopButton: null });
  });

  test('two runs do not interleave their taps', async () => {
    // The virtual clock would jump to the mutex's timeout whenever the first run yields.
    const { runSteps, platform } = await createTestRuntime({ clock: systemClock });
    await Promise.all([1, 2].map((x) => runSteps([tapStep(x), waitStep(0.02), tapStep(x)])));
    expect(platform.simulatedPhone.state.getState().gestures.map(({ x }) => x)).toEqual([
      1, 1, 2, 2,
    ]);
  });

  test('a run gives up after waiting five minutes for the screen', async () => {
    const holdingSteps = [tapStep(1), ...Array.from({ length: 11 }, () => waitStep(29))];
    const [, { run }] = await Promise.all([
      app.runSteps(holdingSteps),
      app.runSteps([waitStep(1), tapStep(2)]),
    ]);
    expect(run.message).toContain('Waiting for the screen timed out');
  });

  test('the Stop button is transparent only while a screenshot is taken', async () => {
    const transparencies = [];
    jest.spyOn(phone, 'takeScreenshot').mockImplementationOnce(async () => {
      transparencies.push(phone.state.getState().isStopButtonTransparent);
      throw new PlatformError('SCREENSHOT_FAILED', '');
    });
    await app.runSteps([tapStep(1), buildStep('recognizeScreenText')]);
    transparencies.push(phone.state.getState().isStopButtonTransparent);
    expect(transparencies).toEqual([true, false]);
  });

  test('a long delay frees the screen, and the app is restored afterwards', async () => {
    const [{ variables }] = await Promise.all([
      app.runSteps([
        buildStep('openApp', { appIdentifier: 'Clock' }),
        waitStep(60),
        buildStep('readScreenText', { outputName: 'text' }),
      ]),
      app.runSteps([waitStep(1), buildStep('openApp', { appIdentifier: 'Chat' })]),
    ]);
    expect([phone.state.getState().previousPackageName, variables.text]).toEqual([
      'com.example.chat',
      expect.stringContaining('Timer ready'),
    ]);
  });

  test('the floating button stops the run', async () => {
    const unsubscribe = phone.state.subscribe(
      ({ gestures }) => gestures.length > 0 && app.platform.simulatedStopButton.press(),
    );
    const { run } = await app.runSteps([tapStep(1), waitStep(5), tapStep(2)]);
    unsubscribe();
    expect([run.status, listTaps().length]).toEqual(['stopped', 1]);
  });

  test('the Stop button is hidden during a tap at its position', async () => {
    let stopButton;
    const unsubscribe = phone.state.subscribe((state, previous) => {
      if (state.gestures !== previous.gestures) {
        stopButton = state.stopButton;
      }
    });
    await app.runAction('tapPoint', { point: { x: 1000, y: 660 } });
    unsubscribe();
    expect(stopButton).toBeNull();
  });
});
