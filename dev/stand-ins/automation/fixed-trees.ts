import type { Bounds, UiNode, UiTree, UiWindow } from '../../../src/platform/automation';
import { SCREEN_SIZE } from './phone-state';

export const FIXED_PACKAGE = 'com.example.app';

export function createRectangle(left: number, top: number, right: number, bottom: number): Bounds {
  return { left, top, right, bottom };
}

/** Builds a one-window tree for tests and benchmarks. Node 0 is the root, the default parent. */
export function createFixedTree(nodes: Partial<UiNode>[], screenSize = SCREEN_SIZE): UiTree {
  const bounds = createRectangle(0, 0, screenSize.width, screenSize.height);
  const window: UiWindow = { type: 'application', packageName: FIXED_PACKAGE, bounds };
  return {
    screenSize,
    packageName: FIXED_PACKAGE,
    windows: [window],
    nodes: [{ parentIndex: -1, className: 'android.widget.FrameLayout' }, ...nodes].map((node) => ({
      parentIndex: 0,
      windowIndex: 0,
      text: '',
      description: '',
      hint: '',
      resourceId: '',
      className: 'android.widget.TextView',
      bounds,
      isClickable: false,
      isEnabled: true,
      isCheckable: false,
      isChecked: false,
      isSelected: false,
      isFocused: false,
      isScrollable: false,
      isEditable: false,
      isPassword: false,
      ...node,
    })),
  };
}
