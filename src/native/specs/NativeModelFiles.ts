import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  copyDocument(requestId: number, uri: string, localPath: string): Promise<void>;
  cancelRequest(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenModelFiles');
