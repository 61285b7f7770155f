import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { systemClock } from '../../../dev/stand-ins/core/clocks';
import { KITCHEN_TABLET, WORK_PHONE } from '../../../dev/stand-ins/server/simulated-lan';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';

let testRuntime;
let server;
let simulatedLan;

function waitForState(store, isExpected) {
  return new Promise((resolve) => {
    const checkState = () => isExpected(store.getState()) && resolve(store.getState());
    store.subscribe(checkState);
    checkState();
  });
}

const waitForStage = (stage) =>
  waitForState(server.pairing.state, ({ pairing }) => pairing?.stage === stage);
const listPairedNames = () =>
  server.devices.state.getState().config.pairedDevices.map(({ name }) => name);
const listDeliveries = () =>
  simulatedLan.state
    .getState()
    .deliveries.map(({ item, bytes }) => [item.kind, item.name, Buffer.from(bytes).toString()]);

beforeEach(async () => {
  testRuntime = await createTestRuntime();
  server = testRuntime.runtime.server;
  simulatedLan = testRuntime.platform.simulatedLan;
  await server.devices.addPairedDevice({ id: KITCHEN_TABLET.id, name: KITCHEN_TABLET.name });
});

test('the device is invisible until something needs it', () => {
  expect(simulatedLan.state.getState().isNodeStarted).toBe(false);
});

test('receiving in the background does not allow pairing', async () => {
  await server.devices.updateConfig({ isReceivingInBackground: true });
  expect(await simulatedLan.requestPairing(WORK_PHONE)).toBe('LAN_PAIRING_CLOSED');
});

describe('with the screen open', () => {
  beforeEach(() => server.devices.acquireLease(true).ready);

  test('confirming the code pairs the device', async () => {
    await server.pairing.startPairing(WORK_PHONE.id);
    await waitForStage('comparing');
    await server.pairing.confirmCode();
    await waitForStage('paired');
    expect(listPairedNames()).toContain('Work phone');
  });

  test('closing the sheet declines the pairing', async () => {
    const result = simulatedLan.requestPairing(WORK_PHONE);
    await waitForStage('comparing');
    await server.pairing.closePairing();
    expect(await result).toBe('LAN_PAIRING_DECLINED');
    expect(listPairedNames()).not.toContain('Work phone');
  });

  test('a second request does not replace the code on screen', async () => {
    await server.pairing.startPairing(WORK_PHONE.id);
    await waitForStage('comparing');
    await simulatedLan.requestPairing(KITCHEN_TABLET);
    expect(server.pairing.state.getState().pairing.deviceName).toBe('Work phone');
  });

  test('a forgotten device is refused', async () => {
    await server.devices.removePairedDevice(KITCHEN_TABLET.id);
    expect(await simulatedLan.sendItem('file', 'a.txt', 'a')).toBe('LAN_NOT_PAIRED');
  });

  test('a received macro waits for its review', async () => {
    await simulatedLan.sendItem('macro', 'Greet', 'file text');
    const [entry] = server.inbox.state.getState().entries;
    expect(await server.inbox.readContent(entry.id)).toBe('file text');
    expect(await testRuntime.runtime.macroRepository.listSummaries()).toEqual([]);
  });

  test('a received variable applies only once it is accepted', async () => {
    const { store } = testRuntime.runtime.globals;
    store.setValue('count', 1);
    await simulatedLan.sendItem('variable', 'count', '2');
    expect(store.findValue('count')).toBe(1);
    await server.inbox.acceptVariable(server.inbox.state.getState().entries[0]);
    expect(store.findValue('count')).toBe(2);
  });

  test.each([
    ['variable', 'not a name', '1'],
    ['variable', 'count', '{'],
    ['kindOfALaterVersion', 'a', '1'],
  ])('an unusable %s "%s" is rejected', async (...item) => {
    expect(await simulatedLan.sendItem(...item)).toBe('LAN_REJECTED');
  });

  test('a received file never replaces another', async () => {
    await simulatedLan.sendItem('file', 'a.txt', 'first');
    await simulatedLan.sendItem('file', 'a.txt', 'second');
    expect(readFileSync(path.join(testRuntime.filesDirectory, 'Received/a.txt'), 'utf8')).toBe(
      'first',
    );
  });

  test('a file name cannot leave the Received directory', async () => {
    await simulatedLan.sendItem('file', '../a.txt', 'a');
    expect(readdirSync(path.join(testRuntime.filesDirectory, 'Received'))).toHaveLength(1);
  });

  test('an interrupted transfer is shown as failed and stores nothing', async () => {
    simulatedLan.state.setState({ peerBehavior: 'disconnect' });
    await simulatedLan.sendItem('file', 'a.txt', 'a');
    await waitForState(server.transfers.state, ({ transfers }) => transfers[0].status === 'failed');
    expect(existsSync(path.join(testRuntime.filesDirectory, 'Received'))).toBe(false);
  });
});

describe('actions', () => {
  test('listLanDevices lists the paired devices that are nearby', async () => {
    expect(await testRuntime.runAction('listLanDevices')).toMatchObject([
      { name: 'Kitchen tablet' },
    ]);
  });

  test('listLanDevices fails without Wi-Fi', async () => {
    testRuntime.platform.simulatedDevice.state.setState({ ssid: null });
    await expect(testRuntime.runAction('listLanDevices')).rejects.toThrow('isn’t on Wi-Fi');
  });

  test('sendLanData sends the value under its topic', async () => {
    await testRuntime.runAction('sendLanData', {
      device: 'kitchen tablet',
      topic: 'menu',
      value: ['Soup'],
    });
    expect(listDeliveries()).toEqual([['data', 'menu', '["Soup"]']]);
  });

  test('sendLanData refuses an unpaired device', async () => {
    await expect(
      testRuntime.runAction('sendLanData', { device: 'Work phone', value: 1 }),
    ).rejects.toThrow('isn’t paired');
  });

  test('sendLanData fails when the device is away', async () => {
    simulatedLan.state.setState({ devices: [] });
    await expect(
      testRuntime.runAction('sendLanData', { device: 'Kitchen tablet', value: 1 }),
    ).rejects.toThrow('isn’t nearby');
  });

  test('sendLanFile sends the content', async () => {
    writeFileSync(path.join(testRuntime.filesDirectory, 'a.txt'), 'Hello');
    await testRuntime.runAction('sendLanFile', { device: 'Kitchen tablet', paths: ['a.txt'] });
    expect(listDeliveries()).toEqual([['file', 'a.txt', 'Hello']]);
  });

  test('stopping the run cancels its transfer', async () => {
    simulatedLan.state.setState({ peerBehavior: 'stall' });
    void testRuntime.runSteps([
      buildStep('sendLanData', { device: 'Kitchen tablet', value: 'Hello' }),
    ]);
    await waitForState(
      server.transfers.state,
      ({ transfers }) => transfers[0]?.transferredBytes > 0,
    );
    await testRuntime.runtime.runs.stopAllRuns();
    await systemClock.sleep(0);
    expect(server.transfers.state.getState().transfers[0].status).toBe('cancelled');
  });

  test('waitForLanData returns the data of its topic', async () => {
    const output = testRuntime.runAction('waitForLanData', { topic: 'menu' });
    await waitForState(server.devices.state, ({ status }) => status.type === 'active');
    await simulatedLan.sendItem('data', 'other', '1');
    await simulatedLan.sendItem('data', 'menu', '2');
    expect(await output).toMatchObject({ data: 2, device: 'Kitchen tablet' });
  });

  test('waitForLanData takes data that arrived earlier in the run', async () => {
    const result = testRuntime.runSteps([
      buildStep('waitForLanData', { topic: 'second' }),
      buildStep('waitForLanData', { topic: 'first', timeoutSeconds: 1 }),
    ]);
    await waitForState(server.devices.state, ({ status }) => status.type === 'active');
    await simulatedLan.sendItem('data', 'first', '1');
    await simulatedLan.sendItem('data', 'second', '2');
    expect((await result).run.status).toBe('ok');
  });

  test('waitForLanData times out', async () => {
    await expect(testRuntime.runAction('waitForLanData', { timeoutSeconds: 5 })).rejects.toThrow(
      'Nothing arrived within 5 s',
    );
  });
});
