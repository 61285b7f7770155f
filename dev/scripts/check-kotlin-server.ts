/** Checks the PIN through the compiled Kotlin transport and the real router. Run `npm run test:kotlin` first. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { serveMacroFile } from '../runner/commands/start-server';
import { createKotlinHttpServer } from '../stand-ins/server/kotlin-http-server';
import { findFreePort } from '../stand-ins/server/node-http-server';

const MACRO_FILE = path.join(__dirname, '../../test/fixtures/server.automator.json');
const PIN = '246810';

async function checkKotlinServer(): Promise<void> {
  const { runtime, url } = await serveMacroFile(MACRO_FILE, {
    port: await findFreePort(),
    pin: PIN,
    httpServer: createKotlinHttpServer(),
  });
  const runMacro = (headers: Record<string, string>): Promise<Response> =>
    fetch(`${url}/api/macros/Greet/run?wait=10`, {
      method: 'POST',
      headers,
      body: '{"name":"Оля"}',
    });
  const listRunStatuses = async (): Promise<string[]> =>
    (await runtime.runRepository.listRuns({ limit: 10 })).map(({ status }) => status);

  assert.equal((await runMacro({})).status, 401);
  assert.deepEqual(await listRunStatuses(), []);
  const response = await runMacro({ 'X-Tapwren-Pin': PIN });
  assert.equal(response.status, 200);
  assert.equal(((await response.json()) as { result: string }).result, 'Hello, Оля');
  assert.deepEqual(await listRunStatuses(), ['ok']);
  await runtime.server.localServer.updateConfig({ isEnabled: false });
  console.log('Kotlin transport: 401 and no run without the PIN, one ok run with it.');
}

void checkKotlinServer().then(() => process.exit());
