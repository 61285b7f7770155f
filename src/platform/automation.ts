import type { Apps } from './automation-apps';
import type { AccessibilityBackend, ScreenControl } from './automation-backend';

export type * from './automation-apps';
export type * from './automation-backend';
export type * from './automation-tree';

export interface AutomationPlatform {
  accessibility: AccessibilityBackend;
  screenControl: ScreenControl;
  apps: Apps;
}
