import type { ColorScheme, ColorToken, IconName } from '../theme/tokens';
import type { Bounds, Point } from './automation-tree';
import type { Unsubscribe } from './core';

/** A token of the current colour scheme, or `#RRGGBB`. */
export type OverlayColor = ColorToken | `#${string}`;

/** All lengths are dp. A child of a column fills its width unless it has a width of its own. */
interface NodeLayout {
  width?: number;
  height?: number;
  /** In a row, takes an equal share of the free width. In a column, shrinks when space is short. */
  isFlexible?: boolean;
}

export interface StackNode extends NodeLayout {
  /** A row centres its children vertically. */
  type: 'row' | 'column';
  children: OverlayNode[];
  gap?: number;
  padding?: [vertical: number, horizontal: number];
  /** Centres the children of a row horizontally. */
  isCentered?: boolean;
  background?: OverlayColor;
  borderColor?: OverlayColor;
  borderWidth?: number;
  radius?: number;
  /** What TalkBack reads instead of the texts inside. */
  label?: string;
  /** Present for a checkbox or a radio button. */
  isChecked?: boolean;
  onTap?(): void;
  onLongPress?(): void;
}

export interface TextNode extends NodeLayout {
  type: 'text';
  text: string;
  font: 'regular' | 'medium' | 'semibold' | 'bold' | 'mono';
  size: number;
  /** The text follows the system's font size up to this factor. */
  maxFontScale: number;
  color: OverlayColor;
  maxLineCount?: number;
  isCentered?: boolean;
}

export interface InputNode extends NodeLayout {
  type: 'input';
  label: string;
  /** The view keeps what is typed, so a later render does not change its text. */
  initialText: string;
  keyboard: 'text' | 'multiline' | 'password' | 'email' | 'phone' | 'digits' | 'decimal';
  isAutoFocused: boolean;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

export type MediaNode = NodeLayout &
  ({ type: 'image'; path: string; label: string } | { type: 'web'; url: string });

export type OverlayNode =
  | StackNode
  | TextNode
  | InputNode
  | MediaNode
  | (NodeLayout & { type: 'icon'; name: IconName; size: number; color: ColorToken })
  | (NodeLayout & { type: 'scroll'; maxHeight: number; child: OverlayNode })
  | (NodeLayout & { type: 'horizontalScroll'; child: OverlayNode })
  /** Without a fraction, the bar is indeterminate. */
  | (NodeLayout & { type: 'progress'; fraction?: number });

/** Fractions from 0 to 1 of the free space beside the window, so that it holds in every rotation. */
export type OverlayPosition = { x: number; y: number };

export type OverlayPlacement =
  /** Draggable, and without input focus. */
  | { type: 'floating'; position: OverlayPosition; onMove(position: OverlayPosition): void }
  /** Centred above a scrim, with input focus, and clear of the keyboard. */
  | { type: 'dialog'; onBack(): void }
  /** Covers bounds, in pixels, and lets touches through. */
  | { type: 'region'; bounds: Bounds }
  /** Covers the screen with the root at its top, and reports a tap outside the root in pixels. */
  | { type: 'screen'; onBack(): void; onTapPoint(point: Point): void };

export interface OverlayWindow {
  id: string;
  root: StackNode;
  placement: OverlayPlacement;
  theme: ColorScheme | 'system';
}

/** The part of the screen that a gesture or a screenshot needs free of overlays. */
export interface OverlayExclusion {
  isWholeScreen: boolean;
  points: Point[];
}

/** Windows above other apps. React Native does not render in the background, so they are native. */
export interface OverlayWindows {
  /** Adds or updates the window with that id. Rejects with OVERLAY_NOT_ALLOWED or IMAGE_UNREADABLE. */
  showWindow(window: OverlayWindow): Promise<void>;
  hideWindow(id: string): Promise<void>;
  /**
   * Makes the windows that exclusion touches invisible and untouchable until the next call.
   * Returns whether there is such a window.
   */
  setExclusion(exclusion: OverlayExclusion): Promise<boolean>;
  /** Android's own toast, which needs no overlay permission. Rejects with TOAST_BLOCKED. */
  showSystemToast(text: string, isLong: boolean): Promise<void>;
  /** Calls listener when the app's activity comes to the front or leaves it. */
  subscribeToAppVisibility(listener: () => void): Unsubscribe;
}

export interface OverlayPlatform {
  overlayWindows: OverlayWindows;
}
