import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): JSX.Element {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function DevicePanel({
  platform: { simulatedDevice, simulatedPhone },
}: PreviewProps): JSX.Element {
  const { setState } = simulatedDevice.state;
  const { battery, screen, ssid, headphones, bluetoothDevices, location } = useStore(
    simulatedDevice.state,
  );
  const pin = useStore(simulatedPhone.state, (state) => state.pin);
  return (
    <Panel title="Device">
      <label>
        Battery {battery.level}%
        <input
          type="range"
          value={battery.level}
          onChange={(event) =>
            setState({ battery: { ...battery, level: event.target.valueAsNumber } })
          }
        />
      </label>
      <Checkbox
        label="Charger"
        isChecked={battery.powerSource !== 'none'}
        onChange={(isCharging) =>
          setState({ battery: { ...battery, isCharging, powerSource: isCharging ? 'ac' : 'none' } })
        }
      />
      <Checkbox
        label="Screen on"
        isChecked={screen.isOn}
        onChange={(isOn) => setState({ screen: { ...screen, isOn } })}
      />
      <Checkbox
        label="Locked"
        isChecked={screen.isLocked}
        onChange={(isLocked) => setState({ screen: { ...screen, isLocked } })}
      />
      <label>
        Lock screen PIN
        <input
          style={{ width: 170 }}
          inputMode="numeric"
          value={pin}
          placeholder="None: swipe to unlock"
          onChange={(event) => simulatedPhone.state.setState({ pin: event.target.value })}
        />
      </label>
      <Checkbox
        label="Headphones"
        isChecked={headphones.type !== 'none'}
        onChange={(isConnected) =>
          setState({
            headphones: isConnected
              ? { type: 'wired', name: 'Headset' }
              : { type: 'none', name: '' },
          })
        }
      />
      {bluetoothDevices.map(({ name, address, isConnected }) => (
        <Checkbox
          key={address}
          label={`Bluetooth: ${name}`}
          isChecked={isConnected}
          onChange={(isChecked) => simulatedDevice.setBluetoothConnected(address, isChecked)}
        />
      ))}
      <label>
        Wi-Fi network
        <input
          style={{ width: 170 }}
          value={ssid ?? ''}
          placeholder="None in range"
          onChange={(event) => setState({ ssid: event.target.value || null })}
        />
      </label>
      {(['latitude', 'longitude'] as const).map((name) => (
        <label key={name}>
          Position, {name}
          <input
            style={{ width: 170 }}
            type="number"
            step={0.001}
            value={location[name]}
            onChange={(event) =>
              setState({ location: { ...location, [name]: Number(event.target.value) } })
            }
          />
        </label>
      ))}
    </Panel>
  );
}
