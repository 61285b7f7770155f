import { systemClock } from '../../dev/stand-ins/core/clocks';
import { findFreePort } from '../../dev/stand-ins/server/node-http-server';
import { createTestRuntime } from './test-runtime';

export const TEST_PIN = '246810';

const localServers = new Set();
afterEach(async () => {
  await Promise.all([...localServers].map((server) => server.updateConfig({ isEnabled: false })));
  localServers.clear();
});

/** A fresh install whose server listens on a free loopback port until the test ends. */
export async function startTestServer() {
  const testRuntime = await createTestRuntime({ clock: systemClock });
  const { runtime } = testRuntime;
  const { localServer } = runtime.server;
  const port = await findFreePort();
  await localServer.setPin(TEST_PIN);
  await localServer.updateConfig({ isEnabled: true, port });
  localServers.add(localServer);
  const url = `http://127.0.0.1:${port}`;

  /** Saves a macro with a webhook trigger of webhookName, or else with a local-server trigger. */
  async function exposeMacro(outlines, name = undefined, webhookName = undefined) {
    const macro = await testRuntime.saveMacro(outlines, name);
    await runtime.triggerRepository.saveTrigger({
      id: runtime.createId(),
      macroId: macro.id,
      type: webhookName ? 'webhook' : 'localServer',
      config: webhookName ? { name: webhookName } : {},
      enabled: true,
      lastFiredAt: null,
    });
    return macro;
  }

  /** Sends the right PIN unless pin is given. A JSON response body is parsed. */
  async function sendRequest(
    method,
    path,
    { pin = TEST_PIN, headers = {}, body = undefined } = {},
  ) {
    const response = await fetch(url + path, {
      method,
      headers: { ...(pin && { 'X-Tapwren-Pin': pin }), ...headers },
      body,
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  return { ...testRuntime, localServer, port, url, exposeMacro, sendRequest };
}
