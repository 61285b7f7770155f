import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import type { HttpClient } from '../../network/http-client';
import { NetworkError } from '../../network/network-error';
import type { CloudProviderId } from '../../platform/ai';
import type { HttpResponse } from '../../platform/network';
import type { Platform } from '../../platform/platform';
import type { Completion, CompletionRequest } from '../ai-client';
import { anthropicProtocol } from './anthropic-protocol';
import { readFailure } from './cloud-failure';
import type { AiModel, CloudProtocol } from './cloud-protocol';
import { geminiProtocol } from './gemini-protocol';
import { openAiProtocol } from './openai-protocol';

const REQUEST_TIMEOUT_MS = 60_000;
const DEFAULT_RETRY_DELAY_MS = 1_000;
/** A provider that asks for a longer delay fails the request at once. */
const MAX_RETRY_DELAY_MS = 60_000;

const PROTOCOLS: Record<CloudProviderId, CloudProtocol> = {
  openai: openAiProtocol,
  anthropic: anthropicProtocol,
  gemini: geminiProtocol,
};

interface Call {
  path: string;
  /** Without a body the call is a GET. */
  body?: object;
}

function parseBody<Result>(bodyText: string, readBody: (body: unknown) => Result): Result {
  try {
    return readBody(JSON.parse(bodyText));
  } catch {
    throw new UserError('ai.error.malformed');
  }
}

/** Calls one cloud provider with one key. */
export class CloudConnection {
  private readonly protocol: CloudProtocol;

  constructor(
    private readonly platform: Pick<Platform, 'aiEndpoints' | 'clock'>,
    private readonly httpClient: HttpClient,
    private readonly providerId: CloudProviderId,
    private readonly apiKey: string,
  ) {
    this.protocol = PROTOCOLS[providerId];
  }

  async generateText(
    model: string,
    request: CompletionRequest,
    signal?: AbortSignal,
  ): Promise<Completion> {
    const bodyText = await this.sendWithRetry(this.protocol.buildCall(model, request), signal);
    return parseBody(bodyText, this.protocol.readCompletion);
  }

  async listModels(): Promise<AiModel[]> {
    const bodyText = await this.sendWithRetry({ path: this.protocol.modelsPath });
    return parseBody(bodyText, this.protocol.readModels);
  }

  async getDefaultModel(): Promise<AiModel> {
    const models = await this.listModels();
    const model =
      models.find(({ id }) => this.protocol.preferredModelPattern.test(id)) ?? models[0];
    if (!model) {
      throw new UserError('ai.error.noModels');
    }
    return model;
  }

  private async sendWithRetry(call: Call, signal?: AbortSignal, canRetry = true): Promise<string> {
    const { clock } = this.platform;
    const response = await this.sendOnce(call, signal);
    if (response.statusCode < 300) {
      return response.bodyText;
    }
    // An error text may quote the key.
    const bodyText = response.bodyText.replaceAll(this.apiKey, '…');
    const failure = readFailure({ ...response, bodyText }, clock.getEpochMs());
    const { type, detail, retryDelayMs = DEFAULT_RETRY_DELAY_MS } = failure;
    const isTemporary = type === 'rateLimited' || type === 'unavailable';
    if (canRetry && isTemporary && retryDelayMs <= MAX_RETRY_DELAY_MS) {
      await clock.sleep(retryDelayMs, signal);
      return this.sendWithRetry(call, signal, false);
    }
    const provider = translate(`ai.provider.${this.providerId}`);
    throw new UserError(`ai.error.${type}`, { provider, detail });
  }

  private async sendOnce({ path, body }: Call, signal?: AbortSignal): Promise<HttpResponse> {
    const baseUrl = await this.platform.aiEndpoints.getBaseUrl(this.providerId);
    const headers = this.protocol.listHeaders(this.apiKey);
    try {
      return await this.httpClient.sendRequest(
        {
          method: body ? 'POST' : 'GET',
          url: baseUrl + path,
          headers: body ? [...headers, ['Content-Type', 'application/json']] : headers,
          body: body && { type: 'text', text: JSON.stringify(body) },
          timeoutMs: REQUEST_TIMEOUT_MS,
          followsRedirects: false,
        },
        signal,
      );
    } catch (error) {
      if (!(error instanceof NetworkError) || error.code === 'RESPONSE_TOO_LARGE') {
        throw error;
      }
      throw error.code === 'NETWORK_TIMEOUT'
        ? new UserError('ai.error.timeout', { seconds: REQUEST_TIMEOUT_MS / 1000 })
        : new UserError('ai.error.unreachable');
    }
  }
}
