export type NetworkPlatform = object;
