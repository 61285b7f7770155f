export type TriggersPlatform = object;
