// These are type aliases, not interfaces, so that they are assignable to a macro's Value.

/** Pixels from the top left corner of the display in its current rotation. */
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
/** right and bottom are exclusive. Android reports empty or inverted bounds for hidden views. */
export type Bounds = { left: number; top: number; right: number; bottom: number };

export interface UiWindow {
  /** `system` covers the bars and the notification shade; `overlay` is an accessibility overlay. */
  type: 'application' | 'keyboard' | 'system' | 'overlay';
  packageName: string;
  bounds: Bounds;
}

/** Text fields are empty when Android reports nothing. */
export interface UiNode {
  /** Index in UiTree.nodes, or -1 for the root of a window. */
  parentIndex: number;
  /** Index in UiTree.windows. */
  windowIndex: number;
  /** Empty for a password field, and for a field that shows its hint. */
  text: string;
  description: string;
  hint: string;
  /** With its package prefix, if it has one: `com.example:id/send`. */
  resourceId: string;
  className: string;
  bounds: Bounds;
  isClickable: boolean;
  isEnabled: boolean;
  isCheckable: boolean;
  isChecked: boolean;
  isSelected: boolean;
  isFocused: boolean;
  isScrollable: boolean;
  isEditable: boolean;
  isPassword: boolean;
  /** Present when the view can expand or collapse and the backend can tell. */
  isExpanded?: boolean;
  /** Present for a slider or a progress bar when the backend can tell. */
  range?: { min: number; max: number; current: number };
}

/** The screen as every backend reports it, without Tapwren's floating Stop button. */
export interface UiTree {
  screenSize: Size;
  /** The app in the foreground, or empty when it is unknown. */
  packageName: string;
  /** Topmost first. */
  windows: UiWindow[];
  /** The nodes of each window in depth-first pre-order, so a parent precedes its children. */
  nodes: UiNode[];
}
