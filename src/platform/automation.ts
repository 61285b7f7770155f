export type * from './automation-apps';
export type * from './automation-backend';
export type * from './automation-tree';

export type AutomationPlatform = object;
