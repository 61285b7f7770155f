import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { findFreePort } from '../stand-ins/server/node-http-server';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
/** A block of docs/server.md that starts with curl, and the text block that follows it. */
const EXAMPLE_PATTERN = /```sh\n(curl [^`]+)```\n\n```text\n([^`]+)```/g;
const examples = [
  ...readFileSync(path.join(PROJECT_DIRECTORY, 'docs/server.md'), 'utf8').matchAll(EXAMPLE_PATTERN),
].map(([, command, output]) => [command.trim(), output.trim()]);

let runner;
let variables;

beforeAll(async () => {
  const port = String(await findFreePort());
  runner = spawn(
    process.execPath,
    [
      'dev/runner/launch.mjs',
      'start-server',
      path.join(PROJECT_DIRECTORY, 'test/fixtures/server.automator.json'),
      '--port',
      port,
      '--pin',
      '246810',
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const [line] = await once(createInterface(runner.stdout), 'line');
  const { url } = JSON.parse(line);
  const response = await fetch(`${url}/api/macros/Timer/run`, {
    method: 'POST',
    headers: { 'X-Tapwren-Pin': '246810' },
  });
  variables = { URL: url, PIN: '246810', RUN_ID: (await response.json()).id };
}, 60_000);

afterAll(() => runner.kill());

test.each(examples)('%s prints what docs/server.md shows', (command, expectedOutput) => {
  const output = execFileSync('sh', ['-c', command], {
    env: { PATH: process.env.PATH, ...variables },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  // An ellipsis in the page stands for any text.
  const parts = expectedOutput.split('…').map((part) => part.replace(/\W/g, '\\$&'));
  expect(output.trim()).toMatch(new RegExp(`^${parts.join('.*')}$`));
});
