import type { AiPlatform } from '../../platform/ai';

export function createAndroidAiPlatform(): AiPlatform {
  return {};
}
