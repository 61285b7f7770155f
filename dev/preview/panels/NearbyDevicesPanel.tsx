import { useState, type JSX } from 'react';
import { useStore } from 'zustand';
import type { LanItemKind } from '../../../src/platform/lan';
import {
  KITCHEN_TABLET,
  PEER_BEHAVIORS,
  WORK_PHONE,
  type SimulatedLanState,
} from '../../stand-ins/server/simulated-lan';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

const STEP = { id: 'a', actionType: 'writeLog', params: { message: 'Hello' } };
const MACRO_FILE = {
  schemaVersion: 1,
  macros: [{ name: 'Say hello', graph: { entryStepId: 'a', steps: [STEP] } }],
};
const SAMPLE_ITEMS: [kind: LanItemKind, name: string, text: string][] = [
  ['macro', 'Say hello', JSON.stringify(MACRO_FILE)],
  ['file', 'Shopping list.txt', 'Milk\nBread\n'],
  ['variable', 'guestCount', '4'],
  ['data', 'dinner', '"Dinner is ready"'],
];

export function NearbyDevicesPanel({ platform: { simulatedLan } }: PreviewProps): JSX.Element {
  const { devices, peerBehavior, deliveries } = useStore(simulatedLan.state);
  const [lastResult, setLastResult] = useState('none');
  const showResult = (errorCode: string | null): void => setLastResult(errorCode ?? 'OK');
  return (
    <Panel title="Nearby devices">
      <label>
        Two devices are nearby
        <input
          type="checkbox"
          checked={devices.length > 0}
          onChange={(event) =>
            simulatedLan.state.setState({
              devices: event.target.checked ? [KITCHEN_TABLET, WORK_PHONE] : [],
            })
          }
        />
      </label>
      <label>
        They
        <select
          value={peerBehavior}
          onChange={(event) =>
            simulatedLan.state.setState({
              peerBehavior: event.target.value as SimulatedLanState['peerBehavior'],
            })
          }
        >
          {PEER_BEHAVIORS.map((behavior) => (
            <option key={behavior}>{behavior}</option>
          ))}
        </select>
      </label>
      <button onClick={() => void simulatedLan.requestPairing().then(showResult)}>
        Kitchen tablet asks to pair
      </button>
      {SAMPLE_ITEMS.map((item) => (
        <button key={item[0]} onClick={() => void simulatedLan.sendItem(...item).then(showResult)}>
          Kitchen tablet sends: {item[0]}
        </button>
      ))}
      <p>Last result: {lastResult}</p>
      <p>
        They received:{' '}
        {deliveries.map(({ item }) => item.name || item.kind).join(', ') || 'nothing'}
      </p>
    </Panel>
  );
}
