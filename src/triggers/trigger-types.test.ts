import { buildStep } from '../../test/support/test-runtime';
import { createTriggerRuntime } from '../../test/support/trigger-runtime';
import { formatSentence } from '../macro/sentence';
import { ALL_TRIGGERS, describeTrigger, getSampleData, TRIGGER_REGISTRY } from './trigger-registry';

const HOME = { latitude: 48, longitude: 11 };
const METERS_PER_DEGREE = 111_195;

let app;

beforeEach(async () => {
  app = await createTriggerRuntime();
});

const moveTo = (distanceMeters, accuracyMeters) =>
  app.setDeviceState({
    location: {
      ...HOME,
      latitude: HOME.latitude + distanceMeters / METERS_PER_DEGREE,
      accuracyMeters,
    },
  });

const sendRequest = ({ id, type }) =>
  app.runtime.triggers.fireTrigger(id, {
    triggerData: TRIGGER_REGISTRY.get(type).sample,
    causeDetail: 'Request',
  });

/** By type: a config, what raises the event, and the logged detail. */
const EVENT_CASES = {
  schedule: [{ time: '10:01' }, () => app.moveClockTo('2027-01-11T09:01Z'), 'Schedule at 10:01'],
  location: [{ coordinates: HOME, placeName: 'Home' }, () => moveTo(0, 10), 'Arrived at Home'],
  notification: [{ app: 'Chat' }, () => app.postNotification(), 'Notification from Chat: Anna'],
  appOpened: [
    { app: 'Clock' },
    () => app.runAction('openApp', { appIdentifier: 'Clock' }),
    'Clock opened',
  ],
  batteryLevel: [{}, () => app.setBattery({ level: 20 }), 'Battery at 20%'],
  charging: [{}, () => app.setBattery({ powerSource: 'usb' }), 'Charger connected'],
  screenState: [
    { state: 'off' },
    () => app.setDeviceState({ screen: { isOn: false, isLocked: true } }),
    'Screen turned off',
  ],
  unlock: [
    {},
    async () => {
      await app.setDeviceState({ screen: { isOn: true, isLocked: true } });
      await app.setDeviceState({ screen: { isOn: true, isLocked: false } });
    },
    'Phone unlocked',
  ],
  boot: [{}, () => app.restartApp((device) => device.emitEvent('boot', {})), 'The phone started'],
  wifiSsid: [{ ssid: 'Office' }, () => app.setDeviceState({ ssid: 'Office' }), 'Office connected'],
  networkChange: [
    { change: 'mobile' },
    () => app.setDeviceState({ ssid: null }),
    'Network changed: mobile data',
  ],
  bluetooth: [
    { device: 'car' },
    () => app.device.setBluetoothConnected('00:11:22:33:44:55', true),
    'Car connected',
  ],
  headphone: [
    {},
    () => app.setDeviceState({ headphones: { type: 'wired', name: 'Buds' } }),
    'Headphones connected',
  ],
  manualShortcut: [
    {},
    ({ id }) => app.device.emitEvent('shortcut', { triggerId: id, tileNumber: null }),
    'Shortcut tapped',
  ],
  overlayButton: [
    { label: 'Go' },
    () => app.platform.simulatedOverlays.tapControl('Go'),
    'Floating button “Go” tapped',
  ],
  localServer: [{}, sendRequest, 'Request'],
  webhook: [{ name: 'doorbell' }, sendRequest, 'Request'],
};

describe.each(ALL_TRIGGERS.map((definition) => [definition.type, definition]))(
  '%s',
  (type, definition) => {
    test('its event leads to one logged run with its cause and its declared fields', async () => {
      const [config, raiseEvent, causeDetail] = EVENT_CASES[type];
      const trigger = await app.addTrigger(type, config);
      await raiseEvent(trigger);
      const runs = (await app.listRuns()).filter(({ macroId }) => macroId === trigger.macroId);
      expect(runs).toMatchObject([
        { cause: type, causeDetail, triggerId: trigger.id, status: 'ok' },
      ]);
      const { triggerData } = await app.runtime.runRepository.findRun(runs[0].id);
      expect(Object.keys(triggerData).sort()).toEqual(
        Object.keys(getSampleData(definition)).sort(),
      );
    });

    test('its example is valid, has a full summary and does not fire when it is turned on', async () => {
      await app.addTrigger(type, definition.example);
      expect(await app.runtime.triggers.listActiveTriggers(type)).toHaveLength(1);
      expect(formatSentence(describeTrigger({ type, config: definition.example }))).not.toMatch(
        /[…{]/,
      );
      expect(await app.listRuns()).toEqual([]);
    });
  },
);

test('there are 17 types', () => expect(TRIGGER_REGISTRY.size).toBe(17));

describe('notification', () => {
  test('one notification under two ids runs once, and new text under the same id again', async () => {
    await app.addTrigger('notification');
    await app.postNotification({ key: 'a' });
    await app.clock.advanceTime(50);
    await app.postNotification({ key: 'b' });
    expect(await app.listOutcomes()).toEqual(['ok']);
    await app.postNotification({ key: 'b', text: 'Hello?' });
    expect(await app.listOutcomes()).toEqual(['ok', 'ok']);
  });

  test('a notification that the macro posts does not trigger it again', async () => {
    await app.addTrigger('notification', {}, [buildStep('showNotification', { title: 'Seen' })]);
    await app.postNotification();
    expect(await app.listOutcomes()).toEqual(['ok']);
  });

  test('the repost with the reply and its group summary do not trigger it again', async () => {
    await app.addTrigger('notification', {}, [
      buildStep('replyToNotification', {
        replyText: 'Driving',
        target: 'key',
        key: '{{trigger.key}}',
      }),
    ]);
    await app.postNotification();
    await app.postNotification({ title: 'Chat', text: '2 messages', isGroupSummary: true });
    expect(await app.listOutcomes()).toEqual(['ok']);
  });

  test.each([
    ['a later repost of a message does not run', 1, ['ok']],
    ['a later message with the same words runs', 2, ['ok', 'ok']],
  ])('%s', async (_name, contentEpochMs, outcomes) => {
    await app.addTrigger('notification');
    await app.postNotification({ key: 'a', contentEpochMs: 1 });
    await app.clock.advanceTime(60_000);
    await app.postNotification({ key: 'a', contentEpochMs });
    expect(await app.listOutcomes()).toEqual(outcomes);
  });
});

test.each([
  ['atOrAbove', 100, [99, 100, 99, 100, 90, 100], 2],
  ['atOrBelow', 20, [22, 19, 18], 1],
  ['atOrBelow', 79, [79], 1],
  ['atOrBelow', 90, [79, 78], 0],
])('battery %s %d from 80 through %j runs %d times', async (direction, level, levels, runCount) => {
  await app.addTrigger('batteryLevel', { direction, level });
  for (const newLevel of levels) {
    await app.setBattery({ level: newLevel });
  }
  expect(await app.listRuns()).toHaveLength(runCount);
});

test('jitter and an inaccurate fix give one enter, and one exit on the last fix', async () => {
  await app.addTrigger('location', { coordinates: HOME, radiusMeters: 100, placeName: 'Home' });
  await app.addTrigger('location', {
    coordinates: HOME,
    radiusMeters: 100,
    placeName: 'Home',
    transition: 'exit',
  });
  for (const [distanceMeters, accuracyMeters] of [
    [95, 30],
    [105, 30],
    [96, 30],
    [108, 30],
    [400, 1500],
  ]) {
    await moveTo(distanceMeters, accuracyMeters);
  }
  expect(await app.listRuns()).toMatchObject([{ causeDetail: 'Arrived at Home' }]);
  await moveTo(300, 10);
  expect(await app.listRuns()).toMatchObject([{}, { causeDetail: 'Left Home' }]);
});

describe('Wi-Fi', () => {
  test('a failed connection attempt is no disconnection', async () => {
    await app.setDeviceState({ ssid: null });
    await app.addTrigger('wifiSsid', { change: 'disconnected' });
    await app.addTrigger('wifiSsid', { change: 'connected', ssid: 'Home' });
    const disconnected = app.device.getStates().network;
    const connecting = { ...disconnected, type: 'none', isOnline: false };
    [connecting, disconnected].forEach((state) => app.device.emitEvent('network', state));
    await app.setDeviceState({ ssid: 'Home' });
    expect(await app.listRuns()).toMatchObject([{ causeDetail: 'Home connected' }]);
  });

  test('turning location off, which hides the name, is no disconnection', async () => {
    await app.addTrigger('wifiSsid', { change: 'disconnected', ssid: 'Home' });
    app.device.setSwitch('location', false);
    expect(await app.listRuns()).toEqual([]);
  });
});

test('a tile fires only the trigger that chose it', async () => {
  await app.addTrigger('manualShortcut', { tile: '1' });
  const { id } = await app.addTrigger('manualShortcut', { tile: '2' });
  app.device.emitEvent('shortcut', { triggerId: null, tileNumber: 2 });
  expect(await app.listRuns()).toMatchObject([{ triggerId: id }]);
});
