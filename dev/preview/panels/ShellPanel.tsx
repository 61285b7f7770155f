import type { JSX } from 'react';
import { useStore } from 'zustand';
import type { RootAnswer } from '../../../src/platform/shell';
import { SIMULATED_PAIRING_CODE } from '../../stand-ins/shell/simulated-connections';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

const SWITCHES = [
  ['isWirelessDebuggingOn', 'Wireless debugging'],
  ['isPairingDialogOpen', `Pairing dialog (code ${SIMULATED_PAIRING_CODE})`],
  ['isUsbPortOpen', 'A PC ran adb tcpip 5555'],
  ['canStartUiServer', 'The resident server starts'],
] as const;

export function ShellPanel({ platform: { simulatedShell } }: PreviewProps): JSX.Element {
  const { conditions, submitPairingCode } = simulatedShell;
  const state = useStore(conditions);
  return (
    <Panel title="ADB and root">
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name]}
            onChange={(event) => conditions.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
      <label>
        Root manager
        <select
          value={state.rootAnswer}
          onChange={(event) =>
            conditions.setState({ rootAnswer: event.target.value as RootAnswer })
          }
        >
          <option value="missing">Not rooted</option>
          <option value="denied">Refuses</option>
          <option value="granted">Grants</option>
        </select>
      </label>
      {state.pairingPrompt && <p>Notification: {state.pairingPrompt.text}</p>}
      {state.pairingPrompt?.inputLabel && (
        <button type="button" onClick={() => submitPairingCode(SIMULATED_PAIRING_CODE)}>
          Type the code into the notification
        </button>
      )}
    </Panel>
  );
}
