import type { AiPlatform, CloudProviderId } from '../../platform/ai';
import { androidModelFiles } from './android-model-files';
import { llamaEngine } from './llama-engine';

const BASE_URLS: Record<CloudProviderId, string> = {
  openai: 'https://api.openai.com',
  anthropic: 'https://api.anthropic.com',
  gemini: 'https://generativelanguage.googleapis.com',
};

export function createAndroidAiPlatform(): AiPlatform {
  return {
    aiEndpoints: { getBaseUrl: async (providerId) => BASE_URLS[providerId] },
    modelFiles: androidModelFiles,
    localModelEngine: llamaEngine,
  };
}
