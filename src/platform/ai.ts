export type AiPlatform = object;
