export type ShellPlatform = object;
