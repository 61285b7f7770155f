import { useState, type JSX } from 'react';
import { PROVIDER_FAILURES } from '../../stand-ins/ai/provider-failures';
import { TEST_API_KEY } from '../../stand-ins/ai/test-api-key';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

export function AiPanel({ environment: { host } }: PreviewProps): JSX.Element {
  const [queuedName, setQueuedName] = useState('');
  return (
    <Panel title="AI (stand-in)">
      <p>
        No AI model runs in the preview. All three cloud providers are a loopback stand-in with
        fixed answers, and so is the local model. Its only key is <code>{TEST_API_KEY}</code>.
      </p>
      {Object.entries(PROVIDER_FAILURES).map(([name, replies]) => (
        <button
          key={name}
          type="button"
          onClick={() => void host.aiServer.setReplies(replies).then(() => setQueuedName(name))}
        >
          {name}
        </button>
      ))}
      {queuedName && <p>Queued for the next request: {queuedName}</p>}
    </Panel>
  );
}
