import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';
import type {
  BluetoothDevice,
  CarrierInfo,
  WifiConnection,
  WifiScanResult,
} from '../../platform/device-status';

export interface Spec extends TurboModule {
  getWifiConnection(): Promise<WifiConnection | null>;
  scanWifi(requestId: number): Promise<{ isFresh: boolean; results: WifiScanResult[] }>;
  cancelRequest(requestId: number): void;
  listBluetoothDevices(): Promise<BluetoothDevice[]>;
  getCarrierInfo(): Promise<CarrierInfo>;
  getDataUsage(
    network: string,
    startEpochMs: number,
    endEpochMs: number,
  ): Promise<{ receivedBytes: number; sentBytes: number }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenConnectivity');
