import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  renderHtml(
    requestId: number,
    url: string,
    readySelector: string,
    settleMs: number,
    timeoutMs: number,
  ): Promise<string>;
  cancelRequest(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenPageRenderer');
