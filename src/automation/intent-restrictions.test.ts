import { createTestRuntime } from '../../test/support/test-runtime';

const SEND = 'android.intent.action.SEND';
const OWN_APP = { appIdentifier: 'com.tapwren' };
const buildStreamParams = (value) => ({
  action: SEND,
  extras: [{ name: 'android.intent.extra.STREAM', type: 'uri', value }],
});

let app;
const listIntents = () => app.platform.simulatedPhone.state.getState().intents;

beforeAll(async () => {
  app = await createTestRuntime();
});
beforeEach(() => app.platform.simulatedPhone.reset());

test.each([
  ['a receiver', 'sendBroadcast', { ...OWN_APP, className: '.device.NotificationTapReceiver' }],
  ['any receiver', 'sendBroadcast', { ...OWN_APP, action: 'com.example.REFRESH' }],
  [
    'a service',
    'sendIntent',
    { ...OWN_APP, target: 'service', className: '.media.CaptureService' },
  ],
  ['a private activity', 'sendIntent', { ...OWN_APP, className: '.triggers.ShortcutActivity' }],
  ['the provider as data', 'sendIntent', { action: SEND, data: 'content://com.tapwren.files/a' }],
  ['the provider as an extra', 'sendIntent', buildStreamParams('content://com.tapwren.files/a')],
  ['the provider of a user', 'sendIntent', buildStreamParams('content://0@com.tapwren.files/a')],
  ['the encoded provider', 'sendIntent', buildStreamParams('CONTENT://%63om.tapwren%2Efiles/a')],
])('an intent for %s of the app itself is not sent', async (_name, actionType, params) => {
  await expect(app.runAction(actionType, params)).rejects.toThrow('private parts of Tapwren');

  expect(listIntents()).toEqual([]);
});

test.each([
  ['the main activity', { ...OWN_APP, className: '.MainActivity' }],
  [
    'a link of the app',
    { ...OWN_APP, action: 'android.intent.action.VIEW', data: 'tapwren://logs' },
  ],
  ["another app's service", { target: 'service', appIdentifier: 'com.example.a', className: '.B' }],
  ["another app's provider", buildStreamParams('content://media/com.tapwren.png')],
])('an intent for %s is sent', async (_name, params) => {
  await app.runAction('sendIntent', params);

  expect(listIntents()).toHaveLength(1);
});
