import { PlatformError } from '../../../src/platform/platform-error';
import { RpcPeer } from './rpc-peer';
import { callServiceMethod, createServiceProxy } from './service-proxy';

function connectService(service) {
  const client = new RpcPeer((text) => queueMicrotask(() => server.receiveText(text)));
  const server = new RpcPeer(
    (text) => queueMicrotask(() => client.receiveText(text)),
    (path, args) => callServiceMethod({ service }, path, args),
  );
  return { client, proxy: createServiceProxy(client).service };
}

test('arguments and results keep bytes, undefined and infinite numbers', async () => {
  const value = { bytes: Uint8Array.of(0, 255), items: [undefined, null, Infinity, ['bytes']] };
  const { proxy } = connectService({ echoValue: async (input) => input });
  expect(await proxy.echoValue(value)).toEqual(value);
});

test('an error keeps its code', async () => {
  const { proxy } = connectService({
    readFile: () => Promise.reject(new PlatformError('NOT_FOUND', 'No file.')),
  });
  await expect(proxy.readFile()).rejects.toMatchObject({ code: 'NOT_FOUND', message: 'No file.' });
});

test('a callback nested in an argument runs on the caller and returns its result', async () => {
  const { proxy } = connectService({ runScript: ({ hooks }) => hooks.doubleNumber(21) });
  expect(await proxy.runScript({ hooks: { doubleNumber: (value) => value * 2 } })).toBe(42);
});

test('aborting a signal aborts its copy on the host', async () => {
  const { proxy } = connectService({
    waitForAbort: (signal) =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve(signal.reason))),
  });
  const controller = new AbortController();
  const reason = proxy.waitForAbort(controller.signal);
  controller.abort('stopped');
  expect(await reason).toBe('stopped');
});

test('a subscription can be ended at once', async () => {
  const unsubscribe = jest.fn();
  const { proxy } = connectService({ subscribeToChanges: () => unsubscribe });
  proxy.subscribeToChanges(() => {})();
  await new Promise(setImmediate);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('closing the peer rejects a pending call', async () => {
  const { client, proxy } = connectService({ waitForever: () => new Promise(() => {}) });
  const result = proxy.waitForever();
  client.close(new Error('Closed.'));
  await expect(result).rejects.toThrow('Closed.');
});
