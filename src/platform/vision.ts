export type VisionPlatform = object;
