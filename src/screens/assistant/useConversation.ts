import { useEffect, useRef, useState } from 'react';
import { Assistant, type DraftPhase } from '../../ai/assistant/assistant';
import type { MacroDraft } from '../../ai/assistant/macro-draft';
import type { ProviderId } from '../../ai/provider-settings';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/user-error';

export interface Turn {
  message: string;
  draft: MacroDraft;
}

/** The last message, until it has an answer. It is either in a phase or has failed. */
export type PendingTurn = { message: string } & ({ phase: DraftPhase } | { error: string });

export interface Conversation {
  assistant: Assistant;
  turns: Turn[];
  pending: PendingTurn | null;
  /** Replaces a pending message. */
  sendMessage(message: string, providerId: ProviderId): Promise<void>;
  cancelPending(): void;
  setTurns(turns: Turn[]): void;
}

export function useConversation(): Conversation {
  const runtime = useRuntime();
  const [assistant] = useState(() => new Assistant(runtime));
  const [turns, setTurns] = useState<Turn[]>([]);
  const [pending, setPending] = useState<PendingTurn | null>(null);
  const requestRef = useRef<AbortController>(undefined);
  useEffect(() => () => requestRef.current?.abort(), []);

  function cancelPending(): void {
    requestRef.current?.abort();
    setPending(null);
  }

  async function sendMessage(message: string, providerId: ProviderId): Promise<void> {
    cancelPending();
    requestRef.current = new AbortController();
    const { signal } = requestRef.current;
    const updatePending = (turn: PendingTurn | null): void =>
      signal.aborted ? undefined : setPending(turn);
    try {
      const { providers } = runtime.ai;
      const draft = await assistant.draftMacro({
        client: providers.createClient(providers.getProvider(providerId)),
        messages: [...turns.map((turn) => turn.message), message],
        previous: turns.at(-1)?.draft,
        signal,
        onPhase: (phase) => updatePending({ message, phase }),
      });
      if (!signal.aborted) {
        setTurns([...turns, { message, draft }]);
        setPending(null);
      }
    } catch (error) {
      updatePending({ message, error: getErrorMessage(error) });
    }
  }

  return { assistant, turns, pending, sendMessage, cancelPending, setTurns };
}
