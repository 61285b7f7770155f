import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Requests and results are the JSON of their types in src/platform/media.ts. */
export interface Spec extends TurboModule {
  readMediaInfo(localPath: string): Promise<string>;
  copyLatestPhoto(directoryName: string, outputPath: string): Promise<string>;
  saveToGallery(localPath: string, fileName: string, album: string): Promise<void>;
  setWallpaper(localPath: string, target: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenMediaLibrary');
