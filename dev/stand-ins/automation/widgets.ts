import type { Bounds, UiNode, UiTree, UiWindow } from '../../../src/platform/automation';
import type { PhoneState } from './phone-state';

const CLASS_NAMES = {
  page: 'FrameLayout',
  card: 'LinearLayout',
  row: 'LinearLayout',
  list: 'ListView',
  text: 'TextView',
  bubble: 'TextView',
  appIcon: 'TextView',
  key: 'Button',
  button: 'Button',
  field: 'EditText',
  checkbox: 'CheckBox',
  switch: 'Switch',
  dropdown: 'Spinner',
  slider: 'SeekBar',
};

/** A view of the simulated phone. The UI tree, the picture and the touch handling derive from it. */
export interface Widget {
  kind: keyof typeof CLASS_NAMES;
  bounds: Bounds;
  id?: string;
  text?: string;
  hint?: string;
  color?: string;
  fontSize?: number;
  isBold?: boolean;
  isCentered?: boolean;
  /** SVG path data on a 24 by 24 grid. */
  iconPath?: string;
  isPassword?: boolean;
  isChecked?: boolean;
  isDisabled?: boolean;
  /** A slider's value, from 0 to 100. */
  progress?: number;
  maxScrollOffset?: number;
  children?: Widget[];
  /** Returns the changes that a tap causes. For a field: that the Enter key causes. */
  getChanges?(): Partial<PhoneState>;
}

export interface PhoneWindow {
  type: UiWindow['type'];
  packageName: string;
  root: Widget;
}

export function createBounds(left: number, top: number, width: number, height: number): Bounds {
  return { left, top, right: left + width, bottom: top + height };
}

export function createText(text: string, bounds: Bounds, style: Partial<Widget> = {}): Widget {
  return { kind: 'text', text, bounds, ...style };
}

/** In pre-order. */
export function flattenWidgets(widget: Widget): Widget[] {
  return [widget, ...(widget.children ?? []).flatMap(flattenWidgets)];
}

export function isInteractive({ kind, getChanges }: Widget): boolean {
  return getChanges !== undefined || ['field', 'checkbox', 'switch', 'slider'].includes(kind);
}

export function getClassName({ kind }: Widget): string {
  return `android.widget.${CLASS_NAMES[kind]}`;
}

function getResourceId({ id }: Widget, packageName: string): string {
  if (!id) {
    return '';
  }
  return id.includes(':') ? id : `${packageName}:id/${id}`;
}

export function buildUiTree(state: PhoneState, windows: PhoneWindow[]): UiTree {
  const nodes: UiNode[] = [];
  function appendNode(
    widget: Widget,
    parentIndex: number,
    windowIndex: number,
    clip: Bounds,
  ): void {
    const { kind, progress } = widget;
    const top = Math.max(widget.bounds.top, clip.top);
    const bounds = { ...widget.bounds, top, bottom: Math.min(widget.bounds.bottom, clip.bottom) };
    if (bounds.bottom <= top) {
      return;
    }
    const index = nodes.length;
    nodes.push({
      parentIndex,
      windowIndex,
      text: widget.isPassword ? '' : (widget.text ?? ''),
      description: '',
      hint: widget.hint ?? '',
      resourceId: getResourceId(widget, windows[windowIndex]!.packageName),
      className: getClassName(widget),
      bounds,
      isClickable: isInteractive(widget),
      isEnabled: !widget.isDisabled,
      isCheckable: widget.isChecked !== undefined,
      isChecked: widget.isChecked ?? false,
      isSelected: false,
      isFocused: kind === 'field' && widget.id === state.focusedId,
      isScrollable: kind === 'list',
      isEditable: kind === 'field',
      isPassword: widget.isPassword ?? false,
      ...(progress !== undefined && { range: { min: 0, max: 100, current: progress } }),
    });
    widget.children?.forEach((child) => appendNode(child, index, windowIndex, bounds));
  }
  windows.forEach(({ root }, windowIndex) => appendNode(root, -1, windowIndex, root.bounds));
  return {
    screenSize: state.screenSize,
    packageName: windows[windows.length - 1]!.packageName,
    windows: windows.map(({ type, packageName, root }) => ({
      type,
      packageName,
      bounds: root.bounds,
    })),
    nodes,
  };
}
