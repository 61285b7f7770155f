import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Listens on the loopback port, opens url in the browser, and resolves to the redirect's address. */
  authorizeInBrowser(
    requestId: number,
    url: string,
    port: number,
    pageText: string,
  ): Promise<string>;
  cancelAuthorization(requestId: number): void;
  signRs256(privateKey: string, text: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenSignIn');
