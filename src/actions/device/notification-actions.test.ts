import { createDeviceTestRuntime } from '../../../test/support/device-test-runtime';
import { buildStep } from '../../../test/support/test-runtime';
import { createRuntime } from '../../runtime/create-runtime';

let phone;
beforeEach(async () => {
  phone = await createDeviceTestRuntime({ hasManualClock: true });
});

const listTitles = (notifications) => notifications.map(({ title }) => title);

async function settle() {
  for (let tickCount = 0; tickCount < 10; tickCount++) {
    await phone.clock.advanceTime(0);
  }
}

/** Starts a step and returns its pending output once the step is waiting. */
async function startAction(actionType, params = {}) {
  const output = phone.runAction(actionType, params);
  output.catch(() => undefined);
  await settle();
  return { output };
}

describe('notifications of macros', () => {
  test('a notification replaces the one with the same name', async () => {
    await phone.runAction('showNotification', { title: 'Copying', notificationId: 'backup' });
    await phone.runAction('showNotification', { title: 'Done', notificationId: 'backup' });

    expect(listTitles(phone.getState().macroNotifications)).toEqual(['Done']);
  });

  test('cancelNotification removes the notification whose id showNotification returned', async () => {
    await phone.runAction('showNotification', { title: 'Kept' });
    const notificationId = await phone.runAction('showNotification', { title: 'Removed' });

    await phone.runAction('cancelNotification', { notificationId });

    expect(listTitles(phone.getState().macroNotifications)).toEqual(['Kept']);
  });

  test.each([
    [{ buttons: [{ label: 'Go', macro: 'Missing' }] }, 'Missing'],
    [{ buttons: Array(4).fill({ label: 'Go', macro: 'Any' }) }, 'at most 3 buttons'],
    [{ tapAction: 'openUrl', tapUrl: 'intent://scan' }, 'isn’t a web address'],
  ])('showNotification refuses %j', async (params, message) => {
    await expect(phone.runAction('showNotification', { title: 'Hi', ...params })).rejects.toThrow(
      message,
    );
  });

  test('a button runs its macro, which receives the label', async () => {
    await phone.saveMacro([buildStep('setClipboardText', { text: '{{trigger.label}}' })], 'Target');
    await phone.runAction('showNotification', {
      title: 'Hi',
      buttons: [{ label: 'Go', macro: 'Target' }],
    });
    const [{ id, buttons }] = phone.getState().macroNotifications;

    phone.device.tapNotificationButton(id, buttons[0]);
    await settle();

    expect(phone.getState().clipboardText).toBe('Go');
  });

  test('a tap from before a cold start runs its macro', async () => {
    const macro = await phone.saveMacro([buildStep('setClipboardText', { text: 'ran' })]);
    phone.device.tapListeners.clear();
    phone.device.tapNotificationButton('id', { label: 'Go', macroReference: macro.id });

    await createRuntime(phone.platform);
    await settle();

    expect(phone.getState().clipboardText).toBe('ran');
  });

  test('a tap whose macro was deleted shows an alert', async () => {
    phone.device.tapNotificationButton('id', { label: 'Go', macroReference: 'deleted' });
    await settle();

    expect(phone.platform.simulatedSystem.state.getState().alerts).toMatchObject([
      { text: 'Its macro has been deleted.' },
    ]);
  });

  test('a reminder for a time that has passed today is due tomorrow', async () => {
    await phone.runAction('createReminder', { title: 'Pills', mode: 'timeOfDay', time: '08:00' });

    expect(phone.getState().reminders[0].epochMs).toBe(Date.parse('2027-01-12T07:00:00Z'));
  });

  test('a reminder in the past is refused', async () => {
    await expect(
      phone.runAction('createReminder', {
        title: 'Pills',
        mode: 'dateTime',
        dateTime: '2020-01-01',
      }),
    ).rejects.toThrow('already passed');
  });

  test('a reminder that holds a secret is refused', async () => {
    const { run } = await phone.runSteps([buildStep('createReminder', { title: 'hunter22' })], {
      secrets: ['hunter22'],
    });

    expect(run.message).toContain('can’t hold a secret');
  });
});

describe('notifications of other apps', () => {
  beforeEach(() => {
    phone.device.postNotification({ title: 'Anna' });
    phone.device.postNotification({ title: 'Annabel' });
    phone.device.postNotification({ title: '2 chats', isGroupSummary: true });
    phone.device.postNotification({
      appName: 'Music',
      packageName: 'com.example.music',
      title: 'Song',
      isOngoing: true,
      isClearable: false,
      actions: [],
    });
  });

  test('the list leaves out summaries and ongoing notifications', async () => {
    expect(listTitles(await phone.runAction('listNotifications'))).toEqual(['Annabel', 'Anna']);
  });

  test.each([
    ['openNotification', { titleText: 'bel' }, 'Opened: Annabel'],
    ['dismissNotification', { pattern: '^anna$' }, 'Dismissed: Anna'],
    [
      'snoozeNotification',
      { app: 'com.example.music', durationSeconds: 60 },
      'Snoozed 60000 ms: Song',
    ],
    [
      'tapNotificationAction',
      { titleText: 'bel', buttonLabel: 'mark as READ' },
      'Mark as read: Annabel',
    ],
    [
      'replyToNotification',
      { target: 'key', key: 'notification-1', replyText: 'Yes' },
      'Reply: Yes',
    ],
  ])('%s acts on the notification that %j selects', async (actionType, params, expected) => {
    await phone.runAction(actionType, params);

    expect(phone.getState().history).toEqual([expected]);
  });

  test('a reply prefers the chat whose whole title matches', async () => {
    await phone.runAction('replyToNotification', { titleText: 'Anna', replyText: 'Yes' });

    expect(
      listTitles(phone.getState().notifications.filter(({ isOwnReply }) => isOwnReply)),
    ).toEqual(['Anna']);
  });

  test('dismissing all leaves what Android does not let go', async () => {
    await phone.runAction('dismissNotification', { target: 'all' });

    expect(listTitles(phone.getState().notifications)).toEqual(['Song']);
  });

  test.each([
    ['openNotification', { titleText: 'Bob' }, 'No notification matches'],
    ['dismissNotification', { app: 'Music' }, 'Snooze it instead'],
    ['dismissNotification', { titleText: '{{empty}}' }, 'Say which notification'],
    ['snoozeNotification', {}, 'Say which notification'],
    ['tapNotificationAction', { app: 'Chat', buttonLabel: 'Archive' }, 'Reply, Mark as read'],
    ['replyToNotification', { app: 'Chat', replyText: 'Yes' }, 'Several chats match'],
    ['replyToNotification', { app: 'Music', replyText: 'Yes' }, 'has no reply field'],
  ])('%s with %j fails', async (actionType, params, message) => {
    await expect(phone.runAction(actionType, params, { empty: '' })).rejects.toThrow(message);
  });
});

describe('event waits', () => {
  test('waitForNotification skips summaries, own notifications and own replies', async () => {
    const { output } = await startAction('waitForNotification', { bodyText: 'code' });

    for (const flag of ['isGroupSummary', 'isOwn', 'isOwnReply', 'isOngoing']) {
      phone.device.postNotification({ text: 'Code 0', [flag]: true });
    }
    phone.device.postNotification({ text: 'Hello' });
    phone.device.postNotification({ text: 'Code 42' });

    expect((await output).text).toBe('Code 42');
  });

  test('waitForNetwork waits for the named Wi-Fi network', async () => {
    const { output } = await startAction('waitForNetwork', { state: 'wifi', ssid: 'Office' });

    phone.setState({ ssid: 'Office' });

    expect((await output).ssid).toBe('Office');
  });

  test('a state that already holds ends the wait at once', async () => {
    expect((await phone.runAction('waitForNetwork', { state: 'online' })).isOnline).toBe(true);
  });

  test('waitForCharger waits for the battery level', async () => {
    const { output } = await startAction('waitForCharger', { state: 'level', levelPercent: 90 });

    [85, 91].forEach((level) =>
      phone.setState({ battery: { ...phone.getState().battery, level } }),
    );

    expect((await output).level).toBe(91);
  });

  test('a source is registered only while a step waits for it', async () => {
    phone.setState({ screen: { isOn: true, isLocked: true } });
    const { output } = await startAction('waitForUnlock');
    expect(phone.getState().enabledSources).toEqual(['screen']);

    phone.setState({ screen: { isOn: true, isLocked: false } });
    await output;

    expect(phone.getState().enabledSources).toEqual([]);
  });

  test('a wait holds no wake lock', async () => {
    await startAction('waitForCharger');

    expect(phone.platform.simulatedSystem.state.getState().serviceStatus.isWakeLockHeld).toBe(
      false,
    );
  });

  test('Stop ends a wait that has no timeout', async () => {
    const result = phone.runSteps([buildStep('waitForCharger')]);
    await settle();

    await phone.runtime.runs.stopAllRuns();

    expect((await result).run.status).toBe('stopped');
  });

  test.each([
    ['waitForNotification', {}],
    ['waitForNetwork', { state: 'offline' }],
    ['waitForCharger', {}],
    ['waitForGlobalChange', { variableName: 'mode' }],
    ['waitForCondition', { conditions: [{ leftOperand: 1, operator: 'equals', rightOperand: 2 }] }],
  ])('%s fails at its timeout', async (actionType, params) => {
    const { output } = await startAction(actionType, { ...params, timeoutSeconds: 120 });

    await phone.clock.advanceTime(120_000);

    await expect(output).rejects.toThrow('within 2 min');
  });

  test('waitForGlobalChange ignores a write of the same value', async () => {
    const { store } = phone.runtime.globals;
    store.setValue('mode', 'home');
    const { output } = await startAction('waitForGlobalChange', { variableName: 'mode' });

    store.setValue('mode', 'home');
    await settle();
    store.setValue('mode', 'away');

    expect(await output).toBe('away');
  });

  test('waitForCondition notices a value that is overwritten at once', async () => {
    const { store } = phone.runtime.globals;
    store.setValue('count', 0);
    const { output } = await startAction('waitForCondition', {
      conditions: [{ leftOperand: '{{count}}', operator: 'equals', rightOperand: 1 }],
    });

    store.setValue('count', 1);
    store.setValue('count', 2);

    await expect(output).resolves.toBeUndefined();
  });
});

describe('the event hub', () => {
  test('a late subscriber gets the current state, and then each change with the previous state', () => {
    const { events } = phone.runtime.device;
    const changes = [];
    events.subscribeToSource('screen', () => undefined);
    events.subscribeToSource('screen', (state, previousState) =>
      changes.push([state.isOn, previousState?.isOn]),
    );

    phone.setState({ screen: { isOn: true, isLocked: false } });
    phone.setState({ screen: { isOn: false, isLocked: false } });

    expect(changes).toEqual([
      [true, undefined],
      [false, true],
    ]);
  });

  test('a source stays registered until its last subscriber leaves', () => {
    const { events } = phone.runtime.device;
    const addresses = [];
    const { unsubscribe } = events.subscribeToSource('bluetooth', () => undefined);
    events.subscribeToSource('bluetooth', ({ address }) => addresses.push(address));

    unsubscribe();
    phone.device.setBluetoothConnected('00:11:22:33:44:55', true);

    expect(addresses).toEqual(['00:11:22:33:44:55']);
  });
});
