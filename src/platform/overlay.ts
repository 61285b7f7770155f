export type OverlayPlatform = object;
