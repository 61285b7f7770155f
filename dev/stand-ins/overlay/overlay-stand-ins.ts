import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileSystem } from '../../../src/platform/files';
import type {
  OverlayExclusion,
  OverlayNode,
  OverlayPlatform,
  OverlayWindow,
} from '../../../src/platform/overlay';
import type { Permissions } from '../../../src/platform/permissions';
import { PlatformError } from '../../../src/platform/platform-error';
import type { StandInEnvironment } from '../environment';
import { getNodeLabel, listNodes, listNodeTexts } from './overlay-nodes';

export interface SimulatedOverlayState {
  /** Bottom first. */
  windows: OverlayWindow[];
  exclusion: OverlayExclusion;
  systemToasts: string[];
  /** The contents of the images that have been shown, by path. */
  images: Record<string, Uint8Array>;
}

export interface OverlayStandIns extends OverlayPlatform {
  simulatedOverlays: {
    state: StoreApi<SimulatedOverlayState>;
    listTexts(): string[];
    /** label is what TalkBack would read. Each throws when no window has such a control. */
    tapControl(label: string): void;
    longPressControl(label: string): void;
    enterText(label: string, text: string): void;
  };
}

export function createOverlayStandIns(
  { conditions }: StandInEnvironment,
  { permissions, fileSystem }: { permissions: Permissions; fileSystem: FileSystem },
): OverlayStandIns {
  const state = createStore<SimulatedOverlayState>(() => ({
    windows: [],
    exclusion: { isWholeScreen: false, points: [] },
    systemToasts: [],
    images: {},
  }));

  function getControl(label: string, callbackName: string): OverlayNode {
    const nodes = state.getState().windows.flatMap(({ root }) => listNodes(root));
    const control = nodes
      .reverse()
      .find((node) => callbackName in node && getNodeLabel(node) === label);
    if (!control) {
      throw new Error(`No overlay has a control with ${callbackName} and the label "${label}".`);
    }
    return control;
  }

  function invokeCallback(label: string, callbackName: string, argument?: string): void {
    Reflect.get(getControl(label, callbackName), callbackName)(argument);
  }

  async function showWindow(window: OverlayWindow): Promise<void> {
    if ((await permissions.getStatus('overlay')) !== 'granted') {
      throw new PlatformError('OVERLAY_NOT_ALLOWED', 'The overlay permission is not granted.');
    }
    for (const node of listNodes(window.root)) {
      if (node.type === 'image' && !state.getState().images[node.path]) {
        const bytes = await fileSystem.readLocalFile(node.path);
        state.setState(({ images }) => ({ images: { ...images, [node.path]: bytes } }));
      }
    }
    state.setState(({ windows }) => ({
      windows: windows.some(({ id }) => id === window.id)
        ? windows.map((other) => (other.id === window.id ? window : other))
        : [...windows, window],
    }));
  }

  return {
    overlayWindows: {
      showWindow,
      hideWindow: async (windowId) =>
        state.setState(({ windows }) => ({ windows: windows.filter(({ id }) => id !== windowId) })),
      // Windows have no layout here, so any point counts as touching each of them.
      async setExclusion(exclusion) {
        state.setState({ exclusion });
        return (
          state.getState().windows.length > 0 &&
          (exclusion.isWholeScreen || exclusion.points.length > 0)
        );
      },
      async showSystemToast(text) {
        if (
          !conditions.getState().isAppInForeground &&
          (await permissions.getStatus('notifications')) !== 'granted'
        ) {
          throw new PlatformError('TOAST_BLOCKED', 'Notifications are disabled.');
        }
        state.setState(({ systemToasts }) => ({ systemToasts: [...systemToasts, text] }));
      },
      subscribeToAppVisibility: (listener) =>
        conditions.subscribe((current, previous) => {
          if (current.isAppInForeground !== previous.isAppInForeground) {
            listener();
          }
        }),
    },
    simulatedOverlays: {
      state,
      listTexts: () => state.getState().windows.flatMap(({ root }) => listNodeTexts(root)),
      tapControl: (label) => invokeCallback(label, 'onTap'),
      longPressControl: (label) => invokeCallback(label, 'onLongPress'),
      enterText: (label, text) => invokeCallback(label, 'onChangeText', text),
    },
  };
}
