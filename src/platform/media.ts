export type MediaPlatform = object;
