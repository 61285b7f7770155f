import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

const SHOWN_EVENT_COUNT = 5;

export function MediaPanel({ platform }: PreviewProps): JSX.Element {
  const { state, pressStop } = platform.simulatedMedia;
  const { session, captureNotice, spokenText, history } = useStore(state);
  const { systemToasts } = useStore(platform.simulatedOverlays.state);
  return (
    <Panel title="Media">
      {session && (
        <label>
          Playing “{session.title}”
          <input
            type="checkbox"
            checked={session.isPlaying}
            onChange={(event) =>
              state.setState({ session: { ...session, isPlaying: event.target.checked } })
            }
          />
        </label>
      )}
      <label>
        You say
        <input
          value={spokenText}
          onChange={(event) => state.setState({ spokenText: event.target.value })}
        />
      </label>
      {captureNotice && <button onClick={pressStop}>{captureNotice}: Stop</button>}
      {systemToasts.length > 0 && <p>Last toast: {systemToasts.at(-1)}</p>}
      {history.slice(-SHOWN_EVENT_COUNT).map((event, index) => (
        <p key={index}>{event}</p>
      ))}
    </Panel>
  );
}
