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

test('Home Assistant reads the state of an entity', async () => {
  const body = {
    entity_id: 'sensor.garden',
    state: '7.5',
    attributes: { unit_of_measurement: '°C' },
    last_changed: '2027-01-08T06:15:00+00:00',
    last_updated: '2027-01-08T06:20:00+00:00',
  };
  const { request, output } = await callOperation('homeAssistant.getState', {
    params: { entityId: 'sensor.garden' },
    responses: [{ body }],
  });
  expect(request).toMatchObject({
    method: 'GET',
    url: 'https://server.example/api/states/sensor.garden',
  });
  expect(output).toEqual({
    state: '7.5',
    attributes: { unit_of_measurement: '°C' },
    changedAt: '2027-01-08T06:15:00+00:00',
  });
});

test('IFTTT takes the event and the key in the path, and numbered values', async () => {
  const { request } = await callOperation('ifttt.triggerEvent', {
    credentials: { apiKey: 'maker-key' },
    params: { name: 'door_opened', value: 'front', thirdValue: 'night' },
    responses: [{ body: 'Fired' }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://maker.ifttt.com/trigger/door_opened/with/key/maker-key',
  });
  expect(request.body).toEqual({ value1: 'front', value3: 'night' });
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

test('Philips Hue lists each room with the id of its grouped_light service', async () => {
  const services = [
    { rid: 'motion-1', rtype: 'grouped_motion' },
    { rid: 'lights-1', rtype: 'grouped_light' },
  ];
  const { request, output } = await callOperation('philipsHue.listGroups', {
    responses: [
      { body: { errors: [], data: [{ id: 'room-1', metadata: { name: 'Hall' }, services }] } },
    ],
  });
  expect(request.url).toBe('https://device.example/clip/v2/resource/room');
  expect(output).toEqual([{ id: 'lights-1', name: 'Hall' }]);
});

test('Philips Hue fails with the description of an error in status 207', async () => {
  const body = { errors: [{ description: 'light is unreachable' }], data: [] };
  await expect(
    callOperation('philipsHue.setLightState', { responses: [{ status: 207, body }] }),
  ).rejects.toThrow('light is unreachable');
});

test('Shelly sets a switch through JSON-RPC with the required src', async () => {
  const { request } = await callOperation('shelly.setState', { params: { isOn: true } });
  expect(request.body).toMatchObject({
    src: 'tapwren',
    method: 'Switch.Set',
    params: { id: 0, on: true },
  });
});

test('LIFX succeeds when one of the selected lights is offline', async () => {
  const body = { results: [{ status: 'offline' }, { status: 'ok' }] };
  await expect(
    callOperation('lifx.setLightState', { responses: [{ status: 207, body }] }),
  ).resolves.toBeDefined();
});

test('LIFX fails when none of the selected lights answers', async () => {
  const body = { results: [{ status: 'offline' }, { status: 'timed_out' }] };
  await expect(
    callOperation('lifx.setLightState', { responses: [{ status: 207, body }] }),
  ).rejects.toThrow('offline');
});

test('Govee addresses a capability by its type and instance', async () => {
  const { request } = await callOperation('govee.setBrightness', {
    params: { deviceId: '0A:1B', model: 'H6008', brightness: 30 },
  });
  expect(request.body.payload).toEqual({
    sku: 'H6008',
    device: '0A:1B',
    capability: { type: 'devices.capabilities.range', instance: 'brightness', value: 30 },
  });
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

test('SmartThings fails when a command has the status FAILED', async () => {
  const body = { results: [{ id: 'c1', status: 'FAILED' }] };
  await expect(callOperation('smartThings.sendCommand', { responses: [{ body }] })).rejects.toThrow(
    'FAILED',
  );
});

test('SmartThings follows the link to the next page of scenes', async () => {
  const _links = { next: { href: 'https://api.smartthings.com/v1/scenes?page=1' } };
  const { output } = await callOperation('smartThings.listScenes', {
    responses: [
      { body: { items: [{ sceneId: 's1', sceneName: 'Morning' }], _links } },
      { body: { items: [{ sceneId: 's2', sceneName: 'Evening' }], _links: {} } },
    ],
  });
  expect(output.map(({ name }) => name)).toEqual(['Morning', 'Evening']);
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

test('WLED omits the empty preset 0 that the firmware always stores', async () => {
  const { output } = await callOperation('wled.listScenes', {
    responses: [{ body: { 0: {}, 3: { n: 'Reading', on: true } } }],
  });
  expect(output).toEqual([{ id: '3', name: 'Reading' }]);
});

test('Sensibo fails on a state change whose status is not Success', async () => {
  const responses = [{ body: { result: { status: 'Failed', failureReason: 'PodNotConnected' } } }];
  await expect(callOperation('sensibo.setDeviceState', { responses })).rejects.toThrow(
    'PodNotConnected',
  );
});
