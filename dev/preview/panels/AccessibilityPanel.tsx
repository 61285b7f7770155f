import type { JSX } from 'react';
import { useStore } from 'zustand';
import type { AccessibilityStatus } from '../../stand-ins/automation/automation-stand-ins';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

export function AccessibilityPanel({ runtime, platform }: PreviewProps): JSX.Element {
  const { simulatedAccessibility, simulatedPhone } = platform;
  const status = useStore(simulatedAccessibility, (state) => state.status);
  const activeBackend = useStore(
    runtime.automation.backendStatuses,
    (state) => state.activeBackend,
  );
  return (
    <Panel title="Screen backend" isInitiallyOpen>
      <label>
        Accessibility service
        <select
          value={status}
          onChange={(event) =>
            simulatedAccessibility.setState({ status: event.target.value as AccessibilityStatus })
          }
        >
          <option value="bound">Running</option>
          <option value="unbound">On, but not running</option>
          <option value="off">Off</option>
        </select>
      </label>
      <label>
        Screen steps use
        <output>{activeBackend ?? 'no backend'}</output>
      </label>
      <button onClick={() => simulatedPhone.reset()}>Reset the simulated phone</button>
    </Panel>
  );
}
