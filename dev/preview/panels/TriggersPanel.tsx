import type { JSX } from 'react';
import { useStore } from 'zustand';
import type { TriggerType } from '../../../src/triggers/trigger-definition';
import { getSampleData } from '../../../src/triggers/trigger-registry';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

const METERS_PER_DEGREE = 111_195;

/** The Device and Notifications panels and the simulated phone raise the other events. */
export function TriggersPanel({ runtime, platform }: PreviewProps): JSX.Element {
  const { simulatedDevice: device, simulatedTriggers } = platform;
  const { alarmEpochMs, shortcuts } = useStore(simulatedTriggers.state);
  const { enabledSources, location } = useStore(device.state);

  function moveNorth(meters: number): void {
    device.state.setState({
      location: { ...location, latitude: location.latitude + meters / METERS_PER_DEGREE },
    });
  }

  async function fireRequestTriggers(type: TriggerType): Promise<void> {
    for (const { trigger, definition } of await runtime.triggers.listActiveTriggers(type)) {
      await runtime.triggers.fireTrigger(trigger.id, {
        triggerData: getSampleData(definition),
        causeDetail: 'Request from the preview',
      });
    }
  }

  return (
    <Panel title="Triggers">
      <div>Listening to: {enabledSources.join(', ') || 'nothing'}</div>
      <div>
        Next alarm: {alarmEpochMs === null ? 'none' : new Date(alarmEpochMs).toLocaleString()}
      </div>
      <button onClick={() => device.emitEvent('boot', {})}>Finish booting</button>
      <button onClick={() => moveNorth(1000)}>Move 1 km north</button>
      <button onClick={() => moveNorth(-1000)}>Move 1 km south</button>
      <button onClick={() => void fireRequestTriggers('webhook')}>Call every webhook</button>
      <button onClick={() => void fireRequestTriggers('localServer')}>Send a server request</button>
      {shortcuts.map(({ triggerId, label, tileNumber }) => (
        <div key={triggerId}>
          <button onClick={() => device.emitEvent('shortcut', { triggerId, tileNumber: null })}>
            Shortcut: {label}
          </button>{' '}
          {tileNumber !== null && (
            <button onClick={() => device.emitEvent('shortcut', { triggerId: null, tileNumber })}>
              Tile {tileNumber}
            </button>
          )}
        </div>
      ))}
    </Panel>
  );
}
