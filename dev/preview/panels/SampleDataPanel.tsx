import { useState, type JSX } from 'react';
import { getErrorMessage } from '../../../src/i18n/user-error';
import { addNumberedMacros, loadSampleData } from '../../sample-data/load-sample-data';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

export function SampleDataPanel({ runtime, platform }: PreviewProps): JSX.Element {
  const [message, setMessage] = useState('');

  function reportResult(task: Promise<void>): void {
    task.then(
      () => setMessage('Loaded.'),
      (error: unknown) => setMessage(getErrorMessage(error)),
    );
  }

  return (
    <Panel title="Sample data">
      <button onClick={() => reportResult(loadSampleData(runtime))}>Load sample macros</button>
      <button onClick={() => reportResult(addNumberedMacros(runtime, 1_000))}>
        Add 1,000 macros
      </button>
      <label>
        Open a file with Tapwren
        <input
          type="file"
          onChange={(event) =>
            void event.target.files?.[0]?.text().then(platform.simulatedSharing.openDocument)
          }
        />
      </label>
      <output>{message}</output>
    </Panel>
  );
}
