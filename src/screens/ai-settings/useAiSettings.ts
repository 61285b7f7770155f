import { useStore } from 'zustand';
import type { AiSettings } from '../../ai/provider-settings';
import { useRuntime } from '../../hooks/useRuntime';

export function useAiSettings(): AiSettings {
  return useStore(useRuntime().ai.providers.settings);
}
