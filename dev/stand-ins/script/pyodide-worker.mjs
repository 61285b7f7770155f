import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parentPort } from 'node:worker_threads';
import { loadPyodide } from 'pyodide';
import { createPrinter } from './worker-output.mjs';

const RUNNER_PATH = 'android/app/src/main/python/tapwren_runner.py';
const MOUNT_PATH = '/files';

const pyodide = await loadPyodide();
pyodide.runPython(readFileSync(path.join(import.meta.dirname, '../../..', RUNNER_PATH), 'utf8'));

function runScript({ source, variablesJson, filesDirectory }) {
  mkdirSync(filesDirectory, { recursive: true });
  pyodide.mountNodeFS(MOUNT_PATH, filesDirectory);
  const output = { appendText: createPrinter() };
  const responseJson = pyodide.globals.get('run_script')(source, variablesJson, MOUNT_PATH, output);
  pyodide.FS.chdir('/');
  pyodide.FS.unmount(MOUNT_PATH);
  return responseJson ? { status: 'finished', responseJson } : { status: 'outOfMemory' };
}

// The interpreter takes seconds to start, so it is kept, with its imported modules, while it is sound.
parentPort.on('message', (job) => {
  try {
    const result = runScript(job);
    parentPort.postMessage({ result, isReusable: result.status === 'finished' });
  } catch {
    parentPort.postMessage({ result: { status: 'crashed' }, isReusable: false });
  }
});
parentPort.postMessage('ready');
