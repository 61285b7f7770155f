import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import type { Features } from '../runtime/features';
import { AiProviders } from './ai-providers';
import { ScreenConsents } from './screen-consents';
import { StepAi } from './step-ai';

export interface AiEffects {
  ai: StepAi;
}

export interface AiFeature extends Feature<AiEffects> {
  providers: AiProviders;
  consents: ScreenConsents;
}

export function createAiFeature(
  core: CoreServices,
  { network }: Pick<Features, 'network'>,
): AiFeature {
  const providers = new AiProviders(core, network.httpClient);
  const consents = new ScreenConsents(core);
  return {
    providers,
    consents,
    effects: {
      ai: { createService: (context) => new StepAi(context, { core, providers, consents }) },
    },
    async start() {
      await Promise.all([providers.load(), consents.load()]);
    },
  };
}
