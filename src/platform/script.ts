export type ScriptPlatform = object;
