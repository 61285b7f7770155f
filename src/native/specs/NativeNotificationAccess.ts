import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';
import type { ActiveNotification } from '../../platform/device-notifications';

export interface Spec extends TurboModule {
  listNotifications(): Promise<ActiveNotification[]>;
  openNotification(key: string): Promise<void>;
  dismissNotification(key: string): Promise<void>;
  snoozeNotification(key: string, durationMs: number): Promise<void>;
  sendAction(key: string, actionIndex: number, replyText: string | null): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenNotificationAccess');
