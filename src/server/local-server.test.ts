import { once } from 'node:events';
import { get } from 'node:http';
import { VirtualClock } from '../../dev/stand-ins/core/clocks';
import { startLoopbackServer } from '../../test/support/loopback-server';
import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { startTestServer, TEST_PIN } from '../../test/support/test-server';
import { MASK } from '../engine/redactor';
import { createRuntime } from '../runtime/create-runtime';
import { PinGuard } from './pin-guard';

const returnValue = (value) => [buildStep('returnValue', { value })];
const LONG_WAIT = [buildStep('waitForDuration', { durationSeconds: 600 })];

describe('with the server on', () => {
  let server;

  beforeEach(async () => {
    server = await startTestServer();
  });

  afterEach(() => server.runtime.runs.stopAllRuns());

  const listRuns = () => server.runtime.runRepository.listRuns({ limit: 10 });
  const getStatus = () => server.localServer.state.getState().status;
  const runMacro = ({ id }, query = '', options = {}) =>
    server.sendRequest('POST', `/api/macros/${id}/run${query}`, options);

  test.each([
    ['no', null],
    ['a wrong', '000000'],
  ])(
    'acceptance check 10: a run request with %s PIN returns 401 and nothing runs',
    async (_kind, pin) => {
      const { status } = await runMacro(await server.exposeMacro(returnValue(1)), '?wait=5', {
        pin,
      });
      expect(status).toBe(401);
      expect(await listRuns()).toEqual([]);
    },
  );

  test('acceptance check 10: a run request with the PIN runs the macro', async () => {
    const { status } = await runMacro(await server.exposeMacro(returnValue(1)), '?wait=5');
    expect(status).toBe(200);
    expect(await listRuns()).toMatchObject([{ status: 'ok', cause: 'localServer' }]);
  });

  test('inputs become variables and stay text', async () => {
    const macro = await server.exposeMacro(returnValue('Hi {{name}}'));
    const { body } = await runMacro(macro, '?wait=5', { body: '{"name":"{{secret.pin}} Оля"}' });
    expect(body.result).toBe('Hi {{secret.pin}} Оля');
  });

  test.each([
    ['', '{"a":1,}'],
    ['', '[1]'],
    ['', '{"not a name":1}'],
    ['', `{"a":${'['.repeat(500)}${']'.repeat(500)}}`],
    ['?wait=61', ''],
    ['?wait=soon', ''],
  ])('invalid request %# returns 400', async (query, body) => {
    expect((await runMacro(await server.exposeMacro([]), query, { body })).status).toBe(400);
  });

  test('a body over 1 MB returns 413', async () => {
    const { status } = await runMacro(await server.exposeMacro([]), '', {
      body: 'a'.repeat(2 ** 20 + 1),
    });
    expect(status).toBe(413);
  });

  test('only enabled macros with a server trigger are listed', async () => {
    await server.exposeMacro([], 'Remote');
    await server.exposeMacro([], 'Hook', 'ring');
    await server.saveMacro([], 'Private');
    await server.runtime.macroRepository.setEnabled(
      (await server.exposeMacro([], 'Off')).id,
      false,
    );
    expect((await server.sendRequest('GET', '/api/macros')).body.macros).toMatchObject([
      { name: 'Hook', canRun: false, webhooks: ['ring'] },
      { name: 'Remote', canRun: true, webhooks: [] },
    ]);
  });

  test('a macro without the trigger cannot be run', async () => {
    expect((await runMacro(await server.saveMacro([]))).status).toBe(404);
  });

  test('a run that outlasts the wait returns 202', async () => {
    const response = await runMacro(await server.exposeMacro(LONG_WAIT), '?wait=0.1');
    expect(response).toMatchObject({ status: 202, body: { status: 'running', endedAt: null } });
  });

  test('a run can be stopped', async () => {
    const { body } = await runMacro(await server.exposeMacro(LONG_WAIT));
    await server.sendRequest('POST', `/api/runs/${body.id}/stop`);
    expect((await server.sendRequest('GET', `/api/runs/${body.id}`)).body.status).toBe('stopped');
  });

  test('a run started on the phone is not visible', async () => {
    const { runId } = server.runtime.runs.startRun({ macro: await server.exposeMacro(LONG_WAIT) });
    expect((await server.sendRequest('GET', `/api/runs/${runId}`)).status).toBe(404);
  });

  test('a full queue returns 429', async () => {
    const macro = await server.exposeMacro(LONG_WAIT);
    const responses = await Promise.all(Array.from({ length: 7 }, () => runMacro(macro)));
    expect(responses.map(({ status }) => status).sort()).toEqual([
      202, 202, 202, 202, 202, 202, 429,
    ]);
  });

  test('paused triggers return 409', async () => {
    await server.runtime.settings.updateSettings({ areTriggersPaused: true });
    expect((await runMacro(await server.exposeMacro([]))).status).toBe(409);
  });

  test('a foreign Origin is refused', async () => {
    const headers = { Origin: 'https://example.com' };
    expect((await server.sendRequest('GET', '/api/macros', { headers })).status).toBe(403);
  });

  test('a foreign Host is refused', async () => {
    const [response] = await once(
      get(server.url, { headers: { Host: `example.com:${server.port}` } }),
      'response',
    );
    expect(response.statusCode).toBe(403);
  });

  test('five wrong PINs lock out the right one too', async () => {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await server.sendRequest('GET', '/api/macros', { pin: '000000' });
    }
    const { status, headers } = await server.sendRequest('GET', '/api/macros');
    expect([status, headers.get('retry-after')]).toEqual([429, '30']);
  });

  test('a changed PIN applies at once', async () => {
    await server.localServer.setPin('135790');
    expect((await server.sendRequest('GET', '/api/macros')).status).toBe(401);
  });

  test('repeated refusals share an entry of the recent requests', async () => {
    await server.sendRequest('GET', '/api/macros', { pin: null });
    await server.sendRequest('GET', '/api/macros', { pin: null });
    expect(server.localServer.state.getState().requests).toMatchObject([
      { text: 'Refused: no PIN', repeatCount: 2 },
    ]);
  });

  describe('a webhook', () => {
    const respondWith = (params) =>
      server.exposeMacro([buildStep('respondToWebhook', params), ...LONG_WAIT], 'Hook', 'ring');
    const callWebhook = (options = {}) => server.sendRequest('POST', '/api/webhooks/ring', options);

    test.each([
      ['application/json', '{"id":12345678901234567890}', { id: '12345678901234567890' }],
      ['application/x-www-form-urlencoded', 'a=1+2&b=x&b=y', { a: '1 2', b: ['x', 'y'] }],
      ['text/plain', '{"a":1}', '{"a":1}'],
    ])('parses %s', async (mediaType, body, expectedValue) => {
      await respondWith({ bodyType: 'json', body: '{"echo": {{trigger.body}} }' });
      expect((await callWebhook({ headers: { 'Content-Type': mediaType }, body })).body).toEqual({
        echo: expectedValue,
      });
    });

    test('gives the macro the credentials of the caller', async () => {
      await respondWith({
        bodyType: 'json',
        body: '{"size": {{length(trigger.headers.authorization)}} }',
      });
      const { body } = await callWebhook({ headers: { Authorization: 'Bearer hunter2' } });
      expect(body).toEqual({ size: 14 });
    });

    test('stores the credentials of the caller masked', async () => {
      await respondWith({});
      await callWebhook({ headers: { Authorization: 'Bearer hunter2' } });
      const [{ id }] = await listRuns();
      const { triggerData } = await server.runtime.runRepository.findRun(id);
      expect(triggerData.headers.authorization).toBe(MASK);
    });

    test('is answered with the status and headers of the step', async () => {
      await respondWith({ statusCode: 201, headers: { 'X-Door': 'front' } });
      const { status, headers } = await callWebhook();
      expect([status, headers.get('x-door')]).toEqual([201, 'front']);
    });

    test('does not give the PIN to the macro', async () => {
      await respondWith({ body: '{{trigger}}' });
      const { body } = await callWebhook();
      expect(body).toContain('remoteAddress');
      expect(body).not.toContain(TEST_PIN);
    });

    test('returns 202 at once when no step responds', async () => {
      await server.exposeMacro(LONG_WAIT, 'Hook', 'ring');
      expect((await callWebhook()).status).toBe(202);
    });

    test('returns 500 when the macro fails before it responds', async () => {
      await respondWith({ headers: { 'X-Name': '{{trigger.body}}' } });
      expect(await callWebhook({ body: 'a\r\nSet-Cookie: b' })).toMatchObject({
        status: 500,
        body: { status: 'failed' },
      });
    });
  });

  test('a busy port is reported', async () => {
    const { server: otherServer } = await startLoopbackServer();
    await server.localServer.updateConfig({ port: otherServer.address().port });
    expect(getStatus().type).toBe('portInUse');
  });

  test('the server follows Wi-Fi', async () => {
    const setSsid = (ssid) => {
      server.platform.simulatedDevice.state.setState({ ssid });
      return new Promise((resolve) =>
        server.localServer.state.subscribe(({ status }) => resolve(status.type)),
      );
    };
    expect([await setSsid(null), await setSsid('Home')]).toEqual(['noNetwork', 'listening']);
  });

  test('the server starts again with the app', async () => {
    const restartedRuntime = await createRuntime(server.platform);
    expect(restartedRuntime.server.localServer.state.getState().status).toEqual({
      type: 'listening',
      url: server.url,
    });
  });

  test('setServerEnabled closes the port', async () => {
    await server.runAction('setServerEnabled', { state: 'toggle' });
    await expect(fetch(server.url)).rejects.toThrow();
  });

  test('setServerEnabled fails on a busy port', async () => {
    const { server: otherServer } = await startLoopbackServer();
    await server.localServer.updateConfig({ isEnabled: false, port: otherServer.address().port });
    await expect(server.runAction('setServerEnabled')).rejects.toThrow('Another app is using port');
  });
});

test('a fresh install has the server off', async () => {
  const { runtime } = await createTestRuntime();
  expect(runtime.server.localServer.state.getState().status.type).toBe('off');
});

test('each install has its own PIN', async () => {
  const installs = await Promise.all([
    createTestRuntime(),
    createTestRuntime(),
    createTestRuntime(),
  ]);
  const pins = await Promise.all(
    installs.map(({ runtime }) => runtime.server.localServer.getPin()),
  );
  expect(new Set(pins).size).toBeGreaterThan(1);
});

test('respondToWebhook returns false when no request waits', async () => {
  expect(await (await createTestRuntime()).runAction('respondToWebhook')).toBe(false);
});

describe('the lockout', () => {
  function failFromManyClients(guard) {
    for (let clientIndex = 0; clientIndex < 20; clientIndex++) {
      guard.checkPin(`client ${clientIndex}`, '000000');
    }
  }

  test('covers new clients after 20 failures in total', () => {
    const guard = new PinGuard(TEST_PIN, new VirtualClock());
    failFromManyClients(guard);
    expect(guard.checkPin('new client', TEST_PIN).status).toBe('lockedOut');
  });

  test('spares a client that has sent the right PIN', () => {
    const guard = new PinGuard(TEST_PIN, new VirtualClock());
    guard.checkPin('owner', TEST_PIN);
    failFromManyClients(guard);
    expect(guard.checkPin('owner', TEST_PIN).status).toBe('accepted');
  });

  test('allows under 1,000 guesses in 30 days from changing addresses', () => {
    let elapsedMs = 0;
    let guessCount = 0;
    const guard = new PinGuard(TEST_PIN, { getElapsedMs: () => elapsedMs });
    while (elapsedMs < 30 * 24 * 3_600_000 && guessCount < 1_000) {
      const { remainingMs = 0 } = guard.checkPin(`client ${guessCount}`, '000000');
      elapsedMs += remainingMs;
      guessCount += remainingMs === 0 ? 1 : 0;
    }
    expect(guessCount).toBeLessThan(1_000);
  });
});
