import type { OverlayWindow } from '../../platform/overlay';
import { PALETTES } from '../../theme/tokens';
import { getIconPaths } from './icon-paths';

export type Callbacks = Map<number, (argument: unknown) => void>;

let nextCallbackId = 1;

/** Replaces each function with a callback id, and adds the palettes and the icons' path data. */
export function serializeWindow(window: Pick<OverlayWindow, 'root' | 'theme'>): {
  json: string;
  callbacks: Callbacks;
} {
  const callbacks: Callbacks = new Map();
  const json = JSON.stringify({ ...window, palettes: PALETTES }, (_key, value) => {
    if (typeof value === 'function') {
      callbacks.set(nextCallbackId, value);
      return nextCallbackId++;
    }
    return value?.type === 'icon' ? { ...value, paths: getIconPaths(value.name) } : value;
  });
  return { json, callbacks };
}
