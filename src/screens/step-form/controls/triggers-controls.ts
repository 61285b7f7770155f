import { BluetoothDeviceControl, WifiNameControl } from '../../triggers/NameControls';
import { PlaceControl } from '../../triggers/PlaceControl';
import type { ParamControls } from './param-control';

export const triggersControls: ParamControls = {
  place: PlaceControl,
  wifiName: WifiNameControl,
  bluetoothDevice: BluetoothDeviceControl,
};
