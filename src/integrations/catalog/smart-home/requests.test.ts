import { callOperation } from '../../../../test/support/connector-harness';

test('Home Assistant calls a service by its domain and name', async () => {
  const { request } = await callOperation('homeAssistant.runAction', {
    credentials: { serverUrl: 'https://home.example', token: 'abc' },
    params: { action: 'light.turn_on', entityId: 'light.kitchen', fields: { brightness_pct: 40 } },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://home.example/api/services/light/turn_on',
    headers: { authorization: 'Bearer abc' },
    body: { entity_id: 'light.kitchen', brightness_pct: 40 },
  });
});

test('Philips Hue turns a light off without dimming it', async () => {
  const { request } = await callOperation('philipsHue.setLightState', {
    credentials: { host: 'hue.example', apiKey: 'key' },
    params: { deviceId: '3f2a', isOn: false },
  });
  expect(request).toMatchObject({
    method: 'PUT',
    url: 'https://hue.example/clip/v2/resource/light/3f2a',
    headers: { 'hue-application-key': 'key' },
  });
  expect(request.body).toEqual({ on: { on: false } });
});

test('Shelly sets a switch through JSON-RPC', async () => {
  const { request } = await callOperation('shelly.setState', { params: { isOn: true } });
  expect(request.body).toMatchObject({ method: 'Switch.Set', params: { id: 0, on: true } });
});

test('Nuki does not repeat a lock action after a server error', async () => {
  await expect(
    callOperation('nukiBridge.runAction', {
      responses: [{ status: 503 }, { body: { success: true } }],
    }),
  ).rejects.toThrow('503');
});

test('SmartThings sends a list of commands to the main component', async () => {
  const { request } = await callOperation('smartThings.sendCommand', {
    params: { deviceId: 'd1', command: 'on' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.smartthings.com/v1/devices/d1/commands',
  });
  expect(request.body).toEqual({
    commands: [{ component: 'main', capability: 'switch', command: 'on' }],
  });
});

test('Sensibo receives the current state with a new temperature', async () => {
  const acState = { on: true, mode: 'cool', fanLevel: 'auto', targetTemperature: 25 };
  const { request } = await callOperation('sensibo.setTemperature', {
    params: { deviceId: 'aB3dE', temperature: 22 },
    responses: [{ body: { result: { acState } } }],
  });
  expect(request).toMatchObject({
    method: 'PATCH',
    url: 'https://home.sensibo.com/api/v2/pods/aB3dE/acStates/targetTemperature',
    body: { newValue: 22, currentAcState: acState },
  });
});
