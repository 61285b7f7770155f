import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { WebSocketServer } from 'ws';
import { createTestRuntime } from '../../../test/support/test-runtime';

const host = '127.0.0.1';
const servers = [];
let runAction;
beforeAll(async () => {
  ({ runAction } = await createTestRuntime());
});
afterAll(() => servers.forEach((server) => server.close()));

async function waitForPort(server) {
  servers.push(server);
  await once(server, 'listening');
  return server.address().port;
}

const startTcpEcho = () =>
  waitForPort(
    createServer((socket) => socket.on('data', (chunk) => socket.end(chunk))).listen(0, host),
  );

async function findClosedPort() {
  const port = await startTcpEcho();
  await once(servers.pop().close(), 'close');
  return port;
}

test('resolveHostname lists addresses', async () => {
  expect(await runAction('resolveHostname', { host: 'localhost' })).toContain(host);
});

test('pingHost is false while the phone is offline', async () => {
  const offline = await createTestRuntime();
  offline.environment.conditions.setState({ isOnline: false });
  expect(await offline.runAction('pingHost', { host })).toBe(false);
});

test('pingHost is true for a host that answers', async () => {
  const context = await createTestRuntime();
  context.platform.sockets.isHostReachable = async (name, timeoutMs) =>
    name === 'printer' && timeoutMs === 3000;
  expect(await context.runAction('pingHost', { host: 'printer' })).toBe(true);
});

test('checkTcpPort tells an open port from a closed one', async () => {
  const ports = [await startTcpEcho(), await findClosedPort()];
  expect(await Promise.all(ports.map((port) => runAction('checkTcpPort', { host, port })))).toEqual(
    [true, false],
  );
});

test.each([
  [{ message: 'Привет', lineEnding: 'crlf' }, 'Привет\r\n'],
  [{ message: '01 A0', encoding: 'hex' }, '01a0'],
])('sendTcpMessage with %j receives %j', async (params, expected) => {
  expect(
    await runAction('sendTcpMessage', {
      host,
      port: await startTcpEcho(),
      expectsReply: true,
      ...params,
    }),
  ).toBe(expected);
});

test('sendTcpMessage names a peer that refuses', async () => {
  const port = await findClosedPort();
  await expect(runAction('sendTcpMessage', { host, port, message: 'x' })).rejects.toThrow(
    `Could not reach ${host}:${port}`,
  );
});

test('sendUdpMessage returns the reply', async () => {
  const socket = createSocket('udp4').on('message', (message, sender) =>
    socket.send(`${message}!`, sender.port, host),
  );
  expect(
    await runAction('sendUdpMessage', {
      host,
      port: await waitForPort(socket.bind(0, host)),
      message: 'ON',
      expectsReply: true,
    }),
  ).toBe('ON!');
});

test('sendWakeOnLan sends the magic packet', async () => {
  const socket = createSocket('udp4').bind(0, host);
  const port = await waitForPort(socket);
  const [[packet]] = await Promise.all([
    once(socket, 'message'),
    runAction('sendWakeOnLan', { macAddress: '00-00-5E-00-53-01', host, port }),
  ]);
  expect(packet.toString('hex')).toBe('ff'.repeat(6) + '00005e005301'.repeat(16));
});

test('sendWebSocketMessage returns the reply', async () => {
  const server = new WebSocketServer({ host, port: 0 }).on('connection', (socket) =>
    socket.on('message', (message) => socket.send(String(message))),
  );
  const url = `ws://${host}:${await waitForPort(server)}`;
  expect(
    await runAction(
      'sendWebSocketMessage',
      { url, message: '{"text": "{{text}}"}' },
      { text: '"' },
    ),
  ).toBe('{"text": "\\""}');
});

test.each([
  ['pingHost', { host: 'http://example.com' }, 'not a host name'],
  ['sendWakeOnLan', { macAddress: '00:11' }, 'not a MAC address'],
  ['sendUdpMessage', { host, port: 9, message: 'xyz', encoding: 'hex' }, 'not hex bytes'],
])('%s refuses %j', async (actionType, params, expected) => {
  await expect(runAction(actionType, params)).rejects.toThrow(expected);
});
