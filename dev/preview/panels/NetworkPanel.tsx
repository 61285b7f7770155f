import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

export function NetworkPanel({ environment: { conditions } }: PreviewProps): JSX.Element {
  const isOnline = useStore(conditions, (state) => state.isOnline);
  return (
    <Panel title="Network" isInitiallyOpen>
      <label>
        Online
        <input
          type="checkbox"
          checked={isOnline}
          onChange={(event) => conditions.setState({ isOnline: event.target.checked })}
        />
      </label>
    </Panel>
  );
}
