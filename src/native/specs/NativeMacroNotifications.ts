import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** contentJson is a NotificationContent, which a reminder stores as it is. */
export interface Spec extends TurboModule {
  showNotification(contentJson: string): Promise<void>;
  listNotificationIds(): Promise<string[]>;
  scheduleReminder(contentJson: string, epochMs: number): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Each item is a NotificationTap as JSON. */
  takeTaps(): Promise<string[]>;
  readonly onTapStored: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenMacroNotifications');
