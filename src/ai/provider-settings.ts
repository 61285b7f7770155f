import type { StepParams } from '../macro/macro';
import { CLOUD_PROVIDER_IDS } from '../platform/ai';
import type { ModelFile } from './local/model-import';

export const PROVIDER_IDS = [...CLOUD_PROVIDER_IDS, 'local'] as const;
export type ProviderId = (typeof PROVIDER_IDS)[number];
/** The value of an AI step's `provider` parameter. */
export type ProviderChoice = ProviderId | 'default';

export interface AiProvider {
  id: ProviderId;
  model: string;
  /** The key's name in the keystore. Empty for the local model. */
  keyAlias: string;
  enabled: boolean;
}

export interface AiSettings {
  providers: Partial<Record<ProviderId, AiProvider>>;
  /** The first provider that was set up, until the user chooses another. */
  defaultProviderId: ProviderId | null;
  modelFile: ModelFile | null;
}

/** Returns undefined when a variable selects the provider of the step. */
export function parseProviderChoice({ provider }: StepParams): ProviderChoice | undefined {
  return provider
    ? (['default', ...PROVIDER_IDS] as const).find((id) => id === provider)
    : 'default';
}

export function listUsableProviderIds({ providers }: AiSettings): ProviderId[] {
  return PROVIDER_IDS.filter((id) => providers[id]?.enabled);
}

/** Never falls back to another provider: text meant for the local model must not reach a cloud. */
export function findProvider(settings: AiSettings, choice: ProviderChoice): AiProvider | undefined {
  const providerId = choice === 'default' ? settings.defaultProviderId : choice;
  const provider = providerId ? settings.providers[providerId] : undefined;
  return provider?.enabled ? provider : undefined;
}
