import type { JSX } from 'react';
import { useStore } from 'zustand';
import type { SwitchName } from '../../../src/platform/device-settings';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

export function DeviceSettingsPanel({ platform: { simulatedDevice } }: PreviewProps): JSX.Element {
  const {
    switches,
    settings,
    ringerMode,
    doNotDisturbMode,
    isFlashlightOn,
    clipboardText,
    history,
  } = useStore(simulatedDevice.state);
  const values = { ringerMode, doNotDisturbMode, isFlashlightOn, clipboardText, ...settings };
  return (
    <Panel title="Device settings">
      {Object.entries(switches).map(([name, isOn]) => (
        <label key={name}>
          {name}
          <input
            type="checkbox"
            checked={isOn}
            onChange={(event) =>
              simulatedDevice.setSwitch(name as SwitchName, event.target.checked)
            }
          />
        </label>
      ))}
      {Object.entries(values).map(([name, value]) => (
        <label key={name}>
          {name}
          <output>{String(value)}</output>
        </label>
      ))}
      {history.slice(-5).map((entry, index) => (
        <div key={index}>{entry}</div>
      ))}
    </Panel>
  );
}
