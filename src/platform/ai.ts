export const CLOUD_PROVIDER_IDS = ['openai', 'anthropic', 'gemini'] as const;
export type CloudProviderId = (typeof CLOUD_PROVIDER_IDS)[number];

export interface AiEndpoints {
  /** Without an API version or a trailing slash. */
  getBaseUrl(providerId: CloudProviderId): Promise<string>;
}

export interface PickedModelFile {
  uri: string;
  name: string;
  /** null when the document's provider does not report it. */
  sizeBytes: number | null;
}

/** Model files are gigabytes, so they are inspected before they are copied. */
export interface ModelFiles {
  /** Resolves to null on cancel. */
  pickFile(): Promise<PickedModelFile | null>;
  /** A path in the app's private storage. Deletes every model file there but keptPath. */
  createPath(keptPath: string | undefined): Promise<string>;
  /** Rejects with FILE_IO_FAILED. */
  copyFile(uri: string, localPath: string, signal: AbortSignal): Promise<void>;
  /** 0 for an absent file. It grows while copyFile runs. */
  getFileSize(localPath: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Does nothing when the file is absent. */
  deleteFile(localPath: string): Promise<void>;
}

export interface LocalRequest {
  instructions: string;
  prompt: string;
  /** A JSON Schema that becomes the sampling grammar. */
  schema?: object;
  maxOutputTokens: number;
}

export interface LocalCompletion {
  text: string;
  stopReason: 'complete' | 'truncated' | 'inputTooLong';
}

/** Serves one request at a time. */
export interface LoadedModel {
  generateText(request: LocalRequest): Promise<LocalCompletion>;
  /** Makes a pending generateText settle. */
  stopGeneration(): Promise<void>;
  release(): Promise<void>;
}

export interface LocalModelEngine {
  loadModel(localPath: string, contextTokenCount: number): Promise<LoadedModel>;
}

export interface AiPlatform {
  aiEndpoints: AiEndpoints;
  modelFiles: ModelFiles;
  localModelEngine: LocalModelEngine;
}
