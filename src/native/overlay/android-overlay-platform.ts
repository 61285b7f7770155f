import { AppState } from 'react-native';
import type { OverlayPlatform } from '../../platform/overlay';
import NativeOverlay from '../specs/NativeOverlay';
import { serializeWindow, type Callbacks } from './serialize-window';

interface CallbackEvent {
  windowId: string;
  callbackId: number;
  argument?: unknown;
}

/** An event can cross a render on its way, so the callbacks of earlier renders stay valid. */
const KEPT_RENDER_COUNT = 3;

export function createAndroidOverlayPlatform(): OverlayPlatform {
  const rendersByWindowId = new Map<string, Callbacks[]>();
  NativeOverlay.onCallback((eventJson) => {
    const { windowId, callbackId, argument } = JSON.parse(eventJson) as CallbackEvent;
    rendersByWindowId.get(windowId)?.forEach((callbacks) => callbacks.get(callbackId)?.(argument));
  });

  return {
    overlayWindows: {
      showWindow(window) {
        const { json, callbacks } = serializeWindow(window);
        const renders = [callbacks, ...(rendersByWindowId.get(window.id) ?? [])];
        rendersByWindowId.set(window.id, renders.slice(0, KEPT_RENDER_COUNT));
        return NativeOverlay.showWindow(json);
      },
      hideWindow(id) {
        rendersByWindowId.delete(id);
        return NativeOverlay.hideWindow(id);
      },
      setExclusion: (exclusion) => NativeOverlay.setExclusion(JSON.stringify(exclusion)),
      showSystemToast: (text, isLong) => NativeOverlay.showSystemToast(text, isLong),
      subscribeToAppVisibility(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
      },
    },
  };
}
