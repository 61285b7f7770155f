import { createEmptyMacro, type Macro } from '../../src/macro/macro';
import { buildGraphFromOutline } from '../../src/macro/step-outline';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { showRenderFailure, showStartupFailure } from './failure-screens';
import type { PreviewProps } from './preview-props';

export interface TestHooks extends PreviewProps {
  navigation: typeof navigationRef;
  /** Each outline is `{ actionType, params, blocks }`. */
  saveMacro(name: string, outlines: Parameters<typeof buildGraphFromOutline>[0]): Promise<Macro>;
  showStartupFailure(): void;
  showRenderFailure(): void;
}

declare global {
  interface Window {
    /** Set once the app can navigate. Browser tests and screenshot scenes use it. */
    tapwren: TestHooks;
  }
}

export function exposeTestHooks(props: PreviewProps): void {
  const { runtime, platform } = props;
  window.tapwren = {
    ...props,
    navigation: navigationRef,
    showStartupFailure: () => showStartupFailure(platform),
    showRenderFailure,
    async saveMacro(name, outlines) {
      const macro = createEmptyMacro(runtime.createId(), name, platform.clock.getEpochMs());
      macro.graph = buildGraphFromOutline(outlines, macro.id, runtime.createId);
      await runtime.macroRepository.saveMacros([macro]);
      return macro;
    },
  };
}
