import { base64 } from '@scure/base';
import type { Screen } from '../automation/screen';
import type { StepContext } from '../engine/step-context';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { CloudProviderId } from '../platform/ai';
import type { Bounds } from '../platform/automation';
import type { CoreServices } from '../runtime/core-services';
import { drawImage, scaleSize } from '../vision/drawings';
import type { AiClient, AiImage, CompletionOptions, JsonSchema } from './ai-client';
import type { AiProviders } from './ai-providers';
import type { ProviderChoice } from './provider-settings';
import type { ScreenConsents } from './screen-consents';
import { listScreenSendingSteps } from './screen-data-flow';

/** Providers downscale anything larger. */
const MAX_IMAGE_SIDE = 1568;
const MAX_PROMPT_LENGTH = 200_000;

export interface StepAiDependencies {
  core: CoreServices;
  providers: AiProviders;
  consents: ScreenConsents;
}

function scaleBounds({ left, top, right, bottom }: Bounds, scale: number): Bounds {
  return {
    left: Math.floor(left * scale),
    top: Math.floor(top * scale),
    right: Math.ceil(right * scale),
    bottom: Math.ceil(bottom * scale),
  };
}

/** The `ai` effect: one step's access to a model. */
export class StepAi {
  constructor(
    private readonly context: StepContext,
    private readonly dependencies: StepAiDependencies,
  ) {}

  /** Checks the provider and the consent. Stop cancels the client's requests. */
  async getClient(choice: ProviderChoice): Promise<AiClient> {
    const { run, signal, log } = this.context;
    const { providers } = this.dependencies;
    const provider = providers.getProvider(choice);
    if (provider.id !== 'local') {
      await this.assertConsent(provider.id);
    }
    const client = providers.createClient(provider, {
      secrets: run.listSecrets(),
      onKeyUsed: (apiKey) => run.registerSecret(apiKey),
    });
    const values = { provider: translate(`ai.provider.${provider.id}`), model: provider.model };
    log.addMessage(translate('ai.log.model', values));
    return {
      async complete<Result>(prompt: string, schema?: JsonSchema, options?: CompletionOptions) {
        if (prompt.length > MAX_PROMPT_LENGTH) {
          throw new UserError('ai.error.promptLimit', { limit: MAX_PROMPT_LENGTH });
        }
        log.setProgress(translate('ai.log.waiting', values));
        return client.complete<Result>(prompt, schema, { ...options, signal });
      },
    };
  }

  /** Blacks out password fields and secrets, wherever they were before or after the capture. */
  async encodeScreenshot(screen: Screen): Promise<AiImage> {
    const redactor = await this.dependencies.providers.createRedactor(
      this.context.run.listSecrets(),
    );
    const treeBefore = await screen.readTree();
    const { path } = await screen.takeScreenshot();
    const treeAfter = await screen.readTree();
    const coveredAreas = [...treeBefore.nodes, ...treeAfter.nodes]
      .filter(({ isPassword, text }) => isPassword || redactor.hasSecret(text))
      .map(({ bounds }) => bounds);
    return this.encodeImage(path, coveredAreas);
  }

  async encodeImage(localPath: string, coveredAreas: Bounds[] = []): Promise<AiImage> {
    const { images, fileSystem } = this.dependencies.core.platform;
    const size = await images.readInfo(localPath);
    const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(size.width, size.height));
    const rectangles = coveredAreas.map((bounds) => ({
      bounds: scaleBounds(bounds, scale),
      color: '#000000',
    }));
    const drawing = drawImage(
      { path: localPath, ...scaleSize(size, scale) },
      { backgroundColor: '#FFFFFF', rectangles },
    );
    const path = await fileSystem.createTemporaryPath('.jpeg');
    try {
      await images.renderDrawing(drawing, { path, format: 'jpeg', quality: 85 });
      return {
        mimeType: 'image/jpeg',
        base64: base64.encode(await fileSystem.readLocalFile(path)),
      };
    } finally {
      await fileSystem.deleteLocalFile(path);
    }
  }

  private async assertConsent(providerId: CloudProviderId): Promise<void> {
    const { macroId, stepId, run } = this.context;
    const { core, consents } = this.dependencies;
    if (consents.listMissingConsents(macroId, [providerId]).length === 0) {
      return;
    }
    const macro =
      macroId === run.macro.id ? run.macro : await core.macroRepository.findMacro(macroId);
    const steps = macro?.graph.steps ?? [];
    // A step that was removed from a called macro during the run cannot be analysed any more.
    const isKnownStep = steps.some(({ id }) => id === stepId);
    if (
      !isKnownStep ||
      listScreenSendingSteps(core.registry, steps).some(({ id }) => id === stepId)
    ) {
      throw new UserError('ai.error.noConsent', {
        provider: translate(`ai.provider.${providerId}`),
        name: macro?.name ?? '',
      });
    }
  }
}
