export type FilesPlatform = object;
