import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/user-error';
import type { PickedModelFile } from '../../platform/ai';

export interface ModelImport {
  /** Set while a file is being copied. */
  copy: (PickedModelFile & { copiedBytes: number }) | null;
  error: string | undefined;
  pickAndImport(): Promise<void>;
  cancelCopy(): void;
}

/** Leaving the screen cancels the copy. */
export function useModelImport(): ModelImport {
  const { ai, platform } = useRuntime();
  const [copy, setCopy] = useState<ModelImport['copy']>(null);
  const [error, setError] = useState<string>();
  const requestRef = useRef<AbortController>(undefined);
  useEffect(() => () => requestRef.current?.abort(), []);

  async function pickAndImport(): Promise<void> {
    requestRef.current = new AbortController();
    const { signal } = requestRef.current;
    setError(undefined);
    try {
      const picked = await platform.modelFiles.pickFile();
      if (picked) {
        setCopy({ ...picked, copiedBytes: 0 });
        await ai.providers.importModelFile(picked, {
          signal,
          onProgress: (copiedBytes) => setCopy((current) => current && { ...current, copiedBytes }),
        });
      }
    } catch (cause) {
      setError(signal.aborted ? undefined : getErrorMessage(cause));
    } finally {
      setCopy(null);
    }
  }

  return { copy, error, pickAndImport, cancelCopy: () => requestRef.current?.abort() };
}
