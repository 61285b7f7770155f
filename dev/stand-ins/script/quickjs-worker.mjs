import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parentPort } from 'node:worker_threads';
import { newQuickJSWASMModule, newVariant, RELEASE_SYNC } from 'quickjs-emscripten';
import { createPrinter } from './worker-output.mjs';

const RUNNER_PATH = 'android/core/src/main/resources/com/tapwren/core/script/javascript-runner.js';
const runnerSource = readFileSync(path.join(import.meta.dirname, '../../..', RUNNER_PATH), 'utf8');
/** From 16 MB to 256 MB, in pages of 64 KB. */
const MEMORY_PAGES = { initial: 256, maximum: 4096 };

function describeFailure(error) {
  const message = error?.message === undefined ? String(error) : `${error.name}: ${error.message}`;
  // QuickJS throws null when it cannot allocate the error.
  if (error === null || message.includes('out of memory')) {
    return { status: 'outOfMemory' };
  }
  const line = Number(/script\.js:(\d+)/.exec(error?.stack)?.[1]);
  return { status: 'finished', responseJson: JSON.stringify({ error: { message, line } }) };
}

// Each script has a WebAssembly instance of its own, so no handle needs to be disposed.
async function runScript({ source, variablesJson }) {
  const wasmMemory = new WebAssembly.Memory(MEMORY_PAGES);
  const context = (
    await newQuickJSWASMModule(newVariant(RELEASE_SYNC, { wasmMemory }))
  ).newContext();
  context.runtime.setMaxStackSize(256 * 1024);
  const printText = createPrinter();
  const encodeResponse = context
    .callFunction(
      context.evalCode(runnerSource, 'runner.js').unwrap(),
      context.undefined,
      context.newString(variablesJson),
      context.newFunction('printText', (text) => printText(context.getString(text))),
    )
    .unwrap();
  const evaluation = context.evalCode(`(function () {${source}\n})()`, 'script.js');
  const { error, value } = evaluation.error
    ? evaluation
    : context.callFunction(encodeResponse, context.undefined, evaluation.value);
  return error
    ? describeFailure(context.dump(error))
    : { status: 'finished', responseJson: context.getString(value) };
}

parentPort.on('message', async (job) => parentPort.postMessage({ result: await runScript(job) }));
parentPort.postMessage('ready');
