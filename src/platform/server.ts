export type ServerPlatform = object;
