import { useCallback, type JSX } from 'react';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { permissionChanges } from '../permissions/permission-traits';
import type { ParamControlProps } from '../step-form/controls/param-control';
import { TextControl } from '../step-form/controls/TextControls';

/** When loadNames fails, as it does without the permission, the name can still be typed. */
function SuggestingControl({
  control,
  loadNames,
}: {
  control: ParamControlProps;
  loadNames(): Promise<string[]>;
}): JSX.Element {
  const { data: names } = useAsyncData(loadNames, permissionChanges.subscribeToChanges);
  const settings = { suggestions: names?.length ? names : undefined };
  return <TextControl {...control} param={{ ...control.param, settings }} />;
}

/** Offers the network that the phone is on. */
export function WifiNameControl(control: ParamControlProps): JSX.Element {
  const { events } = useRuntime().device;
  const loadNames = useCallback(async () => {
    const { ssid } = await events.getState('network');
    return ssid === null ? [] : [ssid];
  }, [events]);
  return <SuggestingControl control={control} loadNames={loadNames} />;
}

/** Offers the paired devices. */
export function BluetoothDeviceControl(control: ParamControlProps): JSX.Element {
  const { deviceStatus } = useRuntime().platform;
  const loadNames = useCallback(
    async () => [...new Set((await deviceStatus.listBluetoothDevices()).map(({ name }) => name))],
    [deviceStatus],
  );
  return <SuggestingControl control={control} loadNames={loadNames} />;
}
