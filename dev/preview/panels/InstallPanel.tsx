import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

function resetInstall(): void {
  if (confirm('Delete every macro, log and setting of this preview?')) {
    localStorage.clear();
    location.assign('/');
  }
}

export function InstallPanel({ environment: { conditions } }: PreviewProps): JSX.Element {
  const isAppInForeground = useStore(conditions, (state) => state.isAppInForeground);
  return (
    <Panel title="Install">
      <label>
        App is in the foreground
        <input
          type="checkbox"
          checked={isAppInForeground}
          onChange={(event) => conditions.setState({ isAppInForeground: event.target.checked })}
        />
      </label>
      <button onClick={resetInstall}>Reset to a fresh install</button>
    </Panel>
  );
}
