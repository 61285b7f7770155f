export type DevicePlatform = object;
