import type { Apps } from './automation-apps';
import type { AccessibilityBackend, ScreenControl } from './automation-backend';
import type { PickerOverlay } from './automation-picker';

export type * from './automation-apps';
export type * from './automation-picker';
export type * from './automation-backend';
export type * from './automation-tree';

export interface AutomationPlatform {
  accessibility: AccessibilityBackend;
  screenControl: ScreenControl;
  pickerOverlay: PickerOverlay;
  apps: Apps;
}
