import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTriggerRuntime } from '../../test/support/trigger-runtime';
import { validateParams } from '../engine/step-validation';
import { triggerTemplates } from './categories/trigger-templates';
import { buildTemplateDraft, saveTemplateDraft } from './template-macro';

let app;

beforeEach(async () => {
  app = await createTriggerRuntime();
});

const getDeviceState = () => app.device.state.getState();
const listNotificationTitles = () => getDeviceState().macroNotifications.map(({ title }) => title);

async function createMacro(templateId, values = {}) {
  const template = triggerTemplates.find(({ id }) => id === templateId);
  expect(validateParams(template.inputs, values)).toEqual({});
  await saveTemplateDraft(app.runtime, buildTemplateDraft(template, values), true);
  await app.waitUntilIdle();
}

test('quietAtNight turns Do Not Disturb on in the evening and off in the morning', async () => {
  await createMacro('quietAtNight');
  await app.moveClockTo('2027-01-11T21:00Z');
  expect(getDeviceState().doNotDisturbMode).toBe('priority');
  await app.moveClockTo('2027-01-12T06:00Z');
  expect(getDeviceState().doNotDisturbMode).toBe('off');
});

test('dailyReminder shows its text at its time', async () => {
  await createMacro('dailyReminder', { message: 'Vitamins' });
  await app.moveClockTo('2027-01-12T07:00Z');
  expect(listNotificationTitles()).toEqual(['Vitamins']);
});

test('carBluetooth opens the app when the car connects', async () => {
  await createMacro('carBluetooth', { device: 'Car', appIdentifier: 'Clock' });
  app.device.setBluetoothConnected('00:11:22:33:44:55', true);
  await app.waitUntilIdle();
  expect(app.platform.simulatedPhone.state.getState().packageName).toMatch(/clock/);
});

test('lowBattery dims the screen and says so', async () => {
  await createMacro('lowBattery');
  await app.setBattery({ level: 19 });
  expect(Number(getDeviceState().settings['system.screen_brightness'])).toBeLessThan(128);
  expect(listNotificationTitles()).toEqual(['Battery at 19%. The screen is dimmed.']);
});

test('chargeLimitAlert tells when the level is reached', async () => {
  await createMacro('chargeLimitAlert', { level: 90 });
  await app.setBattery({ level: 90, powerSource: 'ac' });
  expect(listNotificationTitles()).toEqual(['Charged to 90%. You can unplug now.']);
});

test('autoReply answers each sender once', async () => {
  await createMacro('autoReply', { app: 'Chat', replyText: 'Driving' });
  for (const [index, title] of ['Anna', 'Anna', 'Ben'].entries()) {
    await app.postNotification({ title, text: String(index) });
  }
  expect(getDeviceState().history).toEqual(['Reply: Driving', 'Reply: Driving']);
});

test('bankNotificationsToCsv adds a row for a payment', async () => {
  await createMacro('bankNotificationsToCsv', { app: 'Bank' });
  await app.postNotification({ appName: 'Bank', title: 'Card payment', text: '12,50 € at Café' });
  expect(readFileSync(path.join(app.filesDirectory, 'payments.csv'), 'utf8')).toContain(
    '2027-01-11T10:00:00+01:00,Card payment,"12,50 € at Café"',
  );
});

test('placeReminder shows its text on arrival', async () => {
  const coordinates = { latitude: 48, longitude: 11 };
  await createMacro('placeReminder', { message: 'Buy milk', coordinates });
  await app.setDeviceState({ location: { ...coordinates, accuracyMeters: 10 } });
  expect(listNotificationTitles()).toEqual(['Buy milk']);
});

test('vibrateAtWork follows the network', async () => {
  await createMacro('vibrateAtWork', { ssid: 'Office' });
  await app.setDeviceState({ ssid: 'Office' });
  expect(getDeviceState().ringerMode).toBe('vibrate');
  await app.setDeviceState({ ssid: null });
  expect(getDeviceState().ringerMode).toBe('normal');
});
