import type { ServerPlatform } from '../../../src/platform/server';
import type { DeviceStandIns } from '../device/device-stand-ins';
import type { StandInEnvironment } from '../environment';
import type { FilesStandIns } from '../files/files-stand-ins';
import { SimulatedLan } from './simulated-lan';

export interface ServerStandIns extends ServerPlatform {
  simulatedLan: SimulatedLan;
}

/** The simulated phone's LAN address is loopback while its Wi-Fi is connected. */
export function createServerStandIns(
  { host, clock }: StandInEnvironment,
  { simulatedDevice, fileSystem }: DeviceStandIns & FilesStandIns,
): ServerStandIns {
  const simulatedLan = new SimulatedLan(fileSystem, clock);
  return {
    simulatedLan,
    lanTransport: simulatedLan.transport,
    httpServer: {
      startServer: (options, handleRequest) => host.httpServer.startServer(options, handleRequest),
      stopServer: () => host.httpServer.stopServer(),
    },
    localNetwork: {
      findAddress: async () =>
        simulatedDevice.getStates().network.isWifiConnected ? '127.0.0.1' : null,
      subscribeToChanges: (listener) => simulatedDevice.state.subscribe(() => listener()),
    },
  };
}
