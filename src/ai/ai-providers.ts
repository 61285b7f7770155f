import { Mutex, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { Redactor } from '../engine/redactor';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { HttpClient } from '../network/http-client';
import type { CloudProviderId, PickedModelFile } from '../platform/ai';
import type { CoreServices } from '../runtime/core-services';
import { DocumentCollection } from '../storage/document-collection';
import { createAiClient, type AiClient, type GenerateText, type JsonSchema } from './ai-client';
import { CloudConnection } from './cloud/cloud-connection';
import type { AiModel } from './cloud/cloud-protocol';
import { LocalModel } from './local/local-model';
import { copyModelFile, type CopyOptions } from './local/model-import';
import {
  findProvider,
  type AiProvider,
  type AiSettings,
  type ProviderChoice,
  type ProviderId,
} from './provider-settings';

const SETTINGS_KEY = 'settings';
const API_KEY_PATTERN = /^[\x21-\x7E]{8,}$/;
/** A shorter stored secret would mask ordinary numbers, so it is masked only in a run that uses it. */
const MIN_MASKED_SECRET_LENGTH = 6;

export interface ClientOptions {
  /** Masked in addition to the stored secrets. */
  secrets?: string[];
  onKeyUsed?(apiKey: string): void;
}

function addProvider(settings: AiSettings, provider: AiProvider): AiSettings {
  return {
    ...settings,
    providers: { ...settings.providers, [provider.id]: provider },
    defaultProviderId: settings.defaultProviderId ?? provider.id,
  };
}

/** The configured providers, and the clients that call them. */
export class AiProviders {
  readonly settings = createStore<AiSettings>(() => ({
    providers: {},
    defaultProviderId: null,
    modelFile: null,
  }));
  private readonly documents: DocumentCollection<AiSettings>;
  private readonly localModel: LocalModel;
  private readonly updateMutex = new Mutex();

  constructor(
    private readonly core: Pick<CoreServices, 'platform' | 'secrets'>,
    private readonly httpClient: HttpClient,
  ) {
    this.documents = new DocumentCollection(core.platform.database, 'ai');
    this.localModel = new LocalModel(core.platform);
  }

  async load(): Promise<void> {
    this.settings.setState((await this.documents.findDocument(SETTINGS_KEY)) ?? {});
  }

  getProvider(choice: ProviderChoice): AiProvider {
    const provider = findProvider(this.settings.getState(), choice);
    if (provider) {
      return provider;
    }
    throw choice === 'default'
      ? new UserError('ai.error.noProvider')
      : new UserError('ai.error.providerOff', { provider: translate(`ai.provider.${choice}`) });
  }

  /** Every prompt of the client has its secrets masked. */
  createClient(provider: AiProvider, { secrets = [], onKeyUsed }: ClientOptions = {}): AiClient {
    const generateText: GenerateText = async (request, signal) => {
      const redactor = await this.createRedactor(secrets);
      const maskedRequest = {
        ...request,
        instructions: redactor.redactText(request.instructions),
        prompt: redactor.redactText(request.prompt),
        schema: request.schema && (redactor.redactValue(request.schema) as JsonSchema),
      };
      if (provider.id === 'local') {
        const localPath = this.settings.getState().modelFile?.localPath ?? '';
        return this.localModel.generateText(localPath, maskedRequest, signal);
      }
      const apiKey = await this.getApiKey(provider.id);
      onKeyUsed?.(apiKey);
      return this.connect(provider.id, apiKey).generateText(provider.model, maskedRequest, signal);
    };
    return createAiClient(generateText);
  }

  /** Masks secrets and the user's stored secrets. */
  async createRedactor(secrets: string[]): Promise<Redactor> {
    const redactor = new Redactor();
    const names = await this.core.secrets.listNames();
    const values = await Promise.all(names.map((name) => this.core.secrets.findSecret(name)));
    const longValues = values.filter(
      (value): value is string => value !== null && value.length >= MIN_MASKED_SECRET_LENGTH,
    );
    [...secrets, ...longValues].forEach((secret) => redactor.registerSecret(secret));
    return redactor;
  }

  /** Stores the key only once the provider has accepted it. */
  async saveApiKey(id: CloudProviderId, input: string): Promise<void> {
    const apiKey = input.trim();
    if (!API_KEY_PATTERN.test(apiKey)) {
      throw new UserError('ai.error.keyFormat');
    }
    const defaultModel = await this.connect(id, apiKey).getDefaultModel();
    const keyAlias = `ai.${id}`;
    await this.core.platform.keystore.setSecret(keyAlias, apiKey);
    await this.updateSettings((settings) => {
      const model = settings.providers[id]?.model ?? defaultModel.id;
      return addProvider(settings, { id, model, keyAlias, enabled: true });
    });
  }

  async listModels(id: CloudProviderId): Promise<AiModel[]> {
    return this.connect(id, await this.getApiKey(id)).listModels();
  }

  /** Resolves to the duration of a minimal completion, which also proves the model and the quota. */
  async testConnection(provider: AiProvider, signal?: AbortSignal): Promise<number> {
    const { clock } = this.core.platform;
    const startMs = clock.getElapsedMs();
    await this.createClient(provider).complete('Reply with the word OK.', undefined, { signal });
    return clock.getElapsedMs() - startMs;
  }

  /** The previous model stays in use until the new one is copied and checked. */
  async importModelFile(picked: PickedModelFile, options: CopyOptions): Promise<void> {
    const previousPath = this.settings.getState().modelFile?.localPath;
    const modelFile = await copyModelFile(this.core.platform, picked, previousPath, options);
    const provider = { id: 'local', model: modelFile.name, keyAlias: '', enabled: true } as const;
    await this.updateSettings((settings) => addProvider({ ...settings, modelFile }, provider));
    await this.deleteModelFile(previousPath);
  }

  updateProvider(provider: AiProvider): Promise<void> {
    return this.updateSettings((settings) => ({
      ...settings,
      providers: { ...settings.providers, [provider.id]: provider },
    }));
  }

  setDefaultProvider(defaultProviderId: ProviderId): Promise<void> {
    return this.updateSettings((settings) => ({ ...settings, defaultProviderId }));
  }

  /** Deletes the provider's key or model file. */
  async removeProvider({ id, keyAlias }: AiProvider): Promise<void> {
    await (id === 'local'
      ? this.deleteModelFile(this.settings.getState().modelFile?.localPath)
      : this.core.platform.keystore.deleteSecret(keyAlias));
    await this.updateSettings(({ providers, defaultProviderId, modelFile }) => ({
      providers: omit(providers, [id]),
      defaultProviderId: defaultProviderId === id ? null : defaultProviderId,
      modelFile: id === 'local' ? null : modelFile,
    }));
  }

  private async deleteModelFile(localPath: string | undefined): Promise<void> {
    await this.localModel.release();
    if (localPath !== undefined) {
      await this.core.platform.modelFiles.deleteFile(localPath);
    }
  }

  private connect(id: CloudProviderId, apiKey: string): CloudConnection {
    return new CloudConnection(this.core.platform, this.httpClient, id, apiKey);
  }

  private async getApiKey(id: CloudProviderId): Promise<string> {
    const keyAlias = this.settings.getState().providers[id]?.keyAlias;
    const apiKey = keyAlias && (await this.core.platform.keystore.getSecret(keyAlias));
    if (!apiKey) {
      throw new UserError('ai.error.keyLost', { provider: translate(`ai.provider.${id}`) });
    }
    return apiKey;
  }

  private async updateSettings(update: (settings: AiSettings) => AiSettings): Promise<void> {
    await this.updateMutex.acquire();
    try {
      const settings = update(this.settings.getState());
      await this.documents.saveDocument(SETTINGS_KEY, settings);
      this.settings.setState(settings);
    } finally {
      this.updateMutex.release();
    }
  }
}
