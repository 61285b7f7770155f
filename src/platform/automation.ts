export type AutomationPlatform = object;
